// The real store under a clock that jumps. The model knows the true time, which the app never does.
import * as fc from 'fast-check';

import { dosesIn } from '../../src/domain/medications/doses';
import { medicationEdits } from '../../src/domain/medications/medications';
import { budgetOn, defaultBudgetEdits } from '../../src/domain/spoons/spoons';
import {
  dateAt,
  datesOf,
  DAY,
  HOUR,
  MINUTE,
  momentOf,
  shiftDate,
} from '../../src/domain/time/days';
import { followClock } from '../../src/store/clock';
import { change } from '../../src/store/diaryStore';
import { rateSymptom } from '../../src/store/entries';
import { saveMedication } from '../../src/store/medications';
import { setDefaultBudget } from '../../src/store/settings';
import { rightNow } from '../../src/store/useDiary';
import { at, medicationDraft, SEEDED, symptomType } from '../support/diaries';
import { install, launch, state, stored } from '../support/running';

const YEAR = 365 * DAY;
const TIMES = ['08:00', '20:00'];

/** Sets the phone's clock and opens the app, as the lifecycle hooks have it. */
async function openAt(time) {
  const now = typeof time === 'number' ? time : at(time);
  Date.now = () => now;
  await launch();
  return followClock();
}

const draftOf = (changes, id = 'A') =>
  medicationDraft(
    id,
    TIMES,
    changes,
    state().diary.medications.find((other) => other.id === id),
  );
const edit = (changes, id) => saveMedication(draftOf(changes, id));
/** As the first release saved it, with no regard for the clock. */
const editUnguarded = (changes, id) =>
  change((diary, { now }) => medicationEdits(diary, draftOf(changes, id), now));

const doses = (from, to = from) =>
  dosesIn(state().diary, { from, to }, Date.now()).map(({ name, dose }) => `${name} ${dose}`);
const budgets = (...dates) => dates.map((date) => budgetOn(state().diary, date));
const repeated = (count, text) => Array(count).fill(text);

describe('with the clock a year back', () => {
  test('a new usual budget applies at once, and leaves past budgets once corrected', async () => {
    await install('2026-12-01 07:00', 12);
    await openAt('2026-12-20 07:00');
    await setDefaultBudget(9);
    await openAt('2026-01-06 07:00');
    await setDefaultBudget(6);
    expect(budgets('2026-01-06')).toEqual([6]);
    await openAt('2027-01-06 07:00');
    expect(budgets('2026-12-19', '2026-12-20', '2027-01-05', '2027-01-06')).toEqual([12, 9, 9, 6]);
  });

  test.each([
    [{ state: 'paused' }, []],
    [{ state: 'stopped' }, []],
    [{ dose: '1 mg' }, ['A 1 mg', 'A 1 mg']],
  ])('%j keeps the missed doses of a two-year diary', async (changes, today) => {
    await install('2025-01-06 07:00');
    await edit();
    await openAt('2026-12-20 07:00');
    await rateSymptom(symptomType('fatigue'), { date: rightNow().today, value: 5 });
    await openAt('2026-01-06 07:00');
    await edit(changes);
    expect(doses('2026-01-06')).toEqual(today);
    await openAt('2027-01-06 07:00');
    // Last night's dose is still open, so the change reaches it.
    expect(doses('2025-01-06', '2027-01-05')).toEqual([
      ...repeated(2 * 730 - 1, 'A 5 mg'),
      ...today.slice(1),
    ]);
    expect(doses('2027-01-06')).toEqual(today);
  });

  test('a pause that was stored before its medication began gives back the doses', async () => {
    await install('2027-01-01 07:00');
    await edit();
    Date.now = () => at('2026-01-06 07:00');
    await editUnguarded({ state: 'paused' });
    await openAt('2027-01-06 07:00');
    expect(doses('2026-01-01', '2027-02-01')).toEqual(repeated(9, 'A 5 mg'));
  });
});

describe('with the clock a year ahead', () => {
  async function changeAhead() {
    await install('2027-01-01 07:00', 12);
    await edit();
    await openAt('2028-01-06 07:00');
    await editUnguarded({ dose: '2.5 mg' });
    await editUnguarded({}, 'B');
    await change((diary, { today }) => defaultBudgetEdits(diary, 7, today));
  }

  test('changes apply once it is corrected, to a dose that is already due too', async () => {
    await changeAhead();
    await openAt('2027-01-06 09:00');
    expect(doses('2027-01-05')).toEqual(['A 5 mg', 'A 5 mg']);
    expect(doses('2027-01-06')).toEqual(['A 2.5 mg', 'A 2.5 mg', 'B 5 mg']);
    expect(budgets('2027-01-05', '2027-01-06')).toEqual([12, 7]);
  });

  test('a later stop holds, even after the wrong date has come round', async () => {
    await changeAhead();
    await openAt('2027-01-06 07:00');
    await edit({ dose: '2.5 mg', state: 'stopped' });
    await edit({ state: 'stopped' }, 'B');
    await openAt('2028-03-01 07:00');
    expect(doses('2027-01-06', '2028-03-01')).toEqual([]);
    expect(budgets('2027-01-05', '2027-06-01')).toEqual([12, 7]);
  });

  test('a stop that was stored after the correction, with no repair, holds from its date', async () => {
    await changeAhead();
    Date.now = () => at('2027-01-06 07:00');
    await editUnguarded({ dose: '2.5 mg', state: 'stopped' });
    await openAt('2027-01-09 07:00');
    expect(doses('2027-01-01', '2027-01-08')).toEqual(repeated(9, 'A 5 mg'));
  });

  test('a diary that was begun on the wrong clock comes right, and stays so', async () => {
    await install('2028-01-06 07:00');
    await edit();
    for (let month = 0; month < 15; month += 1)
      await openAt(at('2027-01-06 07:00') + month * 30 * DAY);
    expect(doses('2027-01-01', '2027-01-07')).toEqual(repeated(4, 'A 5 mg'));
    expect(state().diary.settings.clockDoubt).toBeUndefined();
  });
});

test('the longest flight westward is not taken for a wrong clock', async () => {
  await install('2027-01-01 07:00');
  setTimeZone('Pacific/Kiritimati');
  await openAt('2027-01-07 00:30');
  await edit();
  await setDefaultBudget(8);
  await rateSymptom(symptomType('fatigue'), { date: rightNow().today, value: 5 });
  setTimeZone('Pacific/Pago_Pago');
  expect(await openAt(Date.now() + MINUTE)).toEqual([]);
  expect(dateAt(Date.now())).toBe('2027-01-05');
});

describe('random edits and jumps', () => {
  const START = '2027-01-04';
  const action = fc.oneof(
    fc.record({ budget: fc.integer({ min: 1, max: 50 }) }),
    fc.record({
      id: fc.constantFrom('A', 'B'),
      dose: fc.constantFrom('5 mg', '2.5 mg', '1 mg'),
      state: fc.constantFrom('active', 'active', 'paused', 'stopped'),
    }),
  );
  /** A visit at 09:00 or 15:00. Its edits are made on a clock that is out by `errors` in turn. */
  const visit = fc.record({
    daysLater: fc.integer({ min: 1, max: 40 }),
    clock: fc.constantFrom('09:00', '15:00'),
    errors: fc.constantFrom(
      [0],
      [0],
      [YEAR],
      [-YEAR],
      [3 * YEAR],
      [-5 * YEAR],
      [-YEAR, -2 * YEAR],
      [-YEAR, YEAR],
    ),
    actions: fc.array(action, { maxLength: 3 }),
  });

  const lastBy = (log, moment) => log.findLast((entry) => entry.moment <= moment);

  function expectedDoses(log, dates) {
    return dates.flatMap((date) =>
      TIMES.flatMap((time) =>
        ['A', 'B'].flatMap((id) => {
          const dueAt = momentOf(date, time);
          const changes = log.filter((entry) => entry.id === id);
          const current = lastBy(changes, dueAt);
          if (current?.state !== 'active') return [];
          const whileOpen = changes.filter(
            ({ moment }) => moment > dueAt && moment - dueAt < 12 * HOUR,
          );
          if (whileOpen.some((entry) => entry.state !== 'active')) return [];
          return [[id, date, time, (whileOpen.at(-1) ?? current).dose]];
        }),
      ),
    );
  }

  test('once the clock is right, every budget and dose is as if it had always been', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(visit, { minLength: 1, maxLength: 7 }), async (visits) => {
        await install(`${START} 07:00`, 12);
        const log = [];
        let today = START;
        for (const { daysLater, clock, errors, actions } of visits) {
          today = shiftDate(today, daysLater);
          const moment = momentOf(today, clock);
          await openAt(moment);
          await rateSymptom(symptomType('fatigue'), { date: rightNow().today, value: 5 });
          for (const error of errors) {
            await openAt(moment + error);
            for (const { id, budget, ...changes } of actions) {
              await (id ? edit(changes, id) : setDefaultBudget(budget));
              log.push({ moment, id, budget, ...changes });
            }
          }
          await openAt(moment + MINUTE);
          expect(await followClock()).toEqual([]);
        }

        const diary = await stored();
        const range = { from: shiftDate(START, -3), to: shiftDate(today, 3) };
        const dates = datesOf(range);
        const budgetLog = log.filter(({ budget }) => budget);
        expect(dates.map((date) => budgetOn(diary, date))).toEqual(
          dates.map((date) => lastBy(budgetLog, momentOf(date, '23:59'))?.budget ?? 12),
        );
        expect(
          dosesIn(diary, range, Date.now()).map(({ name, date, time, dose }) => [
            name,
            date,
            time,
            dose,
          ]),
        ).toEqual(expectedDoses(log, dates));
      }),
      SEEDED,
    );
  });
});
