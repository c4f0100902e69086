import * as fc from 'fast-check';

import {
  clearingEdit,
  endingEdits,
  forgettingEdits,
  loggingEdits,
  oneDayEdits,
  onwardEdits,
} from '../../src/domain/spoons/planEdits';
import { nextPlannedDate, plansOn } from '../../src/domain/spoons/plans';
import { datesOf, EVERY_WEEKDAY } from '../../src/domain/time/days';
import { activity, activityType, diaryWith, edited, SEEDED } from '../support/diaries';

const STAIRS = activityType('Stairs').id;
const MONDAY = '2027-01-04';
const FOUR_WEEKS = datesOf({ from: MONDAY, to: '2027-01-31' });

const single = (id, date, cost, rest) => ({ id, typeId: STAIRS, date, cost, ...rest });
const mondays = (rest) => ({
  id: 'first',
  seriesId: 'series',
  typeId: STAIRS,
  cost: 2,
  weekdays: [1],
  from: MONDAY,
  ...rest,
});
const OTHER_REPEAT = mondays({ id: 'other', seriesId: 'other', typeId: 'call', cost: 9 });

const stairsOn = (diary, date) => plansOn(diary, date).filter(({ typeId }) => typeId === STAIRS);
const costsOn = (diary, date) => stairsOn(diary, date).map(({ cost }) => cost);

/** Planned costs by day of January. */
const calendarOf = (diary, dates = FOUR_WEEKS) =>
  Object.fromEntries(
    dates
      .map((date) => [Number(date.slice(-2)), costsOn(diary, date).sort()])
      .filter(([, costs]) => costs.length),
  );

const changedOnward = (diary, date, details) =>
  edited(diary, onwardEdits(diary, stairsOn(diary, date)[0], details));

describe('a repeat on Mondays', () => {
  const diary = diaryWith({ repeatingPlans: [mondays()] });

  test('loses only the day that is cleared', () => {
    const after = edited(diary, [clearingEdit(stairsOn(diary, '2027-01-11')[0])]);
    expect(calendarOf(after)).toEqual({ 4: [2], 18: [2], 25: [2] });
  });

  test('can have one day moved and changed alone', () => {
    const edits = oneDayEdits(stairsOn(diary, '2027-01-11')[0], { date: '2027-01-13', cost: 5 });
    expect(calendarOf(edited(diary, edits))).toEqual({ 4: [2], 13: [5], 18: [2], 25: [2] });
  });

  test('moves to other weekdays from the day that is edited', () => {
    const after = changedOnward(diary, '2027-01-18', { cost: 3, weekdays: [3] });
    expect(calendarOf(after)).toEqual({ 4: [2], 11: [2], 20: [3], 27: [3] });
  });

  test('ends with the edited day when its weekdays are all unticked', () => {
    const after = changedOnward(diary, '2027-01-11', { cost: 3, weekdays: [] });
    expect(calendarOf(after)).toEqual({ 4: [2], 11: [3] });
    expect(after.repeatingPlans).toHaveLength(1);
  });

  test('stays stopped when an earlier day is edited afterwards', () => {
    const dearer = changedOnward(diary, '2027-01-18', { cost: 4, weekdays: [1] });
    const stopped = edited(dearer, endingEdits(dearer, stairsOn(dearer, '2027-01-25')[0]));
    const after = changedOnward(stopped, '2027-01-11', { cost: 3, weekdays: [1] });
    expect(calendarOf(after)).toEqual({ 4: [2], 11: [3], 18: [3] });
  });

  test('leaves no record when it is stopped on its first day', () => {
    const after = edited(diary, endingEdits(diary, stairsOn(diary, MONDAY)[0]));
    expect(after.repeatingPlans).toEqual([]);
  });
});

test.each([
  ['no weekdays', [], { 18: [3] }],
  ['its own weekday', [1], { 18: [3], 25: [3] }],
  ['another weekday', [5], { 18: [3], 22: [3], 29: [3] }],
])('a single plan given %s is on its day exactly once', (_name, weekdays, calendar) => {
  const diary = diaryWith({ plans: [single('a', '2027-01-18', 2)] });
  expect(calendarOf(changedOnward(diary, '2027-01-18', { cost: 3, weekdays }))).toEqual(calendar);
});

test('no run of edits changes an earlier day or another repeat, or doubles a day of a repeat', () => {
  const editsFor = {
    clear: (_diary, plan) => [clearingEdit(plan)],
    oneDay: (_diary, plan, { cost }) => oneDayEdits(plan, { cost }),
    onward: onwardEdits,
    stop: endingEdits,
  };
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(editsFor)),
    pick: fc.nat(),
    cost: fc.integer({ min: 0, max: 10 }),
    weekdays: fc.subarray([...EVERY_WEEKDAY]),
  });

  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 6 }), (steps) => {
      let diary = diaryWith({ repeatingPlans: [mondays({ weekdays: [1, 2, 5] }), OTHER_REPEAT] });
      for (const { action, pick, ...details } of steps) {
        const plans = FOUR_WEEKS.flatMap((date) => stairsOn(diary, date));
        if (!plans.length) break;
        const plan = plans[pick % plans.length];
        const earlier = FOUR_WEEKS.filter((date) => date < plan.date);
        const after = edited(diary, editsFor[action](diary, plan, details));
        expect(calendarOf(after, earlier)).toEqual(calendarOf(diary, earlier));
        diary = after;
      }
      const plans = FOUR_WEEKS.flatMap((date) => plansOn(diary, date));
      expect(new Set(plans.map(({ id }) => id)).size).toBe(plans.length);
      expect(plans.filter(({ typeId }) => typeId === 'call')).toHaveLength(4);
    }),
    SEEDED,
  );
});

describe('logging a planned activity', () => {
  const plans = [
    single('call', MONDAY, 4, { typeId: 'call' }),
    single('short', MONDAY, 1, { note: 'Slowly' }),
    single('long', MONDAY, 4),
  ];
  const afterLogging = (entry, { stored = [], chosen } = {}) => {
    const diary = diaryWith({ plans, activityEntries: stored });
    return edited(diary, loggingEdits(diary, entry, chosen));
  };
  const plansLeft = (diary) => diary.plans.map(({ id }) => id);

  test('completes the plan with the same cost, or else the first', () => {
    expect(plansLeft(afterLogging(activity(MONDAY, 4)))).toEqual(['call', 'short']);
    expect(plansLeft(afterLogging(activity(MONDAY, 2)))).toEqual(['call', 'long']);
  });

  test('completes the plan that was tapped, whatever the cost', () => {
    const after = afterLogging(activity(MONDAY, 1), { chosen: plans[2] });
    expect(plansLeft(after)).toEqual(['call', 'short']);
  });

  test("keeps the plan's note, unless the entry has its own", () => {
    const noteOf = (entry) => afterLogging(entry).activityEntries[0].note;
    expect(noteOf(activity(MONDAY, 1))).toBe('Slowly');
    expect(noteOf({ ...activity(MONDAY, 1), note: 'Dizzy' })).toBe('Dizzy');
  });

  test('completes nothing when it only corrects an entry of that day', () => {
    const entry = activity(MONDAY, 2);
    const after = afterLogging({ ...entry, cost: 4 }, { stored: [entry] });
    expect(plansLeft(after)).toEqual(['call', 'short', 'long']);
    expect(after.activityEntries).toEqual([{ ...entry, cost: 4 }]);
  });

  test('completes a plan when an entry is moved onto its day', () => {
    const entry = activity('2027-01-03', 4);
    const stored = [entry, activity(MONDAY, 1)];
    expect(plansLeft(afterLogging({ ...entry, date: MONDAY }, { stored }))).toEqual([
      'call',
      'short',
    ]);
  });
});

describe("an activity's plans", () => {
  const cleared = { seriesId: 'series', typeId: STAIRS, date: '2027-01-11' };

  test.each([
    ['a lapsed plan', { plans: [single('a', '2027-01-10', 1)] }, undefined],
    ["today's plan", { plans: [single('a', '2027-01-11', 1)] }, '2027-01-11'],
    ['an ended repeat', { repeatingPlans: [mondays({ until: '2027-01-10' })] }, undefined],
    ['a repeat ending today', { repeatingPlans: [mondays({ until: '2027-01-11' })] }, '2027-01-11'],
    ['a later repeat', { repeatingPlans: [mondays({ from: '2027-03-02' })] }, '2027-03-08'],
    ["another activity's repeat", { repeatingPlans: [OTHER_REPEAT] }, undefined],
    [
      'a repeat cleared today, and a later plan',
      {
        plans: [single('a', '2027-01-20', 1)],
        repeatingPlans: [mondays(), OTHER_REPEAT],
        clearedRepeats: [cleared],
      },
      '2027-01-18',
    ],
  ])('give the right next date on 11 January, with %s', (_name, lists, date) => {
    expect(nextPlannedDate(diaryWith(lists), STAIRS, '2027-01-11')).toBe(date);
  });

  test("are forgotten without touching another activity's", () => {
    const diary = diaryWith({
      plans: [single('a', MONDAY, 1)],
      repeatingPlans: [mondays(), OTHER_REPEAT],
      clearedRepeats: [cleared],
    });
    expect(edited(diary, forgettingEdits(diary, STAIRS))).toEqual(
      diaryWith({ repeatingPlans: [OTHER_REPEAT] }),
    );
  });
});
