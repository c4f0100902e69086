import * as fc from 'fast-check';

import { adherenceOf } from '../../src/domain/medications/adherence';
import {
  asNeededIntake,
  onTimeEdits,
  timeTakenEdits,
} from '../../src/domain/medications/doseAnswers';
import { dosesIn } from '../../src/domain/medications/doses';
import {
  closeIntake,
  countInLastDay,
  lastTaken,
  mayHaveBeenOnTime,
} from '../../src/domain/medications/intakes';
import { put } from '../../src/domain/records/edits';
import { MINUTE, stampAt } from '../../src/domain/time/days';
import {
  at,
  diaryWith,
  edited,
  refusalOf,
  SEEDED,
  stamp,
  withAnswer,
  withMedication,
} from '../support/diaries';

const DAY = { from: '2027-01-04', to: '2027-01-04' };
const EVENING = at('2027-01-04 19:30');
const twiceDaily = withMedication(diaryWith(), '2027-01-04 00:00', ['08:00', '20:00']);
const markedLate = withAnswer(twiceDaily, '2027-01-04 19:30', 'A/08:00/2027-01-04');
const morningOf = (diary) => dosesIn(diary, DAY, EVENING)[0];

test('a dose marked late can be set to on time or to its true time, and last taken follows', () => {
  const dose = morningOf(markedLate);
  expect(mayHaveBeenOnTime(dose, EVENING)).toBe(true);
  expect(lastTaken(markedLate.doseEvents, 'A', EVENING)).toBe(stamp('2027-01-04 19:30'));

  const onTime = edited(markedLate, onTimeEdits(dose, EVENING));
  expect(lastTaken(onTime.doseEvents, 'A', EVENING)).toBe(stamp('2027-01-04 08:00'));
  expect(mayHaveBeenOnTime(morningOf(onTime), EVENING)).toBe(false);
  expect(onTimeEdits(morningOf(onTime), EVENING)).toEqual([]);

  const set = edited(onTime, timeTakenEdits(morningOf(onTime), stamp('2027-01-04 08:10'), EVENING));
  expect(set.doseEvents).toHaveLength(1);
  expect(lastTaken(set.doseEvents, 'A', EVENING)).toBe(stamp('2027-01-04 08:10'));
});

test('a changed answer forgets the time that was set', () => {
  const onTime = edited(markedLate, onTimeEdits(morningOf(markedLate), EVENING));
  const skipped = withAnswer(onTime, '2027-01-04 19:31', 'A/08:00/2027-01-04', {
    status: 'skipped',
  });
  expect(skipped.doseEvents[0].takenAt).toBeUndefined();
});

test('an old dose taken days late is the last taken, and a slip of the month is refused', () => {
  const now = at('2027-01-10 12:00');
  const diary = withAnswer(twiceDaily, '2027-01-09 08:00', 'A/08:00/2027-01-09');
  const late = edited(diary, timeTakenEdits(morningOf(diary), stamp('2027-01-10 07:00'), now));
  expect(lastTaken(late.doseEvents, 'A', now)).toBe(stamp('2027-01-10 07:00'));
  expect(refusalOf(() => timeTakenEdits(morningOf(diary), stamp('2026-12-04 08:00'), now))).toEqual(
    {
      'taken.day': 'That is more than 7 days from this dose. Check the date.',
    },
  );
});

test('a third dose is an extra: outside adherence, with the 20:00 dose untouched', () => {
  const extra = asNeededIntake(twiceDaily.medications[0], EVENING, stamp('2027-01-04 14:00'));
  const doses = dosesIn(edited(markedLate, [put('doseEvents', extra)]), DAY, EVENING);
  expect(extra.extra).toBe(true);
  expect(doses.map(({ time, status }) => `${time} ${status}`)).toEqual([
    '08:00 taken',
    '14:00 taken',
    '20:00 pending',
  ]);
  expect(adherenceOf(doses)).toMatchObject({ taken: 1, percent: 100 });
});

test('the count, the last dose and the question follow real minutes, across a clock change', () => {
  const now = at('2027-03-28 12:00');
  const medication = { id: 'P', name: 'P', dose: '', times: [] };
  const minutesAgo = fc.integer({ min: 0, max: 4000 });
  const gaps = fc.option(fc.integer({ min: 1, max: 3000 }), { nil: undefined });
  fc.assert(
    fc.property(fc.array(minutesAgo, { minLength: 1 }), minutesAgo, gaps, (ages, age, gap) => {
      const events = ages.map((ago) =>
        asNeededIntake(medication, now, stampAt(now - ago * MINUTE)),
      );
      expect(countInLastDay(events, 'P', now)).toBe(ages.filter((ago) => ago < 1440).length);
      expect(Date.parse(lastTaken(events, 'P', now))).toBe(now - Math.min(...ages) * MINUTE);

      const nearest = Math.min(...ages.map((ago) => Math.abs(ago - age)));
      const close = closeIntake(events, { id: 'P', gapMinutes: gap }, now - age * MINUTE);
      expect(close && Math.abs(close.minutesApart)).toBe(
        nearest <= 10 || nearest < gap ? nearest : null,
      );
    }),
    SEEDED,
  );
});
