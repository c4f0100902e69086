import * as fc from 'fast-check';

import { readBackup, sourceAt } from '../../scripts/backupFiles';
import { FIGURE_SECTIONS } from '../../src/domain/records/settings';
import { reportHtml } from '../../src/report/reportHtml';
import { paperFor } from '../../src/report/request';
import { SEEDED } from '../support/diaries';
import { everyKeyIn } from '../support/writing';

let SAMPLE;
beforeAll(async () => {
  SAMPLE = await readBackup(sourceAt('__tests__/fixtures/fortnight.json'));
});

const SETTING = {
  now: Date.parse('2027-01-05T12:00:00Z'),
  timeText: (clock) => clock,
  paper: 'a4',
  margin: 40,
};
const htmlOf = (choices, diary = SAMPLE) =>
  reportHtml(
    diary,
    {
      ...diary.settings.report,
      range: { from: '2026-12-21', to: '2027-01-03' },
      notes: false,
      ticked: [],
      ...choices,
    },
    SETTING,
  );
const tagsIn = (html) => [...new Set(html.match(/<[^\s>]+/g))].sort();

describe.each(['family', 'clinician'])('for %s', (reader) => {
  test('typed text never becomes markup', () => {
    const saying = (text) => {
      const named = (own) => ({
        ...own,
        name: text,
        dose: text,
        note: text,
        notes: text,
        text,
        triggerText: text,
        triggerTypeId: undefined,
      });
      const lists = [
        'activityTypes',
        'symptomTypes',
        'medications',
        'activityEntries',
        'crashes',
        'journalEntries',
      ];
      const diary = {
        ...SAMPLE,
        ...Object.fromEntries(lists.map((list) => [list, SAMPLE[list].map(named)])),
      };
      return htmlOf(
        {
          reader,
          ticked: everyKeyIn(diary),
          name: text,
          whatHelps: text,
          duringCrash: text,
          toDiscuss: text,
        },
        diary,
      );
    };
    const pieces = fc.constantFrom(
      '<script>',
      '<img src=x>',
      '">',
      "'",
      '&lt;',
      '</style>',
      '<!--',
    );
    const plain = tagsIn(saying('x'));
    fc.assert(
      fc.property(
        fc.string({ unit: pieces, minLength: 1, maxLength: 4 }),
        (text) => void expect(tagsIn(saying(text))).toEqual(plain),
      ),
      { ...SEEDED, numRuns: 25 },
    );
    expect(saying('x')).not.toMatch(/<script|src=|href=|url\(|@import/);
    expect(saying('x')).toContain("default-src 'none'");
  });

  test.each([
    ['budget', /spoons used|spoons a day|energy went/i],
    ['symptoms', />5\.8<|Fatigue \(lower/],
    ['crashes', /5 of 14|in a crash|>crash<|Shading|bear light/i],
    ['sleep', /7 h 30 m|Refreshment/],
    ['adherence', /Ivabradine|adherence/i],
  ])('unticking %s takes its figures off every page', (section, trace) => {
    expect(htmlOf({ reader, ticked: everyKeyIn({ ...SAMPLE, journalEntries: [] }) })).toMatch(
      trace,
    );
    expect(
      htmlOf({
        reader,
        ticked: everyKeyIn({ ...SAMPLE, journalEntries: [] }),
        sections: FIGURE_SECTIONS.filter((other) => other !== section),
      }),
    ).not.toMatch(trace);
  });

  test('a range with only scheduled doses has no entries', () => {
    const html = htmlOf({ reader, range: { from: '2027-01-04', to: '2027-01-05' } });
    expect(html).toContain('No entries in this period');
    expect(html).not.toMatch(/missed|<table/i);
  });
});

test('journal and notes appear only when ticked', () => {
  const shown = (choices) =>
    ['Sat at the table', 'Could not bear light'].map((text) => htmlOf(choices).includes(text));
  expect(shown({})).toEqual([false, false]);
  expect(shown({ ticked: everyKeyIn({ journalEntries: SAMPLE.journalEntries }) })).toEqual([
    true,
    false,
  ]);
  expect(shown({ ticked: everyKeyIn({ ...SAMPLE, journalEntries: [] }) })).toEqual([false, true]);
});

test('a range may hold 366 days, counting both ends, and may not run backwards', () => {
  expect(htmlOf({ range: { from: '2026-01-03', to: '2027-01-03' } })).toContain(
    '3 January 2026 to 3 January 2027',
  );
  expect(() => htmlOf({ range: { from: '2026-01-02', to: '2027-01-03' } })).toThrow(
    'This range has 367',
  );
  expect(() => htmlOf({ range: { from: '2027-01-03', to: '2027-01-02' } })).toThrow(
    'before the start',
  );
});

test('a passage over 400 characters is refused, never cut', () => {
  expect(() => htmlOf({ whatHelps: 'x'.repeat(401) })).toThrow('400 characters');
});

test('figures over a damaged month say so', () => {
  const damaged = (month) =>
    htmlOf({}, { ...SAMPLE, gaps: [{ collection: 'symptomEntries', month }] });
  expect(damaged('2026-12')).toContain('Some records from December 2026 could not be read');
  expect(damaged('2026-11')).not.toContain('could not be read');
});

test('paper follows the region', () =>
  expect(['US', 'GB', null].map(paperFor)).toEqual(['letter', 'a4', 'a4']));
