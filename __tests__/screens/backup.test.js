import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { put } from '../../src/domain/records/edits';
import { shiftDate } from '../../src/domain/time/days';
import { save } from '../../src/store/diaryStore';
import { AsyncStorage, disk } from '../support/asyncStorage';
import { activity } from '../support/diaries';
import { device } from '../support/files';
import { go, isOn, pass, relaunch, sees, seesNo, start, startFrom, tap } from '../support/screens';

const QUIET_LINE = 'Over 30 days of entries are in no backup';
const FOLDER_BUTTON = 'Save to a folder on this phone';

const logOn = (dates) =>
  act(() => save(...dates.map((date) => put('activityEntries', activity(date, 1)))));
const daysEnding = (last, count) =>
  Array.from({ length: count }, (_, index) => shiftDate(last, -index));

function onNewPhone(content) {
  screen.unmount();
  return startFrom(content);
}

async function reopenMenu() {
  await relaunch();
  await tap('Open menu');
}

describe('a backup while one month fails to read', () => {
  const MISSING = /activities from March 2026/;

  beforeEach(async () => {
    await start();
    await logOn(['2026-03-10', '2026-04-10']);
    await pass(0);
    disk.values.delete(disk.keysWith('activityEntries/2026-03')[0]);
    await relaunch();
    await go('Settings');
    await tap('Save a backup');
  });

  test('names what is missing before any file goes out, and can be cancelled', async () => {
    sees(MISSING);
    expect(device.shared).toEqual([]);
    await tap('Cancel');
    expect(device.shared).toEqual([]);
    expect(device.cached()).toEqual([]);
    seesNo(/Last prepared|Couldn't/);
  });

  test('goes out with no error afterwards, and says so again when it is restored', async () => {
    await tap('Save anyway');
    await pass(1000);
    sees(/Last prepared/);
    seesNo(/Couldn't/);
    const [{ content }] = device.shared;
    expect(JSON.parse(content).activityEntries).toMatchObject([{ date: '2026-04-10' }]);
    await onNewPhone(content);
    sees(/This backup is incomplete/);
    sees(MISSING);
  });
});

test('only Android offers a folder, and saves the backup there', async () => {
  await start();
  await go('Settings');
  if (Platform.OS === 'ios') return seesNo(FOLDER_BUTTON);
  device.pickedFolder = 'Documents';
  await tap(FOLDER_BUTTON);
  sees('Backup saved in that folder');
  const saved = device.files.get('Documents/Fatigue diary backup 2027-01-06.json');
  expect(JSON.parse(saved).format).toBe('fatigue-diary');
});

describe("the menu's line about backups", () => {
  test('shows at 31 days of entries, leads to Settings, and goes with a backup', async () => {
    await start();
    await logOn(daysEnding('2027-01-05', 31));
    await reopenMenu();
    await tap(QUIET_LINE);
    isOn('Settings');
    await tap('Save a backup');
    await tap('Open menu');
    seesNo(QUIET_LINE);
  });

  test('stays away at 30 days of entries, however long ago they were', async () => {
    await start();
    await logOn(daysEnding('2026-03-05', 30));
    await reopenMenu();
    seesNo(QUIET_LINE);
  });

  test('stays away from a diary that has just been restored', async () => {
    await start();
    await logOn(daysEnding('2027-01-05', 40));
    await go('Settings');
    await tap('Save a backup');
    await onNewPhone(device.shared[0].content);
    await tap('Open menu');
    seesNo(QUIET_LINE);
  });

  test('reads nothing until the menu is opened', async () => {
    await start();
    await logOn(daysEnding('2026-03-31', 31));
    const reads = jest.spyOn(AsyncStorage, 'getItem');
    const readsOfMarch = () => reads.mock.calls.filter(([key]) => key.includes('2026-03'));
    await relaunch();
    expect(readsOfMarch()).toHaveLength(0);
    await tap('Open menu');
    expect(readsOfMarch()).toHaveLength(1);
    sees(QUIET_LINE);
    reads.mockRestore();
  });
});
