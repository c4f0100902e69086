import { compareText, median, toggled, withoutBlanks } from '../../src/domain/lists';
import { phaseAt } from '../../src/domain/records/breathing';
import { builtInEdits, missingBuiltIns } from '../../src/domain/records/builtIns';
import { factsOf, isCollection, keyOf } from '../../src/domain/records/collections';
import { crashDays, requireCrashInOrder, triggerOf } from '../../src/domain/records/crashes';
import { extentOf, mergeExtents, NO_EXTENT } from '../../src/domain/records/extent';
import { checked } from '../../src/domain/records/fields';
import { isDone, periodKeyOf, progressIn } from '../../src/domain/records/goals';
import {
  byCategory,
  higherIsBetter,
  nameFinder,
  ratingText,
  requireRating,
  requireUnusedName,
  scaleEnds,
} from '../../src/domain/records/libraries';
import { schemaOf } from '../../src/domain/records/records';
import { isOwner, ReferenceTally } from '../../src/domain/records/references';
import { requireNoOverlap, requireSleepInOrder } from '../../src/domain/records/sleep';
import {
  activity,
  activityType,
  crash,
  diaryWith,
  edited,
  rating,
  refusalOf,
  sleep,
  stamp,
  symptomType,
} from '../support/diaries';

const TODAY = '2027-01-06';

test('lists: the median, toggling, blanks and text order', () => {
  expect([[10, 2, 9], [10, 2, 9, 1], []].map(median)).toEqual([9, 5.5, null]);
  expect([toggled([1, 2], 1), toggled([1, 2], 3)]).toEqual([[2], [1, 2, 3]]);
  expect(withoutBlanks([0, null, '', undefined, false])).toEqual([0, '']);
  expect(['a', 'b', 'c'].map((text) => compareText(text, 'b'))).toEqual([-1, 0, 1]);
});

test('a breath says how full the lungs get, and when its phase ends', () => {
  expect([0, 4000, 11_000, 19_000].map((elapsed) => phaseAt('478', elapsed))).toEqual([
    { label: 'Breathe in', to: 1, endsAt: 4000 },
    { label: 'Hold', to: 1, endsAt: 11_000 },
    { label: 'Breathe out', to: 0, endsAt: 19_000 },
    { label: 'Breathe in', to: 1, endsAt: 23_000 },
  ]);
});

describe('a crash', () => {
  test('lasts for each date that it touches, up to today while open, and at least one', () => {
    const crashes = [
      crash('2027-01-01 23:00', '2027-01-02 01:00'),
      crash('2027-01-03 09:00'),
      crash('2027-01-08 09:00'),
    ];
    expect(crashes.map((each) => crashDays(each, TODAY))).toEqual([2, 4, 1]);
  });

  test('cannot end before it starts', () => {
    const refusalFor = (end) =>
      refusalOf(() => requireCrashInOrder(crash('2027-01-03 09:00', end)));
    expect([undefined, '2027-01-03 09:00', '2027-01-03 08:59'].map(refusalFor)).toEqual([
      null,
      null,
      { 'end.clock': 'The crash cannot end before it starts.' },
    ]);
  });

  test('is triggered by an activity, by typed words or by nothing', () => {
    const nameOf = nameFinder([{ id: 's', name: 'Stairs' }]);
    const triggers = [
      { triggerTypeId: 's' },
      { triggerTypeId: 'lost' },
      { triggerText: ' A cold ' },
      { triggerText: ' ' },
      {},
    ];
    expect(triggers.map((each) => triggerOf(each, nameOf))).toEqual([
      'Stairs',
      'Unnamed',
      'A cold',
      undefined,
      undefined,
    ]);
  });
});

describe('a sleep', () => {
  test('cannot end before it begins, though a sleepless night has no length', () => {
    const refusalFor = (wake) =>
      refusalOf(() => requireSleepInOrder(sleep('2027-01-05 23:00', wake)));
    expect(['2027-01-05 23:00', '2027-01-05 22:59'].map(refusalFor)).toEqual([
      null,
      { wake: 'Waking must come after bedtime.' },
    ]);
  });

  test('may touch another, or replace itself, but not overlap', () => {
    const night = sleep('2027-01-05 23:00', '2027-01-06 07:00');
    const refusalFor = (other) =>
      refusalOf(() => requireNoOverlap(other, [night], (clock) => clock));
    expect(refusalFor(night)).toBeNull();
    expect(refusalFor(sleep('2027-01-06 07:00', '2027-01-06 08:00'))).toBeNull();
    expect(refusalFor(sleep('2027-01-05 22:00', '2027-01-05 23:00'))).toBeNull();
    expect(refusalFor(sleep('2027-01-06 06:59', '2027-01-06 08:00'))).toEqual({
      wake: 'This overlaps the sleep logged for 6 Jan, 23:00 to 07:00.',
    });
  });
});

describe('a goal', () => {
  test('counts by the day, week or month, or once, and each count is dated by its start', () => {
    const keys = ['daily', 'weekly', 'monthly', 'once'].map((period) => periodKeyOf(period, TODAY));
    expect(keys).toEqual(['2027-01-06', '2027-W01', '2027-01', 'once']);
    expect(keys.map((periodKey) => factsOf('goalProgress').dateOf({ periodKey }))).toEqual([
      '2027-01-06',
      '2027-01-04',
      '2027-01-01',
      null,
    ]);
  });

  test('has one count for each period', () => {
    const progress = [
      { goalId: 'a', periodKey: '2027-01', count: 1 },
      { goalId: 'b', periodKey: '2027-02', count: 2 },
      { goalId: 'a', periodKey: '2027-02', count: 3 },
    ];
    expect([progressIn(progress, 'a', '2027-02'), progressIn(progress, 'b', '2027-01')]).toEqual([
      3, 0,
    ]);
    expect(new Set(progress.map((each) => keyOf('goalProgress', each))).size).toBe(3);
  });

  test('is done only if it is a one-off that has reached its target', () => {
    expect([1, 2, 3].map((count) => isDone({ period: 'once', target: 2 }, count))).toEqual([
      false,
      true,
      true,
    ]);
    expect(isDone({ period: 'daily', target: 2 }, 2)).toBe(false);
  });
});

describe('the libraries', () => {
  test('list the usual categories first, then the rest', () => {
    const types = [
      { category: 'Pets' },
      { category: '' },
      { category: 'Sensory' },
      { category: 'Rest' },
    ];
    expect(byCategory(types)).toEqual([
      ['Rest', [types[3]]],
      ['Sensory', [types[2]]],
      ['Pets', [types[0]]],
      ['Other', [types[1]]],
    ]);
  });

  test('refuse a name that is in use, however it is typed, unless it is unchanged', () => {
    const types = [
      { id: 'a', name: 'Mum’s tea', hidden: false },
      { id: 'b', name: 'Check–up', hidden: true },
      { id: 'c', name: 'check-up', hidden: false },
    ];
    const refusalFor = (id, name) => refusalOf(() => requireUnusedName(types, { id, name }))?.name;
    expect(refusalFor('new', 'Mum’s tea')).toBe('“Mum’s tea” is already in the library.');
    expect(refusalFor('b', "mum's  TEA")).toBe('“Mum’s tea” is already in the library.');
    expect(refusalFor('new', 'Check-up')).toBe('“Check–up” is already in the library, hidden.');
    expect([
      refusalFor('a', 'MUM’S TEA'),
      refusalFor('c', 'check-up'),
      refusalFor('new', 'Tea'),
    ]).toEqual([undefined, undefined, undefined]);
  });

  test('treat a higher mood or sleep quality as better, and a custom symptom as the user says', () => {
    const better = diaryWith().symptomTypes.filter(higherIsBetter);
    expect(better.map(({ name }) => name)).toEqual(['Mood', 'Sleep quality']);
    expect([{}, { higherIsBetter: true }].map(higherIsBetter)).toEqual([false, true]);
    expect([true, false].map(scaleEnds)).toEqual([
      '0 is the worst, 10 is the best',
      '0 is none, 10 is the worst',
    ]);
  });

  test('write a heart rate in bpm, even if its symptom was lost', () => {
    expect(ratingText(symptomType('heartRate'), 8)).toBe('8 bpm');
    expect([10, 11].map((value) => ratingText(undefined, value))).toEqual(['10', '11 bpm']);
  });

  test('accept ratings from 0 to 10, and heart rates from 20 to 250', () => {
    const accepted = (key, values) =>
      values.filter((value) => !refusalOf(() => requireRating(symptomType(key), value)));
    expect(accepted('pain', [-1, 0, 2.5, '3', 10, 11])).toEqual([0, 10]);
    expect(accepted('heartRate', [19, 20, 250, 251])).toEqual([20, 250]);
  });

  test('start with 31 activities, 3 of them favourites, and 7 symptoms', () => {
    const empty = diaryWith({ activityTypes: [], symptomTypes: [] });
    const { activityTypes, symptomTypes } = edited(empty, builtInEdits(empty));
    expect([activityTypes.length, symptomTypes.length]).toEqual([31, 7]);
    expect(activityTypes.filter(({ favourite }) => favourite).map(({ name }) => name)).toEqual([
      'Rest',
      'Eat a meal',
      'Phone call',
    ]);
    expect(activityTypes[9]).toEqual({
      id: '5b00115e-d1a7-4000-8000-000000000010',
      name: 'Stairs',
      cost: 2,
      category: 'Physical',
      builtIn: true,
      hidden: false,
    });
    expect(symptomTypes.map(({ kind }) => kind)).toEqual([
      ...Array(5).fill('scale'),
      'bpm',
      'scale',
    ]);
    expect(symptomTypes.filter(({ builtIn, hidden }) => builtIn && !hidden)).toHaveLength(7);
  });

  test('do not add a built-in that was renamed, or that the user has under another id', () => {
    const { activityTypes, symptomTypes } = missingBuiltIns({
      activityTypes: [
        { ...activityType('Rest'), name: 'Lie down' },
        { id: 'mine', name: 'STAIRS' },
      ],
      symptomTypes: [{ id: symptomType('pain').id }, { id: 'mine', key: 'mood' }],
    });
    expect([activityTypes.length, symptomTypes.length]).toEqual([29, 5]);
  });
});

describe('checking a record', () => {
  const refusalFor = (collection, record) => refusalOf(() => checked(schemaOf(collection), record));
  const noted = (note) => refusalFor('activityEntries', { ...activity(TODAY, 1), note });

  test('counts an emoji as one character', () => {
    const tooLong = { note: 'Keep this to 1,000 characters or fewer.' };
    expect(
      ['a'.repeat(1000), '😴'.repeat(1000), 'a'.repeat(1001), '😴'.repeat(1001)].map(noted),
    ).toEqual([null, null, tooLong, tooLong]);
  });

  test('names each field that is wrong', () => {
    expect(
      Object.keys(refusalFor('activityEntries', { ...activity(TODAY, 11), id: 7, date: '6 Jan' })),
    ).toEqual(['id', 'date', 'cost']);
    const wrong = crash('2027-01-03 09:00', undefined, { symptomIds: ['a', '?'] });
    expect(Object.keys(refusalFor('crashes', wrong))).toEqual(['symptomIds.1']);
  });

  test('refuses a dose time that is listed twice', () => {
    const medication = {
      id: 'A',
      name: 'A',
      dose: '',
      weekdays: [1],
      since: stamp('2027-01-03 09:00'),
      active: true,
    };
    expect(refusalFor('medications', { ...medication, times: ['08:00', '08:00'] })).toEqual({
      times: 'Each time can be listed once.',
    });
  });

  test('lets the day start no later than noon', () => {
    expect(
      ['12:00', '12:01'].map((dayStartsAt) =>
        refusalFor('settings', { defaultBudget: 12, dayStartsAt }),
      ),
    ).toEqual([null, { dayStartsAt: 'Choose a time from midnight to noon.' }]);
  });

  test('knows its collections, and which of them others point at', () => {
    expect(['goals', 'toString'].map(isCollection)).toEqual([true, false]);
    expect(['goals', 'crashes'].map(isOwner)).toEqual([true, false]);
  });
});

describe('the extent of a diary', () => {
  const spanning = (entries, from, to) => ({ entries, range: { from, to } });

  test('counts what the user put in, from its first date to its last', () => {
    const entries = ['2027-01-03', '2027-01-05', '2027-01-01', '2027-01-02'].map((date) =>
      activity(date, 1),
    );
    expect(extentOf('activityEntries', entries)).toEqual(spanning(4, '2027-01-01', '2027-01-05'));
    expect(extentOf('activityTypes', [...diaryWith().activityTypes, { builtIn: false }])).toEqual({
      entries: 1,
      range: null,
    });
    expect(extentOf('pastDefaultBudgets', [{ until: TODAY, budget: 5 }])).toEqual(NO_EXTENT);
  });

  test('counts settings only for the passages written for a report', () => {
    const reports = [{}, { whatHelps: 'Quiet' }, { duringCrash: 'Dark' }, { toDiscuss: 'Pain' }];
    expect(reports.map((report) => extentOf('settings', [{ report }]).entries)).toEqual([
      0, 1, 1, 1,
    ]);
  });

  test('adds up across collections', () => {
    const early = spanning(2, '2027-01-01', '2027-01-03');
    const late = spanning(3, '2027-01-02', '2027-01-05');
    const both = spanning(5, '2027-01-01', '2027-01-05');
    expect([mergeExtents(early, late), mergeExtents(late, early)]).toEqual([both, both]);
    expect([mergeExtents(NO_EXTENT, late), mergeExtents(late, NO_EXTENT)]).toEqual([late, late]);
  });
});

test('records whose owner was lost get a hidden stand-in that schedules no dose', () => {
  const tally = new ReferenceTally();
  const since = stamp('2027-01-03 09:00');
  tally.note('activityTypes', activityType('Stairs'));
  tally.note('activityEntries', activity(TODAY, 2));
  tally.note('crashes', crash('2027-01-03 09:00', undefined, { triggerTypeId: 'walk' }));
  tally.note('crashes', crash('2027-01-04 09:00'));
  tally.note('symptomEntries', { ...rating(TODAY, 10), typeId: 'ache' });
  tally.note('symptomEntries', { ...rating(TODAY, 11), typeId: 'pulse' });
  tally.note('doseEvents', { medicationId: 'iron' });
  tally.note('goalProgress', { goalId: 'read' });
  const hidden = { name: 'Unnamed', builtIn: false, hidden: true };
  expect(tally.standInsFor('activityTypes', since)).toEqual([
    { id: 'walk', ...hidden, cost: 0, category: '' },
  ]);
  expect(tally.standInsFor('symptomTypes', since)).toEqual([
    { id: 'ache', ...hidden, kind: 'scale' },
    { id: 'pulse', ...hidden, kind: 'bpm' },
  ]);
  expect(tally.standInsFor('medications', since)).toEqual([
    { id: 'iron', name: 'Unnamed', dose: '', times: [], weekdays: [], since, active: false },
  ]);
  expect(tally.standInsFor('goals', since)).toEqual([
    { id: 'read', title: 'Unnamed', period: 'once', target: 1, createdAt: since, archived: true },
  ]);
});
