import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { DateField } from '../../src/components/forms/DateField';
import { openSheet } from '../../src/components/overlays/sheets';
import { rereadClockFormat } from '../../src/device/clockFormat';
import { region } from '../../src/device/region';
import { put } from '../../src/domain/records/edits';
import { open } from '../../src/routes/routes';
import { save } from '../../src/store/diaryStore';
import { activity, stamp } from '../support/diaries';
import { device } from '../support/files';
import { state } from '../support/running';
import {
  addMedication,
  field,
  go,
  pass,
  relaunch,
  sees,
  seesNo,
  start,
  tap,
  type,
} from '../support/screens';

const valueOf = (label) => field(label).props.value;

async function show(name, params) {
  await act(async () => open(name, params));
  await pass(0);
}

async function startDayAt(time) {
  await go('Settings');
  await tap('My day starts at');
  await type('Time', time);
  await tap('Save');
}

async function store(changes) {
  const entry = { ...activity('2027-01-06', 2), ...changes };
  await act(() => save(put('activityEntries', entry)));
  return entry;
}

test("past midnight, Today's count of doses names its date until the day starts", async () => {
  await start(10, '2027-01-06 01:30');
  await addMedication('Ivabradine', '20:00');
  await startDayAt('04:00');
  await go('Today');
  sees('For Wed 6 Jan 2027');
  await pass(3 * 60 * 60_000);
  sees('0 of 1 marked taken');
  seesNo('For Wed 6 Jan 2027');
});

const editEntry = () => show('ActivityEntryForm', { entry: state().diary.activityEntries[0] });

test('tomorrow typed without a year is shown as tomorrow, and refused', async () => {
  await start();
  await show('CrashForm', {});
  await tap('3', 'radio');
  await type('Start day', '7 Jan');
  sees('Tomorrow, Thu 7 Jan 2027');
  await tap('Save');
  sees('That time is still in the future.');
  expect(state().diary.crashes).toEqual([]);
});

test('a report from 8 Dec to 8 Jan runs from last month to today', async () => {
  await start();
  await go('Reports');
  await type('Start date', '8 Dec');
  await type('End date', '8 Jan');
  sees('That date is still in the future. The report stops at today.');
  await tap('Create PDF');
  expect(device.printed.at(-1).html).toContain('8 December 2026 to 6 January 2027');
  await type('Start date', '7 Jan');
  await tap('Create PDF');
  sees('That date is still in the future.');
});

test('a day is picked without typing, up to today', async () => {
  await start();
  await show('SleepForm', { wakeDate: '2027-01-04' });
  expect(valueOf('Wake date')).toBe('4 Jan 2027');
  await tap('Pick, Wake date');
  expect(screen.queryByRole('radio', { name: '7 Jan 2027' })).toBeNull();
  await tap('2 Jan 2027', 'radio');
  expect(valueOf('Wake date')).toBe('2 Jan 2027');
});

test('a date field in a sheet opens its calendar above it, and may allow the future', async () => {
  function LastDate() {
    const [value, setValue] = useState('');
    return (
      <DateField
        label="Last date"
        today="2027-01-06"
        allowsFuture
        value={value}
        onChange={setValue}
      />
    );
  }
  await start();
  await act(async () => void openSheet('Course', () => <LastDate />));
  await tap('Pick, Last date');
  await tap('20 Jan 2027', 'radio');
  await tap('Day after');
  expect(valueOf('Last date')).toBe('21 Jan 2027');
});

test('stepping a time past midnight changes the day with it', async () => {
  await start(10, '2027-01-06 00:10');
  await show('CrashForm', {});
  await tap('Earlier, Start time');
  await tap('Earlier, Start time');
  expect([valueOf('Start day'), valueOf('Start time')]).toEqual(['5 Jan 2027', '23:45']);
  await tap('Later, Start time');
  expect([valueOf('Start day'), valueOf('Start time')]).toEqual(['6 Jan 2027', '00:00']);

  await show('SleepForm', { wakeDate: '2027-01-05' });
  await type('Wake time', '0:00');
  await tap('Earlier, Wake time');
  expect([valueOf('Wake date'), valueOf('Wake time')]).toEqual(['4 Jan 2027', '23:45']);
});

describe('on a 12-hour phone', () => {
  let twelveHour;
  beforeEach(() => {
    twelveHour = jest.spyOn(region, 'twelveHour').mockReturnValue(true);
    rereadClockFormat();
  });
  afterEach(() => {
    twelveHour.mockRestore();
    rereadClockFormat();
  });

  test('11:30 to 7:00 is asked about, and is not a night of 19 h 30 m', async () => {
    await start();
    await show('SleepForm', {});
    await type('Bedtime', '11:30');
    await type('Wake time', '7:00 am');
    await tap('5', 'radio');
    await tap('Save');
    sees('Is that am or pm?');
    expect(state().diary.sleepEntries).toEqual([]);
    await tap('pm', 'radio');
    sees('Duration: 7 h 30 m');
    await tap('Save');
    expect(state().diary.sleepEntries).toMatchObject([{ bedtime: stamp('2027-01-05 23:30') }]);
  });

  test('the start of the day is not guessed', async () => {
    await start();
    await startDayAt('12');
    sees('Is that am or pm?');
    expect(state().diary.settings.dayStartsAt).toBe('00:00');
  });
});

test('a sleep over 16 hours is saved only once it is confirmed', async () => {
  await start();
  await show('SleepForm', {});
  await type('Bedtime', '11:30');
  await type('Wake time', '7:00');
  await tap('5', 'radio');
  await tap('Save');
  sees('A sleep of 19 h 30 m?');
  await tap('Change times');
  expect(state().diary.sleepEntries).toEqual([]);
  await tap('Save');
  await tap('Yes, save it');
  expect(state().diary.sleepEntries).toHaveLength(1);
});

test('today at 02:00, when days start at 04:00, is saved under the day before and says so', async () => {
  await start(10, '2027-01-06 09:00');
  await startDayAt('0400');
  await go('Today');
  await tap('Add activity');
  await tap('Earlier', 'radio');
  await type('Time', '02:00');
  sees('02:00 on 6 Jan counts towards the day before, 5 Jan.');
  await type('Search', 'Stairs');
  await tap('Stairs');
  sees('Logged Stairs (Yesterday)');
  expect(state().diary.activityEntries).toMatchObject([
    { date: '2027-01-05', time: stamp('2027-01-06 02:00') },
  ]);
});

test('an entry at 01:30 stays on the meter when the day is set to start at 04:00, and an edit keeps its date', async () => {
  await start(10, '2027-01-06 01:40');
  await store({ time: stamp('2027-01-06 01:30') });
  await startDayAt('0400');
  await go('Today');
  sees('8 of 10 remaining');
  await go('Log');
  seesNo(/Tomorrow/);
  await editEntry();
  await type('Time', '01:15');
  await tap('Save');
  expect(state().diary.activityEntries).toMatchObject([{ time: stamp('2027-01-06 01:15') }]);
});

test('an entry logged further east, in next month, is still on the meter', async () => {
  await start(10, '2027-01-31 23:30');
  await store({ date: '2027-02-01', time: '2027-02-01T08:00:00+09:00' });
  await relaunch();
  sees('8 of 10 remaining');
  sees('Counting Mon 1 Feb 2027, which you have already begun.');
});

test('an entry with no time keeps none when moved, until it is given one', async () => {
  await start();
  await store({ date: '2027-01-04', time: stamp('2027-01-04 12:00'), untimed: true });
  await editEntry();
  expect(valueOf('Time')).toBe('');
  await tap('Day before');
  await tap('Save');
  expect(state().diary.activityEntries).toMatchObject([{ date: '2027-01-03', untimed: true }]);
  await editEntry();
  await type('Time', '٠٧:٣٠');
  sees('Read as 07:30');
  await tap('Save');
  const [{ time, untimed }] = state().diary.activityEntries;
  expect([time, untimed]).toEqual([stamp('2027-01-03 07:30'), undefined]);
});

test('whatever is logged before a late day starts is in Insights and the PDF', async () => {
  await start(10, '2027-01-06 09:00');
  await startDayAt('10:00');
  await addMedication('Ivabradine', '09:01');
  await pass(2 * 60_000);
  await tap('Taken');
  const journal = { id: 'j', kind: 'journal', at: stamp('2027-01-06 09:00'), text: 'Up early' };
  await act(() => save(put('journalEntries', journal)));
  await show('CrashForm', {});
  await tap('3', 'radio');
  await tap('Save');
  await show('SleepForm', {});
  await tap('5', 'radio');
  await tap('Save');
  await go('Insights');
  seesNo('Log for a few days to see trends');
  sees(/1 crash/);
  await go('Reports');
  expect(valueOf('End date')).toBe('6 Jan 2027');
  await tap('Journal excerpts');
  await tap(/ · (Journal|Gratitude)/, 'checkbox');
  await tap('Done');
  await tap('Create PDF');
  for (const fact of ['1 crash', '9 h 0 m', '1 taken', 'Up early'])
    expect(device.printed.at(-1).html).toContain(fact);
});
