import { act } from '@testing-library/react-native';

import { backupText } from '../../scripts/backupFiles';
import { madeUpDiary } from '../../scripts/madeUpDiary';
import { put } from '../../src/domain/records/edits';
import { spreadsheetRows, WHOLE_DIARY } from '../../src/report/spreadsheetRows';
import { SPREADSHEET_HEAD, spreadsheetLines } from '../../src/report/spreadsheetText';
import { save } from '../../src/store/diaryStore';
import { activity, at, diaryWith, stamp } from '../support/diaries';
import { device } from '../support/files';
import { state } from '../support/running';
import {
  control,
  field,
  go,
  pass,
  relaunch,
  sees,
  seesNo,
  startFrom,
  tap,
  type,
} from '../support/screens';

const LONG = `${'word '.repeat(110)}SEEN ${'word '.repeat(20)}BEYOND`;
const entry = (date, text) => ({ id: date, kind: 'journal', at: stamp(`${date} 10:00`), text });
const WRITTEN = diaryWith({
  journalEntries: [entry('2026-11-01', 'Older'), entry('2027-01-04', LONG)],
  activityEntries: [{ ...activity('2027-01-05', 2), note: 'Wobbly' }],
});
const lastPdf = () => device.printed.at(-1).html;

async function openReports(diary = WRITTEN) {
  await startFrom(backupText(diary, at('2027-01-06 12:00')));
  await go('Reports');
}

async function tickOne(list, name) {
  await tap(list);
  expect(control(name, 'checkbox')).not.toBeChecked();
  await tap(name, 'checkbox');
  await tap('Done');
}

test('the list shows all that is printed, and wider dates add nothing', async () => {
  await openReports();
  await tap('Journal excerpts');
  sees(/SEEN/);
  seesNo(/BEYOND/);
  await tap('Done');
  await tickOne('Journal excerpts', /SEEN/);
  await tap('Last 90 days', 'radio');
  await tap('Create PDF');
  expect(lastPdf()).toContain('SEEN');
  expect(lastPdf()).not.toMatch(/BEYOND|Older|Wobbly/);
});

test('ticks hold through Print, and clear on leaving', async () => {
  await openReports();
  await tickOne('Notes on entries', /Wobbly/);
  await tap('Print');
  await tap('Create PDF');
  expect(lastPdf()).toContain('Wobbly');
  await go('Log');
  await go('Reports');
  await tap('Create PDF');
  expect(lastPdf()).not.toContain('Wobbly');
});

test('dates typed on an earlier visit are offered, and not used', async () => {
  await openReports();
  await type('Start date', '1 Nov 2026');
  await go('Log');
  await go('Reports');
  expect(field('Start date').props.value).toBe('8 Dec 2026');
  await tap('Use 1 Nov 2026 to 6 Jan 2027 again');
  expect(field('Start date').props.value).toBe('1 Nov 2026');
});

test('"First page only" is remembered, and prints no private writing', async () => {
  await openReports();
  await tickOne('Notes on entries', /Wobbly/);
  await tap('First page only', 'switch');
  await tap('Create PDF');
  expect(lastPdf()).not.toContain('Wobbly');
  await relaunch();
  await go('Reports');
  expect(control('First page only', 'switch')).toBeChecked();
});

test('a spreadsheet has ticks of its own, holds an entry in full, and is swept away', async () => {
  await openReports();
  await tickOne('Notes on entries', /Wobbly/);
  await tap('Export a spreadsheet');
  await tickOne('Journal entries', /BEYOND/);
  await tap(/^Export$/);
  const [{ uri, content, mimeType }] = device.shared;
  expect([uri, mimeType]).toEqual([
    'cache/Outbox/Fatigue diary 2026-12-08 to 2027-01-06.csv',
    'text/csv',
  ]);
  expect(content).toContain(LONG);
  expect(content).not.toContain('Wobbly');
  await relaunch();
  expect(device.cached()).toEqual([]);
});

test('the whole diary goes out month by month, and none of it stays in memory', async () => {
  const diary = madeUpDiary({ seed: 3, lastDay: '2027-01-05', days: 200 });
  await openReports(diary);
  const loaded = state().diary.activityEntries.length;
  await tap('Export a spreadsheet');
  await tap('The whole diary', 'radio');
  await tap(/^Export$/);
  const rows = spreadsheetRows(diary, { range: WHOLE_DIARY, ticked: new Set() }, '2027-01-06');
  expect(device.shared[0].content).toBe(SPREADSHEET_HEAD + spreadsheetLines(rows));
  expect(state().diary.activityEntries).toHaveLength(loaded);
  expect(loaded).toBeLessThan(diary.activityEntries.length / 2);
});

test('lost months are told of first, and named in the file', async () => {
  await openReports();
  await act(() => save(put('gaps', { collection: 'symptomEntries', month: '2026-12' })));
  await tap('Export a spreadsheet');
  await tap(/^Export$/);
  sees(/would lack some or all of these: symptoms from December 2026/);
  expect(device.shared).toEqual([]);
  await tap('Save anyway');
  await pass(500);
  expect(device.shared[0].content).toContain('Could not be read,symptoms from December 2026');
});

test('a full phone gives a clear message, and nothing is shared', async () => {
  await openReports();
  await tap('Export a spreadsheet');
  device.failWrites = (uri) => uri.endsWith('.csv');
  await tap(/^Export$/);
  sees(/Couldn't write the spreadsheet/);
  expect([device.shared, device.cached()]).toEqual([[], []]);
});

test('an unticked section takes its ticked notes with it', async () => {
  await openReports();
  await tickOne('Notes on entries', /Wobbly/);
  await tap('Sections: 5 of 5');
  await tap('Daily budget and spoons used', 'checkbox');
  seesNo('1 ticked');
  await tap('Create PDF');
  expect(lastPdf()).not.toContain('Wobbly');
});
