import { Platform } from 'react-native';

import { put } from '../../src/domain/records/edits';
import { save } from '../../src/store/diaryStore';
import { carryOn, keepSecondCopy } from '../../src/store/recovery';
import { deleteAllData, putBack } from '../../src/store/wholeDiary';
import { disk } from '../support/asyncStorage';
import { activity, diaryWith } from '../support/diaries';
import { device } from '../support/files';
import { install, launch, restoreDiary, settle, stored, troubleKind } from '../support/running';

const log = (date, cost) => save(put('activityEntries', activity(date, cost)));
const costs = async () => (await stored()).activityEntries.map(({ cost }) => cost).sort();
const copiedFiles = () => [...device.files.keys()].filter((uri) => uri.includes('second-copy'));

async function loseDatabase() {
  await settle();
  disk.failNextOpen();
  await launch();
}

beforeEach(async () => {
  await install('2027-01-06 12:00');
  await log('2026-12-01', 1);
  await log('2027-01-06', 2);
  await keepSecondCopy();
});

test('the copy lies where the phone makes no cloud backup', () => {
  const folder = Platform.OS === 'ios' ? 'cache/' : 'documents/';
  expect(new Set(copiedFiles().map((uri) => uri.startsWith(folder)))).toEqual(new Set([true]));
});

test('a refresh reads only what changed, and keeps no old versions', async () => {
  const count = copiedFiles().length;
  await log('2027-01-06', 3);
  disk.reads = [];
  await keepSecondCopy();
  expect(disk.reads.filter((key) => key.startsWith('diary/'))).toEqual([
    expect.stringContaining('activityEntries/2027-01'),
  ]);
  expect(copiedFiles()).toHaveLength(count);
});

test.each(['activityEntries', 'catalogue', 'catalogue-copy'])(
  'a refresh that fails at %s leaves a whole copy',
  async (name) => {
    await log('2027-01-06', 3);
    device.failWrites = (uri) => uri.endsWith(name) || uri.includes(`_${name}_`);
    await keepSecondCopy();
    device.failWrites = false;
    await loseDatabase();
    await carryOn();
    expect(await costs()).toEqual(name === 'catalogue-copy' ? [1, 2, 3] : [1, 2]);
  },
);

test('a damaged part is read from the copy, with no Recovery', async () => {
  disk.values.set(disk.keysWith('activityEntries/2027-01')[0], 'garbage');
  await launch();
  expect([troubleKind(), await costs()]).toEqual([null, [1, 2]]);
});

test('a database deleted under the running app is refilled on leaving it', async () => {
  disk.failNextOpen();
  await log('2027-01-06', 3);
  await keepSecondCopy();
  for (const uri of copiedFiles()) device.files.delete(uri);
  await launch();
  expect([troubleKind(), await costs()]).toEqual([null, [1, 2, 3]]);
});

test('a store that empties after a save does not empty the copy', async () => {
  await log('2027-01-06', 3);
  await settle();
  disk.failNextOpen();
  await keepSecondCopy();
  await launch();
  await keepSecondCopy();
  await carryOn();
  expect(await costs()).toEqual([1, 2]);
});

test('the replaced diary comes back too', async () => {
  await restoreDiary(diaryWith({ activityEntries: [activity('2027-01-06', 9)] }));
  await keepSecondCopy();
  await loseDatabase();
  await carryOn();
  for (const uri of copiedFiles()) device.files.delete(uri);
  await launch();
  await putBack();
  expect([troubleKind(), await costs()]).toEqual([null, [1, 2]]);
});

test('Delete all removes the copy, and leaving first run makes none', async () => {
  await deleteAllData();
  await keepSecondCopy();
  expect([...device.files.keys()]).toEqual([]);
});
