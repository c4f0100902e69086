import { ORDINARY_DAY, startingBudget } from '../../src/domain/spoons/firstBudget';
import { costsByLength, costToOffer, effectOf } from '../../src/domain/spoons/outlook';
import { effectText, repeatText } from '../../src/wording/plans';

const plans = [
  { typeId: 'visit', cost: 4 },
  { typeId: 'call', cost: 2 },
];

test.each([
  ['walk', 1, 3, 3, 'logging', 'Leaves 6'],
  ['walk', 3, 3, 3, 'logging', 'Leaves 4 · uses 2 planned spoons'],
  ['walk', 9, 3, 3, 'logging', 'Leaves −2 · uses 6 planned spoons'],
  ['rest', 0, 8, 8, 'logging', 'Leaves 2'],
  ['walk', 1, 8, 8, 'logging', 'Leaves 1 · uses 1 planned spoon'],
  ['visit', 4, 6, 6, 'logging', 'Leaves 0 · completes your plan'],
  ['visit', 6, 3, 3, 'logging', 'Leaves 1 · completes your plan · uses 1 planned spoon'],
  ['walk', 3, 8, 1, 'logging', 'Leaves 2'],
  ['walk', 3, 3, 3, 'catching-up', 'Leaves 4'],
  ['visit', 4, 3, 3, 'planning', 'Leaves −3'],
])(
  '%s at %i, with %i of 10 used and %i in entries, when %s: %s',
  (typeId, cost, used, logged, purpose, text) => {
    const day = { budget: 10, used, logged, plans };
    expect(effectText(effectOf({ typeId, cost }, day, purpose))).toBe(text);
  },
);

test("a planned activity is offered at its plan's cost, except for a further plan", () => {
  const visit = { id: 'visit', cost: 1 };
  expect(costToOffer(visit, plans, 'logging')).toBe(4);
  expect(costToOffer(visit, plans, 'planning')).toBe(1);
});

test('short is never free, and long is never over the top cost', () => {
  expect([1, 3, 4, 9].map((cost) => Object.values(costsByLength(cost)))).toEqual([
    [1, 1, 2],
    [2, 3, 5],
    [2, 4, 6],
    [5, 9, 10],
  ]);
});

test('a starting budget counts three meals, and is at least 1', () => {
  const parts = ORDINARY_DAY.filter(({ name }) => ['Eat a meal', 'Get dressed'].includes(name));
  expect([parts, []].map(startingBudget)).toEqual([5, 1]);
});

test("a repeat's days are named in the week's order", () => {
  expect(repeatText([6, 1, 3])).toBe('Every Mon, Wed and Sat');
  expect(repeatText([7, 6, 5, 4, 3, 2, 1])).toBe('Every day');
});
