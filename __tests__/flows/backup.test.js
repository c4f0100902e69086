import { put } from '../../src/domain/edits';
import { COLLECTIONS, recordSchemas, recordsOf } from '../../src/domain/records';
import { save } from '../../src/store/diaryStore';
import { createReport } from '../../src/store/reports';
import {
  carryOn,
  chooseBackup,
  deleteAllData,
  putBack,
  restore,
  saveBackup,
} from '../../src/store/wholeDiary';
import { disk } from '../support/asyncStorage';
import { activity, SAMPLE_TEXT, sorted } from '../support/diaries';
import { device } from '../support/files';
import { phone } from '../support/notifications';
import { install, launch, settle, state, stored } from '../support/running';

const at = '2027-01-05T09:00:00+00:00';
const date = '2027-01-05';
const schedule = {
  name: 'Мелатонин',
  dose: '2 mg',
  times: ['22:00'],
  slots: ['night'],
  weekdays: [1],
  since: at,
  sinceWas: at,
  untilWas: at,
  until: at,
};
const report = {
  reader: 'clinician',
  sections: ['sleep'],
  lastDays: 90,
  range: { from: date, to: date },
  name: 'N',
  whatHelps: 'W',
  duringCrash: 'D',
  toDiscuss: 'T',
};

/** One record of every collection, with every field set. */
const EVERYTHING = {
  settings: {
    defaultBudget: 7,
    warnNegative: false,
    reminderSound: true,
    onboarded: true,
    disclaimerAcceptedAt: at,
    theme: 'night',
    dayStartsAt: '04:00',
    remindersOn: false,
    namesInReminders: true,
    snoozeMinutes: 60,
    exactAlarmHintDismissed: true,
    backupPreparedAt: at,
    clockDoubt: { noticedAt: 1, lastDate: date, defaultBudget: 9, pastDefaultBudgets: [] },
    report,
  },
  pastDefaultBudgets: { until: date, budget: 9 },
  dayBudgets: { date, budget: 3 },
  activityTypes: {
    id: 'a',
    name: '散歩',
    cost: 2,
    category: 'Mine',
    builtIn: false,
    hidden: true,
    favourite: true,
  },
  activityEntries: { id: 'ae', typeId: 'a', date, time: at, cost: 2, note: 'One\nTwo 😴' },
  plans: { id: 'p', typeId: 'a', date, cost: 2 },
  symptomTypes: {
    id: 's',
    key: 'pain',
    name: 'Ache',
    kind: 'scale',
    higherIsBetter: true,
    builtIn: true,
    hidden: true,
  },
  symptomEntries: { id: 'se', typeId: 's', date: '2027-01-04', at, value: 4, note: 'N' },
  crashes: {
    id: 'c',
    start: at,
    end: at,
    severity: 2,
    triggerTypeId: 'a',
    triggerText: '<5 min walk & "chat"',
    symptomIds: ['s'],
    notes: 'N',
  },
  sleepEntries: {
    id: 'z',
    bedtime: '2027-01-05T01:00:00+00:00',
    wake: at,
    refreshment: 1,
    wakeUps: 2,
    note: 'N',
  },
  medications: { id: 'm', ...schedule, active: false, paused: true, remindersOff: true },
  pastSchedules: { id: 'ps', medicationId: 'm', ...schedule, order: 0 },
  doseEvents: {
    id: 'd',
    medicationId: 'm',
    slot: 'night',
    asNeeded: false,
    scheduledAt: at,
    status: 'taken',
    actedAt: at,
    snoozeUntil: at,
    name: 'M',
    dose: '1',
  },
  reminderPresses: { id: 'daily-22:00 1 taken' },
  journalEntries: { id: 'j', kind: 'gratitude', at, text: 'T', mood: 5 },
  journalDrafts: { id: 'new', kind: 'journal', text: 'T', mood: 5 },
  goals: { id: 'g', title: 'G', period: 'once', target: 2, createdAt: at, archived: true },
  goalProgress: { goalId: 'g', periodKey: 'once', count: 1 },
  breathSessions: { id: 'b', pattern: 'box', minutes: 1, at, completed: true },
  gaps: { collection: 'sleepEntries', month: '2026-02' },
};

const fillDiary = () =>
  save(...Object.entries(EVERYTHING).map(([collection, record]) => put(collection, record)));

async function restoreFrom(text, onProgress = () => {}) {
  device.offer(text);
  await restore((await chooseBackup()).diary, onProgress);
  await settle();
}

beforeEach(() => install('2027-01-06 12:00'));

test('every stored collection and field goes through backup, Delete all and restore', async () => {
  for (const collection of COLLECTIONS) {
    expect(Object.keys(EVERYTHING[collection] ?? {}).sort()).toEqual(
      Object.keys(recordSchemas[collection].shape).sort(),
    );
  }
  await fillDiary();
  const before = sorted(await stored());
  await saveBackup();
  const [{ content, uri }] = device.shared;
  expect(uri).toBe('cache/Outbox/Fatigue diary backup 2027-01-06.json');

  await deleteAllData();
  expect([disk.values.size, device.files.size, state().diary.settings.onboarded]).toEqual([
    0,
    0,
    false,
  ]);
  await restoreFrom(content);
  await launch();
  const after = await stored();
  expect(sorted(after)).toEqual(before);
  for (const collection of COLLECTIONS)
    expect(recordsOf(after, collection)).toContainEqual(EVERYTHING[collection]);
});

test('Delete all also clears reminders, cached files, the replaced diary and what was kept aside', async () => {
  await save(
    put('activityEntries', activity('2027-01-06', 1)),
    put('activityEntries', activity('2027-01-06', 2)),
  );
  await settle();
  const [key] = disk.keysWith('activityEntries');
  disk.values.set(key, disk.values.get(key).slice(0, -30));
  await launch();
  await carryOn();
  await restoreFrom(SAMPLE_TEXT);
  await restoreFrom(SAMPLE_TEXT);
  await createReport(
    { ...state().diary.settings.report, range: { from: date, to: date }, leftOut: [] },
    'share',
  );
  expect([disk.values.has(key), phone.pending.size > 0, device.cached().length]).toEqual([
    true,
    true,
    1,
  ]);
  await deleteAllData();
  await launch();
  expect([
    disk.values.size,
    phone.pending.size,
    device.cached(),
    state().trouble,
    state().canPutBack,
  ]).toEqual([0, 0, [], null, false]);
});

test.each(
  [0, 1, 2].flatMap((after) => ['refuse', 'half', 'shows', 'die'].map((how) => [after + 1, how])),
)('B2: a restore whose write %i fails (%s) is all or nothing', async (write, how) => {
  await fillDiary();
  const before = sorted(await stored());
  disk.failWrite(how, write - 1);
  await expect(restoreFrom(SAMPLE_TEXT)).rejects.toThrow();
  disk.heal();
  await launch();
  // Dying just after the commit leaves the new diary, with the old one still to hand.
  if (write === 3 && how === 'die') await putBack();
  expect(sorted(await stored())).toEqual(before);
});

test('B2: a file without the newer fields loads with defaults, its text unchanged, and rebuilds reminders', async () => {
  const file = JSON.parse(SAMPLE_TEXT);
  file.medications[0].name = 'Мелатонин';
  file.crashes[0].notes = '<5 min walk & "chat"\n😴';
  const shares = [];
  await restoreFrom(JSON.stringify(file), (share) => shares.push(share));
  expect(state().diary).toMatchObject({
    settings: { theme: 'dusk', dayStartsAt: '00:00' },
    crashes: file.crashes,
    medications: file.medications,
  });
  expect([[...phone.pending.keys()].sort(), shares.at(-1)]).toEqual([
    ['daily-08:00', 'daily-20:00', 'weekly-12:00-1'],
    1,
  ]);
});

test('a replaced diary can be put back after a restart, and swapped again', async () => {
  await fillDiary();
  const first = sorted(await stored());
  await restoreFrom(SAMPLE_TEXT);
  await save(put('activityEntries', activity('2027-01-06', 1)));
  const second = sorted(await stored());
  await launch();
  await putBack();
  expect(sorted(await stored())).toEqual(first);
  await putBack();
  expect(sorted(await stored())).toEqual(second);
});

test('a file over 100 MB is refused before it is read', async () => {
  device.offer(SAMPLE_TEXT, 100 * 1024 * 1024 + 1);
  await expect(chooseBackup()).rejects.toThrow('over 100 MB');
  expect(device.bytesRead).toBe(0);
});
