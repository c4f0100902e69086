import { act } from '@testing-library/react-native';

import { HOUR } from '../../src/domain/time/days';
import { load } from '../../src/store/diaryStore';
import { attempt } from '../../src/store/toast';
import { disk } from '../support/asyncStorage';
import { SAMPLE_TEXT } from '../support/diaries';
import { device } from '../support/files';
import { stored } from '../support/running';
import {
  becomes,
  field,
  go,
  pass,
  relaunch,
  sees,
  seesNo,
  start,
  startFrom,
  tap,
  type,
} from '../support/screens';

const SAVE_ERROR = "Couldn't save — try again";
const CARRY_ON = 'Carry on with what is readable';

function spoil(match) {
  for (const key of disk.keysWith(match)) disk.values.set(key, 'garbage');
}

async function deleteAll() {
  await go('Settings');
  await tap('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
}

test('a deleted database is refilled from the second copy, and the user is told up to when', async () => {
  await start(10);
  await tap('Phone call');
  await becomes('background');
  await pass(HOUR);
  await becomes('active');
  await tap('Eat a meal');
  disk.failNextOpen();
  await relaunch();
  sees(/holds everything up to 6 Jan 2027, 14:00\. Anything entered after that is missing/);
  await tap('Carry on');
  sees('8 of 10 remaining');

  device.files.clear();
  await relaunch();
  sees('8 of 10 remaining');
});

test('with both catalogues and the mark missing, the parts lead to Recovery, not first run', async () => {
  await start(10);
  await tap('Phone call');
  disk.values.delete('catalogue');
  disk.values.delete('catalogue-copy');
  device.files.clear();
  await relaunch();
  sees('Only its list of contents is affected. Every record found can be read.');
  await tap(CARRY_ON);
  sees('8 of 10 remaining');
});

test('Recovery names every damaged kind and month, and comes only once', async () => {
  await startFrom(SAMPLE_TEXT);
  spoil('/medications/');
  spoil('/sleepEntries/');
  await relaunch();
  sees('Affected: sleep from December 2026 and January 2027, and medications.');
  await tap(CARRY_ON);
  await relaunch();
  await go('Sleep');
  seesNo('Recovery');
});

test('Try again says how it went', async () => {
  await startFrom(SAMPLE_TEXT);
  disk.failReads('error', 'sleepEntries/2026-12');
  await relaunch();
  await tap('Open menu');
  await tap('Insights');
  await tap('Try again');
  sees('Tried again, and the problem is still there.');
  disk.heal();
  await tap('Try again');
  sees('That worked. Your diary has opened.');
});

test('damage found while a sheet is open lets the user through, and keeps the note', async () => {
  await startFrom(SAMPLE_TEXT);
  await tap('Pain');
  await tap('Add a note');
  await type('Note', 'Behind the eyes');
  spoil('sleepEntries/2026-12');
  await act(() => load([{ collection: 'sleepEntries', shard: '2026-12' }]));
  sees('Affected: sleep from December 2026.');
  await tap(CARRY_ON);
  expect(field('Note').props.value).toBe('Behind the eyes');
  await tap('6');
  expect((await stored()).symptomEntries).toContainEqual(
    expect.objectContaining({ value: 6, note: 'Behind the eyes' }),
  );
});

test('Delete all that is killed partway is finished by the next launch', async () => {
  await startFrom(SAMPLE_TEXT);
  await becomes('background');
  disk.failRemoves('die');
  await deleteAll();
  expect(disk.values.size).toBeGreaterThan(0);
  disk.heal();
  await relaunch();
  sees('Before you start');
  expect([disk.values.size, [...device.files.keys()]]).toEqual([0, ['picked/diary.json']]);
});

test('Delete all that fails says so, and keeps the diary shut until it has finished', async () => {
  await startFrom(SAMPLE_TEXT);
  disk.failRemoves('refuse');
  await deleteAll();
  sees('Not everything could be deleted');
  await tap('Try again');
  sees('Some of it is still there.');
  disk.heal();
  await tap('Try again');
  sees('Everything has been deleted.');
  seesNo('Type DELETE to confirm');
  expect(disk.values.size).toBe(0);
});

test('Delete all that cannot start says that the diary is still there', async () => {
  await startFrom(SAMPLE_TEXT);
  device.failWrites = true;
  await deleteAll();
  sees("Couldn't start deleting, so your diary is still here. Try again.");
  await relaunch();
  sees('8 of 8 remaining');
});

test.each([
  ["Android's own words", () => (disk.capacity = disk.size())],
  [
    'the free space, where the error gives no cause',
    () => {
      device.freeSpace = 1000;
      disk.failWrite('refuse');
    },
  ],
])('full storage is told by %s', async (_, fill) => {
  await start();
  fill();
  await tap('Phone call');
  sees("Couldn't save: storage is full. Free some space, then try again.");
});

test.each([1970, 2000, 2100])(
  'a clock that says %i is named, and nothing is saved',
  async (year) => {
    await start();
    jest.setSystemTime(new Date(year, 0, 1, 12));
    await becomes('active');
    await tap('Phone call');
    sees(`The phone's clock says that it is ${year}. Correct its date and time, then try again.`);
    expect((await stored()).activityEntries).toEqual([]);
  },
);

test('a programming error is not reported as a failed save', async () => {
  await start();
  await act(() => attempt(Promise.reject(new TypeError('undefined is not a function'))));
  sees(/^Something went wrong in the app\./);
  seesNo(SAVE_ERROR);
});
