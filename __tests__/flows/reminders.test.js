import { Platform } from 'react-native';

import { adherenceOf } from '../../src/domain/medications/adherence';
import { dosesIn } from '../../src/domain/medications/doses';
import { offeredDoses } from '../../src/domain/medications/offeredDoses';
import { DAY, MINUTE, stampAt } from '../../src/domain/time/days';
import { save } from '../../src/store/diaryStore';
import {
  answerDoses,
  deleteMedication,
  logIntake,
  saveMedication,
} from '../../src/store/medications';
import { askForPermission, sendTestReminder, useReminders } from '../../src/store/reminders';
import { createReport } from '../../src/store/reports';
import { changeSettings } from '../../src/store/settings';
import { useToast } from '../../src/store/toast';
import { disk } from '../support/asyncStorage';
import { medicationDraft } from '../support/diaries';
import { device } from '../support/files';
import { phone } from '../support/notifications';
import {
  foreground,
  install,
  kill,
  launch,
  settle,
  state,
  stored,
  waitUntil,
} from '../support/running';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;
const TAKEN = { status: 'taken' };
const times = (rung) => rung.map(({ at }) => stampAt(at).slice(5, 16).replace('T', ' '));
const dosesOn = async (from, to = from) => dosesIn(await stored(), { from, to }, Date.now());
const statuses = async (...range) =>
  (await dosesOn(...range)).map(({ time, status }) => `${time} ${status}`);

async function medication(id, clocks, changes) {
  await saveMedication(
    medicationDraft(
      id,
      clocks,
      changes,
      state().diary.medications.find((own) => own.id === id),
    ),
  );
  await settle();
}

async function answer(date, time, given = TAKEN) {
  await answerDoses(
    (await dosesOn(date)).filter((dose) => dose.time === time).map(({ key }) => key),
    given,
  );
  await settle();
}

async function press(notification, action) {
  await phone.press(notification, action);
  await foreground();
}

beforeEach(() => install('2027-01-04 07:00'));

test.each([
  ['2026-10-25', '2026-10-24 12:00', '2026-10-25T01:30:00+01:00'],
  ['2027-03-28', '2027-03-27 12:00', '2027-03-28T02:30:00+01:00'],
])('a 01:30 dose falls due once on %s', async (date, before, due) => {
  await install(before);
  await medication('A', ['01:30']);
  expect((await waitUntil(`${date} 09:00`)).map(({ at }) => stampAt(at))).toEqual([due]);
  await press(phone.rung[0], 'taken');
  await launch();
  expect(await dosesOn(date)).toMatchObject([{ status: 'taken', dueAt: Date.parse(due) }]);
});

test('it rings by the local clock across a clock change, unopened', async () => {
  await install('2027-03-26 12:00');
  await medication('A', ['08:00']);
  kill();
  expect(times(await waitUntil('2027-03-28 12:00'))).toEqual(['03-27 08:00', '03-28 08:00']);
});

test('flying west gives no second dose that date', async () => {
  await medication('A', ['08:00']);
  await press((await waitUntil('2027-01-04 08:05'))[0], 'taken');
  phone.changeZone('America/New_York');
  await launch();
  expect(times(await waitUntil('2027-01-05 12:00'))).toEqual(['01-05 08:00']);
  expect(await statuses('2027-01-04')).toEqual(['08:00 taken']);
});

test('a snooze across midnight belongs to yesterday', async () => {
  await medication('A', ['23:45']);
  await waitUntil('2027-01-04 23:50');
  await answer('2027-01-04', '23:45', { status: 'snoozed', minutes: 30 });
  const rung = await waitUntil('2027-01-05 00:20');
  await foreground();
  expect([times(rung), offeredDoses(state().dosesAroundNow, Date.now())[0].date]).toEqual([
    ['01-05 00:20'],
    '2027-01-04',
  ]);
  await press(rung[0], 'taken');
  expect(await statuses('2027-01-04', '2027-01-05')).toEqual(['23:45 taken', '23:45 pending']);
  expect(times(await waitUntil('2027-01-06 00:00'))).toEqual(['01-05 23:45']);
});

test('moving a time moves only a dose that is unanswered and not yet due', async () => {
  await medication('A', ['08:00', '16:00']);
  await waitUntil('2027-01-04 08:30');
  await answer('2027-01-04', '08:00');
  await medication('A', ['09:00', '16:00']);
  expect(await waitUntil('2027-01-04 15:00')).toEqual([]);
  await medication('A', ['09:00', '17:50']);
  expect(times(await waitUntil('2027-01-05 10:00'))).toEqual(['01-04 17:50', '01-05 09:00']);
  expect(await statuses('2027-01-04')).toEqual(['08:00 taken', '17:50 missed']);
});

test('three presses of Taken make one record and leave no reminder', async () => {
  await medication('A', ['08:00']);
  const [rung] = await waitUntil('2027-01-04 08:01');
  await Promise.all([answer('2027-01-04', '08:00'), answer('2027-01-04', '08:00')]);
  expect(phone.tray.size).toBe(0);
  await press(rung, 'taken');
  expect((await stored()).doseEvents).toHaveLength(1);
  expect(await waitUntil('2027-01-05 07:00')).toEqual([]);
});

test('a late press answers the dose that it was for', async () => {
  await medication('A', ['08:30', '12:30']);
  await press((await waitUntil('2027-01-04 11:19'))[0], 'taken');
  expect(await statuses('2027-01-04')).toEqual(['08:30 taken', '12:30 pending']);
  expect(times(await waitUntil('2027-01-04 13:00'))).toEqual(['01-04 12:30']);
});

test('a snooze lost while the phone was off is still offered, then lapses', async () => {
  await medication('A', ['08:00']);
  await waitUntil('2027-01-04 08:00');
  await answer('2027-01-04', '08:00', { status: 'snoozed', minutes: 60 });
  await waitUntil('2027-01-04 09:30', { off: true });
  await launch();
  expect(offeredDoses(state().dosesAroundNow, Date.now())).toMatchObject([
    { time: '08:00', status: 'snoozed' },
  ]);
  await waitUntil('2027-01-04 20:00');
  expect(await statuses('2027-01-04')).toEqual(['08:00 missed']);
});

test('Snooze from a killed app is applied once', async () => {
  await medication('A', ['08:00']);
  kill();
  const [notification] = await waitUntil('2027-01-04 08:01');
  await phone.press(notification, 'snooze');
  const response = { notification, actionIdentifier: 'snooze' };
  for (const time of ['08:01', '08:03', '08:05']) {
    await waitUntil(`2027-01-04 ${time}`);
    phone.lastResponse = response;
    await launch();
  }
  expect(times(await waitUntil('2027-01-05 09:00'))).toEqual(['01-04 08:11', '01-05 08:00']);
});

test('five medications ring for a month unopened, even after an early answer', async () => {
  for (const id of 'ABCDE') await medication(id, ['08:00', '14:00', '20:00']);
  await answer('2027-01-04', '08:00');
  kill();
  const rung = await waitUntil(Date.now() + 31 * DAY);
  expect([rung.length, times(rung)[0]]).toEqual([31 * 3 - 1, '01-04 14:00']);
  expect(phone.mostPending).toBeLessThanOrEqual(64);
  await press(rung.at(-1), 'taken');
  expect((await statuses('2027-02-03')).filter((dose) => dose.endsWith('taken'))).toEqual(
    Array(5).fill('20:00 taken'),
  );
});

test('a swipe changes nothing, and corrections reach the PDF', async () => {
  await medication('A', ['08:00', '09:00']);
  await waitUntil('2027-01-04 10:00');
  phone.tray.clear();
  await foreground();
  expect(await statuses('2027-01-04')).toEqual(['08:00 pending', '09:00 pending']);
  await answer('2027-01-04', '08:00', { status: 'skipped' });
  await answer('2027-01-04', '08:00');
  await waitUntil('2027-01-05 07:00');
  expect(adherenceOf(await dosesOn('2027-01-04')).percent).toBe(50);
  await answer('2027-01-04', '09:00');
  const range = { from: '2027-01-04', to: '2027-01-05' };
  await createReport({ ...state().diary.settings.report, range, ticked: [] }, 'share');
  expect(device.shared[0].content).toContain('2 taken, 0 skipped, 0 with no answer');
});

test('a new time or medication makes no missed dose in the past', async () => {
  await medication('A', ['08:00']);
  for (let day = 4; day < 18; day += 1)
    await press((await waitUntil(`2027-01-${`${day}`.padStart(2, '0')} 15:00`))[0], 'taken');
  await medication('A', ['08:00', '12:00']);
  await medication('B', ['08:00']);
  await waitUntil('2027-01-18 07:00');
  expect(adherenceOf(await dosesOn('2027-01-01', '2027-01-18'))).toEqual({
    taken: 14,
    skipped: 0,
    missed: 0,
    percent: 100,
  });
});

test('a reminder is silent and names nothing until the user says so', async () => {
  await medication('Ivabradine', ['08:00']);
  const [quiet] = await waitUntil('2027-01-04 09:00');
  expect([quiet.sound, quiet.vibrates, quiet.request.content.badge]).toEqual([
    null,
    false,
    undefined,
  ]);
  expect(`${quiet.request.content.title} ${quiet.request.content.body}`).not.toMatch(
    /Ivabradine|medic|take/i,
  );
  await changeSettings({ reminderSound: true, namesInReminders: true });
  const [chime] = await waitUntil('2027-01-05 09:00');
  expect([chime.sound, chime.vibrates, chime.request.content.body]).toEqual([
    'soft_chime.wav',
    false,
    'On your schedule: Ivabradine 5 mg',
  ]);
});

test('a shared reminder neither names nor answers a dose that was answered early', async () => {
  await changeSettings({ namesInReminders: true });
  for (const id of 'AB') await medication(id, ['08:00']);
  await answerDoses([state().dosesAroundNow[0].key], TAKEN);
  const rung = await waitUntil('2027-01-04 08:00');
  expect(rung.map(({ request }) => request.content.body)).toEqual(['On your schedule: B 5 mg']);
  await press(rung[0], 'skipped');
  expect(await statuses('2027-01-04')).toEqual(['08:00 taken', '08:00 skipped']);
});

test('a press shows what was recorded, and its Undo holds', async () => {
  await medication('A', ['08:00']);
  const [rung] = await waitUntil('2027-01-04 08:01');
  await press(rung, 'taken');
  const { message, undo } = useToast.getState().toast;
  expect(message).toBe('Recorded for 08:00. A 5 mg: taken');
  await save(...undo);
  await press(rung, 'taken');
  expect(await statuses('2027-01-04')).toEqual(['08:00 pending']);
});

test('a press that cannot be saved is applied on the next launch', async () => {
  await medication('A', ['08:00']);
  const [rung] = await waitUntil('2027-01-04 08:01');
  disk.failWrite('refuse', 0, Infinity);
  await press(rung, 'taken');
  expect(useToast.getState().toast.message).toBe("Couldn't save — try again");
  disk.heal();
  await launch();
  expect(await statuses('2027-01-04')).toEqual(['08:00 taken']);
});

test('a snooze replaces an earlier one, and Taken cancels it', async () => {
  await medication('A', ['08:00']);
  await waitUntil('2027-01-04 08:00');
  for (const minutes of [10, 30])
    await answer('2027-01-04', '08:00', { status: 'snoozed', minutes });
  expect(times(await waitUntil('2027-01-04 08:30'))).toEqual(['01-04 08:30']);
  await answer('2027-01-04', '08:00', { status: 'snoozed', minutes: 10 });
  await answer('2027-01-04', '08:00');
  expect(times(await waitUntil('2027-01-05 09:00'))).toEqual(['01-05 08:00']);
});

test('reminders stop when switched off, altogether or for one medication', async () => {
  await medication('A', ['08:00']);
  await medication('B', ['09:00'], { remindersOff: true });
  await medication('C', []);
  await logIntake(state().diary.medications[2], async () => true);
  expect(times(await waitUntil('2027-01-04 10:00'))).toEqual(['01-04 08:00']);
  await changeSettings({ remindersOn: false });
  await settle();
  expect(phone.pending.size).toBe(0);
});

testOnIos('a regimen that cannot fit says how far it is covered, and is', async () => {
  const hours = Array.from({ length: 12 }, (_, index) => `${index + 10}:00`);
  await medication('A', hours, { weekdays: [1, 2, 3, 4, 5, 6] });
  const { coveredUntil } = useReminders.getState();
  await sendTestReminder();
  expect(stampAt(coveredUntil)).toBe('2027-01-09T13:00:00+00:00');
  expect([(await waitUntil(coveredUntil - 1)).length, phone.mostPending]).toEqual([64, 64]);
});

test('permission is asked only on request, and revoking it is noticed', async () => {
  phone.permission = 'unasked';
  await medication('A', ['08:00']);
  expect([useReminders.getState().permission, phone.prompts, phone.pending.size]).toEqual([
    'askable',
    0,
    0,
  ]);
  await askForPermission();
  expect([phone.prompts, phone.pending.size]).toEqual([1, 1]);
  phone.permission = 'revoked';
  await foreground();
  expect(useReminders.getState().permission).toBe('refused');
});

test('a return to the app mends an alarm that is listed but not set, and a failure is reported', async () => {
  await medication('A', ['08:00']);
  for (const own of phone.pending.values()) own.at = Infinity;
  phone.failScheduling = true;
  await foreground();
  expect(useReminders.getState().failed).toBe(true);
  phone.failScheduling = false;
  await foreground();
  expect([useReminders.getState().failed, times(await waitUntil('2027-01-04 09:00'))]).toEqual([
    false,
    ['01-04 08:00'],
  ]);
});

test('an unreadable diary does not cancel the reminders in place', async () => {
  await medication('A', ['08:00']);
  disk.failReads('error', 'medications');
  await launch();
  expect([state().trouble.kind, phone.pending.size]).toEqual(['unreadable', 1]);
});

test('a press after a long flight finds its own date', async () => {
  await medication('A', ['08:00']);
  const [rung] = await waitUntil('2027-01-04 09:00');
  phone.changeZone('Pacific/Auckland');
  await press(rung, 'taken');
  expect((await stored()).doseEvents.map(({ scheduledAt }) => scheduledAt.slice(0, 10))).toEqual([
    '2027-01-04',
  ]);
});

test('the notification has three buttons, with the snooze length from Settings', async () => {
  await changeSettings({ snoozeMinutes: 30 });
  await medication('A', ['08:00']);
  expect(phone.categories.get('dose').map(({ buttonTitle }) => buttonTitle)).toEqual([
    'Taken',
    'Snooze 30 min',
    'Skipped',
  ]);
  expect(phone.channels.size).toBe(Platform.OS === 'android' ? 2 : 0);
});

test('a medication added by mistake can be deleted, until a dose is recorded', async () => {
  for (const [id, time] of [
    ['A', '08:00'],
    ['B', '09:00'],
    ['B', '10:00'],
  ])
    await medication(id, [time]);
  await answer('2027-01-04', '08:00');
  const [used, mistake] = state().diary.medications;
  await expect(deleteMedication(used)).rejects.toThrow('mark it Stopped');
  await deleteMedication(mistake);
  expect([await waitUntil('2027-01-04 12:00'), (await stored()).pastSchedules]).toEqual([[], []]);
});

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid('when alarms come 30 minutes late', () => {
  beforeEach(async () => {
    phone.lateBy = 30 * MINUTE;
    await medication('A', ['08:00']);
  });

  test.each([
    ['returning to', foreground],
    ['launching', launch],
  ])('%s the app at 08:10 leaves the 08:00 alarm on its way', async (_, open) => {
    await waitUntil('2027-01-04 08:10');
    await open();
    const rung = await waitUntil('2027-01-05 09:00');
    expect(times(rung)).toEqual(['01-04 08:30', '01-05 08:30']);
    await press(rung[0], 'taken');
    expect(await statuses('2027-01-04', '2027-01-05')).toEqual(['08:00 taken', '08:00 pending']);
  });

  test('opening the app does not cancel a late snooze', async () => {
    await press((await waitUntil('2027-01-04 08:30'))[0], 'snooze');
    await waitUntil('2027-01-04 08:50');
    await launch();
    expect(times(await waitUntil('2027-01-04 12:00'))).toEqual(['01-04 09:10']);
  });

  test('a dose answered while its alarm is on its way does not ring', async () => {
    await waitUntil('2027-01-04 08:10');
    await answer('2027-01-04', '08:00');
    expect(times(await waitUntil('2027-01-05 09:00'))).toEqual(['01-05 08:30']);
  });

  test('a dose snoozed while its alarm is on its way rings only for the snooze', async () => {
    await waitUntil('2027-01-04 08:10');
    await foreground();
    await answer('2027-01-04', '08:00', { status: 'snoozed', minutes: 10 });
    expect(times(await waitUntil('2027-01-04 12:00'))).toEqual(['01-04 08:50']);
  });

  test('a dose answered while its snooze is on its way does not ring', async () => {
    await press((await waitUntil('2027-01-04 08:30'))[0], 'snooze');
    await waitUntil('2027-01-04 08:50');
    await foreground();
    await answer('2027-01-04', '08:00');
    expect(await waitUntil('2027-01-04 12:00')).toEqual([]);
  });

  test('the alarm on the day after an early answer still arrives, and none is doubled', async () => {
    await answer('2027-01-04', '08:00');
    await waitUntil('2027-01-05 08:10');
    await launch();
    const days = ['05', '06', '07', '08', '09', '10', '11', '12'];
    expect(times(await waitUntil('2027-01-12 09:00'))).toEqual(
      days.map((day) => `01-${day} 08:30`),
    );
  });

  test.each([
    [false, ['01-04 08:30']],
    [true, []],
  ])(
    'a shared alarm comes for the dose still open, but never names an answered one (names: %s)',
    async (namesInReminders, expected) => {
      await changeSettings({ namesInReminders });
      await medication('B', ['08:00']);
      await waitUntil('2027-01-04 08:10');
      await answerDoses([(await dosesOn('2027-01-04'))[0].key], TAKEN);
      expect(times(await waitUntil('2027-01-04 12:00'))).toEqual(expected);
    },
  );

  test('switching reminders off stops a snooze that is on its way', async () => {
    await press((await waitUntil('2027-01-04 08:30'))[0], 'snooze');
    await waitUntil('2027-01-04 08:50');
    await changeSettings({ remindersOn: false });
    expect(await waitUntil('2027-01-05 12:00')).toEqual([]);
  });

  test.each([
    [{ reminderSound: true }, { sound: 'soft_chime.wav' }],
    [{ namesInReminders: true }, { request: { content: { body: 'On your schedule: A 5 mg' } } }],
  ])('changing %j while an alarm is on its way applies tomorrow', async (change, expected) => {
    await waitUntil('2027-01-04 08:10');
    await changeSettings(change);
    expect((await waitUntil('2027-01-05 09:00')).at(-1)).toMatchObject(expected);
  });
});

describeOnAndroid('Android channels', () => {
  afterEach(() => jest.restoreAllMocks());

  test('a sound and vibration that the user gives the silent channel are used', async () => {
    await medication('A', ['08:00']);
    phone.channelChoices.set('doses_silent', { sound: 'harp', enableVibrate: true });
    expect(await waitUntil('2027-01-04 09:00')).toMatchObject([{ sound: 'harp', vibrates: true }]);
  });

  test('Android 7, which has no channels, is still silent', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(25);
    await medication('A', ['08:00']);
    expect(await waitUntil('2027-01-04 09:00')).toMatchObject([{ sound: null }]);
  });
});
