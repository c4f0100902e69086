import * as fc from 'fast-check';
import Papa from 'papaparse';

import { spreadsheetRows, WHOLE_DIARY } from '../../src/report/spreadsheetRows';
import { SPREADSHEET_HEAD, spreadsheetLines } from '../../src/report/spreadsheetText';
import { activity, crash, diaryWith, rating, SEEDED, sleep, stamp } from '../support/diaries';
import { everyKeyIn } from '../support/writing';

const DAY = '2027-01-05';
const on = (clock) => stamp(`${DAY} ${clock}`);
const DIARY = diaryWith({
  dayBudgets: [{ date: DAY, budget: 6 }],
  dayNotes: [{ date: DAY, roughTotal: 0, tooUnwell: true }],
  activityEntries: [{ ...activity(DAY, 2), untimed: true, note: 'Twice' }],
  symptomEntries: [{ ...rating(DAY, 126, 'heartRate'), at: on('09:00'), posture: 'standing' }],
  crashes: [
    crash('2026-12-30 10:00', `${DAY} 10:00`, { severity: 4, symptomIds: [], notes: 'Dark' }),
  ],
  sleepEntries: [sleep('2027-01-04 23:00', `${DAY} 07:00`)],
  doseEvents: ['taken', 'skipped', 'snoozed'].map((status) => ({
    id: status,
    medicationId: 'm',
    scheduledAt: on('10:00'),
    status,
    name: 'Salt',
    dose: '1 g',
  })),
  goals: [{ id: 'g', title: 'Water' }],
  goalProgress: [
    { goalId: 'g', periodKey: DAY, count: 3 },
    { goalId: 'g', periodKey: 'once', count: 1 },
  ],
  breathSessions: [{ id: 'b', pattern: '478', minutes: 2, at: on('11:00'), completed: true }],
  journalEntries: [
    { id: 'j', kind: 'gratitude', at: on('12:00'), text: 'Tea'.repeat(300), mood: 5 },
  ],
});
const rowsOf = (range, ticked = []) =>
  spreadsheetRows(DIARY, { range, ticked: new Set(ticked) }, '2027-01-06');
const readBack = (rows) =>
  Papa.parse(SPREADSHEET_HEAD + spreadsheetLines(rows), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  }).data;
const noteAfter = (note) => readBack([{ date: DAY, kind: 'Journal', note }])[0].note;

test('every kind of entry has its row, in order of time', () => {
  const lines = spreadsheetLines(rowsOf({ from: DAY, to: DAY }, everyKeyIn(DIARY)));
  expect(lines.trimEnd().split('\r\n')).toEqual([
    '2026-12-30,10:00,Crash,Severity,4,out of 5,Dark,ended 2027-01-05 10:00',
    '2027-01-05,,Budget for the day,,6,spoons,,',
    '2027-01-05,,Rough total,,0,spoons,,',
    '2027-01-05,,Too unwell to log,,,,,',
    '2027-01-05,,Activity,Stairs,2,spoons,Twice,',
    '2027-01-05,,Goal,Water,3,times,,in 2027-01-05',
    '2027-01-05,07:00,Sleep,Night,480,minutes,,"from 2027-01-04 23:00, refreshment 5 out of 10, 0 wake-ups"',
    '2027-01-05,09:00,Symptom,Heart rate (standing),126,bpm,,',
    '2027-01-05,10:00,Dose taken,Salt 1 g,1,dose,,',
    '2027-01-05,10:00,Dose skipped,Salt 1 g,1,dose,,',
    '2027-01-05,11:00,Breathing,4-7-8 breathing,2,minutes,,',
    `2027-01-05,12:00,Gratitude,Mood,5,out of 10,${'Tea'.repeat(300)},`,
  ]);
});

test('with nothing ticked there is no note and no journal row', () => {
  expect(spreadsheetLines(rowsOf(WHOLE_DIARY))).not.toMatch(/Dark|Twice|Tea|Gratitude/);
});

test('other dates have no rows, and a one-off goal is only in the whole diary', () => {
  expect(rowsOf({ from: '2027-01-06', to: '2027-01-06' })).toEqual([]);
  expect(rowsOf(WHOLE_DIARY)[0]).toMatchObject({ date: '', kind: 'Goal', value: 1 });
});

test.each([
  '=1+1',
  '+1',
  '-2 today',
  '@A1',
  '=1+1\nmore',
  '  =1+1',
  '\n\t=1',
  '＝1+1',
  '\u200f－1',
])('%j stays text', (text) => expect(noteAfter(text)).toBe(`'${text}`));

test('any other text comes back as it was typed', () => {
  const piece = fc.constantFrom('"', ',', ';', '\n', '\r\n', '\t', ' ', '=', '散歩', 'تعب', '😴');
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = `a${pieces.join('')}`;
      expect(noteAfter(text)).toBe(text);
    }),
    SEEDED,
  );
});
