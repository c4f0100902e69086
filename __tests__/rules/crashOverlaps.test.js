import * as fc from 'fast-check';

import { aroundCrash } from '../../src/domain/insights/aroundCrash';
import {
  canFollow,
  clashesOnSaving,
  followingEdits,
  joiningEdits,
  overlapping,
} from '../../src/domain/records/crashOverlaps';
import { crash, diaryWith, edited, SEEDED } from '../support/diaries';

const HOURS = Array.from(
  { length: 24 },
  (_, hour) => `2027-01-05 ${`${hour}`.padStart(2, '0')}:00`,
);
const crashes = fc
  .tuple(fc.nat(10), fc.option(fc.integer({ min: 1, max: 10 })))
  .map(([start, length]) => crash(HOURS[start], length ? HOURS[start + length] : undefined));
const hoursIn = (list) =>
  HOURS.filter((hour) => {
    const { start: moment } = crash(hour);
    return list.some(({ start, end }) => start <= moment && (!end || moment < end));
  });

test('either way out of an overlap keeps every hour of crash, and leaves no overlap', () => {
  fc.assert(
    fc.property(crashes, crashes, (stored, added) => {
      const others = clashesOnSaving(added, [stored]);
      const shared = hoursIn([stored]).filter((hour) => hoursIn([added]).includes(hour));
      expect(others.length > 0).toBe(shared.length > 0);
      if (!others.length) return;
      const ways = [joiningEdits(added, others, String)];
      if (canFollow(added, others)) ways.push(followingEdits(added, others));
      for (const edits of ways) {
        const after = edited(diaryWith({ crashes: [stored] }), edits).crashes;
        expect(hoursIn(after)).toEqual(hoursIn([stored, added]));
        expect(overlapping(after[0], after)).toEqual([]);
      }
    }),
    SEEDED,
  );
});

test('joining loses no note, trigger or symptom', () => {
  const first = crash(HOURS[1], undefined, { notes: 'A', triggerText: 'Heat', symptomIds: ['x'] });
  const second = crash(HOURS[2], undefined, {
    notes: 'B',
    triggerText: 'A cold',
    symptomIds: ['y'],
    severity: 5,
  });
  expect(joiningEdits(second, [first], String)[0].record).toMatchObject({
    severity: 5,
    triggerText: 'Heat',
    symptomIds: ['x', 'y'],
    notes: 'A\nB\nAlso suspected: A cold',
  });
});

test('editing the notes of a crash that already overlaps asks nothing', () => {
  const both = [crash(HOURS[1]), crash(HOURS[2])];
  expect(clashesOnSaving({ ...both[0], notes: 'N' }, both)).toEqual([]);
});

test('the days after a crash stop at today, and an open crash has none', () => {
  expect(aroundCrash(crash('2027-01-02 09:00', '2027-01-04 09:00'), '2027-01-06')).toMatchObject({
    before: { from: '2026-12-30', to: '2027-01-01' },
    after: { from: '2027-01-05', to: '2027-01-06' },
  });
  expect(aroundCrash(crash('2025-01-04 09:00'), '2027-01-06')).toMatchObject({
    after: null,
    drawn: { from: '2025-01-01', to: '2025-03-31' },
    isDrawnWhole: false,
  });
});
