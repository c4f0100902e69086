import { expect, madeUpFile, SAMPLE, test } from './app';

test('a favourite and a dose take one tap each, and a repeat PDF three', async ({ app, page }) => {
  await app.startFrom(SAMPLE);
  await app.tap('Eat a meal');
  await app.sees('7 of 8 remaining');
  await app.tap('Undo');
  await app.sees('8 of 8 remaining');
  await app.tap('Taken');
  await app.sees('Ivabradine 5 mg: taken');
  expect(app.taps).toBe(3);

  await app.go('Reports');
  await app.tap('For a clinician', 'radio');
  await app.tap('My crashes');
  await app.tap('Journal excerpts');
  await app.tap(/Sat at the table/, 'checkbox');
  await app.tap('Done');
  await app.tap('Print');
  await expect(page.locator('iframe')).toHaveAttribute('srcdoc', /Sat at the table/);
  await page.reload();
  app.taps = 0;
  await app.go('Reports');
  await app.tap('Create PDF');
  const html = await page.locator('iframe').getAttribute('srcdoc');
  expect([app.taps, html.includes('My crashes'), html.includes('Sat at the table')]).toEqual([
    3,
    true,
    false,
  ]);
});

test('a shaky double tap does not press what appears beneath it', async ({ app }) => {
  await app.start();
  await app.control('Rest').dblclick({ delay: 60 });
  await app.control('Sleep quality').dblclick({ delay: 60 });
  await app.sees('0 is the worst, 10 is the best');
  await app.tap('Cancel');
  await expect(app.control(/^Rest 14:0/)).toHaveCount(1);
});

test('the picker changes a cost once, logs to yesterday, and refuses the future', async ({
  app,
}) => {
  await app.start();
  await app.tap('Add activity');
  await app.tap('Earlier', 'radio');
  await app.type('Search', 'STÁIRS');
  await app.tap('2');
  await app.tap('9', 'radio');
  await app.type('Time', '22:00');
  await app.tap('Stairs Leaves 1');
  await app.sees('That time is still in the future.');
  await app.tap('Yesterday');
  await app.tap('Stairs');
  await app.sees('Logged Stairs (Yesterday)');
  await app.sees('10 of 10 remaining');
  await app.log('Stairs');
  await app.sees('8 of 10 remaining');

  await app.go('Log');
  await app.tap('Stairs 22:00 9 spoons');
  await app.tap('Delete entry');
  await app.tap('Delete');
  await app.isOn('Log');
  await expect(app.control(/^Stairs/)).toHaveCount(1);
});

test('bad input gets a message, and nothing typed is lost', async ({ app }) => {
  await app.start();
  await app.tap('Heart rate');
  await app.tap('Add a note');
  await app.type('Note', 'x'.repeat(1001));
  await app.type('Beats a minute (bpm)', '251');
  await app.tap('Save');
  await app.sees('Use a whole number from 20 to 250.');
  await app.type('Beats a minute (bpm)', '110');
  await app.tap('Save');
  await app.sees('Keep this to 1,000 characters or fewer.');
  await app.tap('Cancel');
  await app.tap('Keep editing');
  await expect(app.field('Note')).toHaveValue('x'.repeat(1001));
  await app.type('Note', 'Standing');
  await app.tap('Save');

  await app.tap('Log a crash');
  await app.tap('2', 'radio');
  await app.tap('It has ended', 'switch');
  await app.type('End time', '9:00');
  await app.tap('Save');
  await expect(app.text('The crash cannot end before it starts.')).toBeInViewport();
  await app.tap('Cancel');
  await app.tap('Discard');

  await app.go('Reports');
  await app.type('Start date', '5 Jan 2026');
  await app.tap('Create PDF');
  await app.sees('A report covers up to 366 days. This range has 367.');
});

test('text shows as typed, on screen and in the report', async ({ app, page }) => {
  const trigger = '<5 min walk & "chat"';
  const note = 'Line one\nLine two 😴';
  await app.start();
  await app.tap('Add activity');
  await app.type('Search', '散歩');
  await app.tap('Add “散歩”');
  await app.save('Add activity');
  await app.tap('散歩');
  await app.tap('Log a crash');
  await app.tap('2', 'radio');
  await app.type('Suspected trigger', trigger);
  await app.type('Notes', note);
  await app.save('Today');
  await app.go('Medications');
  await app.tap('Add medication');
  await app.type('Name', 'Мелатонин');
  await app.save('Medications');
  await app.sees('Мелатонин');
  await app.go('Crashes');
  await app.tap('Wed 6 Jan');
  await app.sees(trigger);
  expect(await page.getByText('Line one').innerText()).toBe(note);
  await app.tap('Back');
  await app.go('Reports');
  await app.tap('Notes on entries');
  await app.tap(/Line one/, 'checkbox');
  await app.tap('Done');
  await app.tap('Create PDF');
  const report = page.frameLocator('iframe').locator('body');
  for (const text of ['散歩', 'Мелатонин', trigger, 'Line two 😴'])
    await expect(report).toContainText(text);
});

test('the preview reminds inside the app, and a snooze comes back', async ({ app, page }) => {
  await app.start();
  await app.go('Medications');
  await app.tap('Add medication');
  await app.type('Name', 'Ivabradine');
  await app.type('Time 1', '2:10 pm');
  await app.save('Medications');
  await app.go('Goals');
  await page.clock.fastForward('10:00');
  await app.tap('Snooze');
  await app.tap('30 minutes');
  await expect(app.control('Taken')).toHaveCount(0);
  await page.clock.fastForward('30:01');
  await app.sees('Due at 14:10: Ivabradine');
});

test('dose history corrects a whole day at once', async ({ app }) => {
  await app.startFrom(SAMPLE);
  await app.go('Medications');
  await app.tap('History');
  await app.tap('Mark 2 doses as taken (5 Jan)');
  await expect(app.text('Marked taken later')).toHaveCount(2);
});

test('a journal draft survives leaving and a reload, even past the limit', async ({
  app,
  page,
}) => {
  const long = 'word '.repeat(2001);
  await app.start();
  await app.go('Journal');
  await app.tap('New entry');
  await app.tap('Gratitude', 'radio');
  await app.type('Text', long);
  await app.sees('Keep this to 10,000 characters or fewer.');
  await app.tap('Save');
  await app.tap(/^Close$/);
  await expect(app.control('Draft')).toBeVisible();
  await page.reload();
  await app.go('Journal');
  await app.tap('Draft');
  await expect(app.field('Text')).toHaveValue(long);
  await app.type('Text', 'Sun on the duvet');
  await app.save('Journal');
  await page.reload();
  await app.go('Journal');
  await expect(app.control(/^Gratitude .* Sun on the duvet$/)).toBeVisible();
  await app.sees('New entry');
});

test('a goal counts, survives a reload and starts afresh each period', async ({ app, page }) => {
  await app.start();
  await app.go('Goals');
  await app.tap('New goal');
  await app.type('Title', 'Sit outside');
  await app.tap('More');
  await app.save('Goals');
  await app.tap('Add one');
  await app.sees('1 of 2 today');
  await page.reload();
  await app.sees('1 of 2 today');
  await page.clock.fastForward('11:00:00');
  await app.sees('0 of 2 today');
});

test('choosing a day on the timeline shows its figures and activities', async ({ app, page }) => {
  await app.startFrom(SAMPLE, '2026-12-27T22:00:00Z');
  await app.go('Insights');
  await page.getByTestId('timeline').click({ position: { x: 220, y: 100 } });
  await app.sees('Fri 25 Dec 2026');
  await app.sees('14 of 10 spoons used · Fatigue 4.5');
  await expect(page.getByText(/Family visit, /).first()).toBeVisible();
});

test('the menu lists the twelve destinations in order, and Log draws only what is near', async ({
  app,
  page,
}) => {
  await app.startFrom(madeUpFile({ days: 90, busy: true }));
  await app.tap('Open menu');
  const names = await page
    .getByRole('navigation')
    .getByRole('button')
    .evaluateAll((items) => items.map((item) => item.ariaLabel));
  expect(names.join(' ')).toBe(
    'Today Log Crashes Sleep Medications Journal Goals Breathe Insights Reports Libraries Settings',
  );
  await app.tap(/^Log$/);
  await app.sees('Yesterday');
  expect(await page.getByRole('button').count()).toBeLessThan(100);
});
