import * as fc from 'fast-check';

import { madeUpDiary } from '../../scripts/madeUpDiary';
import { textWidth } from '../../src/charts/drawing';
import { lineChart } from '../../src/charts/lineChart';
import { timelineChart } from '../../src/charts/timeline';
import { crashFigures, crashPattern } from '../../src/domain/insights/crashPattern';
import { averageOf, periodOf } from '../../src/domain/insights/period';
import { symptomFigures } from '../../src/domain/insights/symptoms';
import { goodAndBadWeeks, weeksOf } from '../../src/domain/insights/weeks';
import { rangeEnding, shiftDate } from '../../src/domain/time/days';
import { crashHeadline } from '../../src/wording/plainWords';
import {
  activity,
  activityType,
  crash,
  rating,
  SEEDED,
  sleep,
  symptomType,
} from '../support/diaries';
import { period, rated, TODAY } from '../support/periods';

test('averages are taken per day first', () => {
  const symptomEntries = [
    ...Array.from({ length: 6 }, () => rating('2027-01-11', 9)),
    ...rated('2027-01-12', [4, 4, 4, 4, 4, 4]),
  ];
  const { days, diary } = period({ symptomEntries });
  expect(averageOf(days, 'fatigue')).toEqual({ value: 33 / 7, days: 7 });
  expect(symptomFigures(diary, days)).toMatchObject([
    { average: 33 / 7, min: 4, max: 9, daysRated: 7 },
  ]);
});

test('not logged is not zero, a rest is, and journal mood stays out', () => {
  const journalEntries = [{ at: '2027-01-16T10:00:00+00:00', mood: 9 }];
  const { days } = period({ activityEntries: [activity(TODAY, 0, 'Rest')], journalEntries }, 2);
  expect(days).toMatchObject([
    { used: null, mood: null, logged: false },
    { used: 0, logged: true },
  ]);
});

test('a renamed, hidden built-in still feeds its figure', () => {
  const symptomTypes = [{ ...symptomType('fatigue'), name: 'Battery', hidden: true }];
  expect(period({ symptomTypes, symptomEntries: [rating(TODAY, 6)] }, 1).days[0].fatigue).toBe(6);
});

test('sleeps on one date add up, and the longest gives the refreshment', () => {
  const sleepEntries = [
    sleep('2027-01-17 14:00', '2027-01-17 15:00', 9),
    sleep('2027-01-16 23:00', '2027-01-17 07:00', 2),
  ];
  expect(period({ sleepEntries }, 1).days[0]).toMatchObject({ sleepMinutes: 540, refreshment: 2 });
});

test('days in a crash count every date touched, once', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(40), fc.option(fc.nat(25))), { maxLength: 5 }),
      (spells) => {
        const crashes = spells.map(([ago, length]) =>
          crash(
            `${shiftDate(TODAY, -ago)} 09:00`,
            length === null ? undefined : `${shiftDate(TODAY, length - ago)} 10:00`,
          ),
        );
        const touched = Array.from({ length: 21 }, (_, day) =>
          spells.some(([ago, length]) => day <= ago && day >= ago - (length ?? ago)),
        );
        const threeWeeks = period({ crashes });
        expect(crashFigures(threeWeeks)).toMatchObject({
          daysInCrash: touched.filter(Boolean).length,
          started: spells.filter(([ago]) => ago < 21).length,
        });
        expect(weeksOf(threeWeeks).reduce((total, week) => total + week.daysInCrash, 0)).toBe(
          crashFigures(threeWeeks).daysInCrash,
        );
      },
    ),
    SEEDED,
  );
});

test('crashes on a Sunday and a Monday fall in two weeks', () => {
  const crashes = [
    crash('2027-01-10 23:00', '2027-01-10 23:30'),
    crash('2027-01-11 00:30', '2027-01-11 09:00'),
  ];
  expect(weeksOf(period({ crashes }, 14))).toMatchObject([
    { to: '2027-01-10', crashesStarted: 1 },
    { from: '2027-01-11', crashesStarted: 1 },
  ]);
});

test('a week across the new year can be ranked', () => {
  const symptomEntries = [
    ...['2026-12-28', '2027-01-01', '2027-01-03'].map((date) => rating(date, 3)),
    ...rated('2027-01-04', [4, 4, 4]),
  ];
  expect(goodAndBadWeeks(period({ symptomEntries }))).toMatchObject({
    state: 'ranked',
    best: { to: '2027-01-03', fatigue: { days: 3 } },
    worst: { from: '2027-01-04' },
  });
});

test('weeks under a point apart are similar, and thin weeks are not ranked', () => {
  const weeks = (second) =>
    goodAndBadWeeks(
      period({
        symptomEntries: [...rated('2027-01-04', [4, 4, 4]), ...rated('2027-01-11', second)],
      }),
    ).state;
  expect([weeks([5, 5, 4]), weeks([9, 9])]).toEqual(['similar', 'too-few']);
});

test('the crash pattern matches typed triggers loosely and shows ties', () => {
  const triggers = [
    { triggerText: ' food  SHOPPING' },
    { triggerTypeId: activityType('Food shopping').id },
    { triggerText: 'Heat' },
    { triggerText: 'heat ' },
    { triggerText: 'Noise' },
  ];
  const crashes = triggers.map((trigger, index) =>
    crash(
      `2027-01-0${index + 1} 09:00`,
      index ? `2027-01-0${index + 3} 09:00` : undefined,
      trigger,
    ),
  );
  const threeWeeks = period({ crashes });
  expect(crashPattern(threeWeeks)).toMatchObject({
    triggers: [{ name: 'Heat', count: 2 }, { count: 2 }],
    typicalDays: 3,
    ended: 4,
  });
});

test('a long open crash never reads as good weeks', () => {
  const threeWeeks = period({ crashes: [crash('2026-12-01 09:00')] });
  expect(weeksOf(threeWeeks).map((week) => week.daysInCrash)).toEqual([7, 7, 7]);
  expect(crashHeadline(threeWeeks)).toEqual({
    figure: '21 days',
    meaning: 'of 21 were in a crash (one not marked ended)',
  });
});

test('the best week has the least fatigue whenever it fell, and its two commonest activities', () => {
  const names = ['Stairs', 'Stairs', 'Reading', 'Housework', 'Driving'];
  const { best, worst, weeks } = goodAndBadWeeks(
    period({
      activityEntries: names.map((name) => activity(TODAY, 1, name)),
      symptomEntries: [
        ...rated('2026-12-28', [5, 5, 5]),
        ...rated('2027-01-04', [8, 8, 8]),
        ...rated('2027-01-11', [2, 2, 2]),
      ],
    }),
  );
  expect(weeks).toBe(3);
  expect(worst).toMatchObject({ from: '2027-01-04', to: '2027-01-10', activities: [] });
  expect(best.activities.map(({ name }) => name)).toEqual(['Stairs', 'Driving']);
});

test('the crash pattern names the three commonest symptoms, once for each crash', () => {
  const crashes = [
    ['pem', 'pain', 'fatigue', 'mood', 'mood'],
    ['pem', 'pain', 'fatigue'],
    ['pem'],
  ].map((keys) =>
    crash('2027-01-11 09:00', undefined, { symptomIds: keys.map((key) => symptomType(key).id) }),
  );
  expect(crashPattern(period({ crashes })).symptoms).toEqual([
    { name: 'PEM', count: 3 },
    { name: 'Fatigue', count: 2 },
    { name: 'Pain', count: 2 },
  ]);
});

test('a crash counts when it touches the first or last day, and not when it is outside', () => {
  const crashes = ['09', '10', '16', '17'].map((day) =>
    crash(`2027-01-${day} 09:00`, `2027-01-${day} 10:00`),
  );
  expect(period({ crashes }, 7, '2027-01-16').crashes).toEqual([crashes[1], crashes[2]]);
});

test('chart labels stay inside a 320 px screen and off each other', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 1, max: 90 }),
      fc.constantFrom(12, 15.6),
      (seed, count, fontSize) => {
        const { days } = periodOf(
          madeUpDiary({ seed, days: count, lastDay: TODAY, changingBudget: true }),
          rangeEnding(TODAY, count),
          TODAY,
        );
        const canvas = { width: 256, fontSize };
        const series = {
          values: days.map((day) => day.fatigue),
          max: 10,
        };
        for (const { shapes, height } of [
          timelineChart(days, canvas, {
            spoons: true,
            fatigue: true,
            crashes: true,
            panelHeight: 72,
          }),
          lineChart(series, canvas),
        ]) {
          expect(JSON.stringify(shapes)).not.toMatch(/NaN|null|Infinity/);
          const boxes = shapes
            .filter((shape) => shape.text)
            .map(({ x, y, text, anchor }) => {
              const width = textWidth(text, fontSize);
              const left = x - width * { start: 0, middle: 0.5, end: 1 }[anchor];
              return { text, left, right: left + width, y };
            });
          const outside = boxes.filter(
            ({ left, right, y }) =>
              left < -0.1 || right > 256.1 || y < fontSize * 0.75 || y > height,
          );
          const touching = boxes.filter((a) =>
            boxes.some(
              (b) =>
                a !== b &&
                a.left < b.right &&
                b.left < a.right &&
                Math.abs(a.y - b.y) < fontSize * 0.8,
            ),
          );
          expect([...outside, ...touching]).toEqual([]);
        }
      },
    ),
    { ...SEEDED, numRuns: 60 },
  );
});

test('a line leaves a gap at a day not logged', () => {
  const { shapes } = lineChart(
    { values: [1, 2, null, 4, 0], max: 10 },
    { width: 300, fontSize: 12 },
  );
  expect(
    shapes.find(({ kind, ink }) => kind === 'stroke' && ink === 'line').d.replace(/[^ML]/g, ''),
  ).toBe('MLML');
});
