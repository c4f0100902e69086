import { expect, madeUpFile, test } from './app';

test.use({ viewport: { width: 390, height: 844 } });

test('the strip, the meter and the symptoms are in view without scrolling', async ({
  app,
  page,
}) => {
  await app.start(50);
  await expect(page.getByRole('radiogroup', { name: 'Day' })).toBeInViewport({ ratio: 1 });
  await expect(app.text('50 of 50 remaining')).toBeInViewport({ ratio: 1 });
  await expect(app.control('Last night')).toBeInViewport({ ratio: 1 });
  const favourites = await page.getByRole('button', { name: /log now$/ }).all();
  const boxes = await Promise.all(favourites.map((button) => button.boundingBox()));
  expect(boxes).toHaveLength(3);
  expect(new Set(boxes.map(({ y, width }) => `${y} ${Math.round(width)}`)).size).toBe(1);
});

test('a swipe moves by a week, and the calendar jumps to any date', async ({ app, page }) => {
  await app.startFrom(madeUpFile({ days: 60 }));
  await app.control('Today', 'radio').hover();
  const { y } = await app.control('Today', 'radio').boundingBox();
  await page.mouse.move(80, y + 20);
  await page.mouse.down();
  await page.mouse.move(300, y + 24, { steps: 8 });
  await page.mouse.up();
  await app.sees('30 Dec 2026');
  await app.tap('27 Dec to 2 Jan');
  await app.tap('Month before');
  await app.tap('20 Nov 2026', 'radio');
  await app.isOn('Friday');
  await app.tap('Back to today');
  await app.isOn('Today');
});
