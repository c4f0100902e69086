import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './app';
import { audit } from './audit';
import { spoilStored, tour, tourFile } from './tour';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Calls `look` on first run, everything in the tour, and recovery. */
async function everyScreen(app, page, theme, look, prepare = async () => {}) {
  await app.open();
  await prepare();
  await app.sees('I understand');
  await look('disclaimer');
  await app.tap('I understand');
  await look('first budget');
  await app.tap('Help me choose');
  await app.tap('Get dressed', 'checkbox');
  await look('help me choose');
  await page.reload();
  await prepare();
  await app.pick(tourFile(theme));
  await app.tap('Close message');
  await tour(app, page, look);
  await spoilStored(page, 'goals');
  await page.reload();
  await prepare();
  await app.isOn('Recovery');
  await look('recovery');
}

/** Waits for the menu to slide and the last press to fade. */
const stillness = (page) =>
  page.evaluate(() => Promise.allSettled(document.getAnimations().map(({ finished }) => finished)));

/** With TOUR_PICTURES set to a folder, every screen of the tour is saved there. */
async function keepPicture(page, kind, name) {
  const folder = process.env.TOUR_PICTURES;
  if (folder) await page.screenshot({ path: `${folder}/${kind}/${name}.png` });
}

for (const theme of ['dusk', 'night', 'mist']) {
  test(`every screen in ${theme} passes axe, with large targets, gentle contrast and no red`, async ({
    app,
    page,
  }) => {
    test.slow();
    const faults = [];
    await everyScreen(app, page, theme, async (name) => {
      await page.mouse.move(0, 0);
      await stillness(page);
      await keepPicture(page, theme, name);
      const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG)
        .setLegacyMode()
        .analyze();
      const found = violations.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 200)}`);
      faults.push(
        ...[...found, ...(await page.evaluate(audit))].map((fault) => `${name}: ${fault}`),
      );
    });
    expect(faults).toEqual([]);
  });
}

test('with 200% text at 320 px, every control is readable and reachable', async ({ app, page }) => {
  test.slow();
  const faults = [];
  await page.setViewportSize({ width: 320, height: 640 });
  const look = async (name) => {
    await stillness(page);
    await keepPicture(page, 'large', name);
    faults.push(...(await page.evaluate(audit)).map((fault) => `${name}: ${fault}`));
  };
  await everyScreen(app, page, 'dusk', look, () =>
    page.addStyleTag({ content: 'html { font-size: 200% }' }),
  );
  await expect(app.text('Try again')).toHaveCSS('font-size', '32px');
  expect(faults).toEqual([]);
});

test('with the room that a keyboard leaves, the field and Save both show', async ({
  app,
  page,
}) => {
  await app.start();
  await page.setViewportSize({ width: 360, height: 340 });
  for (const [opener, field] of [
    ['Log a crash', 'Notes'],
    ['Heart rate', 'Beats a minute (bpm)'],
  ]) {
    await app.tap(opener);
    await app.field(field).click();
    await expect(app.field(field)).toBeInViewport();
    await expect(app.control('Save')).toBeInViewport({ ratio: 1 });
    await app.tap('Cancel');
  }
});

test('no frame at start-up is bright', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.grounds = new Set();
    const sample = () => {
      const behind = document
        .elementsFromPoint(5, 400)
        .map((node) => getComputedStyle(node).backgroundColor);
      window.grounds.add(
        behind.find((colour) => !colour.startsWith('rgba')) ?? 'rgb(255, 255, 255)',
      );
      requestAnimationFrame(sample);
    };
    requestAnimationFrame(sample);
  });
  await app.start();
  await page.reload();
  await app.isOn('Today');
  await expect.poll(() => page.evaluate(() => window.grounds.size)).toBeGreaterThan(0);
  const grounds = await page.evaluate(() => [...window.grounds]);
  expect(Math.max(...grounds.join().match(/\d+/g).map(Number))).toBeLessThan(70);
});

test('the audit notices what it looks for', async ({ page }) => {
  await page.setContent(
    '<body style="background:#000"><button aria-label="Go" style="color:#f00;background:#fff;margin-left:380px">Stop</button>',
  );
  expect((await page.evaluate(audit)).map((fault) => fault.split(':')[0])).toEqual([
    'small target',
    'name differs from text',
    'off the screen',
    'red',
    'contrast 4.00',
  ]);
});
