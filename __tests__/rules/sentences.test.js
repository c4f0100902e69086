import { loggedText, sparseCaveat } from '../../src/wording/coverage';
import { crashSummary } from '../../src/wording/crashes';
import { extentText } from '../../src/wording/extent';
import { scheduleText } from '../../src/wording/schedules';
import { timelineAlternative } from '../../src/wording/timeline';
import { excerpt, signed } from '../../src/wording/words';
import { activity, crash } from '../support/diaries';
import { period, rated, TODAY } from '../support/periods';

describe('crashes', () => {
  const symptomEntries = rated('2027-01-11', [5, 5, 5, 5]);
  const week = (...crashes) => period({ crashes, symptomEntries }, 7);
  const earlier = crash('2027-01-08 09:00', '2027-01-12 09:00');
  const short = crash('2027-01-14 09:00', '2027-01-14 20:00');
  const open = crash('2027-01-16 09:00');

  test('none logged is not said to be none had', () => {
    expect(crashSummary(week())).toBe('No crash was logged.');
  });

  test('the summary gives the whole length of one that began earlier', () => {
    expect(crashSummary(week(short))).toBe('1 crash, covering 1 of 7 days. Longest: 1 day.');
    expect(crashSummary(week(earlier, short, open))).toBe(
      '3 crashes (1 began earlier), covering 5 of 7 days. Longest: 5 days. ' +
        'A crash that is not marked ended counts up to today.',
    );
  });

  test('there may have been more only when under half the days were logged', () => {
    const lists = { crashes: [short], symptomEntries };
    expect(loggedText(period(lists, 9))).toBe('logged on 4 of 9 days');
    expect(sparseCaveat(period(lists, 9))).toContain('there may have been more');
    expect(sparseCaveat(period(lists, 8))).toBeNull();
  });
});

test("the timeline's description counts what it draws, and only that", () => {
  const lists = {
    activityEntries: [activity('2027-01-11', 13), activity('2027-01-12', 12)],
    symptomEntries: rated('2027-01-11', [3, 4, 8]),
    crashes: [crash('2027-01-14 09:00')],
  };
  const { days } = period(lists, 7);
  expect(timelineAlternative(days)).toBe(
    'Chart of 7 days. Spoons logged on 2, over budget on 1. ' +
      'Fatigue averaged 5.0 out of 10, rated on 3. In a crash on 4.',
  );
  expect(timelineAlternative(days, {})).toBe('Chart of 7 days.');
});

test.each([
  [[], [1], 'As needed'],
  [['20:00', '08:00'], [1, 2, 3, 4, 5, 6, 7], '08:00 and 20:00, every day'],
  [['08:00'], [5, 1, 3], '08:00, on Mon, Wed and Fri'],
])('times %j on weekdays %j read "%s"', (times, weekdays, text) => {
  expect(scheduleText({ times, weekdays }, (clock) => clock)).toBe(text);
});

test.each([
  [{ entries: 0 }, 'no entries'],
  [{ entries: 1 }, '1 entry'],
  [{ entries: 2, range: { from: TODAY, to: TODAY } }, '2 entries, 17 January 2027'],
])('a diary of %j holds "%s"', (extent, text) => {
  expect(extentText(extent)).toBe(text);
});

test('only a negative number has a sign', () => {
  expect([-2, 0, 2].map(signed)).toEqual(['−2', '0', '2']);
});

test.each([
  ['abc', 'abc'],
  ['ab cd', 'ab…'],
  ['🙂🙂🙂🙂', '🙂🙂🙂…'],
])('three letters of "%s" are "%s"', (text, start) => {
  expect(excerpt(text, 3)).toBe(start);
});
