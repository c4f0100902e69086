import * as fc from 'fast-check';

import { datesOf, rangeEnding } from '../../src/domain/time/days';
import { dailyTable } from '../../src/report/dailyTable';
import { isolated, typed } from '../../src/report/markup';
import { linesOf } from '../../src/report/measure';
import { paginate } from '../../src/report/pagination';
import { longTable } from '../../src/report/table';
import { writingBlock } from '../../src/report/writingBlock';
import { activity, rating, seeded } from '../support/diaries';
import { printed, textOf, textsIn, TODAY } from '../support/periods';
import { everyKeyIn } from '../support/writing';

const COLUMNS = [{ title: 'Only', width: 100 }];
const paper = fc.constantFrom('a4', 'letter');
const numbered = (count, name) => Array.from({ length: count }, (_, index) => `${name}${index}`);
const pagesOf = (sections, size) => paginate(sections, size).map(({ text }) => text);
const tableOf = (cells) =>
  longTable(
    COLUMNS,
    cells.map((cell) => [cell]),
  );

test('every row is printed once and in order, under one header a page', () =>
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 120 }), { maxLength: 4 }),
      paper,
      (counts, size) => {
        const lists = counts.map((count, index) => numbered(count, `t${index}r`));
        const sections = lists.map((cells, index) => ({
          title: `T${index}`,
          blocks: [tableOf(cells)],
        }));
        const pages = pagesOf(sections, size);
        expect(textsIn(pages.join(''), 'td')).toEqual(lists.flat());
        for (const page of pages) {
          const titles = textsIn(page, 'h2').map((title) => title.replace(', continued', ''));
          expect(new Set(titles).size).toBe(titles.length);
          expect(textsIn(page, 'th')).toHaveLength(titles.length);
        }
      },
    ),
    seeded(40),
  ));

test('every day is printed once and in order, wherever on a page its table starts', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 366 }),
      fc.integer({ min: 1, max: 48 }),
      fc.constantFrom(2, 3),
      paper,
      (days, rowsAbove, across, size) => {
        const dates = datesOf(rangeEnding(TODAY, days));
        const rows = dates.map((date) => ({ month: date.slice(0, 7), cells: [date] }));
        const sections = [
          { title: 'Above', blocks: [tableOf(numbered(rowsAbove, 'r'))] },
          { title: 'Days', blocks: [dailyTable(COLUMNS, rows, across)] },
        ];
        const html = pagesOf(sections, size).join('');
        expect(html.match(/\d{4}-\d\d-\d\d/g)).toEqual(dates);
        for (const strip of textsIn(html, 'tbody').filter((text) => !text.startsWith('r'))) {
          expect(strip).toMatch(/^[A-Z][a-z]+ \d{4} .*-\d\d$/);
        }
      },
    ),
    seeded(40),
  ));

test('a note split between pages keeps every character', () =>
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom('word', ' ', '\n', '🥄', '散'),
        minLength: 200,
        maxLength: 1000,
        size: 'max',
      }),
      paper,
      (text, size) => {
        const html = pagesOf(
          [{ title: 'Notes', blocks: [writingBlock('A day', text)] }],
          size,
        ).join('');
        const pieces = [...html.matchAll(/<bdi>(.*?)<\/bdi>/gs)].map(([, piece]) => piece);
        expect(pieces.join('')).toBe(text);
        expect(pieces.every((piece) => piece.isWellFormed())).toBe(true);
      },
    ),
    seeded(30),
  ));

test.each([
  ['nothing', '', 0],
  ['a short line', 'A quiet room', 1],
  ['typed line breaks', 'a\n\nb', 3],
  ['words too long to share a line', 'Fludrocortisone Fludrocortisone', 2],
  ['an unbroken word, ten letters a line', 'W'.repeat(35), 4],
  ['Japanese, nine a line', '散'.repeat(28), 4],
  ['emoji, seven a line', '🥄'.repeat(15), 3],
])('the lines taken in 100 points by %s', (_, text, lines) => {
  expect(linesOf(text, 100)).toBe(lines);
});

test('typed text cannot turn the words around it', () => {
  expect(isolated('Sam')).toBe('Sam');
  expect(isolated('سارة\u2069\u202e')).toBe('\u2068سارة\u2069');
  expect(typed('\u202eSam').text).toBe('<bdi>Sam</bdi>');
});

describe('a range whose only content is left out has no entries', () => {
  const journalEntries = [{ id: 'a', kind: 'journal', at: rating(TODAY, 0).at, text: 'Tired' }];
  const ticked = everyKeyIn({ journalEntries });
  test.each([
    ['an unticked journal entry', { journalEntries }, {}],
    [
      'a journal entry, with the first page only',
      { journalEntries },
      { ticked, firstPageOnly: true },
    ],
    ['an unticked section', { activityEntries: [activity(TODAY, 2)] }, { sections: ['sleep'] }],
  ])('%s', (_, lists, choices) => {
    const html = printed(lists, choices);
    expect(textsIn(html, 'p')).toEqual([
      '11 January 2027 to 17 January 2027',
      'No entries in this period',
    ]);
    expect(textOf(html)).toMatch(/Page 1 of 1$/);
  });
});
