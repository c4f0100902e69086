import { readFileSync } from 'node:fs';

import { durationText, weekdayDate } from '../src/domain/time/dateText';
import { oneDecimal } from '../src/wording/words';
import { expect, test } from './app';
import { htmlFor, printedPages, REPORTS } from './reports';

const figures = JSON.parse(readFileSync('__tests__/fixtures/fortnight.figures.json', 'utf8'));
const MOST_PAGES = { '30 days': 6, '366 days': 30, empty: 1 };
const DATED_ROW = /^\s*(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+ \w+ \d{4}/;

test("the printed sample holds the sample's figures", async ({ page }, info) => {
  const pages = await printedPages(
    page,
    await htmlFor('sample', 'clinician', 'a4'),
    info.outputPath('sample.pdf'),
  );
  const text = pages.join('\n').replace(/ +/g, ' ');
  for (const { date, budget, used } of figures.days)
    expect(text).toContain(`${weekdayDate(date)} ${budget} ${used ?? 'not logged'}`);
  for (const { date, minutes } of figures.sleep)
    expect(text).toMatch(new RegExp(`${weekdayDate(date)} \\S+ to \\S+ ${durationText(minutes)}`));
  for (const { name, average, max, daysRated } of figures.symptoms) {
    expect(text).toMatch(
      new RegExp(
        `${name} .* ${name === 'Heart rate' ? average : oneDecimal(average)} .*${max} .*${daysRated}\\n`,
      ),
    );
  }
  const { taken, skipped, missed, percent } = figures.adherence;
  expect(text).toContain(`${percent}% (${taken} taken, ${skipped} skipped, ${missed} missed)`);
  expect(pages[0]).toContain(
    `${figures.crashes.started} crash, covering ${figures.crashes.daysInCrash} of 14 days`,
  );
  expect(text).toContain('26 Dec 2026, 19:00 30 Dec 2026, 11:00 5 4 of 5 Family visit');
});

for (const name of Object.keys(REPORTS)) {
  test(`${name}: page one fits, and every page of a table has its header`, async ({
    page,
  }, info) => {
    for (const [reader, paper] of ['family', 'clinician'].flatMap((own) => [
      [own, 'a4'],
      [own, 'letter'],
    ])) {
      const pages = await printedPages(
        page,
        await htmlFor(name, reader, paper),
        info.outputPath('report.pdf'),
      );
      expect(pages[0], `${reader} on ${paper}`).toContain('not a medical device');
      expect(pages.length).toBeLessThanOrEqual(MOST_PAGES[name] ?? 30);
      for (const text of pages.slice(1)) expect(text.trimStart()).not.toMatch(DATED_ROW);
      const sizes = await page
        .locator('p, li, td, th')
        .evaluateAll((nodes) => nodes.map((node) => parseFloat(getComputedStyle(node).fontSize)));
      expect(Math.min(...sizes) * 0.75).toBeGreaterThanOrEqual(9.99);
    }
  });
}
