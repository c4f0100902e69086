import * as fc from 'fast-check';

import { currentRange, dosesOfTheDay } from '../../src/domain/medications/doseDay';
import { dosesIn } from '../../src/domain/medications/doses';
import {
  comingDoses,
  doseGroups,
  easilyMistaken,
  offeredDoses,
  offerTurningPoints,
} from '../../src/domain/medications/offeredDoses';
import { snoozeEnd, snoozeLengths } from '../../src/domain/medications/snooze';
import { at, diaryWith, withAnswer, withMedication } from '../support/diaries';

const MINUTE = 60_000;
const START = '2027-01-04 12:00';
const LAST_NIGHT = 'A/20:00/2027-01-04';
const MORNING = 'A/08:00/2027-01-05';
const SETTINGS = { seed: 16, numRuns: 200 };
const twice = () => withMedication(diaryWith(), START, ['08:00', '20:00']);
const dosesAt = (diary, now) => dosesIn(diary, currentRange(now), now);
const keysOf = (doses) => doses.map(({ key }) => key);
const offerAt = (diary, now) => keysOf(offeredDoses(dosesAt(diary, now), now));
const nextDay = (clock) => at(`2027-01-05 ${clock}`);

describe("with last night's dose unanswered", () => {
  test.each([
    ['02:30', LAST_NIGHT],
    ['05:00', LAST_NIGHT],
    ['05:01', MORNING],
    ['07:50', MORNING],
    ['08:00', MORNING],
  ])('at %s the offer is %s', (clock, key) => {
    expect(offerAt(twice(), nextDay(clock))).toEqual([key]);
  });

  test('the nearer dose is listed first, and neither starts ticked in a list of both', () => {
    const now = nextDay('07:50');
    const doses = dosesOfTheDay(dosesAt(twice(), now), now);
    const groups = doseGroups(doses, offeredDoses(doses, now));
    expect(keysOf(groups.flat())).toEqual([MORNING, LAST_NIGHT, 'A/20:00/2027-01-05']);
    expect(keysOf(easilyMistaken(doses.slice(0, 2), now))).toEqual([LAST_NIGHT, MORNING]);
  });

  test.each(['taken', 'skipped'])('nothing calls for it once the morning dose is %s', (status) => {
    const diary = withAnswer(twice(), '2027-01-05 07:50', MORNING, { status });
    expect(offerAt(diary, nextDay('07:51'))).toEqual([]);
  });

  test('its snooze still returns close to the morning dose', () => {
    const snooze = { status: 'snoozed', minutes: 60 };
    const diary = withAnswer(twice(), '2027-01-05 06:00', LAST_NIGHT, snooze);
    const now = nextDay('06:59');
    expect(keysOf(comingDoses(dosesAt(diary, now), now))).toEqual([LAST_NIGHT]);
    expect([offerAt(diary, now), offerAt(diary, now + MINUTE)]).toEqual([[], [LAST_NIGHT]]);
  });
});

test('a medication is offered once at most, and the clock is woken whenever the offer moves', () => {
  const hours = fc.uniqueArray(fc.integer({ min: 0, max: 23 }), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(hours, fc.integer({ min: 0, max: 1439 }), (chosen, minute) => {
      const times = chosen.map((hour) => `${String(hour).padStart(2, '0')}:00`).sort();
      const diary = withMedication(diaryWith(), '2027-01-01 00:00', times);
      const now = nextDay('00:00') + minute * MINUTE;
      const doses = dosesAt(diary, now);
      const lastDue = doses.filter(({ dueAt }) => dueAt <= now).at(-1);
      const isAnyOpen = now - lastDue.dueAt < 720 * MINUTE;
      expect(offerAt(diary, now)).toHaveLength(isAnyOpen ? 1 : 0);

      const ownPoints = doses.flatMap(({ dueAt }) => [dueAt, dueAt + 720 * MINUTE]);
      const next = Math.min(
        ...[...ownPoints, ...offerTurningPoints(doses)].filter((point) => point > now),
      );
      expect(offerAt(diary, next - 1)).toEqual(offerAt(diary, now));
    }),
    SETTINGS,
  );
});

describe('a snooze', () => {
  const once = withMedication(diaryWith(), START, ['08:00']);
  const doseAt = (diary, now) => dosesAt(diary, now).find(({ key }) => key === MORNING);

  test.each([
    ['08:00', [10, 30, 60]],
    ['19:00', [10, 30]],
    ['19:30', [10]],
    ['19:50', []],
  ])('of an 08:00 dose is offered at %s for %j minutes', (clock, lengths) => {
    expect(snoozeLengths([doseAt(once, nextDay(clock))], nextDay(clock))).toEqual(lengths);
  });

  test('that is accepted always returns, and no later than was asked', () => {
    const late = fc.integer({ min: 600, max: 730 });
    fc.assert(
      fc.property(late, fc.constantFrom(10, 30, 60), (minutesLate, minutes) => {
        const now = nextDay('08:00') + minutesLate * MINUTE;
        const end = snoozeEnd(doseAt(once, now), minutes, now);
        expect(end === null).toBe(minutesLate >= 715);
        if (end === null) return;
        expect(end).toBeLessThanOrEqual(now + minutes * MINUTE);
        expect(offerAt(once, end)).toEqual([MORNING]);
      }),
      SETTINGS,
    );
  });
});
