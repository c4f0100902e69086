import { findingRate } from '../../bench/findingRate';
import { madeUpDiary } from '../../scripts/madeUpDiary';
import { afterOverBudget } from '../../src/domain/insights/afterOverBudget';
import { periodOf } from '../../src/domain/insights/period';
import { rangeEnding, shiftDate } from '../../src/domain/time/days';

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
  expect(using((index) => (index < 5 ? 11 : 10))).not.toBe('too-few-days');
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

// A character a day: + is over budget, - is on it and a dot is not logged. The expected figures come
// from a separate regression, solved by its normal equations.
test.each([
  {
    state: 'unclear',
    why: '1 of 38 rotations fit as well, with a gap just under 0.5',
    spoons: '+-+-----+---++----------+-++-----..--+-+.-+--+---.++--+---+-',
    fatigue: '4565553455553.675444....455565.44444545554656.55443565445545',
    expected: { gap: expect.closeTo(0.495783, 5), over: 13, within: 31, span: 60 },
  },
  {
    state: 'higher',
    why: '2 of 40 rotations fit as well, with a gap of 0.65',
    spoons: '-.+--+---..+---+---+.---+---+.++-+.+--+-++-+--++--+---.--++-',
    fatigue: '56..55434443645355345452244134844645.6544434454543434332466.',
    expected: { gap: expect.closeTo(0.648094, 5), over: 17, within: 29, span: 60 },
  },
])('it is $state when $why', ({ state, spoons, fatigue, expected }) => {
  const days = [...spoons].map((mark, index) => {
    const budget = index < 20 ? 8 : 12;
    return {
      date: shiftDate('2026-11-02', index),
      budget,
      used: { '+': budget + 1, '-': budget, '.': null }[mark],
      fatigue: fatigue[index] === '.' ? null : Number(fatigue[index]),
      logged: true,
    };
  });
  expect(afterOverBudget(days)).toEqual({ state, ...expected });
});

test('an empty diary spans no days', () => {
  expect(afterOverBudget(daysOf({ missing: 1 }))).toMatchObject({ span: 0, over: 0, within: 0 });
});
