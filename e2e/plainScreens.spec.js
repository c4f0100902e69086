import { expect, madeUpFile, test } from './app';

test('the menu has three groups, and closes on the current destination', async ({ app, page }) => {
  const menu = page.getByRole('navigation');
  await app.start();
  for (const destination of ['Today', 'Sleep', 'Sleep']) {
    await app.tap('Open menu');
    await expect(menu.getByRole('separator')).toHaveCount(2);
    await menu.getByRole('button', { name: destination }).click();
    await expect(menu).toBeHidden();
    await app.isOn(destination);
  }
});

test('breathing shows circle, label and time together with large text on a small phone', async ({
  app,
  page,
}) => {
  await app.start();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.go('Breathe');
  await app.tap('Start');
  const circle = page.getByTestId('breathing-circle');
  for (const part of [
    circle,
    page.getByText(/^Breathe (in|out)$/),
    page.getByText(/:\d\d left$/),
  ]) {
    await expect(part.filter({ visible: true })).toBeInViewport({ ratio: 1 });
  }
  expect((await circle.boundingBox()).height).toBeGreaterThan(60);
  const time = await page.getByText(/:\d\d left$/).boundingBox();
  expect(time.y + time.height).toBeLessThan((await app.control('Stop').boundingBox()).y);
});

for (const [destination, opener, way] of [
  ['Sleep', 'Log sleep', 'Cancel'],
  ['Journal', 'New entry', 'Back'],
]) {
  test(`${destination} goes on loading after its form was opened and left`, async ({
    app,
    page,
  }) => {
    await app.startFrom(madeUpFile({ days: 150 }));
    await app.go(destination);
    await app.tap(opener);
    await app.tap(way);
    await app.isOn(destination);
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 700);
      await expect(app.text(/ Aug 2026/).first()).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50], timeout: 20_000 });
  });
}
