import { expect, test } from './app';

const openDay = (page, date) => page.getByRole('radio', { name: new RegExp(date) }).click();

test("Saturday's birthday is planned, repeated and moved", async ({ app, page }) => {
  await app.start(8);
  await openDay(page, '9 Jan 2027');
  await app.tap('Plan an activity');
  await app.type('Search', 'visitor');
  await app.tap('4');
  await app.tap('Long');
  await app.tap('A visitor Leaves 2');
  await app.tap('A visitor 6 spoons');
  await app.tap('Repeat or change');
  await app.tap('Sat', 'checkbox');
  await app.type('Note', 'Birthday tea');
  await app.tap('Save');
  await app.tap('A visitor Every Sat · Birthday tea');
  await app.tap('Move to another day');
  await page.getByRole('dialog').getByRole('radio', { name: '6 Jan 2027', exact: true }).click();
  await app.sees('Nothing is planned');
  await app.tap('Back to today');
  await app.sees('Planned · 6 spoons · Birthday tea');
  await app.tap('Add activity');
  await app.type('Search', 'hair');
  await app.sees('Leaves 5 · uses 1 planned spoon');
});

test('a favourite completes its plan, and Undo brings the plan back', async ({ app }) => {
  await app.start(8);
  await app.tap('Add activity');
  await app.tap('Plan for later', 'radio');
  await app.type('Search', 'phone');
  await app.tap('Phone call Leaves');
  await expect(app.control('Done')).toBeVisible();
  await app.tap('Phone call · 2');
  await app.sees('6 of 8 remaining');
  await expect(app.control('Done')).toHaveCount(0);
  await app.tap('Undo');
  await expect(app.control('Done')).toBeVisible();
});

test('three activities for yesterday take one visit and no times', async ({ app, page }) => {
  await app.start(8);
  await openDay(page, '5 Jan 2027');
  await app.tap('Add activities');
  for (const name of ['Sit up', 'Brush teeth', 'Eat a meal']) {
    await app.tap(`${name} Leaves`);
    await app.sees(`Logged ${name} (Yesterday)`);
  }
  await app.sees('So far: Eat a meal, Brush teeth, Sit up');
  await app.tap('Done');
  await app.sees('3 of 8 used');
  await expect(app.text('No time given')).toHaveCount(3);
  expect(app.taps).toBe(5);
});

test('Help me choose adds up a first budget', async ({ app }) => {
  await app.open();
  await app.tap('I understand');
  await app.tap('Help me choose');
  for (const part of ['Eat a meal', 'Get dressed', 'Messages']) await app.tap(part, 'checkbox');
  await app.sees('That adds up to 6 spoons.');
  await app.tap('Use this');
  await app.tap('Start');
  await app.sees('6 of 6 remaining');
});

test('Delete refuses before it asks, and a search offers a hidden activity again', async ({
  app,
  page,
}) => {
  await app.start(8);
  await app.tap('Add activity');
  await app.type('Search', 'Yoga');
  await app.tap('Add “Yoga”');
  await app.save('Add activity');
  await app.tap('Yoga Leaves');
  await app.isOn('Today');
  await app.go('Libraries');
  await app.text('Sit up').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(app.control('Yoga')).toBeVisible({ timeout: 200 });
  }).toPass();
  await app.tap('Yoga');
  await app.tap('Delete activity');
  await app.sees('Your diary refers to this, so it cannot be deleted. You can hide it.');
  await expect(app.text('Delete this activity?')).toHaveCount(0);
  await app.tap('Hidden', 'switch');
  await app.save('Libraries');
  await app.go('Today');
  await app.tap('Add activity');
  await app.type('Search', 'yog');
  await app.tap('Yoga Show again');
  await app.tap('Yoga Leaves');
  await app.sees('6 of 8 remaining');
});
