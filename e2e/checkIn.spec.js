import { expect, madeUpFile, test } from './app';
import { audit } from './audit';

const TODAY = '2027-01-06';
const EVENING = `${TODAY}T21:00:00+00:00`;
const SCALES_BEFORE_HEART_RATE = ['Fatigue', 'Brain fog', 'Pain', 'PEM', 'Mood'];

const medication = (name, times) => ({
  id: name,
  name,
  dose: '5 mg',
  times,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  since: '2027-01-05T00:00:00+00:00',
  active: true,
});

/** Nothing is logged today, yesterday has one rating, and six of today's seven doses are due. */
const eveningFile = () =>
  madeUpFile({ days: 10 }, (diary) => ({
    ...diary,
    crashes: [],
    symptomEntries: [
      {
        id: 'pain',
        typeId: diary.symptomTypes.find(({ key }) => key === 'pain').id,
        date: '2027-01-05',
        at: '2027-01-05T19:00:00+00:00',
        value: 4,
      },
    ],
    sleepEntries: [
      {
        id: 'night',
        bedtime: '2027-01-04T22:30:00+00:00',
        wake: '2027-01-05T07:40:00+00:00',
        refreshment: 3,
        wakeUps: 2,
      },
    ],
    medications: [
      medication('Ivabradine', ['08:00', '13:00', '20:00']),
      medication('Electrolytes', ['08:00', '13:00', '20:00']),
      medication('Melatonin', ['22:00']),
    ],
    pastSchedules: [],
    doseEvents: [],
  }));

const asks = (page, name) =>
  expect(page.getByRole('dialog').getByRole('heading', { name, exact: true })).toBeVisible();

async function skipSymptoms(app) {
  for (let count = 0; count < 7; count += 1) await app.tap('Skip');
}

test('seven symptoms, a posture, sleep and six doses take 12 taps', async ({ app, page }) => {
  await app.startFrom(eveningFile(), EVENING);
  await app.tap('Check in');
  for (const [index, name] of SCALES_BEFORE_HEART_RATE.entries()) {
    await asks(page, name);
    if (name === 'Pain') await expect(app.control('4 yesterday')).toBeVisible();
    await app.tap(`${index + 2}`);
  }
  await expect(app.field('Beats a minute (bpm)')).toBeFocused();
  await page.keyboard.type('68');
  await app.tap('Lying', 'radio');
  await app.tap('Save');
  await expect(app.field('Standing, in beats a minute (bpm)')).toBeFocused();
  await page.keyboard.type('104');
  await app.tap('Save');
  await asks(page, 'Sleep quality');
  await app.tap('7');
  await app.sees('22:30 to 07:40 · 9 h 10 m, no wake-ups');
  await app.tap('3');
  await asks(page, 'Doses');
  await expect(page.getByRole('dialog')).not.toContainText('Melatonin');
  await app.tap('Taken');
  await app.sees('6 doses: taken');
  expect(app.taps).toBe(12);

  await page.reload();
  const tiles = ['Fatigue 2', 'Brain fog 3', 'Pain 4', 'PEM 5', 'Mood 6', 'Sleep quality 7'];
  for (const tile of [...tiles, 'Heart rate 104 standing', 'Last night 9 h 10 m']) {
    await expect(app.control(tile)).toBeVisible();
  }
  await app.tap('Check in');
  await app.sees('1 of 7');
});

test('one symptom takes two taps today, and three for yesterday', async ({ app }) => {
  await app.startFrom(eveningFile(), EVENING);
  await app.tap('Mood');
  await app.tap('6');
  await expect(app.control('Mood 6')).toBeVisible();
  expect(app.taps).toBe(2);

  app.taps = 0;
  await app.tap(/^Tue/, 'radio');
  await app.tap('Mood');
  await app.tap('3');
  await expect(app.control('Mood 3')).toBeVisible();
  expect(app.taps).toBe(3);
});

test('Back corrects an answer, and stopping keeps what was saved', async ({ app, page }) => {
  await app.start();
  await app.tap('Check in');
  await app.tap('9');
  await app.tap('Back');
  await expect(app.control('9 saved')).toBeVisible();
  await app.tap('6');
  await asks(page, 'Brain fog');
  await app.tap('2');
  await asks(page, 'Pain');
  await app.tap('Back');
  await app.tap('Remove this answer');
  await app.tap('Stop here');
  await app.go('Log');
  await expect(app.control(/^Fatigue 14:0\d/)).toHaveText([/6$/]);
  await expect(app.control(/^Brain fog 14:0\d/)).toHaveCount(0);
});

test('a double tap does not rate the next symptom', async ({ app, page }) => {
  await app.start();
  await app.tap('Check in');
  await app.control('7').dblclick({ delay: 40 });
  await app.sees('Saved: Fatigue 7');
  await app.tap('Stop here');
  await expect(page.getByRole('button', { name: 'Brain fog', exact: true })).toBeVisible();
});

test('a symptom that was unticked is not asked about again', async ({ app, page }) => {
  await app.start();
  await app.tap('Check in');
  await app.tap('Choose symptoms');
  await app.tap('Fatigue', 'checkbox');
  await app.tap('Done');
  await asks(page, 'Brain fog');
  await page.reload();
  await app.tap('Check in');
  await asks(page, 'Brain fog');
});

test('after changing the sleep times, the check-in goes on to the doses', async ({ app, page }) => {
  await app.startFrom(eveningFile(), EVENING);
  await app.tap('Check in');
  await skipSymptoms(app);
  await app.tap('Change times or wake-ups');
  await app.isOn('Log sleep');
  await app.tap('Cancel');
  await asks(page, 'Sleep');
  await app.tap('Change times or wake-ups');
  await app.type('Wake time', '09:30');
  await app.tap('4', 'radio');
  await app.tap('Save');
  await asks(page, 'Doses');
  await app.control(/./, 'checkbox').last().click();
  expect(await page.evaluate(audit)).toEqual([]);
  await app.tap('Taken');
  await app.sees('5 doses: taken');
  await app.tap('Skipped');
  await expect(app.control('Last night 11 h 0 m')).toBeVisible();
});

test("yesterday's check-in names its day, and ends with that day's doses", async ({
  app,
  page,
}) => {
  await app.startFrom(eveningFile(), EVENING);
  await app.tap(/^Tue/, 'radio');
  await app.tap('Check in');
  await app.sees('Yesterday · 1 of 8');
  await skipSymptoms(app);
  await asks(page, 'Doses');
  await app.tap('Taken');
  await app.sees('7 doses: taken');
});

test('after a lying heart rate comes the standing one, and Log can change a posture', async ({
  app,
}) => {
  await app.start();
  await app.tap('Heart rate');
  await app.type('Beats a minute (bpm)', '68');
  await app.tap('Lying', 'radio');
  await app.tap('Save');
  await app.type('Standing, in beats a minute (bpm)', '104');
  await app.tap('Save');
  await app.sees('Logged Heart rate: 104 bpm standing');
  await app.go('Log');
  await app.tap(/68 bpm lying$/);
  await app.tap('Sitting', 'radio');
  await app.save('Log');
  await app.sees('68 bpm sitting');
});

test('a heart rate out of range is refused, and the check-in waits', async ({ app, page }) => {
  await app.start();
  await app.tap('Check in');
  for (const name of SCALES_BEFORE_HEART_RATE) {
    await asks(page, name);
    await app.tap('Skip');
  }
  await app.type('Beats a minute (bpm)', '680');
  await app.tap('Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('250');
  await app.tap('Skip');
  await asks(page, 'Sleep quality');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveCount(0);
});

test('Too unwell to log marks the day in one tap, and another takes it back', async ({
  app,
  page,
}) => {
  await app.start();
  await app.tap('Too unwell to log');
  await app.sees('Marked as too unwell to log');
  await page.reload();
  await app.tap('Too unwell to log, marked.');
  await app.sees('Mark removed');
  await expect(page.getByRole('button', { name: 'Fatigue', exact: true })).toBeVisible();
});
