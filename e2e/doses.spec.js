import { expect, madeUpFile, test } from './app';
import { audit } from './audit';

const medication = (name, dose, times) => ({
  id: name,
  name,
  dose,
  times,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  since: '2027-01-05T19:00:00+00:00',
  active: true,
});

/** Seven doses a day, none answered. The first was at 20:00 last night. */
const regimen = () =>
  madeUpFile({ days: 10 }, (diary) => ({
    ...diary,
    crashes: [],
    doseEvents: [],
    pastSchedules: [],
    medications: [
      medication('Ivabradine', '5 mg', ['08:00', '13:00', '20:00']),
      medication('Electrolytes', '1 sachet', ['08:00', '13:00']),
      {
        ...medication('Amoxicillin', '500 mg', ['13:00']),
        firstDate: '2027-01-04',
        lastDate: '2027-01-10',
      },
      medication('Naltrexone', '1.5 mg', ['21:00']),
      medication('Paracetamol', '500 mg', []),
    ],
  }));

const todayAt = (clock) => `2027-01-06T${clock}:00+00:00`;
const BAR = 'Due at 13:00: Amoxicillin, Electrolytes, Ivabradine';

/** Leaves the clock a few minutes before 13:00, with the morning's doses taken. */
async function startBeforeLunch(app, page) {
  await app.startFrom(regimen(), todayAt('10:00'));
  await app.tap('All taken');
  await app.sees('2 doses: taken');
  await page.clock.fastForward('02:55:00');
}

const placesOf = (controls) =>
  controls.evaluateAll((nodes) =>
    nodes.map((node) => Math.round(node.getBoundingClientRect().top)),
  );

const scrollToEnd = (page) =>
  page.evaluate(() => {
    for (const node of document.querySelectorAll('div')) {
      if (getComputedStyle(node).overflowY === 'auto') node.scrollTop = node.scrollHeight;
    }
  });

test.use({ viewport: { width: 375, height: 667 } });

for (const [screen, ...taps] of [['Today'], ['Log'], ['Medications'], ['Sleep', 'Log sleep']]) {
  test(`a dose that falls due on ${taps[0] ?? screen} is in view, and moves no control`, async ({
    app,
    page,
  }) => {
    await startBeforeLunch(app, page);
    if (screen !== 'Today') await app.go(screen);
    for (const name of taps) await app.tap(name);
    await page.waitForTimeout(500);
    const controls = page.getByRole('button', { name: /^(?!All taken|Snooze|Choose, doses)/ });
    const before = (await placesOf(controls)).filter((top) => top < 667);
    await page.clock.fastForward('05:00');
    await expect(app.text(BAR)).toBeInViewport({ ratio: 1 });
    await expect(app.control('All taken')).toBeInViewport({ ratio: 1 });
    expect((await placesOf(controls)).filter((top) => top < 667)).toEqual(before);
  });
}

test('a tap as the bar appears records nothing, and Undo stays where it was', async ({
  app,
  page,
}) => {
  await startBeforeLunch(app, page);
  await page.clock.pauseAt(new Date('2027-01-06T12:59:55+00:00'));
  await app.tap('Eat a meal');
  await expect(async () => {
    await page.clock.runFor(50);
    await expect(app.control('Undo')).toBeVisible({ timeout: 100 });
  }).toPass();
  await page.clock.runFor(1000);
  const undoPlace = await placesOf(app.control('Undo'));
  await page.clock.pauseAt(new Date('2027-01-06T13:00:00.100+00:00'));
  await app.control('All taken').click({ force: true });
  await page.clock.runFor(1000);
  await app.sees('2 of 7 marked taken');
  expect(await placesOf(app.control('Undo'))).toEqual(undoPlace);
});

test('the end of Today scrolls clear of the bar, and stays put when the bar goes', async ({
  app,
  page,
}) => {
  await app.startFrom(regimen(), todayAt('13:05'));
  const last = app.control('Keep the next days lighter');
  await expect(last).toBeVisible();
  await scrollToEnd(page);
  const place = await last.boundingBox();
  expect(place.y + place.height).toBeLessThan((await app.text(BAR).boundingBox()).y);
  const next = await app.control('Due at 13:00').boundingBox();
  const count = await app.control('0 of 7 marked taken').boundingBox();
  expect(count.y + count.height - next.y).toBeLessThan(130);

  await app.tap('All taken');
  await app.sees('3 of 7 marked taken');
  await expect(app.control('All taken')).toHaveCount(0);
  expect(await last.boundingBox()).toEqual(place);
});

test('doses due together are one checklist, which folds once answered', async ({ app, page }) => {
  await startBeforeLunch(app, page);
  await page.clock.fastForward('10:00');
  await app.go('Medications');
  await app.sees('08:00 · all 2 taken');
  await expect(app.control('All taken')).toHaveCount(0);
  await expect(app.control('Taken')).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(audit)).toEqual([]);
  await expect(app.control('Amoxicillin', 'checkbox')).toContainText('day 3 of 7');
  await app.tap('Amoxicillin', 'checkbox');
  await app.tap('Taken');
  await app.tap('Skipped, Amoxicillin');
  await app.sees('13:00 · 1 skipped, 2 taken');
  await expect(app.control('Taken')).toHaveCount(0);
  await app.tap('Undo');
  await app.sees('13:00 · 1 due, 2 taken');
  await app.tap('Fill in earlier days');
  await expect(page.getByRole('button', { name: /^Naltrexone/ })).toBeVisible();
});

test("at 07:50 the bar offers the morning's dose, and not last night's", async ({ app }) => {
  await app.startFrom(regimen(), todayAt('07:50'));
  await app.sees('Due yesterday at 21:00: Naltrexone 1.5 mg Next at 08:00: Ivabradine 5 mg');
  await app.tap('All taken');
  await app.sees('1 of 7 marked taken');
  await expect(app.control('Taken')).toHaveCount(0);
  await app.go('Medications');
  await app.sees('Yesterday, 20:00 · Ivabradine with no answer');
});

test('at 320 px with 200% text the bar is one button, which opens the checklist', async ({
  app,
  page,
}) => {
  await app.startFrom(regimen(), todayAt('13:05'));
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  const bar = app.control('3 doses are due');
  await expect(bar).toBeInViewport({ ratio: 1 });
  expect((await bar.boundingBox()).height).toBeLessThan(110);
  await bar.click();
  expect(await page.evaluate(audit)).toEqual([]);
  await app.tap('Taken');
  await app.sees('3 doses: taken');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
