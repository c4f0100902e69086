import { courseRecount, formOutlook } from '../../src/domain/medications/formOutlook';
import { blankMedication } from '../../src/domain/medications/typedMedication';
import { closeIntakeText, sinceLastText } from '../../src/wording/intakes';
import { courseEndText, nextDoseText, tookEarlierText } from '../../src/wording/medicationForm';
import { at, diaryWith, medicationDraft, withMedication } from '../support/diaries';

const TODAY = '2027-01-04';
const NOON = at(`${TODAY} 12:00`);
const asIs = (clock) => clock;

function outlookAtNoon(clocks, changes) {
  const times = clocks.map((text) => ({ slot: text, text }));
  const typed = { ...blankMedication(TODAY, asIs), dose: '5 mg', times, ...changes };
  return formOutlook(diaryWith(), typed, NOON, false);
}

test('the form shows the next three doses, even before a name is typed', () => {
  const { next } = outlookAtNoon(['08:00', '20:00']);
  expect(next.map((dose) => nextDoseText(dose, NOON, asIs))).toEqual([
    'Today at 20:00 · 5 mg',
    'Tomorrow at 08:00 · 5 mg',
    'Tomorrow at 20:00 · 5 mg',
  ]);
});

test('it shows none while a time cannot be read', () => {
  expect(outlookAtNoon(['25:99'])).toBeNull();
});

test.each([
  [['08:00', '20:00'], "I took today's 08:00 dose"],
  [['08:00', '11:00', '12:00'], "I took today's 08:00 and 11:00 doses"],
])('with doses at %j it offers to log only those that have passed', (clocks, text) => {
  expect(tookEarlierText(outlookAtNoon(clocks).earlierToday, asIs)).toBe(text);
});

test.each([
  ['7', 'The last day is Sun 10 Jan 2027: 13 doses from now.'],
  ['60', 'The last day is Thu 4 Mar 2027.'],
])('a course of %s days, twice a day, says when it ends', (courseDays, text) => {
  const course = { hasDates: true, ending: 'afterDays', courseDays };
  expect(courseEndText(outlookAtNoon(['08:00', '20:00'], course))).toBe(text);
});

describe('a course of three doses at 23:00', () => {
  const course = { lastDate: '2027-01-06' };

  function recountAfter(times, changes) {
    const diary = withMedication(diaryWith(), `${TODAY} 10:00`, ['23:00'], course);
    const draft = medicationDraft('A', times, { ...course, ...changes }, diary.medications[0]);
    return courseRecount(diary, draft, NOON);
  }

  test('is asked about when a move past midnight would drop its last dose', () => {
    expect(recountAfter(['00:30'])).toEqual({ before: 3, after: 2 });
  });

  test.each([
    ['a move within the evening', ['21:00'], {}],
    ['a second time', ['23:00', '15:00'], {}],
    ['a new last date', ['23:00'], { lastDate: '2027-01-08' }],
    ['a pause', ['00:30'], { state: 'paused' }],
  ])('is not asked about after %s', (_name, times, changes) => {
    expect(recountAfter(times, changes)).toBeNull();
  });
});

test.each([
  [0, 'Last just now'],
  [1, 'Last 1 m ago'],
  [130, 'Last 2 h 10 m ago'],
  [600, 'Last 10 h ago'],
])('a dose taken %i minutes ago reads "%s"', (minutes, text) => {
  expect(sinceLastText(minutes)).toBe(text);
});

test.each([
  [{ minutesApart: 0 }, 'A dose is already logged at 14:00.'],
  [{ minutesApart: -5 }, 'A dose is already logged at 14:00, 5 m after this one.'],
  [
    { minutesApart: 90, gapMinutes: 240 },
    'A dose is already logged at 14:00, 1 h 30 m before this one. The gap that you entered is 4 h.',
  ],
])('a close dose is described as it is: %j', (close, text) => {
  expect(closeIntakeText(close, 'at 14:00')).toBe(text);
});
