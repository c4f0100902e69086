// Checks 7 and 9 need a phone's scheduler, so they are in Jest alone.
import { expect, NOW, SAMPLE, test } from './app';
import { printedPages } from './reports';

test('Acceptance 1: fresh install, first budget', async ({ app }) => {
  await app.start(10);
  await app.sees('10 of 10 remaining');
  await app.sees('No activities yet — rest counts too');
});

test('Acceptance 2: custom activity', async ({ app }) => {
  await app.start(10);
  await app.go('Libraries');
  await app.tap('New activity');
  await app.type('Name', 'Shower');
  await app.type('Cost in spoons', '3');
  await app.save('Libraries');
  await app.go('Today');
  await app.log('Shower');
  await app.sees('7 of 10 remaining');
});

test('Acceptance 3: negative warning', async ({ app, page }) => {
  await app.start(2);
  await app.log('Food shopping');
  await app.sees('This would take you to −2 spoons. Log anyway?');
  await app.tap('Cancel');
  await page.reload();
  await app.sees('2 of 2 remaining');
  await app.log('Food shopping');
  await app.tap('Log anyway');
  await app.sees('−2 of 2 remaining');
  await app.sees('Logged Food shopping');
  await page.reload();
  await app.sees('−2 of 2 remaining');
});

test('Acceptance 4: quick symptom', async ({ app, page }) => {
  await app.start();
  await app.tap('Brain fog');
  await app.tap('7');
  await app.sees('Logged Brain fog: 7');
  expect(app.taps).toBe(2);
  await page.reload();
  await app.go('Log');
  await expect(app.control(/^Brain fog 14:0\d 7$/)).toBeVisible();
});

test('Acceptance 5: crash end', async ({ app }) => {
  await app.start();
  await app.tap('Log a crash');
  await app.tap('4', 'radio');
  await app.save('Today');
  expect(app.taps).toBe(3);
  await app.sees('A crash is ongoing');
  await app.go('Crashes');
  await app.tap(/Severity 4 of 5 Ongoing/);
  await app.tap('Mark ended');
  await app.sees('Ended');
});

test('Acceptance 6: sleep across midnight', async ({ app }) => {
  await app.start();
  await app.go('Sleep');
  await app.tap('Log sleep');
  await app.type('Bedtime', '11:30 pm');
  await app.type('Wake time', '0700');
  await app.sees('Duration: 7 h 30 m');
  await app.tap('3', 'radio');
  await app.save('Sleep');
  await expect(app.control(/^Wed 6 Jan 2027 · 7 h 30 m 23:30 to 07:00 /)).toBeVisible();
});

test('Acceptance 8: report export', async ({ app, page, context }, info) => {
  await app.startFrom(SAMPLE, '2027-01-03T23:00:00Z');
  await app.go('Reports');
  await app.tap('Last 14 days', 'radio');
  await app.tap('Create PDF');
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const text = (
    await printedPages(await context.newPage(), html, info.outputPath('report.pdf'))
  ).join('');
  for (const words of [
    '21 December 2026 to 3 January 2027',
    'Daily budget and spoons used',
    'Symptom averages',
    'Crashes',
    'Sleep',
    '25 taken, 1 skipped, 4 with no answer',
    '83%',
  ]) {
    expect(text).toContain(words);
  }
});

test('Acceptance 10: insights', async ({ app, page }) => {
  await app.start();
  for (const value of [1, 2, 3, 4, 5]) {
    await page.clock.setSystemTime(Date.parse(NOW) + value * 86_400_000);
    await app.tap('Fatigue');
    await app.tap(`${value}`);
    await app.sees(`Logged Fatigue: ${value}`);
  }
  await app.go('Insights');
  const dots = page
    .getByRole('img', { name: /^Daily fatigue over 7 days: 5 points/ })
    .locator('path')
    .last();
  expect((await dots.getAttribute('d')).match(/M/g)).toHaveLength(5);
});

test('Acceptance 11: breathing session', async ({ app, page }) => {
  await app.start();
  await app.go('Breathe');
  await app.tap('Box', 'radio');
  await app.type('Minutes', '1');
  await app.tap('Start');
  const width = async () => (await page.getByTestId('breathing-circle').boundingBox()).width;
  await app.sees('Hold');
  const full = await width();
  await app.sees('Breathe out');
  await expect.poll(width).toBeLessThan(full * 0.7);
  await page.clock.fastForward(60_000);
  await app.tap(/^Close$/);
  await app.sees('Box · 1 min · Completed');
  await page.reload();
  await app.go('Breathe');
  await app.sees('Box · 1 min · Completed');
});

test('Acceptance 12: delete all data', async ({ app, page }) => {
  await app.startFrom(SAMPLE);
  await app.go('Settings');
  await app.tap('Delete all data');
  await app.type('Type DELETE to confirm', 'DELETE');
  await app.tap('Delete everything');
  await app.sees('I understand');
  await page.reload();
  await app.tap('I understand');
  await app.tap('Start');
  await app.go('Log');
  await app.sees('Symptoms and activities will be listed here, day by day.');
});
