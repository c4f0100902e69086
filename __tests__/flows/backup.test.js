import { put } from '../../src/domain/records/edits';
import { COLLECTIONS, recordSchemas, recordsOf } from '../../src/domain/records/records';
import { save } from '../../src/store/diaryStore';
import { carryOn } from '../../src/store/recovery';
import { createReport } from '../../src/store/reports';
import { deleteAllData, putBack } from '../../src/store/wholeDiary';
import { disk } from '../support/asyncStorage';
import { backUp, restoreFrom } from '../support/backups';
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
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  firstDate: '2027-01-05',
  lastDate: '2027-01-20',
  cycle: { on: 1, off: 2 },
  doseChanges: [{ from: '2027-01-11', dose: '1 mg' }],
  since: at,
  handover: { at, kept: [], starts: [{ time: '22:00', date: '2027-01-05' }] },
  withdrawsOpen: true,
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
    backupPreparedAt: at,
    clockDoubt: { noticedAt: 1, lastDate: date, defaultBudget: 9, pastDefaultBudgets: [] },
    report,
    howIAm: { facts: ['fatigue'], phrases: ['Tea'], ownPhrases: ['Tea', 'Toast'] },
  },
  pastDefaultBudgets: { until: date, budget: 9 },
  dayBudgets: { date, budget: 3 },
  dayNotes: { date, tooUnwell: true, roughTotal: 5 },
  activityTypes: {
    id: 'a',
    name: '散歩',
    cost: 2,
    category: 'Mine',
    builtIn: false,
    hidden: true,
    favourite: true,
  },
  activityEntries: {
    id: 'ae',
    typeId: 'a',
    date,
    time: at,
    untimed: true,
    cost: 2,
    note: 'One\nTwo 😴',
  },
  plans: { id: 'p', typeId: 'a', date, cost: 2, note: 'Tea' },
  repeatingPlans: {
    id: 'r',
    seriesId: 'r',
    typeId: 'a',
    cost: 2,
    note: 'Tea',
    weekdays: [1, 6],
    from: date,
    until: date,
  },
  clearedRepeats: { seriesId: 'r', typeId: 'a', date },
  symptomTypes: {
    id: 's',
    key: 'pain',
    name: 'Ache',
    kind: 'scale',
    higherIsBetter: true,
    notInCheckIn: true,
    builtIn: true,
    hidden: true,
  },
  symptomEntries: {
    id: 'se',
    typeId: 's',
    date: '2027-01-04',
    at,
    untimed: true,
    posture: 'lying',
    value: 4,
    note: 'N',
  },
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
    nap: false,
    note: 'N',
  },
  medications: {
    id: 'm',
    ...schedule,
    active: false,
    paused: true,
    remindersOff: true,
    gapMinutes: 240,
  },
  pastSchedules: { id: 'ps', medicationId: 'm', ...schedule, order: 0 },
  doseEvents: {
    id: 'd',
    medicationId: 'm',
    slot: 'night',
    asNeeded: false,
    scheduledAt: at,
    status: 'taken',
    actedAt: at,
    takenAt: at,
    extra: false,
    snoozeUntil: at,
    name: 'M',
    dose: '1',
  },
  // `untold` lasts only until the next launch.
  reminderPresses: { id: 'daily-22:00 1 taken', untold: undefined },
  journalEntries: { id: 'j', kind: 'gratitude', at, text: 'T', mood: 5 },
  journalDrafts: { id: 'new', kind: 'journal', at, text: 'T', mood: 5 },
  goals: { id: 'g', title: 'G', period: 'once', target: 2, createdAt: at, archived: true },
  goalProgress: { goalId: 'g', periodKey: 'once', count: 1 },
  breathSessions: { id: 'b', pattern: 'box', minutes: 1, at, completed: true },
  gaps: { collection: 'sleepEntries', month: '2026-02' },
};

const fillDiary = () =>
  save(...Object.entries(EVERYTHING).map(([collection, record]) => put(collection, record)));

beforeEach(() => install('2027-01-06 12:00'));

test('every stored collection and field goes through backup, Delete all and restore', async () => {
  for (const collection of COLLECTIONS) {
    expect(Object.keys(EVERYTHING[collection] ?? {}).sort()).toEqual(
      Object.keys(recordSchemas[collection].shape).sort(),
    );
  }
  await fillDiary();
  await backUp();
  const before = sorted(await stored());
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
  const backupPreparedAt = JSON.parse(content).exportedAt;
  const expected = { ...EVERYTHING, settings: { ...EVERYTHING.settings, backupPreparedAt } };
  for (const collection of COLLECTIONS)
    expect(recordsOf(after, collection)).toContainEqual(expected[collection]);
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
    { ...state().diary.settings.report, range: { from: date, to: date }, ticked: [] },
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
)('a restore whose write %i fails (%s) is all or nothing', async (write, how) => {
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

test('a file without the newer fields loads with defaults, its text unchanged, and rebuilds reminders', async () => {
  const file = JSON.parse(SAMPLE_TEXT);
  file.medications[0].name = 'Мелатонин';
  file.crashes[0].notes = '<5 min walk & "chat"\n😴';
  const shares = [];
  await restoreFrom(JSON.stringify(file), { onRestoring: (share) => shares.push(share) });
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

test('a file over 500 MB is refused before it is copied or read', async () => {
  device.failWrites = (uri) => uri.endsWith('.json');
  await expect(restoreFrom(SAMPLE_TEXT, {}, 500 * 1024 * 1024 + 1)).rejects.toThrow('over 500 MB');
  expect(device.bytesRead).toBe(0);
});

test('a file over 100 MB restores, read in small pieces, and leaves no copy behind', async () => {
  await restoreFrom(SAMPLE_TEXT + ' '.repeat(1024 * 1024), {}, 101 * 1024 * 1024);
  expect(state().diary.medications).toHaveLength(JSON.parse(SAMPLE_TEXT).medications.length);
  expect(device.largestTransfer).toBeLessThan(100_000);
  expect(device.openHandles).toBe(0);
  expect(device.cached()).toEqual([]);
});

test('a file that cannot be read says so', async () => {
  device.failWrites = true;
  await expect(restoreFrom(SAMPLE_TEXT)).rejects.toThrow('This file could not be read.');
});

test('a backup that cannot be written or shared says which, and leaves nothing behind', async () => {
  device.failWrites = (uri) => device.files.get(uri)?.length > 100;
  await expect(backUp()).rejects.toThrow("Couldn't write the backup");
  device.failWrites = false;
  device.shareError = new Error('No activity found');
  await expect(backUp()).rejects.toThrow("Couldn't hand over the backup");
  expect(device.cached()).toEqual([]);
  expect(state().diary.settings.backupPreparedAt).toBeUndefined();
});

test('a backup that went out is not called a failure when the store cannot note it', async () => {
  disk.failWrite('refuse', 0);
  expect(await backUp()).toBe(true);
  expect(device.shared).toHaveLength(1);
});

describe('saving to a folder', () => {
  const inFolder = () => [...device.files.keys()].filter((uri) => uri.startsWith('Documents/'));
  beforeEach(() => (device.pickedFolder = 'Documents'));

  test('keeps an earlier backup of the same day, and the new one restores', async () => {
    await backUp({ destination: 'folder' });
    await fillDiary();
    await backUp({ destination: 'folder' });
    expect(inFolder()).toEqual([
      'Documents/Fatigue diary backup 2027-01-06.json',
      'Documents/Fatigue diary backup 2027-01-06 (1).json',
    ]);
    expect(device.cached()).toEqual([]);
    const before = sorted(await stored());
    await deleteAllData();
    await restoreFrom(device.files.get(inFolder()[1]));
    expect(sorted(await stored())).toEqual(before);
  });

  test('does not count as a backup when the picker is cancelled', async () => {
    device.pickedFolder = null;
    expect(await backUp({ destination: 'folder' })).toBe(false);
    expect(state().diary.settings.backupPreparedAt).toBeUndefined();
    expect(device.cached()).toEqual([]);
  });

  test('leaves no partial file when a write fails', async () => {
    device.failWrites = (uri) => inFolder().includes(uri);
    await expect(backUp({ destination: 'folder' })).rejects.toThrow("Couldn't hand over");
    expect(inFolder()).toEqual([]);
  });
});

test('a PDF ignores the system font size, whether shared or printed', async () => {
  const request = {
    ...state().diary.settings.report,
    range: { from: date, to: date },
    ticked: [],
  };
  await createReport(request, 'share');
  await createReport(request, 'print');
  expect(device.printed.map(({ textZoom }) => textZoom)).toEqual([100, 100]);
});
