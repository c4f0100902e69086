import {
  inOrder,
  noneInFuture,
  remembered,
  restored,
  wordingOverOpenDoses,
} from '../../src/domain/medications/scheduleDates';
import { at, stamp } from '../support/diaries';

const NOW = '2027-01-06 12:00';
const boundariesAt = (...times) => times.map((time) => ({ at: stamp(time) }));
const datesOf = (boundaries) => boundaries.map((boundary) => boundary.at);

test('only dates between now and the start of the doubt are remembered', () => {
  const boundaries = boundariesAt('2027-01-05 09:00', NOW, '2027-02-01 09:00', '2027-03-01 09:00');
  const result = remembered(boundaries, at(NOW), at('2027-03-01 09:00'));
  expect(result.map(({ was }) => was)).toEqual([
    undefined,
    stamp(NOW),
    stamp('2027-02-01 09:00'),
    undefined,
  ]);
});

test('once the clock is right, old dates return and changes made in doubt apply from now', () => {
  const boundaries = [
    { at: stamp('2025-01-01 09:00') },
    { at: stamp('2026-01-01 09:00'), was: stamp('2026-12-01 09:00') },
    { at: stamp('2026-01-01 09:00') },
  ];
  expect(datesOf(restored(boundaries, at(NOW), at('2026-01-01 09:00')))).toEqual(
    ['2025-01-01 09:00', '2026-12-01 09:00', NOW].map(stamp),
  );
});

test('a change dated in the future takes the date of the next sound one, or now', () => {
  const boundaries = boundariesAt('2028-01-01 09:00', '2027-01-02 09:00', '2028-02-01 09:00');
  expect(datesOf(noneInFuture(boundaries, at(NOW)))).toEqual(
    ['2027-01-02 09:00', '2027-01-02 09:00', NOW].map(stamp),
  );
});

test('the end and the start of one change made on a slow clock stay together', () => {
  const slow = '2025-01-01 09:00';
  const boundaries = boundariesAt('2027-01-01 09:00', slow, slow, '2027-01-03 09:00');
  expect(datesOf(inOrder(boundaries, at(NOW)))).toEqual(
    ['2027-01-01 09:00', '2027-01-03 09:00', '2027-01-03 09:00', '2027-01-03 09:00'].map(stamp),
  );
});

describe('a change of dose text', () => {
  const START = '2027-01-01 09:00';
  const FUTURE = '2028-01-01 09:00';
  const moved = (changedAt, changes) => {
    const before = { order: 0, dose: '10 mg', times: ['08:00'], weekdays: [1, 3] };
    const after = { active: true, dose: '5 mg', times: ['08:00'], weekdays: [3, 1], ...changes };
    const boundaries = [
      { schedule: before, field: 'since', at: stamp(START) },
      { schedule: before, field: 'until', at: stamp(changedAt) },
      { schedule: after, field: 'since', at: stamp(changedAt) },
    ];
    return datesOf(wordingOverOpenDoses(boundaries, at(NOW)));
  };

  test.each([
    ['dated in the future reaches back 12 hours', FUTURE, {}, '2027-01-06 00:00'],
    [
      'reaches back on a medication that has since stopped',
      FUTURE,
      { active: false, until: stamp(FUTURE) },
      '2027-01-06 00:00',
    ],
    ['dated now stays', NOW, {}, NOW],
    ['that came with a pause stays', FUTURE, { active: false }, FUTURE],
    ['that came with a new time stays', FUTURE, { times: ['09:00'] }, FUTURE],
  ])('%s', (_, changedAt, changes, expected) => {
    expect(moved(changedAt, changes)).toEqual([START, expected, expected].map(stamp));
  });
});
