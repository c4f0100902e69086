import * as fc from 'fast-check';

import { weekAround } from '../../src/domain/spoons/dayGlance';
import { daysToOffer, lighterDayEdits } from '../../src/domain/spoons/lighterDays';
import { budgetOn } from '../../src/domain/spoons/spoons';
import { datesOf, shiftDate, weekdayOf } from '../../src/domain/time/days';
import { dayTitle, weekText } from '../../src/wording/dayTitles';
import { glanceWords } from '../../src/wording/dayTotals';
import { diaryWith, edited, SEEDED } from '../support/diaries';

const WEDNESDAY = '2027-01-06';

test("every date lies in a strip of seven days, in which today's weekday is the middle one", () => {
  fc.assert(
    fc.property(fc.integer({ min: -2000, max: 2000 }), (offset) => {
      const date = shiftDate(WEDNESDAY, offset);
      const dates = datesOf(weekAround(date, WEDNESDAY));
      expect(dates).toContain(date);
      expect(dates.map(weekdayOf)).toEqual([7, 1, 2, 3, 4, 5, 6]);
    }),
    SEEDED,
  );
});

test('keeping days lighter lowers only the chosen ones, and none below one spoon', () => {
  const week = datesOf({ from: '2027-01-28', to: '2027-02-03' });
  const budgets = fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 7, maxLength: 7 });
  const choices = fc.subarray(week, { minLength: 1 });
  fc.assert(
    fc.property(budgets, choices, fc.integer({ min: 1, max: 49 }), (before, chosen, fewer) => {
      const dayBudgets = week.map((date, index) => ({ date, budget: before[index] }));
      const diary = diaryWith({ dayBudgets });
      const after = edited(diary, lighterDayEdits(diary, chosen, fewer));
      for (const { date, budget } of dayBudgets) {
        const lowered = budget > fewer ? budget - fewer : 1;
        expect(budgetOn(after, date)).toBe(chosen.includes(date) ? lowered : budget);
      }
    }),
    SEEDED,
  );
});

test('a day that has passed is not offered to be kept lighter', () => {
  expect(daysToOffer('2027-01-07', WEDNESDAY)).toEqual([
    WEDNESDAY,
    '2027-01-08',
    '2027-01-09',
    '2027-01-10',
  ]);
});

test.each([
  [{}, '–', []],
  [{ isLogged: true }, '0 used', ['0 of 8 used']],
  [{ isLogged: true, used: 13, remaining: -5 }, '13 used', ['13 of 8 used, 5 over']],
  [{ isLogged: true, isRough: true, used: 6 }, 'about 6', ['about 6 of 8 used']],
  [{ inCrash: true, tooUnwell: true }, 'crash', ['in a crash', 'too unwell to log']],
  [{ planned: 9, isLighter: true }, 'plan 9', ['9 planned, 1 over', 'a lighter budget of 8']],
])('the strip shows %j as "%s", and reads all of it aloud', (facts, short, full) => {
  const day = { budget: 8, used: 0, planned: 0, remaining: 8, ...facts };
  expect(glanceWords(day)).toEqual({ short, full });
});

test('titles name the year only when it is another', () => {
  expect(dayTitle(WEDNESDAY, WEDNESDAY)).toEqual({ title: 'Today', subtitle: 'Wed 6 Jan' });
  expect(dayTitle('2026-12-25', WEDNESDAY)).toEqual({ title: 'Friday', subtitle: '25 Dec 2026' });
  expect(weekText({ from: '2027-01-31', to: '2027-02-06' }, WEDNESDAY)).toBe('31 Jan to 6 Feb');
});
