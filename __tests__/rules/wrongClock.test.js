import { defaultBudgetEdits, defaultBudgetOn } from '../../src/domain/spoons/spoons';
import { dateThatClockTrails } from '../../src/domain/time/clockEvidence';
import { requirePossibleClock } from '../../src/domain/time/possibleClock';
import { clockRepairEdits } from '../../src/domain/time/wrongClock';
import { activity, at, diaryWith, edited, stamp, withMedication } from '../support/diaries';

const TODAY = '2027-01-06';
const NOW = '2027-01-06 12:00';
const readingAt = (time, months = []) => ({ now: at(time), today: time.slice(0, 10), months });
const repairedAt = (diary, time, months) =>
  edited(diary, clockRepairEdits(diary, readingAt(time, months)));
const withBudget = (diary, date, budget) => edited(diary, defaultBudgetEdits(diary, budget, date));
const budgetsOn = (diary, ...dates) => dates.map((date) => defaultBudgetOn(diary, date));
const logged = (...dates) => diaryWith({ activityEntries: dates.map((date) => activity(date, 1)) });

/** Medication A, saved once for each `[time, dose time, changes]`. */
const savedAt = (...saves) =>
  saves.reduce(
    (diary, [time, clock, changes]) => withMedication(diary, time, [clock], changes),
    diaryWith(),
  );

/** As format 1 stored its edits. */
const withoutHandover = (diary) => ({
  ...diary,
  medications: diary.medications.map((medication) => ({ ...medication, handover: undefined })),
});

/** The start and any end of each schedule, in the order that they were made. */
const datesOf = ({ pastSchedules, medications }) =>
  [...[...pastSchedules].sort((a, b) => a.order - b.order), ...medications].flatMap(
    ({ since, until }) => (until ? [since, until] : [since]),
  );
const stamps = (...times) => times.map(stamp);

test('only a clock between 2020 and 2099 is accepted', () => {
  for (const time of ['2020-01-01 00:00', '2099-12-31 23:59'])
    expect(() => requirePossibleClock(at(time))).not.toThrow();
  expect(() => requirePossibleClock(at('2019-12-31 23:59'))).toThrow('says that it is 2019.');
  expect(() => requirePossibleClock(at('2100-01-01 00:00'))).toThrow('says that it is 2100.');
});

describe('the date that the clock trails', () => {
  // 5 November is 62 days before today, and 9 March is 62 days after.
  test.each([
    ['nothing ahead', [], null],
    ['two days ahead, as travel allows', ['2027-01-08'], null],
    ['three days ahead', ['2027-01-20', '2027-01-09'], '2027-01-20'],
    ['a distant run in a diary in use', ['2027-01-08', '2027-03-10', '2027-05-11'], null],
    ['a run that begins 62 days ahead', ['2027-01-08', '2027-03-09'], '2027-03-09'],
    ['a distant run of 63 days', ['2027-01-08', '2027-03-10', '2027-05-12'], '2027-05-12'],
    ['a distant run and nothing else', ['2027-03-10'], '2027-03-10'],
  ])('with %s', (_, dates, trailed) => {
    expect(dateThatClockTrails(logged(...dates), [], TODAY)).toBe(trailed);
  });

  test('a diary counts as in use for 62 days', () => {
    const trailedWith = (time) =>
      dateThatClockTrails(
        diaryWith({ settings: { disclaimerAcceptedAt: stamp(time) } }),
        ['2020-01', '2028-02'],
        TODAY,
      );
    expect(['2026-11-05 09:00', '2026-11-04 09:00'].map(trailedWith)).toEqual([null, '2028-02-01']);
  });

  test('changes of budget and of schedule are evidence too', () => {
    expect(dateThatClockTrails(withBudget(diaryWith(), '2027-01-09', 5), [], TODAY)).toBe(
      '2027-01-09',
    );
    expect(dateThatClockTrails(savedAt(['2027-01-10 09:00', '08:00']), [], TODAY)).toBe(
      '2027-01-10',
    );
  });
});

test('a clock that never jumped changes nothing', () => {
  const diary = withBudget(savedAt(['2026-12-01 09:00', '08:00'], [NOW, '09:00']), TODAY, 5);
  expect(clockRepairEdits(diary, readingAt(NOW))).toEqual([]);
});

test('a budget set two days ahead waits, as after a flight', () => {
  const diary = withBudget(withBudget(diaryWith(), '2026-12-01', 9), '2027-01-08', 5);
  expect(clockRepairEdits(diary, readingAt(NOW))).toEqual([]);
});

describe('after a clock that was a year ahead', () => {
  const FIRST = ['2026-12-20 09:00', '08:00'];
  const AHEAD = '2028-01-06 12:00';

  test('the latest budget and schedule apply from now, for good', () => {
    const before = withBudget(
      withBudget(savedAt(FIRST, [AHEAD, '20:00']), '2026-12-25', 9),
      '2028-01-06',
      5,
    );
    const diary = repairedAt(before, NOW);
    expect(budgetsOn(diary, '2026-12-24', '2027-01-05', TODAY)).toEqual([12, 9, 5]);
    expect(datesOf(diary)).toEqual(stamps('2026-12-20 09:00', NOW, NOW));
    expect(diary.settings.clockDoubt).toBeUndefined();
  });

  test("repairs are upkeep, and the user's edit is worked out from the repaired diary", () => {
    const edits = clockRepairEdits(savedAt(FIRST, [AHEAD, '20:00']), readingAt(NOW), (diary) => [
      { sawStart: diary.medications[0].since },
    ]);
    expect(edits).toMatchObject([{ isUpkeep: true }, { isUpkeep: true }, { sawStart: stamp(NOW) }]);
  });

  test('a format 1 change of dose reaches back 12 hours, over the doses that are still open', () => {
    const diary = repairedAt(
      withoutHandover(savedAt(FIRST, [AHEAD, '08:00', { dose: '10 mg' }])),
      NOW,
    );
    expect(datesOf(diary)).toEqual(
      stamps('2026-12-20 09:00', '2027-01-06 00:00', '2027-01-06 00:00'),
    );
  });

  test('a format 1 change of dose does not reach back before the schedule that it followed', () => {
    const start = '2027-01-06 09:00';
    const diary = repairedAt(
      withoutHandover(savedAt([start, '08:00'], [AHEAD, '08:00', { dose: '10 mg' }])),
      NOW,
    );
    expect(datesOf(diary)).toEqual(stamps(start, start, start));
  });

  test.each([
    ['a change of weekdays', { weekdays: [1] }],
    ['a stop with a new dose', { dose: '10 mg', state: 'stopped' }],
  ])('%s does not reach back', (_, changes) => {
    const diary = repairedAt(withoutHandover(savedAt(FIRST, [AHEAD, '08:00', changes])), NOW);
    expect(datesOf(diary)).toEqual(stamps('2026-12-20 09:00', NOW, NOW));
  });

  test('resuming after a pause does not reach back', () => {
    const pause = '2027-01-01 09:00';
    const diary = repairedAt(
      withoutHandover(savedAt(FIRST, [pause, '08:00', { state: 'paused' }], [AHEAD, '08:00'])),
      NOW,
    );
    expect(datesOf(diary)).toEqual(stamps('2026-12-20 09:00', pause, NOW));
  });

  test('a change gives way to a later one that was made on the right clock', () => {
    const sound = '2027-01-03 09:00';
    const diary = repairedAt(
      savedAt(FIRST, [AHEAD, '08:00', { dose: '10 mg' }], [sound, '21:00']),
      NOW,
    );
    expect(datesOf(diary)).toEqual(stamps('2026-12-20 09:00', sound, sound, sound, sound));
  });
});

describe('a change dated before the one that it followed', () => {
  const START = '2026-12-20 09:00';
  const movedTo = (...saves) => datesOf(repairedAt(savedAt([START, '08:00'], ...saves), NOW));

  test('by up to two days moves to that one', () => {
    expect(movedTo(['2026-12-18 09:00', '20:00'])).toEqual(stamps(START, START, START));
  });

  test('by more moves to now', () => {
    expect(movedTo(['2026-12-18 08:59', '20:00'])).toEqual(stamps(START, NOW, NOW));
  });

  test('by more moves to the next sound change, if there is one', () => {
    const sound = '2027-01-02 09:00';
    expect(movedTo(['2025-01-01 09:00', '20:00'], [sound, '21:00'])).toEqual(
      stamps(START, sound, sound, sound, sound),
    );
  });
});

describe('when the clock may be behind', () => {
  const FIRST = '2026-12-01 09:00';
  const SECOND = '2027-01-06 09:00';
  const trueDiary = () => withBudget(savedAt([FIRST, '08:00'], [SECOND, '20:00']), TODAY, 9);
  const isInDoubt = (diary) => diary.settings.clockDoubt !== undefined;
  const BEHIND = '2026-12-17 00:00';

  test('the latest changes apply now, and come back to their dates with the right clock', () => {
    const doubted = repairedAt(trueDiary(), BEHIND);
    expect(datesOf(doubted)).toEqual(stamps(FIRST, BEHIND, BEHIND));
    expect(budgetsOn(doubted, '2026-12-16', '2026-12-17')).toEqual([12, 9]);
    expect(clockRepairEdits(doubted, readingAt(BEHIND))).toEqual([]);
    expect(repairedAt(doubted, NOW)).toEqual(trueDiaryLike(doubted));
  });

  /** The true diary, with the ids that this one was given. */
  function trueDiaryLike({ pastSchedules: [{ id }] }) {
    const diary = trueDiary();
    return { ...diary, pastSchedules: [{ ...diary.pastSchedules[0], id }] };
  }

  test('changes made in doubt apply from when the right clock is seen', () => {
    const back = '2027-01-10 12:00';
    let diary = withMedication(repairedAt(trueDiary(), BEHIND), BEHIND, ['21:00']);
    diary = repairedAt(withBudget(diary, '2026-12-17', 4), back);
    expect(datesOf(diary)).toEqual(stamps(FIRST, SECOND, SECOND, back, back));
    expect(budgetsOn(diary, '2027-01-05', TODAY, '2027-01-09', '2027-01-10')).toEqual([
      12, 9, 9, 4,
    ]);
  });

  test('a budget chosen in doubt replaces one chosen on the day that the clock comes back', () => {
    const diary = repairedAt(withBudget(repairedAt(trueDiary(), BEHIND), '2026-12-17', 4), NOW);
    expect(budgetsOn(diary, '2027-01-05', TODAY)).toEqual([12, 4]);
  });

  test('a clock that goes further back still restores the first dates', () => {
    const further = '2026-11-01 00:00';
    const doubted = repairedAt(repairedAt(trueDiary(), BEHIND), further);
    expect(datesOf(doubted)).toEqual(stamps(further, further, further));
    const diary = repairedAt(doubted, '2027-01-10 12:00');
    expect(datesOf(diary)).toEqual(stamps(FIRST, SECOND, SECOND));
    expect(diary.pastDefaultBudgets).toEqual([{ until: '2027-01-05', budget: 12 }]);
  });

  test.each([
    ['2026-12-26 23:59', true],
    ['2026-12-27 00:00', false],
    ['2027-01-04 23:59', false],
  ])('20 days behind, it is believed from halfway: at %s, in doubt is %s', (time, inDoubt) => {
    const diary = repairedAt(repairedAt(trueDiary(), BEHIND), time);
    expect([isInDoubt(diary), diary.medications[0].sinceWas !== undefined]).toEqual([
      inDoubt,
      inDoubt,
    ]);
    expect(datesOf(diary)).toEqual(stamps(FIRST, BEHIND, BEHIND));
  });

  test("a jump to within a day of the diary's last date restores the budgets", () => {
    const diary = repairedAt(repairedAt(trueDiary(), BEHIND), '2027-01-05 00:00');
    expect(budgetsOn(diary, '2026-12-20', '2027-01-05', TODAY)).toEqual([12, 12, 9]);
  });

  test.each([
    ['2024-03-29 12:00', 'stays in doubt', true, 9],
    ['2024-04-01 12:00', 'is believed', false, 9],
    ['2024-06-28 12:00', 'is believed', false, 9],
    ['2024-07-01 12:00', 'has jumped, and is doubted afresh', true, 12],
  ])('years behind from 1 January 2024, a clock next seen at %s %s', (time, _, inDoubt, budget) => {
    const diary = repairedAt(repairedAt(trueDiary(), '2024-01-01 12:00'), time);
    expect([isInDoubt(diary), ...budgetsOn(diary, '2024-02-01')]).toEqual([inDoubt, budget]);
  });
});
