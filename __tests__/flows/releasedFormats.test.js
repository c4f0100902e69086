// The files under fixtures/format-1 were written by the first release. They never change.

import { adherenceOf } from '../../src/domain/medications/adherence';
import { dosesIn } from '../../src/domain/medications/doses';
import { missingBuiltIns } from '../../src/domain/records/builtIns';
import { put } from '../../src/domain/records/edits';
import { blankDiary } from '../../src/domain/records/records';
import { MIGRATIONS } from '../../src/storage/migrations';
import { save } from '../../src/store/diaryStore';
import { carryOn } from '../../src/store/recovery';
import { changeSettings } from '../../src/store/settings';
import { putBack } from '../../src/store/wholeDiary';
import { disk } from '../support/asyncStorage';
import { activity, SAMPLE_TEXT, sorted } from '../support/diaries';
import { device } from '../support/files';
import { FORMAT_1_BACKUP, installFormat1 } from '../support/released';
import { install, launch, restoreFile, settle, stored, troubleKind } from '../support/running';

const {
  format: _format,
  version: _version,
  exportedAt: _exportedAt,
  settings: { exactAlarmHintDismissed: _hint, backupPreparedAt: _preparedAt, ...SETTINGS },
  ...LISTS
} = JSON.parse(FORMAT_1_BACKUP);

async function expectWholeDiary(changedSettings) {
  const diary = sorted(await stored());
  expect(troubleKind()).toBeNull();
  expect(diary.settings).toMatchObject({ ...SETTINGS, ...changedSettings });
  for (const [collection, records] of Object.entries(sorted(LISTS))) {
    expect({ [collection]: diary[collection] }).toEqual({ [collection]: records });
  }
}

beforeEach(() => install('2027-01-06 12:00'));

test('the frozen diary holds every kind of record that format 1 has', () => {
  expect(Object.values(LISTS).map((records) => records.length > 0)).toEqual(Array(19).fill(true));
});

test('a format 1 store opens whole, and opening it writes nothing', async () => {
  const before = await installFormat1();
  await expectWholeDiary();
  expect(disk.values).toEqual(before);
});

test('a format 1 backup restores whole', async () => {
  await restoreFile(FORMAT_1_BACKUP);
  await launch();
  await expectWholeDiary();
});

test('a format 1 diary keeps its adherence', async () => {
  await installFormat1();
  const doses = dosesIn(await stored(), { from: '2026-12-28', to: '2027-01-05' }, Date.now());
  expect(adherenceOf(doses)).toMatchObject({ taken: 2, skipped: 1, missed: 16, percent: 11 });
});

test('the diary that a format 1 restore replaced can be put back', async () => {
  await installFormat1();
  await putBack();
  const { activityEntries } = JSON.parse(SAMPLE_TEXT);
  expect(sorted(await stored()).activityEntries).toEqual(
    sorted({ activityEntries }).activityEntries,
  );
});

test('a format 1 store that has emptied is still known by its mark', async () => {
  await installFormat1();
  disk.values.clear();
  await launch();
  expect([troubleKind(), [...device.files.keys()]]).toEqual(['lost', ['documents/diary-in-use']]);
});

test('every built-in keeps the id that it was released with', () => {
  const builtIns = missingBuiltIns(blankDiary(SETTINGS));

  for (const collection of ['activityTypes', 'symptomTypes']) {
    const idsAndNames = (types) => types.map(({ id, name }) => `${id} ${name}`);
    const frozen = LISTS[collection].filter(({ id }) => id.length > 1);
    expect(frozen.length).toBeGreaterThan(6);
    expect(idsAndNames(builtIns[collection])).toEqual(expect.arrayContaining(idsAndNames(frozen)));
  }
});

test.each([0, 1].flatMap((write) => ['refuse', 'half', 'shows', 'die'].map((how) => [write, how])))(
  'the first save in the new format, cut short at write %i (%s), leaves the diary whole',
  async (write, how) => {
    await installFormat1();
    disk.failWrite(how, write);
    await expect(changeSettings({ snoozeMinutes: 30 })).rejects.toThrow();
    disk.heal();
    await launch();
    await expectWholeDiary({ snoozeMinutes: expect.any(Number) });
  },
);

describe('with a migration that would do harm if it ran twice or not at all', () => {
  beforeEach(() => {
    MIGRATIONS[2].activityEntries = (entry) => ({ ...entry, cost: entry.cost + 1 });
  });
  afterEach(() => delete MIGRATIONS[2].activityEntries);

  const costs = async () =>
    sorted(await stored())
      .activityEntries.map(({ date, cost }) => `${date} ${cost}`)
      .sort();
  const MIGRATED = ['2026-11-02 2', '2026-12-30 4', '2027-01-05 3', '2027-01-06 3'];

  test('a rebuilt catalogue reads old and new parts each in their own format', async () => {
    await installFormat1();
    await save(put('activityEntries', activity('2027-01-06', 7)));
    await settle();
    // A rebuilt catalogue would list again what was kept aside.
    const [keptAside] = JSON.parse(disk.values.get('catalogue')).keptAside;
    for (const key of ['catalogue', 'catalogue-copy', keptAside]) disk.values.delete(key);
    await launch();
    await carryOn();
    await launch();
    expect(await costs()).toEqual([...MIGRATED, '2027-01-06 7']);
  });

  test('a format 1 backup goes through it once', async () => {
    await restoreFile(FORMAT_1_BACKUP);
    await launch();
    expect(await costs()).toEqual(MIGRATED);
  });
});

test('parts from a later version are left untouched, even with no catalogue', async () => {
  disk.values = new Map([['diary/abc123/settings/all/9-abc123.0.v99', '[\n{}\n]']]);
  await launch();
  await expect(changeSettings({ theme: 'mist' })).rejects.toThrow();
  expect(disk.values.size).toBe(1);
});
