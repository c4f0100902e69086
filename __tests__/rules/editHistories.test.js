// Random edits near midnight and across the clock changes, checked against a plain model.
import * as fc from 'fast-check';

import { answerEdits } from '../../src/domain/medications/doseAnswers';
import { dosesIn, isOpen } from '../../src/domain/medications/doses';
import { medicationEdits } from '../../src/domain/medications/medications';
import {
  dateAt,
  datesOf,
  EVERY_WEEKDAY,
  HOUR,
  MINUTE,
  rangeAround,
} from '../../src/domain/time/days';
import { at, diaryWith, edited, medicationDraft, seeded } from '../support/diaries';

const RUNS = seeded(Number(process.env.HISTORIES ?? 150));
const starts = fc.constantFrom('2027-01-29', '2027-03-26', '2027-10-29');
const clocks = fc.constantFrom(
  '00:00',
  '00:30',
  '01:30',
  '08:00',
  '11:45',
  '12:00',
  '12:30',
  '19:30',
  '20:00',
  '22:00',
  '23:30',
);
const waits = fc.oneof(fc.nat(3), fc.nat(180), fc.nat(1800));
const takes = fc.constantFrom('nothing', 'due', 'due', 'early', 'snooze');

function saved(diary, now, times, changes) {
  const draft = medicationDraft('A', times, changes, diary.medications[0]);
  return edited(diary, medicationEdits(diary, draft, now));
}

function answered(diary, now, take) {
  if (take === 'nothing') return diary;
  const reach = take === 'due' ? now : now + 3 * HOUR;
  const answer = take === 'snooze' ? { status: 'snoozed', minutes: 10 } : { status: 'taken' };
  const doses = dosesIn(diary, rangeAround(dateAt(now), 1, 1), now);
  const open = doses.filter((dose) => isOpen(dose) && dose.dueAt <= reach);
  return edited(
    diary,
    open.flatMap((dose) => answerEdits(dose, answer, now)),
  );
}

const gapsOf = (doses) =>
  doses.slice(1).map((dose, index) => (dose.dueAt - doses[index].dueAt) / HOUR);

/** Runs the steps on a daily 08:00 medication, and shows `check` each edit. */
function live(start, steps, check) {
  const range = rangeAround(start, 3, 22);
  let now = at(`${start} 09:00`) + 20_000;
  let diary = saved(diaryWith(), at(`${range.from} 00:00`), ['08:00']);
  for (const { wait, take, times, ...changes } of steps) {
    now += wait * MINUTE;
    diary = answered(diary, now, take);
    const before = dosesIn(diary, range, now);
    diary = saved(diary, now, times, changes);
    check({ before, after: dosesIn(diary, range, now), now, times, changes, diary, range });
  }
}

const histories = (step) =>
  fc.array(fc.record({ wait: waits, take: takes, ...step }), { minLength: 1, maxLength: 8 });
const oneTime = clocks.map((clock) => [clock]);

test('however a daily time is edited, its doses stay 12 to 36 hours apart', () => {
  fc.assert(
    fc.property(starts, histories({ times: oneTime }), (start, steps) =>
      live(start, steps, ({ before, after, now }) => {
        expect(gapsOf(after).filter((gap) => gap < 12 || gap > 36)).toEqual([]);
        const due = (doses) => doses.filter((dose) => dose.dueAt <= now);
        expect(due(after)).toEqual(due(before));
      }),
    ),
    RUNS,
  );
});

test('each of several daily times keeps its doses 12 to 36 hours apart', () => {
  const times = fc.uniqueArray(clocks, { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(starts, histories({ times }), (start, steps) =>
      live(start, steps, ({ after }) => {
        const lineOf = ({ slot }) => slot.replace(/\.\.\d+$/, '');
        const lines = [...new Set(after.map(lineOf))];
        expect(lines).toHaveLength(3);
        const gaps = lines.flatMap((line) => gapsOf(after.filter((dose) => lineOf(dose) === line)));
        expect(gaps.filter((gap) => gap < 12 || gap > 36)).toEqual([]);
      }),
    ),
    RUNS,
  );
});

const states = fc.constantFrom('active', 'active', 'active', 'paused', 'stopped');
const days = {
  weekdays: fc.oneof(fc.constant(EVERY_WEEKDAY), fc.subarray(EVERY_WEEKDAY, { minLength: 1 })),
  cycle: fc.option(fc.record({ on: fc.integer({ min: 1, max: 3 }), off: fc.nat(3) }), {
    nil: undefined,
    freq: 2,
  }),
  firstDate: fc.constantFrom('2027-01-01', '2027-01-02', '2027-01-30'),
  lastDate: fc.constantFrom(undefined, undefined, '2027-02-01', '2027-03-29', '2027-11-08'),
};

test('removing, re-adding, pausing or changing the days never puts two once-a-day doses within 12 hours', () => {
  const times = fc.array(clocks, { maxLength: 1 });
  fc.assert(
    fc.property(starts, histories({ times, state: states, ...days }), (start, steps) =>
      live(start, steps, ({ after }) =>
        expect(gapsOf(after).filter((gap) => gap < 12)).toEqual([]),
      ),
    ),
    RUNS,
  );
});

/** Walks the calendar from the first date, a day at a time. */
function dosingDates({ weekdays, cycle, firstDate, lastDate = '2027-12-31' }) {
  const round = cycle && [...Array(cycle.on).fill(true), ...Array(cycle.off).fill(false)];
  return datesOf({ from: firstDate, to: lastDate }).filter((date, index) =>
    round ? round[index % round.length] : weekdays.includes(new Date(date).getUTCDay() || 7),
  );
}

test('any edit keeps the history, rewords or withdraws what is open, and then follows the new schedule', () => {
  const step = {
    times: fc.uniqueArray(clocks, { maxLength: 3 }),
    state: states,
    dose: fc.constantFrom('5 mg', '10 mg'),
    ...days,
  };
  fc.assert(
    fc.property(starts, histories(step), (start, steps) =>
      live(start, steps, ({ before, after, now, times, changes, diary, range }) => {
        const settled = (doses) => doses.filter((dose) => !isOpen(dose));
        expect(settled(after)).toEqual(settled(before));

        const dates = changes.state === 'active' ? dosingDates(changes) : [];
        const open = after.filter(isOpen);
        expect(
          open.filter(({ dose, date }) => dose !== changes.dose || !dates.includes(date)),
        ).toEqual([]);
        const wereOpen = before.filter(isOpen).map(({ key }) => key);
        expect(open.filter(({ key, dueAt }) => dueAt < now && !wereOpen.includes(key))).toEqual([]);

        const { to: from } = rangeAround(dateAt(now), 0, 3);
        expect(
          after
            .filter(({ date }) => date >= from)
            .map(({ date, time }) => `${date} ${time}`)
            .sort(),
        ).toEqual(
          dates
            .filter((date) => date >= from && date <= range.to)
            .flatMap((date) => times.map((time) => `${date} ${time}`))
            .sort(),
        );

        const near = datesOf(rangeAround(dateAt(now), 3, 3));
        const dayByDay = near.flatMap((date) => dosesIn(diary, { from: date, to: date }, now));
        expect(dayByDay).toEqual(after.filter(({ date }) => near.includes(date)));
      }),
    ),
    { ...RUNS, numRuns: Math.ceil(RUNS.numRuns / 2) },
  );
});
