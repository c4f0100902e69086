import * as fc from 'fast-check';

import { madeUpDiary } from '../../scripts/madeUpDiary';
import { quickCheckFor } from '../../src/domain/records/quickCheck';
import { COLLECTIONS, recordsOf, schemaOf } from '../../src/domain/records/records';

const diary = madeUpDiary({ seed: 3, days: 60, lastDay: '2027-01-06', busy: true });
const fromJson = (value) => JSON.parse(JSON.stringify(value));

test.each(['activityEntries', 'symptomEntries', 'sleepEntries', 'doseEvents', 'journalEntries'])(
  'sound %s pass the quick check',
  (collection) => {
    const records = fromJson(diary[collection]);
    expect(records.length).toBeGreaterThan(0);
    expect(records.filter(quickCheckFor(schemaOf(collection)))).toEqual(records);
  },
);

test.each(COLLECTIONS)('the quick check of %s passes only what its schema would', (collection) => {
  const schema = schemaOf(collection);
  const isSound = quickCheckFor(schema);
  const names = [...Object.keys(schema.shape), 'unknown', 'constructor'];
  const nearMisses = [undefined, null, '', ' ', '2027-02-30', '2027-01-06', -1, 1, 1.5, true, []];
  const spoiled = fc
    .tuple(
      fc.constantFrom({}, ...recordsOf(diary, collection).slice(0, 5)),
      fc.constantFrom(...names),
      fc.oneof(fc.constantFrom(...nearMisses, 'x'.repeat(1001)), fc.jsonValue()),
    )
    .map(([record, name, value]) => fromJson({ ...record, [name]: value }));
  fc.assert(
    fc.property(fc.oneof({ arbitrary: spoiled, weight: 9 }, fc.jsonValue()), (value) => {
      // Twice, since the check remembers what it has seen.
      if (isSound(value) || isSound(value)) expect(schema.safeParse(value).data).toEqual(value);
    }),
    { seed: 1, numRuns: 400 },
  );
});
