import { Platform } from 'react-native';

import { DAY, stampAt } from '../../src/domain/time/days';
import { answerDoses, saveMedication } from '../../src/store/medications';
import { useReminders } from '../../src/store/reminders';
import { changeSettings } from '../../src/store/settings';
import { medicationDraft } from '../support/diaries';
import { phone } from '../support/notifications';
import { foreground, install, kill, settle, state, stored, waitUntil } from '../support/running';

const THRICE = ['08:00', '14:00', '20:00'];
const times = (rung) => rung.map(({ at }) => stampAt(at).slice(5, 16).replace('T', ' '));
const bodyOf = ({ request }) => request.content.body.replace('On your schedule: ', '');

async function medication(id, clocks, changes) {
  const before = state().diary.medications.find((other) => other.id === id);
  await saveMedication(medicationDraft(id, clocks, changes, before));
  await settle();
}

async function unopenedUntil(time) {
  await settle();
  kill();
  return waitUntil(time);
}

async function answerFirstDose(answer) {
  await answerDoses([state().dosesAroundNow[0].key], answer);
  await settle();
}

beforeEach(() => install('2027-01-04 07:00'));

test('a seven-day course rings 21 times and never again, unopened', async () => {
  await medication('A', THRICE, { firstDate: '2027-01-04', lastDate: '2027-01-10' });
  expect(useReminders.getState().coveredUntil).toBeNull();
  const rung = times(await unopenedUntil('2027-04-01 00:00'));
  expect([rung.length, rung.at(-1)]).toEqual([21, '01-10 20:00']);
});

test('every other day rings neither before its first date nor between', async () => {
  await medication('A', ['08:00'], { firstDate: '2027-01-30', cycle: { on: 1, off: 1 } });
  expect(times(await unopenedUntil('2027-02-04 12:00'))).toEqual([
    '01-30 08:00',
    '02-01 08:00',
    '02-03 08:00',
  ]);
});

test("a taper names each date's dose, unopened", async () => {
  await changeSettings({ namesInReminders: true });
  const doseChanges = [
    { from: '2027-01-08', dose: '10 mg' },
    { from: '2027-01-06', dose: '15 mg' },
  ];
  await medication('A', ['08:00'], { dose: '20 mg', doseChanges });
  expect((await unopenedUntil('2027-01-08 12:00')).map(bodyOf)).toEqual(
    [20, 20, 15, 15, 10].map((amount) => `A ${amount} mg`),
  );
});

test("a patch shares a daily pill's reminder, which answers it on its own days, a year on", async () => {
  await medication('Pill', ['08:00']);
  await medication('Patch', ['08:00'], { firstDate: '2027-01-04', cycle: { on: 1, off: 2 } });
  const rung = await unopenedUntil(Date.now() + 365 * DAY);
  expect(rung).toHaveLength(365);
  for (const notification of rung.slice(-2)) {
    await phone.press(notification, 'taken');
    await foreground();
  }
  const answered = (await stored()).doseEvents.map(
    ({ name, scheduledAt }) => `${scheduledAt.slice(0, 10)} ${name}`,
  );
  expect(answered.sort()).toEqual(['2028-01-02 Patch', '2028-01-02 Pill', '2028-01-03 Pill']);
});

test('a long course lasts 35 days on Android, and iOS says how far it reaches', async () => {
  await medication('A', THRICE, { lastDate: '2027-06-30' });
  const { coveredUntil } = useReminders.getState();
  const [until, count] = Platform.OS === 'android' ? ['02-08 08:00', 105] : ['01-25 08:00', 63];
  expect(times([{ at: coveredUntil }])).toEqual([until]);
  expect(await unopenedUntil(coveredUntil - 1)).toHaveLength(count);
});

test('with a long course set, an answer or a return to the app makes few calls', async () => {
  await medication('A', THRICE, { lastDate: '2027-06-30' });
  await waitUntil('2027-01-04 08:05');
  for (const action of [foreground, () => answerFirstDose({ status: 'taken' })]) {
    phone.calls = 0;
    await action();
    expect(phone.calls).toBeLessThan(15);
  }
});

test('stopping a medication takes its reminder off the screen', async () => {
  await medication('A', ['08:00']);
  await waitUntil('2027-01-04 08:05');
  await medication('A', ['08:00'], { state: 'stopped' });
  expect([phone.tray.size, phone.pending.size]).toEqual([0, 0]);
});

test('a snooze does not ring once its medication is stopped', async () => {
  await medication('A', ['08:00']);
  await waitUntil('2027-01-04 08:05');
  await answerFirstDose({ status: 'snoozed', minutes: 30 });
  await medication('A', ['08:00'], { state: 'stopped' });
  expect(await unopenedUntil('2027-01-05 12:00')).toEqual([]);
});

test('a reminder that names 10 mg leaves the screen when the dose is lowered', async () => {
  await changeSettings({ namesInReminders: true });
  await medication('A', ['08:00'], { dose: '10 mg' });
  await waitUntil('2027-01-04 08:05');
  await foreground();
  expect(phone.tray.size).toBe(1);
  await medication('A', ['08:00'], { dose: '5 mg' });
  expect(phone.tray.size).toBe(0);
});

test('a 23:30 dose moved to 00:30 rings once that night', async () => {
  await medication('A', ['23:30']);
  await waitUntil('2027-01-04 14:00');
  await medication('A', ['00:30']);
  expect(times(await unopenedUntil('2027-01-06 12:00'))).toEqual(['01-05 00:30', '01-06 00:30']);
});

test('a late snooze returns, and then offers no further Snooze', async () => {
  await changeSettings({ snoozeMinutes: 60 });
  await medication('A', ['08:00']);
  await phone.press((await waitUntil('2027-01-04 19:30'))[0], 'snooze');
  const rung = await waitUntil('2027-01-04 23:00');
  const buttons = phone.categories.get(rung[0].request.content.categoryIdentifier);
  expect([times(rung), buttons.map(({ buttonTitle }) => buttonTitle)]).toEqual([
    ['01-04 19:55'],
    ['Taken', 'Skipped'],
  ]);
});
