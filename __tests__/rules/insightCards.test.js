// Each sentence on the lower cards of Insights, against a separate calculation.
import * as fc from 'fast-check';

import { crashPattern } from '../../src/domain/insights/crashPattern';
import { heartRateRise } from '../../src/domain/insights/heartRate';
import { symptomFigures } from '../../src/domain/insights/symptoms';
import { crashWeeks, ratedSubjects, trendsOf } from '../../src/domain/insights/trends';
import { goodAndBadWeeks } from '../../src/domain/insights/weeks';
import { MINUTE, shiftDate, stampAt } from '../../src/domain/time/days';
import { crashesHeadline, talliesText, triggersTitle } from '../../src/wording/crashPattern';
import {
  crashesStartedText,
  subjectName,
  trendAlternative,
  trendBasis,
  trendCaution,
  trendFigure,
} from '../../src/wording/trends';
import { spoonsBeside, weekCautions, weeksNote, weekTitles } from '../../src/wording/weeks';
import { activity, at, crash, rating, SEEDED, seeded, sleep } from '../support/diaries';
import { period, printed, rated, TODAY, under } from '../support/periods';

const ago = (days) => shiftDate(TODAY, -days);
const total = (values) => values.reduce((a, b) => a + b, 0);
const average = (values) => total(values) / values.length;
const numbersIn = (text) => (text.match(/\d+(\.\d)?/g) ?? []).map(Number);
const expectShown = (shown, value) => expect(Math.abs(shown - value)).toBeLessThan(0.0501);
const holds = (arbitrary, check, runs = SEEDED) => fc.assert(fc.property(arbitrary, check), runs);
const symptomTrends = (shown) => trendsOf(shown, ratedSubjects(shown));

describe('good and bad weeks', () => {
  test('three days in a crash are not the best week, however low their fatigue', () => {
    const weeks = goodAndBadWeeks(
      period({
        symptomEntries: [
          ...rated('2027-01-04', [6, 6, 6, 6, 6]),
          ...rated('2027-01-11', [2, 2, 2]),
        ],
        crashes: [crash('2027-01-11 08:00', '2027-01-13 20:00')],
      }),
    );
    expect(weekTitles(weeks)).toEqual(['Least fatigue', 'Most fatigue']);
    expect(weekCautions(weeks.best)).toEqual(['3 crash days', '3 days rated']);
  });

  const anyDay = fc.record({
    fatigue: fc.option(fc.nat(10), { freq: 3 }),
    used: fc.option(fc.nat(10)),
    state: fc.constantFrom(...Array(14).fill('up'), 'crash', 'unwell'),
  });
  const anyWeek = fc.array(anyDay, { minLength: 7, maxLength: 7 });
  const valuesOf = (week, key) => week.map((day) => day[key]).filter((value) => value !== null);
  const fatigueOf = (week) => average(valuesOf(week, 'fatigue'));
  const count = (week, state) => week.filter((day) => day.state === state).length;

  function periodOfWeeks(weeks) {
    const days = weeks.flat().map((day, index) => ({ ...day, date: ago(27 - index) }));
    const each = (has, make) => days.filter(has).map(make);
    return period(
      {
        symptomEntries: each(
          (day) => day.fatigue !== null,
          (day) => rating(day.date, day.fatigue),
        ),
        activityEntries: each(
          (day) => day.used !== null,
          (day) => activity(day.date, day.used),
        ),
        crashes: each(
          (day) => day.state === 'crash',
          ({ date }) => crash(`${date} 08:00`, `${date} 20:00`),
        ),
        dayNotes: each(
          (day) => day.state === 'unwell',
          ({ date }) => ({ date, tooUnwell: true }),
        ),
      },
      28,
    );
  }

  test('every title, figure and note is true of the diary', () => {
    const states = new Set();
    holds(fc.array(anyWeek, { minLength: 4, maxLength: 4 }), (weeks) => {
      const result = goodAndBadWeeks(periodOfWeeks(weeks));
      const eligible = weeks.filter((week) => valuesOf(week, 'fatigue').length >= 3);
      states.add(result.state);
      expect(result.state === 'too-few').toBe(eligible.length < 2);
      if (result.state === 'too-few') return;

      const sourceOf = ({ from }) => weeks.find((_, index) => ago(27 - 7 * index) === from);
      const first = sourceOf(result.best);
      const second = sourceOf(result.worst);
      const isClear = (week) => count(week, 'up') === 7;
      const isBest = weekTitles(result)[0] === 'Best week';
      const gapTo = (week) => Math.round(fatigueOf(second) * 10) - Math.round(fatigueOf(week) * 10);
      const better = eligible.filter((week) => isClear(week) && gapTo(week) >= 10);
      const fuller = better.filter((week) => valuesOf(week, 'fatigue').length >= 5);
      const rivals = [fuller, better, eligible].find((some) => some.length);
      expect(isBest).toBe(better.length > 0);
      expect(rivals).toContain(first);
      expect(fatigueOf(first)).toBe(Math.min(...rivals.map(fatigueOf)));
      expect(fatigueOf(second)).toBe(Math.max(...eligible.map(fatigueOf)));

      const note = weeksNote(result);
      const shownGap = gapTo(first);
      expect(note.includes('less than a point')).toBe(shownGap < 10);
      expect(note.includes('None is called best')).toBe(shownGap >= 10 && !isClear(first));
      const crashDays = (some) => Math.max(...some.map((week) => count(week, 'crash')));
      expect(note.includes(` had ${crashDays(weeks)} crash day`)).toBe(
        crashDays(weeks) > crashDays([first, second]),
      );

      for (const shown of [result.best, result.worst]) {
        const week = sourceOf(shown);
        const used = valuesOf(week, 'used');
        if (used.length) expectShown(numbersIn(spoonsBeside(shown.used))[0], average(used));
        else expect(spoonsBeside(shown.used)).toBe('Spoons not logged');
        const daysRated = valuesOf(week, 'fatigue').length;
        expect(weekCautions(shown).flatMap(numbersIn)).toEqual(
          [count(week, 'crash'), count(week, 'unwell'), daysRated < 5 && daysRated].filter(Boolean),
        );
      }
    });
    expect([...states]).toEqual(expect.arrayContaining(['ranked', 'similar', 'no-best']));
  });
});

describe('the line of a symptom', () => {
  const anyRatings = (days) =>
    fc.array(fc.tuple(fc.nat(days - 1), fc.nat(10)), { minLength: 1, maxLength: 40, size: 'max' });

  test.each([30, 365])('over %d days gives its true average, extremes and points', (days) => {
    const check = (ratings) => {
      const symptomEntries = ratings.map(([back, value]) => rating(ago(back), value, 'pain'));
      const [trend] = symptomTrends(period({ symptomEntries }, days));
      const daysRated = [...new Set(ratings.map(([back]) => back))];
      const meanOn = (day) => average(ratings.filter(([back]) => back === day).map(([, v]) => v));
      const values = ratings.map(([, value]) => value);
      const extremes = new Set(values).size > 1 ? [Math.min(...values), Math.max(...values)] : [];
      expectShown(Number(trendFigure(trend)), average(daysRated.map(meanOn)));
      expect(numbersIn(trendBasis(trend))).toEqual([daysRated.length, days, ...extremes]);
      expect(numbersIn(trendCaution(trend))).toEqual(
        daysRated.length < 5 ? [daysRated.length] : [],
      );

      // The range ends on a Sunday, so whole weeks count back from it.
      const pointOf = (back) => (days === 365 ? Math.floor(back / 7) : back);
      const points = new Set(daysRated.map(pointOf));
      const latest = daysRated.filter((back) => pointOf(back) === Math.min(...points));
      const said = numbersIn(trendAlternative(trend));
      expect(said.slice(0, 2)).toEqual([days, points.size]);
      expectShown(said[2], average(latest.map(meanOn)));
    };
    holds(anyRatings(days), check, seeded(60));
  });

  test('is there for a custom symptom, hidden or not, and says which way it runs', () => {
    const calm = { id: 'calm', name: 'Calm', kind: 'scale', higherIsBetter: true, hidden: true };
    const symptomEntries = [{ ...rating(TODAY, 2), typeId: 'calm' }];
    const [trend] = symptomTrends(period({ symptomTypes: [calm], symptomEntries }, 1));
    expect([subjectName(trend.subject), trendCaution(trend)]).toEqual([
      'Calm',
      '10 is best · 1 day',
    ]);
  });

  test('a nap on a day with no night is not a point of sleep', () => {
    const sleepEntries = [
      sleep('2027-01-14 23:00', '2027-01-15 08:00'),
      sleep('2027-01-16 14:00', '2027-01-16 14:40', 8),
    ];
    const [trend] = trendsOf(period({ sleepEntries }, 7), [{ kind: 'sleepMinutes' }]);
    expect([trendFigure(trend), trendBasis(trend)]).toEqual([
      '9 h 0 m',
      'Average, from 1 of 7 days.',
    ]);
  });
});

describe('heart rate', () => {
  const pulse = (minute, value, posture, untimed) => ({
    ...rating(TODAY, value, 'heartRate'),
    at: stampAt(at(`${TODAY} 09:00`) + minute * MINUTE),
    posture,
    untimed,
  });
  const riseIn = (symptomEntries) => {
    const { diary, days } = period({ symptomEntries });
    return heartRateRise(diary, days);
  };

  test('is never averaged across postures, on screen or in print', () => {
    const symptomEntries = [
      pulse(0, 60, 'lying'),
      pulse(5, 120, 'standing'),
      pulse(60, 70),
      pulse(90, 110),
    ];
    const shown = period({ symptomEntries });
    expect(
      symptomTrends(shown).map((trend) => `${subjectName(trend.subject)} ${trendFigure(trend)}`),
    ).toEqual(['Heart rate, lying 60', 'Heart rate, standing 120', 'Heart rate 70–110']);
    expect(symptomFigures(shown.diary, shown.days)).toMatchObject([{ average: null, max: 120 }]);
    const { rows } = under('Symptom averages and maximums', printed({ symptomEntries }));
    expect(rows.slice(1).map((row) => row.split('|')[2])).toEqual(['60', '120', '–']);
  });

  test('pairs at 15 minutes, and not at 16', () => {
    const after = (minutes) => riseIn([pulse(0, 60, 'lying'), pulse(minutes, 95, 'standing')]);
    expect([after(15), after(16), after(-1)]).toEqual([{ pairs: 1, typical: 35 }, null, null]);
  });

  test('its rise is the median over timed pairs, in whatever order they were stored', () => {
    const reading = fc.record({
      minute: fc.nat(60),
      value: fc.integer({ min: 40, max: 180 }),
      posture: fc.constantFrom('lying', 'standing', 'sitting', undefined),
      untimed: fc.constantFrom(true, undefined, undefined, undefined),
    });
    const selector = ({ minute, posture }) => `${minute} ${posture}`;
    holds(fc.uniqueArray(reading, { selector, maxLength: 20, size: 'max' }), (readings) => {
      const timed = (posture) => readings.filter((one) => one.posture === posture && !one.untimed);
      const rises = [];
      for (const standing of timed('standing')) {
        const lying = Array.from({ length: 16 }, (_, back) =>
          timed('lying').find(({ minute }) => minute === standing.minute - back),
        ).find(Boolean);
        if (lying) rises.push(standing.value - lying.value);
      }
      rises.sort((a, b) => a - b);
      const typical = (rises[(rises.length - 1) >> 1] + rises[rises.length >> 1]) / 2;
      expect(
        riseIn(readings.map((one) => pulse(one.minute, one.value, one.posture, one.untimed))),
      ).toEqual(rises.length ? { pairs: rises.length, typical } : null);
    });
  });
});

test('the crash card counts, measures and names what the crashes had', () => {
  const spell = fc.record({
    back: fc.nat(20),
    length: fc.option(fc.integer({ min: 1, max: 9 })),
    trigger: fc.constantFrom('Heat', 'Noise', 'Travel', undefined),
  });
  holds(fc.array(spell, { minLength: 1, maxLength: 5 }), (spells) => {
    const crashes = spells.map(({ back, length, trigger }) =>
      crash(`${ago(back)} 09:00`, length ? `${ago(back - length + 1)} 10:00` : undefined, {
        triggerText: trigger,
      }),
    );
    const shown = period({ crashes });
    const pattern = crashPattern(shown);
    const lengths = spells.map(({ length }) => length);
    const open = lengths.filter((length) => !length).length;
    const headline = crashesHeadline(spells.length, pattern);
    const ofOpen = spells.length > 1 ? [open] : [];
    const ofEnded = [...new Set([Math.min(...lengths), Math.max(...lengths)])];
    expect(numbersIn(headline)).toEqual([spells.length, ...(open ? ofOpen : ofEnded)]);
    expect(headline.includes('not marked ended')).toBe(open > 0);
    expect(crashesStartedText(crashWeeks(shown))).toBe(`${spells.length} began`);

    const names = ['Heat', 'Noise', 'Travel'];
    const times = (name) => spells.filter(({ trigger }) => trigger === name).length;
    const most = Math.max(...names.map(times));
    const text = talliesText(pattern.triggers, spells.length);
    expect(names.filter((name) => text.includes(name))).toEqual(
      names.filter((name) => most && times(name) === most),
    );
    expect(numbersIn(text)).toEqual(most && spells.length > 1 ? [most] : []);
    expect(triggersTitle(pattern).startsWith('Most')).toBe(most > 1);
  });
});
