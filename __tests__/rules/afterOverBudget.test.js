import { findingRate } from '../../bench/findingRate';
import { madeUpDiary } from '../../scripts/madeUpDiary';
import { afterOverBudget } from '../../src/domain/insights/afterOverBudget';
import { periodOf } from '../../src/domain/insights/period';
import { rangeEnding } from '../../src/domain/time/days';

const lastDay = '2027-01-05';
const daysOf = (recipe) =>
  periodOf(
    madeUpDiary({ seed: 1, days: 90, lastDay, bare: true, ...recipe }),
    rangeEnding(lastDay, 90),
    lastDay,
  ).days;

describe.each([false, true])(
  'on 400 simulated diaries, with a changing budget: %s',
  (changingBudget) => {
    test('a link is reported in at most 5% of those that have none', () => {
      expect(findingRate({ link: 0, changingBudget }, 400)).toBeLessThanOrEqual(0.05);
    });
    test('a link is reported in at least 70% of those where it peaks at 2 points', () => {
      expect(findingRate({ link: 2, changingBudget }, 400)).toBeGreaterThanOrEqual(0.7);
    });
  },
);

test('it needs 60 days, 26 usable ones, and 5 on each side', () => {
  expect(afterOverBudget(daysOf({ days: 59, missing: 0 }))).toMatchObject({
    state: 'too-few-days',
    span: 59,
  });
  expect(afterOverBudget(daysOf({ days: 60, missing: 0 })).state).not.toBe('too-few-days');
  const days = daysOf({ missing: 0 });
  const using = (used) =>
    afterOverBudget(days.map((day, index) => ({ ...day, used: used(index) }))).state;
  expect(using((index) => (index < 25 ? index : null))).toBe('too-few-days');
  expect(using((index) => (index < 26 ? index : null))).not.toBe('too-few-days');
  expect(using((index) => (index < 4 ? 11 : 10))).toBe('too-few-days');
});

test('it is unclear when fatigue never varies, or the weekday explains going over', () => {
  const days = daysOf({ missing: 0 });
  expect(afterOverBudget(days.map((day) => ({ ...day, fatigue: 6 })))).toMatchObject({
    state: 'unclear',
    gap: null,
  });
  expect(
    afterOverBudget(days.map((day, index) => ({ ...day, used: index % 7 ? 5 : 15 }))),
  ).toMatchObject({ state: 'unclear', gap: null });
});

test('lower fatigue after going over is never reported as a finding', () => {
  const days = daysOf({ link: 3, missing: 0 });
  expect(afterOverBudget(days).state).toBe('higher');
  expect(afterOverBudget(days.map((day) => ({ ...day, fatigue: 10 - day.fatigue }))).state).toBe(
    'unclear',
  );
});
