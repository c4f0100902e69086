// Cycles, courses and dated doses: their doses, their words, and their place in reports.
import { doseChanges, medicationCourses } from '../../src/domain/insights/medicationChanges';
import { dosesIn } from '../../src/domain/medications/doses';
import { daysApart } from '../../src/domain/medications/schedule';
import { EVERY_WEEKDAY } from '../../src/domain/time/days';
import { spreadsheetRows } from '../../src/report/spreadsheetRows';
import { readRecord } from '../../src/storage/backup/readRecord';
import { requireSound } from '../../src/storage/backup/recordRules';
import { changeText } from '../../src/wording/medicationChanges';
import { progressText, scheduleText } from '../../src/wording/schedules';
import { at, diaryWith, refusalOf, stamp, withMedication } from '../support/diaries';

const START = '2027-01-01 07:00';
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const WEEK_COURSE = { firstDate: '2027-01-04', lastDate: '2027-01-10' };
const TAPER = {
  dose: '20 mg',
  firstDate: '2027-03-01',
  lastDate: '2027-03-12',
  doseChanges: [
    { from: '2027-03-11', dose: '10 mg' },
    { from: '2027-03-04', dose: '15 mg' },
  ],
};
const asIs = (clock) => clock;

/** A medication as a backup gives it, with only the documented fields. */
function fromBackup(fields) {
  const raw = {
    id: 'A',
    name: 'A',
    dose: '5 mg',
    times: ['08:00'],
    weekdays: EVERY_WEEKDAY,
    since: stamp(START),
    active: true,
    ...fields,
  };
  const medication = readRecord('medications', raw, 2);
  requireSound('medications', medication);
  return medication;
}
const diaryOf = (fields) => diaryWith({ medications: [fromBackup(fields)] });
const dosesOf = (fields, to = YEAR.to) =>
  dosesIn(diaryOf(fields), { ...YEAR, to }, at('2028-01-01 00:00'));

test('every other day from 30 January falls on 30 January, 1 February and 3 February', () => {
  const doses = dosesOf({ firstDate: '2027-01-30', cycle: { on: 1, off: 1 } }, '2027-02-04');
  expect(doses.map(({ date }) => date)).toEqual(['2027-01-30', '2027-02-01', '2027-02-03']);
});

test('three times a day for seven days is 21 doses, and then ends by itself', () => {
  const doses = dosesOf({ ...WEEK_COURSE, times: ['08:00', '14:00', '20:00'] });
  expect([doses.length, doses[0].date, doses.at(-1).date]).toEqual([
    21,
    '2027-01-04',
    '2027-01-10',
  ]);
});

test("a taper has one dose a day, with its date's text", () => {
  expect(dosesOf(TAPER).map(({ dose }) => parseInt(dose))).toEqual([
    20, 20, 20, 15, 15, 15, 15, 15, 15, 15, 10, 10,
  ]);
});

test.each([
  ['firstDate', { cycle: { on: 1, off: 2 } }],
  ['weekdays', { cycle: { on: 1, off: 2 }, firstDate: '2027-01-04', weekdays: [1] }],
  ['cycle.on', { cycle: { on: 0, off: 2 }, firstDate: '2027-01-04' }],
  ['lastDate', { firstDate: '2027-01-04', lastDate: '2027-01-03' }],
  ['doseChanges.1.from', { doseChanges: ['1', '2'].map((dose) => ({ from: '2027-01-04', dose })) }],
])('a backup with a faulty %s is refused by that name', (field, fields) => {
  expect(Object.keys(refusalOf(() => fromBackup(fields)))).toEqual([field]);
});

test('the form saves dated doses trimmed and in order, and a one-day course', () => {
  const changes = {
    firstDate: '2027-03-04',
    lastDate: '2027-03-04',
    doseChanges: [
      { from: '2027-03-11', dose: '1' },
      { from: '2027-03-04', dose: ' 2 ' },
    ],
  };
  const [saved] = withMedication(diaryWith(), START, ['08:00'], changes).medications;
  expect(saved.doseChanges.map(({ dose }) => dose)).toEqual(['2', '1']);
});

test.each([
  [1, { weekdays: [1, 7] }],
  [3, { weekdays: [1, 4] }],
  [7, { weekdays: [2] }],
  [3, { cycle: { on: 1, off: 2 } }],
  [1, { cycle: { on: 2, off: 5 } }],
])('dates with doses are at least %i apart for %j', (days, schedule) =>
  expect(daysApart(schedule)).toBe(days),
);

test.each([
  [1, 0, '08:00, every day', 'once every day'],
  [1, 1, '08:00, every other day', 'once every other day'],
  [1, 2, '08:00, every 3 days', 'once every 3 days'],
  [21, 7, '08:00, 21 days on and 7 off', 'once a day, 21 days on and 7 off'],
])('%i on and %i off reads "%s"', (on, off, listed, short) => {
  const medication = fromBackup({ firstDate: '2027-01-04', cycle: { on, off } });
  expect([scheduleText(medication, asIs), scheduleText(medication, asIs, 0)]).toEqual([
    listed,
    short,
  ]);
});

test.each([
  [false, '2027-01-06', {}],
  ['4 Jan to 10 Jan', '2027-01-03', WEEK_COURSE],
  ['day 3 of 7', '2027-01-06', WEEK_COURSE],
  ['day 7 of 7', '2027-01-10', WEEK_COURSE],
  ['ended 10 Jan', '2027-01-11', WEEK_COURSE],
  ['until 10 Jan', '2027-01-06', { lastDate: '2027-01-10' }],
  ['day 4 of 12, 10 mg from 11 Mar', '2027-03-04', TAPER],
  ['day 5 of 5', '2027-01-08', { firstDate: '2027-01-04', cycle: { on: 5, off: 2 } }],
  ['day 1 of 2 days off', '2027-01-09', { firstDate: '2027-01-04', cycle: { on: 5, off: 2 } }],
])('progress reads %j on %s', (text, date, fields) =>
  expect(progressText(fromBackup(fields), date)).toBe(text),
);

describe('reports', () => {
  const marks = (diary) =>
    doseChanges(diary, YEAR, null).map(
      ({ change }) => `${change.date.slice(5)} ${changeText(change, asIs)}`,
    );

  test('mark the start, each step and the end of a taper', () => {
    expect(marks(diaryOf(TAPER))).toEqual([
      '03-01 Started',
      '03-04 20 mg → 15 mg',
      '03-11 15 mg → 10 mg',
      '03-12 Course ended',
    ]);
  });

  test('leave out the steps and the end that a stop came before', () => {
    const stopped = withMedication(
      withMedication(diaryWith(), START, ['08:00'], TAPER),
      '2027-03-06 12:00',
      ['08:00'],
      { ...TAPER, state: 'stopped' },
    );
    expect(marks(stopped)).toEqual(['03-01 Started', '03-04 20 mg → 15 mg', '03-06 Stopped']);
    expect(medicationCourses(stopped, YEAR)[0].schedule.dose).toBe('15 mg');
  });

  test('mark a change to a cycle, and a course that is taken up again', () => {
    let diary = withMedication(diaryWith(), START, ['08:00']);
    const patch = { ...WEEK_COURSE, cycle: { on: 1, off: 2 } };
    diary = withMedication(diary, '2027-01-04 07:00', ['08:00'], patch);
    diary = withMedication(diary, '2027-02-01 07:00', ['08:00'], { ...patch, lastDate: undefined });
    expect(marks(diary)).toEqual([
      '01-01 Added to the diary',
      '01-04 08:00, every day → 08:00, every 3 days; Dates: 4 Jan to 10 Jan',
      '01-10 Course ended',
      '02-01 Resumed; Dates: from 4 Jan',
    ]);
  });

  test("list a course with its last day's dose, as current until it ends, and not afterwards", () => {
    const listed = (from, to) =>
      medicationCourses(diaryOf(TAPER), { from, to }).map(({ schedule, current }) => [
        schedule.dose,
        current,
      ]);
    expect(listed('2027-03-01', '2027-03-05')).toEqual([['15 mg', true]]);
    expect(listed('2027-03-01', '2027-03-13')).toEqual([['10 mg', false]]);
    expect(listed('2027-03-13', '2027-03-20')).toEqual([]);
  });

  test('give the spreadsheet the changes that have come about', () => {
    const rows = (today) =>
      spreadsheetRows(diaryOf(TAPER), { range: YEAR, ticked: new Set() }, today);
    expect(rows('2027-03-10')).toEqual([
      { date: '2027-03-04', kind: 'Dose changed', name: 'A 15 mg', detail: 'was 20 mg' },
    ]);
    expect(rows('2027-04-01').at(-1)).toEqual({
      date: '2027-03-12',
      kind: 'Course ended',
      name: 'A 10 mg',
    });
  });
});
