import { expect, test } from './app';
import { audit } from './audit';

const doubleTap = (control) => control.first().dblclick({ delay: 60 });

test('a double tap on Start neither pauses nor stops the breathing session', async ({
  app,
  page,
}) => {
  await app.start();
  await app.go('Breathe');
  await doubleTap(app.control('Start'));
  await page.waitForTimeout(400);
  await expect(app.control('Pause')).toBeVisible();
});

test('a double tap on New goal presses neither Cancel nor Save', async ({ app, page }) => {
  await app.start();
  await app.go('Goals');
  await doubleTap(app.control('New goal'));
  await page.waitForTimeout(400);
  await expect(app.field('Title')).toBeVisible();
  await expect(app.text('Enter a title.')).toHaveCount(0);
});

test('a double tap turns a switch once, and a stepper twice', async ({ app }) => {
  await app.start();
  await app.go('Settings');
  const warning = app.control('Warn before going below zero', 'switch');
  await doubleTap(warning);
  await expect(warning).not.toBeChecked();
  await app.tap('Default budget');
  await doubleTap(app.control('More'));
  await expect(app.field('Spoons')).toHaveValue('12');
});

test('a name of 58 letters wraps wherever it is shown', async ({ app, page }) => {
  const name = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
  const faults = [];
  const look = async (place) =>
    faults.push(...(await page.evaluate(audit)).map((fault) => `${place}: ${fault}`));
  const add = async (place, button, field) => {
    await app.tap(button);
    await app.type(field, name);
    await app.save(place);
    await look(place);
  };
  await page.setViewportSize({ width: 320, height: 640 });
  await app.start();
  await app.go('Libraries');
  await add('Libraries', 'New activity', 'Name');
  await app.tap('Symptoms', 'radio');
  await add('Libraries', 'New symptom', 'Name');
  await app.go('Medications');
  await add('Medications', 'Add medication', 'Name');
  await app.go('Goals');
  await add('Goals', 'New goal', 'Title');
  await app.go('Today');
  await app.log(name);
  await app.isOn('Today');
  await look('Today');
  await app.go('Log');
  await look('Log');
  expect(faults).toEqual([]);
});

test("a form's Save takes about half of the footer", async ({ app }) => {
  await app.start();
  await app.tap('Log a crash');
  const { width } = await app.control('Save').boundingBox();
  expect(width / (390 - 2 * 16)).toBeGreaterThan(0.45);
});
