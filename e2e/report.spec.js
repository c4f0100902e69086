import { readFileSync } from 'node:fs';

import { durationText, weekdayDate } from '../src/domain/time/dateText';
import { oneDecimal } from '../src/wording/words';
import { expect, test } from './app';
import { htmlFor, printedPages, REPORTS } from './reports';

const figures = JSON.parse(readFileSync('__tests__/fixtures/fortnight.figures.json', 'utf8'));
const MOST_PAGES = {
  '14 days': 3,
  '30 days': 3,
  '90 days': 4,
  '366 days': 12,
  '366 untidy days': 12,
  empty: 1,
};
const PRINTINGS = [
  ['family', 'a4'],
  ['family', 'letter'],
  ['clinician', 'a4'],
  ['clinician', 'letter'],
];
const HEADING =
  /^\s*(Daily budget|Symptom averages|Crashes|Sleep|Medications and|Journal excerpts|Notes|.* (was|were) not logged|No (crash|medication))/;

/** `Mon 21` */
const dayLabel = (date) => weekdayDate(date).split(' ').slice(0, 2).join(' ');

test("the printed sample holds the sample's figures", async ({ page }, info) => {
  const pages = await printedPages(
    page,
    await htmlFor('sample', 'clinician', 'a4'),
    info.outputPath('sample.pdf'),
  );
  const text = pages.join('\n').replace(/ +/g, ' ');
  for (const { date, budget, used } of figures.days)
    expect(text).toContain(`${dayLabel(date)} ${budget} ${used ?? 'not logged'}`);
  for (const { date, minutes } of figures.sleep)
    expect(text).toMatch(new RegExp(`${dayLabel(date)} \\S+ ${durationText(minutes)}`));
  for (const { name, average, max, daysRated } of figures.symptoms) {
    // Its heart rates have no posture, so they get no average.
    const shown = name === 'Heart rate' ? '–' : oneDecimal(average);
    expect(text).toMatch(new RegExp(`${name}.* ${shown} .*${max} .*${daysRated}\\n`));
  }
  const { taken, skipped, missed, percent } = figures.adherence;
  expect(text).toContain(`${taken} taken, ${skipped} skipped, ${missed} with no answer`);
  expect(text).toContain(`Adherence is ${percent}%`);
  expect(text).toContain(
    `${figures.crashes.started} crash, covering ${figures.crashes.daysInCrash} of 14 days`,
  );
  expect(text).toContain('26 Dec 2026, 19:00 30 Dec 2026, 11:00 5 4 of 5 Family visit');
});

for (const name of Object.keys(REPORTS)) {
  test(`${name}: each sheet is one numbered page that starts with a heading`, async ({
    page,
  }, info) => {
    for (const [reader, paper] of PRINTINGS) {
      const label = `${reader} on ${paper}`;
      const html = await htmlFor(name, reader, paper);
      const pages = await printedPages(page, html, info.outputPath(`${reader}-${paper}.pdf`));
      expect.soft(pages.length, label).toBeLessThanOrEqual(MOST_PAGES[name] ?? Infinity);
      expect
        .soft(
          pages.map((text) => text.match(/Page \d+ of \d+/)?.[0]),
          label,
        )
        .toEqual(pages.map((_, index) => `Page ${index + 1} of ${pages.length}`));
      expect.soft(pages[0], label).toContain('not a medical device');
      for (const text of pages.slice(1)) expect.soft(text.trimStart(), label).toMatch(HEADING);

      const { smallest, overhang } = await page.evaluate(() => {
        const nodes = [...document.querySelectorAll('p, li, td, th, footer')];
        // Twelve names and doses of several lines each are set smaller, and never cut.
        const fullSize = nodes.filter((node) => !node.matches('.medications li'));
        const edge = document.body.getBoundingClientRect().right;
        return {
          smallest: Math.min(
            ...fullSize.map((node) => parseFloat(getComputedStyle(node).fontSize)),
          ),
          overhang: Math.max(...nodes.map((node) => node.getBoundingClientRect().right - edge)),
        };
      });
      expect.soft(smallest * 0.75, label).toBeGreaterThanOrEqual(9.99);
      expect.soft(overhang, label).toBeLessThan(1);
    }
  });
}

test('an Arabic name leaves the date after it in order', async ({ page }) => {
  await page.setContent(await htmlFor('writing', 'family', 'a4'));
  const [name, day, month] = await page.locator('header p').evaluate(({ firstChild: text }) =>
    ['سارة', '23', 'December'].map((word) => {
      const range = document.createRange();
      range.setStart(text, text.data.indexOf(word));
      range.setEnd(text, text.data.indexOf(word) + word.length);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(name).toBeLessThan(day);
  expect(day).toBeLessThan(month);
});

test('text larger than estimated takes more sheets, and loses no row', async ({ page }, info) => {
  const html = await htmlFor('90 days', 'family', 'letter');
  const taller = html.replace('</style>', '.details td { line-height: 17pt !important; }</style>');
  const usual = await printedPages(page, html, info.outputPath('usual.pdf'));
  const spilled = await printedPages(page, taller, info.outputPath('spilled.pdf'));
  const daysIn = (pages) =>
    pages
      .join()
      .match(/(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+/g)
      .sort();
  expect(spilled.length).toBeGreaterThan(usual.length);
  expect(daysIn(spilled)).toEqual(daysIn(usual));
});
