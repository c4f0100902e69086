import { expect, madeUpFile, test } from './app';

const withLateMedication = (diary) => ({
  ...diary,
  doseEvents: [],
  medications: [{ ...diary.medications[0], since: '2026-12-20T07:00:00+00:00' }],
});

test('a symptom opens its full chart, with dose changes, and by weeks for a year', async ({
  app,
  page,
}) => {
  await app.startFrom(madeUpFile({ days: 380 }, withLateMedication));
  await app.go('Insights');
  await app.tap('30 days', 'radio');
  await app.tap(/^Pain .*open chart/);
  await app.isOn('Pain');
  await expect(page.getByRole('img', { name: /^Daily pain over 30 days/ })).toBeVisible();
  await app.sees('dose change');
  await app.sees('20 Dec, Ivabradine: Added to the diary');
  await app.tap('Back');
  await app.tap('Year', 'radio');
  await app.sees('Effort, week by week');
  await app.tap(/^Fatigue .*open chart/);
  await expect(page.getByRole('img', { name: /^Weekly fatigue over 365 days/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Weekly spoons used/ })).toBeVisible();
});
