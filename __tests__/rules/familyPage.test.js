import * as fc from 'fast-check';

import { madeUpDiary } from '../../scripts/madeUpDiary';
import { spoonHeap } from '../../src/charts/spoons';
import { realDay } from '../../src/domain/insights/realDay';
import { FIGURE_SECTIONS } from '../../src/domain/records/settings';
import { rangeEnding, shiftDate } from '../../src/domain/time/days';
import { activity, crash, rating, seeded, stamp } from '../support/diaries';
import { period, printed, rated, textOf, textsIn, TODAY } from '../support/periods';

const holds = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), seeded(60));
const page = (lists, choices) =>
  printed(lists, { firstPageOnly: true, ...choices }).split('</header>')[1];
const words = (lists, choices) => textOf(page(lists, choices));
const opening = (lists, choices) =>
  textOf(
    page(lists, choices)
      .match(/class="opening"[^>]*>(.*?)<\/p>/s)[1]
      .replace(/<[^>]*>/g, ''),
  );
const last = (days) => ({ range: rangeEnding(TODAY, days) });
const without = (section) => ({ sections: FIGURE_SECTIONS.filter((other) => other !== section) });
const timed = (date, clock, cost, name) => ({
  ...activity(date, cost, name),
  time: stamp(`${date} ${clock}`),
});
const spoonsIn = (markup) => markup.match(/z/g)?.length ?? 0;
const stepsIn = (html) =>
  [...html.matchAll(/<div class="step".*?<\/div>/gs)].map(([step]) => ({
    text: textOf(step),
    spoons: spoonsIn([...step.matchAll(/ d="([^"]*)"/g)].map(([, path]) => path).join('')),
  }));

const EARLIER = rating('2025-06-01', 5);
const LOGGED = { symptomEntries: [EARLIER, ...rated('2027-01-11', [4, 5, 6, 7])] };
const NAMES = [
  'Stairs',
  'Reading',
  'Driving',
  'Housework',
  'Phone call',
  'Messages',
  'Wash hair',
  'Get dressed',
  'Make a meal',
];

/** Two weeks in January that end yesterday, as plain facts for each day. */
const fortnights = fc
  .array(
    fc.record({
      inCrash: fc.constantFrom(false, false, true),
      fatigue: fc.option(fc.integer({ min: 0, max: 10 })),
      budget: fc.constantFrom(1, 6, 12, 50),
      entries: fc.array(
        fc.record({ cost: fc.integer({ min: 0, max: 10 }), name: fc.constantFrom(...NAMES) }),
        { maxLength: 30 },
      ),
    }),
    { minLength: 14, maxLength: 14 },
  )
  .map((days) => days.map((day, index) => ({ ...day, date: shiftDate('2027-01-03', index) })));
const FORTNIGHT = { range: { from: '2027-01-03', to: '2027-01-16' } };
const clockOf = (index) => `${10 + Math.floor(index / 2)}:${index % 2 ? 30 : 10}`;
const diaryOf = (days) => ({
  dayBudgets: days.map(({ date, budget }) => ({ date, budget })),
  crashes: days.flatMap(({ date, inCrash }) =>
    inCrash ? crash(`${date} 09:00`, `${date} 20:00`) : [],
  ),
  symptomEntries: [
    EARLIER,
    ...days.flatMap(({ date, fatigue }) => (fatigue === null ? [] : rating(date, fatigue))),
  ],
  activityEntries: days.flatMap(({ date, entries }) =>
    entries
      .slice(0, 28)
      .map(({ cost, name }, index) => timed(date, clockOf(index), cost, name))
      .reverse(),
  ),
});
const usedOn = ({ entries }) => entries.slice(0, 28).reduce((total, { cost }) => total + cost, 0);

describe('the opening', () => {
  const budgets = (now, ...past) => ({
    ...LOGGED,
    settings: { defaultBudget: now },
    pastDefaultBudgets: past.map(([day, budget]) => ({ until: `2027-01-${day}`, budget })),
  });

  test.each([
    [
      'My energy stretches to 1 spoon a day. Of the 4 days that I rated, all were hard or very hard.',
      budgets(1),
    ],
    [
      'My energy now stretches to 4 spoons a day. Until 13 January it was 12.',
      budgets(4, [13, 12]),
    ],
    ['9 spoons a day. Until 13 January it was 4.', budgets(9, [13, 4])],
    ['Until 12 January it was 12, and then 8 until 14 January.', budgets(4, [12, 12], [14, 8])],
    ['it was 12, and then it moved between 3 and 8.', budgets(4, [12, 12], [13, 8], [14, 3])],
  ])('names only budgets that applied: "%s"', (sentence, lists) => {
    expect(opening(lists)).toContain(sentence);
  });

  test.each([
    [3, 'On 1 day I had only 3 spoons.'],
    [9, 'On 1 day I had less than was usual at the time.'],
  ])('after a cut from 12 to 7, an earlier day of %s reads "%s"', (budget, sentence) => {
    const dayBudgets = [{ date: '2027-01-12', budget }];
    expect(words({ ...budgets(7, [13, 12]), dayBudgets })).toContain(sentence);
  });

  test('does not say "now" of a budget that has since changed', () => {
    expect(
      opening(budgets(4, [15, 12]), { range: { from: '2027-01-11', to: '2027-01-14' } }),
    ).toContain('As of 14 January, my energy stretched to 12 spoons a day.');
  });

  test('counts the days in a crash, or else the hard ones, and the legend counts every day', () => {
    holds(fortnights, (days) => {
      const text = words(diaryOf(days), FORTNIGHT);
      const outside = days.filter((day) => !day.inCrash);
      const inCrash = 14 - outside.length;
      const between = (low, high) =>
        outside.filter(({ fatigue }) => fatigue !== null && fatigue >= low && fatigue <= high)
          .length;
      if (inCrash)
        expect(text).toContain(inCrash < 14 ? `I spent ${inCrash} of these 14 days` : 'all 14');
      else
        expect(text).toMatch(
          new RegExp(`Of the ${between(0, 10)} days that I rated, (all|${between(4, 10)}) w`),
        );
      const legend = {
        'lighter:': between(0, 3),
        'hard:': between(4, 6),
        'very hard:': between(7, 10),
        'in a crash': inCrash,
        'not rated': outside.length - between(0, 10),
      };
      for (const [name, count] of Object.entries(legend)) {
        const said = text.split('Day by day')[1].match(new RegExp(`(\\d+) days? ${name}`));
        expect(Number(said?.[1] ?? 0)).toBe(count);
      }
    });
  });

  const between = (from, to) => crash(`2027-01-${from} 09:00`, to && `2027-01-${to} 10:00`);
  test.each([
    ['I logged no crash, but symptoms can be heavy without one.', []],
    ['That crash lasted 3 days in all.', [[10, 12]]],
    ['That crash is not marked ended: 3 days so far.', [[15]]],
    ['There were 2 crashes, the longer lasting 3 days. One that is not marked', [[12, 12], [15]]],
    ['I spent all 7 days in a crash', [[10]]],
  ])('says "%s"', (sentence, dates) => {
    const crashes = dates.map(([from, to]) => between(from, to));
    expect(words({ ...LOGGED, crashes })).toContain(sentence);
  });

  test('does not let a thinly logged diary read as one without crashes', () => {
    expect(words(LOGGED, last(30))).toContain('I logged no crash, but most days were not logged.');
  });

  test('a first week does not count the days before the diary', () => {
    const text = words(
      { symptomEntries: rated('2027-01-13', [5]), crashes: [between(14, 15)] },
      last(30),
    );
    expect(text).toContain('Since my diary began I spent 2 of 5 days in a crash');
    expect(text).toContain('2 days not rated');
  });

  test('tells of days that held less under a budget that did not move, and never of more', () => {
    const spending = (before, after) => ({
      activityEntries: Array.from({ length: 14 }, (_, index) =>
        activity(shiftDate('2027-01-03', index), index < 7 ? before : after),
      ),
    });
    expect(words(spending(9, 4), FORTNIGHT)).toContain(
      'about 4.0 spoons each in the last 7 days, and 9.0 in the 7 before.',
    );
    expect(words(spending(4, 9), FORTNIGHT)).not.toContain('have held');
  });
});

describe('one real day', () => {
  test('is the latest used up outside a crash, or the fullest, with every spoon and the true time', () => {
    holds(fortnights, (days) => {
      const html = page(diaryOf(days), FORTNIGHT);
      const open = days.filter((day) => !day.inCrash && usedOn(day) > 0);
      fc.pre(open.length > 0);
      const most = Math.max(...open.map(usedOn));
      const day =
        open.findLast((each) => usedOn(each) >= each.budget) ??
        open.findLast((each) => usedOn(each) === most);
      const text = textOf(html);
      expect(text).toMatch(new RegExp(`This was \\w+ ${Number(day.date.slice(8))} January:`));
      expect(stepsIn(html).reduce((total, { spoons }) => total + spoons, 0)).toBe(usedOn(day));

      const lastOne = day.entries.findIndex(
        (_, index) => usedOn({ entries: day.entries.slice(0, index + 1) }) >= day.budget,
      );
      expect(text.match(/By (\d\d:\d\d)/)?.[1]).toBe(lastOne < 0 ? undefined : clockOf(lastOne));
      expect(text.includes('still to come')).toBe(lastOne >= 0 && lastOne < 16);
      expect(Number(text.match(/day needed (\d+) more/)?.[1] ?? 0)).toBe(
        Math.max(0, usedOn(day) - day.budget),
      );
      expect(text.includes('held more')).toBe(
        lastOne < 0 &&
          days.every((each) => usedOn(each) <= usedOn(day)) &&
          days.filter(({ entries }) => entries.length).length > 1,
      );
      expect(text).not.toMatch(/left over|to spare|remain|over budget/i);
    });
  });

  const DAY = '2027-01-12';
  test('lists what cost something in order, and invents no time for an untimed entry', () => {
    const activityEntries = [
      { ...activity(DAY, 8, 'Driving'), untimed: true },
      timed(DAY, '15:00', 3, 'Stairs'),
      timed(DAY, '10:00', 0, 'Messages'),
      timed(DAY, '09:00', 1, 'Reading'),
    ];
    const html = page({ activityEntries });
    expect(stepsIn(html).map(({ text }) => text)).toEqual([
      'Reading 09:00',
      'Stairs 15:00',
      'Driving',
    ]);
    expect(textOf(html)).toContain('That day, all 12 spoons were gone.');
  });

  test('darkens the spoons that came last, even when entries are grouped by activity', () => {
    const names = ['Reading', ...Array(7).fill('Stairs'), 'Reading'];
    const activityEntries = names.map((name, index) =>
      timed(DAY, clockOf(index), index ? 1 : 5, name),
    );
    expect(realDay(period({ activityEntries }), TODAY, 7).steps).toMatchObject([
      { name: 'Reading', cost: 6, beyond: 1 },
      { name: 'Stairs', cost: 7, beyond: 0 },
    ]);
  });

  test('marks what a rough total adds as rough', () => {
    const html = page({
      activityEntries: [activity(DAY, 4)],
      dayNotes: [{ date: DAY, roughTotal: 14 }],
    });
    expect(stepsIn(html).at(-1)).toEqual({ text: 'Not listed rough total', spoons: 10 });
    expect(textOf(html)).toContain(
      'At a rough count, all 12 spoons were gone. The day needed about 2 more.',
    );
  });

  test('is not today while today is neither over nor used up, unless there is no other', () => {
    expect(words({ activityEntries: [activity(DAY, 2), activity(TODAY, 9)] })).toContain(
      'Tuesday 12 January',
    );
    expect(words({ activityEntries: [activity(TODAY, 9)] })).toContain(
      'So far that has taken 9 spoons.',
    );
  });

  test('in a long crash, is a day of that crash and says so', () => {
    expect(
      words({ activityEntries: [activity(DAY, 2)], crashes: [crash('2026-12-01 09:00')] }),
    ).toContain('Tuesday 12 January, in a crash:');
  });

  test('draws every spoon of a heap inside its box', () => {
    holds(
      fc.tuple(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 0, max: 50 })),
      ([count, within]) => {
        const [light, dark] = spoonHeap(count, within, 90, 30).shapes.map(({ d }) => d);
        expect(spoonsIn(light)).toBe(Math.max(0, Math.min(count, within)));
        expect(spoonsIn(light + dark)).toBe(count);
        for (const [, x, y] of (light + dark).matchAll(/M(\S+) ([^c]+)/g)) {
          expect(x > 0 && x < 90 && y >= 0 && y < 30).toBe(true);
        }
      },
    );
  });
});

test.each([
  ['budget', { entries: [], budget: 3 }],
  ['symptoms', { fatigue: null }],
  ['crashes', { inCrash: false }],
])('with %s unticked, the page is the same whatever was logged there', (section, blank) => {
  holds(fortnights, (days) => {
    const anchored = (facts) => {
      const diary = diaryOf(facts);
      return {
        ...diary,
        activityEntries: [...diary.activityEntries, activity('2027-01-03', 1)],
        symptomEntries: [...diary.symptomEntries, rating('2027-01-03', 5)],
      };
    };
    const choices = { ...FORTNIGHT, ...without(section) };
    // This warning follows how many days were logged at all, which the subtitle gives.
    const body = (facts) =>
      words(anchored(facts), choices).replace(
        /(Most days were not logged|I logged no crash)[^.]*\. /,
        '',
      );
    expect(body(days)).toBe(body(days.map((day) => ({ ...day, ...blank }))));
  });
});

test('the timeline needs three days, and marks rough totals', () => {
  const dayNotes = [11, 12, 13].map((day) => ({ date: `2027-01-${day}`, roughTotal: 5 }));
  expect(words({ dayNotes })).toContain('A hollow bar is a rough total.');
  expect(words({ dayNotes: dayNotes.slice(1) })).not.toContain('Spoons used');
});

test('no heading or chart is empty', () => {
  const html = page({ symptomEntries: [rating('2027-01-12', 4, 'pain')] });
  expect(textsIn(html, 'h2')).toEqual([
    'The cost comes later',
    'What often helps (general suggestions)',
    'During a crash (general suggestions)',
  ]);
  expect(html).not.toContain('<svg');
  expect(html).toContain('A spoon is my own measure');
});

test('the finding is printed only when a pattern was found, and counts no days over budget', () => {
  const text = (link) =>
    words(madeUpDiary({ seed: 12, days: 200, lastDay: TODAY, link }), last(30));
  expect(text(3)).toMatch(
    /In my diary from .* 2026 to 17 January 2027, fatigue was about \d\.\d points/,
  );
  expect(text(3)).not.toMatch(/over budget|within it/);
  expect(text(0)).not.toContain('pattern');
});

describe('help', () => {
  test("is the patient's own where there is some, and marked as general where not", () => {
    const html = page(LOGGED, { whatHelps: '- Quiet\n\n • Low - light ', duringCrash: ' \n' });
    expect(textsIn(html, 'h2').slice(-2)).toEqual([
      'What helps, in my words',
      'During a crash (general suggestions)',
    ]);
    expect(textsIn(html, 'li').slice(0, 3)).toEqual(['Quiet', 'Low - light', 'A dark, quiet room']);
  });

  test('keeps every word, however crowded the page', () => {
    const pieces = fc.constantFrom('Tea\n', 'WWWWWWWW ', '散歩と休憩', 'راحة ', 'rest ');
    holds(fc.array(pieces, { minLength: 1, maxLength: 44, size: 'max' }), (typed) => {
      const text = typed.join('');
      const squeezed = (value) => value.replace(/[\s·]/g, '');
      expect(squeezed(words(LOGGED, { whatHelps: text, duringCrash: text }))).toContain(
        squeezed(`What helps, in my words ${text} During a crash, in my words ${text}`),
      );
    });
  });
});
