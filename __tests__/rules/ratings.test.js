import * as fc from 'fast-check';

import { placeRating, previousRating } from '../../src/domain/records/ratings';
import { at, rating, refusalOf, SEEDED, stamp, symptomType } from '../support/diaries';

const [YESTERDAY, TODAY] = ['2027-01-09', '2027-01-10'];
const typeId = symptomType('fatigue').id;

function afterRating(entries, given) {
  const clock = { now: at(`${TODAY} 18:00`), today: TODAY };
  const { entry, superseded } = placeRating(entries, { typeId, ...given }, clock);
  const others = entries.filter((other) => other.id !== entry.id && !superseded.includes(other));
  return [...others, entry];
}

test("each of today's ratings is its own entry, with its time", () => {
  const entries = afterRating([rating(TODAY, 3)], { date: TODAY, value: 7 });
  expect(entries.map((entry) => [entry.value, entry.at, entry.untimed])).toEqual([
    [3, stamp(`${TODAY} 12:00`), undefined],
    [7, stamp(`${TODAY} 18:00`), undefined],
  ]);
});

test("a correction keeps the entry's time and note", () => {
  const first = { ...rating(TODAY, 3), note: 'After the stairs' };
  const entries = afterRating([first], { date: TODAY, value: 4, corrects: first.id });
  expect(entries).toEqual([{ ...first, value: 4 }]);
});

test('a future day cannot be rated', () => {
  expect(refusalOf(() => afterRating([], { date: '2027-01-11', value: 4 }))).toEqual({
    value: 'That day is still in the future.',
  });
});

test('however a past day is rated and corrected, each posture has one untimed entry at most', () => {
  const step = fc.record({
    value: fc.integer({ min: 0, max: 10 }),
    posture: fc.constantFrom(undefined, 'lying', 'standing'),
    correctsLast: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 8 }), (steps) => {
      const timed = rating(YESTERDAY, 5);
      let entries = [timed];
      for (const { correctsLast, ...given } of steps) {
        const last = entries.at(-1);
        const corrects = correctsLast && last.untimed ? last.id : undefined;
        const unrelated = entries.filter(
          (entry) => entry === timed || (entry.posture !== given.posture && entry.id !== corrects),
        );
        entries = afterRating(entries, { date: YESTERDAY, corrects, ...given });
        expect(entries).toEqual([
          ...unrelated,
          expect.objectContaining({ ...given, untimed: true }),
        ]);
      }
    }),
    SEEDED,
  );
});

describe('the previous rating', () => {
  const previousValue = (...entries) => previousRating(entries, typeId, TODAY)?.value;

  test('is the latest of that symptom', () => {
    const evening = { ...rating(YESTERDAY, 8), at: stamp(`${YESTERDAY} 20:00`) };
    const others = [rating(YESTERDAY, 2), rating('2027-01-05', 1), rating(TODAY, 9, 'pain')];
    expect(previousValue(evening, ...others)).toBe(8);
  });

  test('is one given after its day ended, before any with a time', () => {
    const evening = { ...rating(YESTERDAY, 8), at: stamp(`${YESTERDAY} 20:00`) };
    expect(previousValue({ ...rating(YESTERDAY, 6), untimed: true }, evening)).toBe(6);
  });

  test('is at most a week old', () => {
    expect(previousValue(rating('2027-01-03', 4))).toBe(4);
    expect(previousValue(rating('2027-01-02', 4))).toBeUndefined();
  });
});
