import { expect, madeUpFile, test } from './app';

/** Runs in the page. Figures count as words; the labels inside a chart do not. */
function wordsShown() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const words = [];
  while (walker.nextNode()) {
    const { parentElement, data } = walker.currentNode;
    if (!parentElement.checkVisibility() || parentElement.closest('svg, [aria-hidden=true]'))
      continue;
    words.push(...data.split(/\s+/).filter((word) => /[a-z\d]/i.test(word)));
  }
  return words;
}

for (const seed of [1, 7, 12]) {
  test(`at 30 days at most 250 words show, in diary ${seed}`, async ({ app, page }) => {
    await app.startFrom(madeUpFile({ seed, days: 200, changingBudget: true }));
    await app.go('Insights');
    await app.tap('30 days', 'radio');
    await app.sees('Good and bad weeks');
    await page.waitForTimeout(1000);
    const words = await page.evaluate(wordsShown);
    expect(words.length).toBeGreaterThan(100);
    expect(words.length, words.join(' ')).toBeLessThanOrEqual(250);
  });
}

test('a day of the year opens, and leads back to the same month', async ({ app }) => {
  await app.startFrom(madeUpFile({ days: 400 }));
  await app.go('Insights');
  await app.tap('Year', 'radio');
  await app.sees('Effort, week by week');
  await app.tap(/^March 2026/);
  await app.tap('Tue, 10 Mar 2026');
  await app.isOn('Tuesday');
  await app.tap('Back to Insights');
  await expect(app.control('Year', 'radio')).toBeChecked();
  await app.sees('March 2026');
  await app.tap('All months');
  await app.tap(/^January 2027/);
  await app.tap('Wed, 6 Jan 2027');
  await app.isOn('Today');
  await app.tap('Back to Insights');
  await app.go('Today');
  await expect(app.control('Back to Insights')).toHaveCount(0);
});
