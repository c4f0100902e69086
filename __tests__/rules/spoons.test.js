import * as fc from 'fast-check';

import { spoonMeter } from '../../src/charts/spoons';
import { phaseAt } from '../../src/domain/records/breathing';
import {
  balanceOn,
  budgetOn,
  defaultBudgetEdits,
  isLow,
  overspendWarning,
} from '../../src/domain/spoons/spoons';
import { datesOf, rangeEnding, shiftDate } from '../../src/domain/time/days';
import { activity, diaryWith, edited, SEEDED } from '../support/diaries';

const TODAY = '2027-01-06';
const budgets = fc.integer({ min: 1, max: 50 });

test('the warning comes exactly when added cost takes today below zero', () => {
  fc.assert(
    fc.property(
      budgets,
      fc.array(fc.nat(10), { maxLength: 9 }),
      fc.nat(10),
      fc.boolean(),
      fc.boolean(),
      (defaultBudget, costs, cost, warnNegative, isToday) => {
        const diary = diaryWith({
          settings: { defaultBudget, warnNegative },
          activityEntries: costs.map((spent) => activity(TODAY, spent)),
        });
        const left = costs.reduce((rest, spent) => rest - spent, defaultBudget) - cost;
        const entry = activity(isToday ? TODAY : '2027-01-05', cost);
        expect(overspendWarning(diary, entry, TODAY)).toBe(
          warnNegative && isToday && cost > 0 && left < 0 ? left : null,
        );
      },
    ),
    SEEDED,
  );
});

test('an edit warns only for the cost that it adds to today', () => {
  const today = activity(TODAY, 6);
  const yesterday = activity('2027-01-05', 2);
  const diary = diaryWith({ settings: { defaultBudget: 5 }, activityEntries: [today, yesterday] });
  expect(overspendWarning(diary, { ...today, note: 'Slowly' }, TODAY)).toBeNull();
  expect(overspendWarning(diary, { ...today, cost: 7 }, TODAY)).toBe(-2);
  expect(overspendWarning(diary, { ...yesterday, date: TODAY }, TODAY)).toBe(-3);
});

test('a plan is set aside, never used, and lapses with its day', () => {
  const diary = diaryWith({ plans: [{ id: 'p', date: TODAY, cost: 3 }] });
  expect(balanceOn(diary, TODAY)).toMatchObject({ budget: 12, used: 0, planned: 3, remaining: 12 });
  expect(balanceOn(diary, '2027-01-07').planned).toBe(0);
});

test('no run of new defaults rewrites a past day', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.integer({ min: -1, max: 3 }), budgets), { maxLength: 8 }),
      (changes) => {
        let diary = diaryWith();
        let today = TODAY;
        for (const [days, budget] of changes) {
          today = shiftDate(today, days);
          const past = (version) =>
            datesOf(rangeEnding(shiftDate(today, -1), 30)).map((date) => budgetOn(version, date));
          const next = edited(diary, defaultBudgetEdits(diary, budget, today));
          expect(past(next)).toEqual(past(diary));
          expect([budgetOn(next, today), budgetOn(next, shiftDate(today, 1))]).toEqual([
            budget,
            budget,
          ]);
          diary = next;
        }
      },
    ),
    SEEDED,
  );
});

const meterFor = (budget, used, planned) =>
  spoonMeter({ budget, used, planned, remaining: budget - used }, 256, 'bar');

test('the meter draws each spoon of the budget, and each one used or planned beyond it', () => {
  fc.assert(
    fc.property(budgets, fc.nat(99), fc.nat(20), (budget, used, planned) => {
      const { shapes } = meterFor(budget, used, planned);
      const [free, set, spent, over, overSet] = shapes.map(({ d }) => d.split('M').length - 1);
      expect([free + set + spent, spent + over, set + overSet]).toEqual([budget, used, planned]);
    }),
    SEEDED,
  );
});

test('overspending by up to a third leaves the height of the meter alone', () => {
  for (let budget = 1; budget <= 50; budget += 1) {
    const heights = [0, budget + 1, Math.ceil(budget * 1.33)].map(
      (used) => meterFor(budget, used, 0).height,
    );
    expect(new Set(heights).size).toBe(1);
  }
});

test.each([
  ['box', 'IIIIHHHHBBBBHHHH'],
  ['478', 'IIIIHHHHHHHBBBBBBBB'],
  ['46', 'IIIIBBBBBB'],
])('the %s breathing pattern repeats its phases', (pattern, seconds) => {
  const labels = { I: 'Breathe in', H: 'Hold', B: 'Breathe out' };
  fc.assert(
    fc.property(fc.nat(600_000), (elapsed) => {
      const phase = phaseAt(pattern, elapsed);
      expect(phase.label).toBe(labels[seconds[Math.floor(elapsed / 1000) % seconds.length]]);
      expect(phase.endsAt).toBeGreaterThan(elapsed);
    }),
    SEEDED,
  );
});

test('using the last spoon brings no warning', () => {
  expect(
    overspendWarning(diaryWith({ settings: { defaultBudget: 5 } }), activity(TODAY, 5), TODAY),
  ).toBeNull();
});

test('spoons are low at a quarter of the budget', () => {
  expect([4, 3, 0].map((remaining) => isLow({ budget: 12, remaining }))).toEqual([
    false,
    true,
    true,
  ]);
});

test('a past day has the budget of its time, whatever the order of the records', () => {
  const pastDefaultBudgets = [
    { until: '2027-01-04', budget: 8 },
    { until: '2027-01-02', budget: 20 },
  ];
  const diary = diaryWith({ pastDefaultBudgets, dayBudgets: [{ date: '2027-01-03', budget: 3 }] });
  expect(['02', '03', '04', '05'].map((day) => budgetOn(diary, `2027-01-${day}`))).toEqual([
    20, 3, 8, 12,
  ]);
});
