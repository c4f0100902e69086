import * as fc from 'fast-check';

import { simulatedDays } from '../../bench/simulatedDays';
import { sleepAndNextDay, sleepConclusion } from '../../src/domain/insights/sleepAndNextDay';
import { datesOf, rangeEnding } from '../../src/domain/time/days';
import { sleepFinding } from '../../src/wording/sleepAndNextDay';
import { activity, rating, SEEDED, seeded, sleep } from '../support/diaries';
import { period, TODAY } from '../support/periods';

/** Ten days: a good spell of refreshing nights, then a bad one. */
function twoSpells(goodDays) {
  const dates = datesOf(rangeEnding(TODAY, 10));
  const each = (record) => dates.map((date, index) => record(date, index < goodDays));
  return sleepAndNextDay(
    period({
      sleepEntries: each((date, isGood) => sleep(`${date} 01:00`, `${date} 08:00`, isGood ? 6 : 5)),
      symptomEntries: each((date, isGood) => rating(date, isGood ? 4 : 7)),
      activityEntries: each((date, isGood) => activity(date, isGood ? 8 : 2)),
    }),
  );
}

test('one good spell and one bad give their averages, and no conclusion', () => {
  expect(twoSpells(5)).toEqual({
    afterRefreshing: { value: 4, days: 5 },
    afterOther: { value: 7, days: 5 },
    usedAfterRefreshing: { value: 8, days: 5 },
    usedAfterOther: { value: 2, days: 5 },
    suggestion: 'unclear',
  });
});

test('four nights of a kind are too few, and their average is still given', () => {
  expect(twoSpells(4)).toMatchObject({
    afterRefreshing: { value: 4, days: 4 },
    suggestion: 'too-few-days',
  });
});

test('a refreshing nap is not a refreshing night', () => {
  const sleepEntries = [sleep(`${TODAY} 14:00`, `${TODAY} 14:40`, 8)];
  const result = sleepAndNextDay(period({ sleepEntries, symptomEntries: [rating(TODAY, 3)] }));
  expect(result).toMatchObject({ afterRefreshing: null, afterOther: null });
});

test('the averages and the sentence agree with a separate calculation, on random diaries', () => {
  const lengths = fc.constantFrom(7, 30, 90, 365);
  const seen = new Set();
  fc.assert(
    fc.property(fc.nat(), lengths, fc.constantFrom(-3, 0, 3), (seed, length, sleepLink) => {
      const days = simulatedDays(seed, length, { sleepLink });
      const [other, refreshing] = [false, true].map((isRefreshing) => {
        const nights = days.filter((day) => day.logged && day.refreshment > 5 === isRefreshing);
        const total = nights.reduce((sum, day) => sum + day.fatigue, 0);
        return nights.length ? { value: total / nights.length, days: nights.length } : null;
      });
      const result = sleepAndNextDay({ days });
      const sentence = sleepFinding(sleepConclusion(result.suggestion, { days }));
      seen.add(sentence);
      expect(result).toMatchObject({ afterRefreshing: refreshing, afterOther: other });
      expect(sentence.startsWith('Too few')).toBe(!(refreshing?.days >= 5 && other?.days >= 5));
      if (sentence.includes('lower')) expect(other.value - refreshing.value).toBeGreaterThan(0.49);
      if (sentence.includes('higher')) expect(refreshing.value - other.value).toBeGreaterThan(0.49);
    }),
    SEEDED,
  );
  expect(seen.size).toBe(4);
});

test.each([
  ['lower', 3],
  ['higher', -3],
])('“%s” in the days in view stands only if the year bears it out', (pattern, sleepLink) => {
  const year = simulatedDays(1, 365, { sleepLink });
  const inView = year.slice(-90);
  const unlikeStart = simulatedDays(1, 275, { sleepLink: -sleepLink / 3 });
  const { suggestion } = sleepAndNextDay({ days: inView });
  expect(sleepConclusion(suggestion, { days: year })).toBe(pattern);
  expect(sleepConclusion(suggestion, { days: [...unlikeStart, ...inView] })).toBe('unclear');
});

test('the year can withdraw a pattern, but never adds or reverses one', () => {
  const suggestions = fc.constantFrom('lower', 'higher', 'unclear', 'too-few-days');
  fc.assert(
    fc.property(fc.nat(), suggestions, fc.constantFrom(-4, 4), (seed, suggestion, sleepLink) => {
      const year = { days: simulatedDays(seed, 365, { sleepLink }) };
      const isContradicted = suggestion === (sleepLink > 0 ? 'higher' : 'lower');
      expect(sleepConclusion(suggestion, year)).toBe(isContradicted ? 'unclear' : suggestion);
    }),
    seeded(40),
  );
});
