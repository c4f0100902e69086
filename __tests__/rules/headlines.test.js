// The top of Insights. Each sentence is checked against sums made straight from a list of days.
import * as fc from 'fast-check';

import { calendarCells, calendarChart } from '../../src/charts/calendar';
import { timelineChart } from '../../src/charts/timeline';
import { diaryStartIn } from '../../src/domain/insights/diaryStart';
import { headlineBudget } from '../../src/domain/insights/headlineBudget';
import { doseChanges } from '../../src/domain/insights/medicationChanges';
import { hasEntries } from '../../src/domain/insights/period';
import { recentChange } from '../../src/domain/insights/recentChange';
import { weeksOf } from '../../src/domain/insights/weeks';
import { rangeEnding, shiftDate } from '../../src/domain/time/days';
import { coverageSentences, loggedText } from '../../src/wording/coverage';
import { calendarAlternative } from '../../src/wording/dayKinds';
import { changeSentences, unratedCaveat } from '../../src/wording/fatigue';
import {
  budgetHeadline,
  budgetStepsSentence,
  crashHeadline,
  fatigueHeadline,
} from '../../src/wording/plainWords';
import { doseChangeText, weekFigures } from '../../src/wording/timeline';
import {
  activity,
  crash,
  diaryWith,
  rating,
  SEEDED,
  sleep,
  withMedication,
} from '../support/diaries';
import { period, rated, TODAY } from '../support/periods';

const sometimes = (value, freq) => fc.option(value, { freq, nil: undefined });
const aDay = fc.record({
  used: sometimes(fc.integer({ min: 0, max: 10 }), 3),
  fatigue: sometimes(fc.integer({ min: 0, max: 10 }), 3),
  usual: fc.constantFrom(12, 12, 12, 12, 12, 12, 12, 12, 8, 14),
  own: fc.constantFrom(undefined, undefined, undefined, 4, 6, 20),
  inCrash: fc.constantFrom(false, false, false, true),
  tooUnwell: fc.constantFrom(false, false, false, true),
  slept: fc.boolean(),
});

/** A diary whose last day is TODAY. */
function listsOf(facts) {
  const days = facts.map((day, index) => ({
    ...day,
    date: shiftDate(TODAY, index + 1 - facts.length),
  }));
  const having = (name) => days.filter((day) => day[name] !== undefined && day[name] !== false);
  return {
    settings: { defaultBudget: days.at(-1).usual ?? 12 },
    pastDefaultBudgets: having('usual').map(({ date, usual }) => ({ until: date, budget: usual })),
    dayBudgets: having('own').map(({ date, own }) => ({ date, budget: own })),
    activityEntries: having('used').map(({ date, used }) => activity(date, used)),
    symptomEntries: having('fatigue').map(({ date, fatigue }) => rating(date, fatigue)),
    crashes: having('inCrash').map(({ date }) => crash(`${date} 09:00`, `${date} 20:00`)),
    dayNotes: having('tooUnwell').map(({ date }) => ({ date, tooUnwell: true })),
    sleepEntries: having('slept').map(({ date }) => sleep(`${date} 03:00`, `${date} 08:00`)),
  };
}

/** Runs on the last week of random fortnights. */
const forAnyWeek = (check) =>
  fc.assert(
    fc.property(fc.array(aDay, { minLength: 14, maxLength: 14 }), (facts) => {
      check(period(listsOf(facts), 7), facts.slice(7), facts.slice(0, 7));
    }),
    SEEDED,
  );

const valuesOf = (days, name) =>
  days.map((day) => day[name]).filter((value) => value !== undefined);
const tenthsOf = (values) => Math.round((10 * values.reduce((a, b) => a + b, 0)) / values.length);
const numbersIn = (text) => (text?.match(/\d+(\.\d)?/g) ?? []).map(Number);
const repeated = (count, day) => Array(count).fill(day);
const budgetOf = (shown) => headlineBudget(shown, diaryStartIn(shown));

describe('on any diary', () => {
  test('the budget names only budgets that applied, and the day on which the last one began', () => {
    forAnyWeek((shown, week, before) => {
      const usuals = [before[6], ...week].map((day) => day.usual);
      const changedOn = week.flatMap((day, index) =>
        day.usual === usuals[index] ? [] : 11 + index,
      );
      const lowered = week.filter((day) => day.own < day.usual).map((day) => day.own);
      const budget = headlineBudget(shown, null);
      const { figure, meaning } = budgetHeadline(budget);
      expect(numbersIn(figure)).toEqual([...new Set([usuals[0], usuals[7]])]);
      expect(numbersIn(meaning)).toEqual([
        ...changedOn.slice(-1),
        ...new Set(lowered.every((own) => own < week.at(-1).usual) ? lowered.sort() : []),
        ...(lowered.length ? [lowered.length] : []),
      ]);
      expect(numbersIn(budgetStepsSentence(budget))).toEqual(
        changedOn.length > 1 ? [changedOn.length, Math.min(...usuals), Math.max(...usuals)] : [],
      );
    });
  });

  test('crash days and fatigue are counted, with the bad days that fatigue leaves out', () => {
    forAnyWeek((shown, week) => {
      const crashDays = week.filter((day) => day.inCrash).length;
      const ratings = valuesOf(week, 'fatigue');
      const unrated = week.filter(
        (day) => day.fatigue === undefined && (day.inCrash || day.tooUnwell),
      );
      const numbersOf = ({ figure, meaning }) => numbersIn(`${figure} ${meaning}`);
      expect(numbersOf(crashHeadline(shown))).toEqual(crashDays ? [crashDays, 7] : []);
      expect(numbersOf(fatigueHeadline(shown))).toEqual(
        ratings.length ? [tenthsOf(ratings) / 10, 10, ratings.length] : [],
      );
      expect(numbersIn(unratedCaveat(shown))).toEqual(
        ratings.length && unrated.length ? [unrated.length] : [],
      );
    });
  });

  test('fatigue is compared only beside spoons, in words that agree with the figures', () => {
    forAnyWeek((shown, week, before) => {
      const spoons = [valuesOf(week.slice(0, 6), 'used'), valuesOf(before, 'used')];
      const fatigue = [valuesOf(week, 'fatigue'), valuesOf(before, 'fatigue')];
      const change = recentChange(shown, TODAY);
      expect(change !== null).toBe(spoons[0].length >= 3 && spoons[1].length >= 4);
      if (!change) return;
      const [spoonWords, fatigueWords] = changeSentences(change).split(' Fatigue was ');
      const [used, usedBefore] = spoons.map(tenthsOf);
      const hasMoved = Math.abs(used - usedBefore) >= Math.max(5, usedBefore / 10);
      expect(numbersIn(spoonWords)).toEqual([used / 10, 7, usedBefore / 10]);
      expect(spoonWords.startsWith('Spoon use fell')).toBe(hasMoved && used < usedBefore);
      expect(spoonWords.startsWith('Spoon use rose')).toBe(hasMoved && used > usedBefore);
      expect(Boolean(fatigueWords)).toBe(fatigue.every((ratings) => ratings.length >= 4));
      if (!fatigueWords) return;
      const [now, then] = fatigue.map(tenthsOf);
      expect(numbersIn(fatigueWords)).toEqual([now / 10, then / 10]);
      expect(fatigueWords.startsWith('worse')).toBe(now - then >= 5);
      expect(fatigueWords.startsWith('lower')).toBe(then - now >= 5);
    });
  });

  test('every day with anything in it is counted once', () => {
    forAnyWeek((shown, week) => {
      const count = (words) =>
        Number(new RegExp(`${words} on (\\d)`).exec(loggedText(shown))?.[1] ?? 0);
      const rest = week.filter((day) => day.used === undefined && day.fatigue === undefined);
      expect(count('^logged')).toBe(7 - rest.length);
      expect(count('too unwell to log')).toBe(rest.filter((day) => day.tooUnwell).length);
      expect(count('sleep or a crash')).toBe(
        rest.filter((day) => !day.tooUnwell && (day.slept || day.inCrash)).length,
      );
    });
  });

  test("the calendar's counts and a week's figures add up", () => {
    forAnyWeek((shown, week) => {
      const others = week.filter((day) => !day.inCrash);
      const unrated = others.filter((day) => day.fatigue === undefined);
      const counts = [
        others.filter((day) => day.fatigue <= 3),
        others.filter((day) => [4, 5, 6].includes(day.fatigue)),
        others.filter((day) => day.fatigue >= 7),
        week.filter((day) => day.inCrash),
        unrated.filter((day) => day.tooUnwell),
        unrated.filter((day) => !day.tooUnwell),
      ].map((days) => days.length);
      expect(numbersIn(calendarAlternative(shown.days))).toEqual(counts.filter(Boolean));
      const averages = ['used', 'fatigue']
        .map((name) => valuesOf(week, name))
        .flatMap((values) => (values.length ? [tenthsOf(values) / 10, values.length] : []));
      expect(numbersIn(weekFigures(weeksOf(shown)[0]))).toEqual(
        counts[3] ? [...averages, counts[3]] : averages,
      );
    });
  });
});

test('level fatigue on a budget cut from 12 to 4 reads as a fall', () => {
  const shown = period(
    listsOf([
      ...repeated(30, { usual: 12, used: 10, fatigue: 5 }),
      ...repeated(30, { usual: 4, used: 4, fatigue: 5 }),
    ]),
    30,
  );
  expect(budgetHeadline(budgetOf(shown))).toEqual({
    figure: '12 → 4',
    meaning: 'spoons a day, since 19 Dec',
  });
  expect(changeSentences(recentChange(shown, TODAY))).toBe(
    'Spoon use fell: 4.0 a day in the last 30 days, against 10.0 before. ' +
      'Fatigue was about the same: 5.0 against 5.0.',
  );
});

test('4.1 against 3.6 is not "about the same"', () => {
  const facts = [4, 4, 4, 3, 3, undefined, undefined, 4, 4, 4, 4, 4, 4, 5].map((fatigue) => ({
    used: 5,
    fatigue,
  }));
  expect(changeSentences(recentChange(period(listsOf(facts), 7), TODAY))).toContain(
    'Fatigue was worse: 4.1 against 3.6.',
  );
});

test('a long range is compared half against half', () => {
  const facts = [...repeated(45, { used: 9 }), ...repeated(45, { used: 3 })];
  expect(changeSentences(recentChange(period(listsOf(facts), 90), TODAY))).toBe(
    'Spoon use fell: 3.0 a day in the last 45 days, against 9.0 before.',
  );
});

test('a budget that ended before the first entry is no change, unless older months hold entries', () => {
  const shown = period(
    listsOf([...repeated(4, { usual: 12 }), ...repeated(3, { usual: 8, fatigue: 5 })]),
    7,
  );
  expect(budgetHeadline(budgetOf(shown))).toEqual({ figure: '8', meaning: 'spoons a day' });
  expect(coverageSentences(shown, diaryStartIn(shown))).toBe(
    'The diary began on 15 Jan. Logged on 3 of 3 days.',
  );
  const start = diaryStartIn(shown, ['2026-10']);
  expect(budgetHeadline(headlineBudget(shown, start)).figure).toBe('12 → 8');
  expect(coverageSentences(shown, start)).toBe(
    'Logged on 3 of 7 days. Crashes may have gone unlogged.',
  );
});

test('crashes, sleep and days too unwell are never "logged on 0 days"', () => {
  const week = (...facts) => period(listsOf(facts), 7);
  expect(loggedText(week({ inCrash: true }, { slept: true }))).toBe(
    'logged only for sleep or a crash on 2 of 7 days',
  );
  expect(loggedText(week({ used: 1 }, { tooUnwell: true }))).toBe(
    'logged on 1 of 7 days; too unwell to log on 1 more',
  );
  expect(hasEntries(week({ tooUnwell: true }))).toBe(true);
});

test('a day with spoons but no fatigue is "Not rated", since it was logged', () => {
  expect(calendarAlternative(period(listsOf([{ used: 3 }]), 1).days)).toBe('Not rated 1');
  expect(calendarAlternative(period({}, 1).days)).toBe('Not logged 1');
});

test('the calendar puts a day under its weekday, and tells kinds apart without colour', () => {
  const canvas = { width: 70, fontSize: 12 };
  const layout = { rowHeight: 10, isLabelled: false };
  const cells = calendarCells(period({}, 8).days, canvas, layout);
  expect(cells.slice(0, 2)).toMatchObject([
    { x: 60, y: 0 },
    { x: 0, y: 10 },
  ]);
  const marks = [
    { fatigue: 1 },
    { fatigue: 5 },
    { fatigue: 9 },
    { inCrash: true },
    { tooUnwell: true },
    {},
  ].map((day) => calendarChart(period(listsOf([day]), 1).days, canvas, layout).shapes.at(-1).d);
  expect(new Set(marks).size).toBe(6);
});

test('a new dose is marked, but not a new time or a medication listed as the diary began', () => {
  let diary = withMedication(diaryWith(), '2027-01-11 09:00', ['08:00']);
  diary = withMedication(diary, '2027-01-13 12:00', ['09:00']);
  diary = withMedication(diary, '2027-01-15 12:00', ['09:00'], { dose: '10 mg' });
  const changes = doseChanges(diary, rangeEnding(TODAY, 7), '2027-01-11');
  expect(changes.map((change) => doseChangeText(change, String))).toEqual([
    '15 Jan, A: 5 mg → 10 mg',
  ]);
});

test('a year has a point for each week, and shades only the days of a crash', () => {
  const shown = period(
    {
      symptomEntries: rated(shiftDate(TODAY, -363), repeated(364, 5)),
      crashes: [crash('2026-06-03 09:00', '2026-06-04 09:00')],
    },
    364,
  );
  const { shapes } = timelineChart(
    shown.days,
    { width: 388, fontSize: 10 },
    { fatigue: true, crashes: true, panelHeight: 60, weeks: weeksOf(shown) },
  );
  const filled = (ink) => shapes.find((shape) => shape.kind === 'fill' && shape.ink === ink).d;
  expect(filled('line').match(/M/g)).toHaveLength(52);
  expect(filled('shade')).toMatch(/h2v/);
});

test('a long crash with few ratings says so, and does not suggest other crashes', () => {
  const shown = period(listsOf([{ fatigue: 4 }, ...repeated(6, { inCrash: true })]), 7);
  expect(fatigueHeadline(shown).meaning).toBe('fatigue out of 10, on only 1 day');
  expect(coverageSentences(shown, null)).toBe(
    'Logged on 1 of 7 days; only sleep or a crash on 6 more.',
  );
});
