import * as fc from 'fast-check';

import { madeUpDiary } from '../../scripts/madeUpDiary';
import { factsOf } from '../../src/domain/records/collections';
import { COLLECTIONS, recordSchemas } from '../../src/domain/records/records';
import { membersIn } from '../../src/storage/backup/members';
import { readRecord, rereadRecords } from '../../src/storage/backup/readRecord';
import { parseOrUndefined } from '../../src/storage/parts';
import { SEEDED } from '../support/diaries';

async function* inPieces(text, lengths) {
  for (let start = 0, turn = 0; start < text.length; turn += 1) {
    const end = start + lengths[turn % lengths.length];
    yield text.slice(start, end);
    start = end;
  }
}

async function joinedMembers(text, lengths) {
  const entries = [];
  let items = [];
  for await (const members of membersIn(inPieces(text, lengths))) {
    for (const { key, value, continues } of members) {
      if (!continues) entries.push([key, Array.isArray(value) ? [...items, ...value] : value]);
      items = continues ? [...items, ...value] : [];
    }
  }
  return Object.fromEntries(entries);
}

const mark = fc.constantFrom(...'{}[],:"\\ \n1a');
const awkwardText = fc.string({ unit: mark, maxLength: 8 });
const value = fc.oneof(awkwardText, fc.jsonValue({ stringUnit: mark, maxDepth: 3 }));
const objectText = fc
  .tuple(
    fc.dictionary(awkwardText, fc.oneof(value, fc.array(value)), { maxKeys: 4 }),
    fc.constantFrom(0, 1),
  )
  .map(([object, indent]) => JSON.stringify(object, null, indent));
const pieceLengths = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1 });

test('members join up to what JSON.parse gives, wherever the pieces end', () =>
  fc.assert(
    fc.asyncProperty(objectText, pieceLengths, async (text, lengths) => {
      expect(await joinedMembers(text, lengths)).toEqual(JSON.parse(text));
    }),
    { ...SEEDED, numRuns: 500 },
  ));

test('text with a slip in it is refused exactly when JSON.parse refuses it', () => {
  const slip = fc.tuple(fc.nat(), fc.nat(2), fc.string({ unit: mark, maxLength: 2 }));
  return fc.assert(
    fc.asyncProperty(objectText, slip, pieceLengths, async (whole, [at, lost, added], lengths) => {
      const start = 1 + (at % whole.length);
      const text = whole.slice(0, start) + added + whole.slice(start + lost);
      const expected = parseOrUndefined(text);
      if (expected) expect(await joinedMembers(text, lengths)).toEqual(expected);
      else await expect(joinedMembers(text, lengths)).rejects.toThrow('cut off or damaged');
    }),
    { ...SEEDED, numRuns: 1500 },
  );
});

test.each(['{,"a":1}', '{"a":1,}', '{"a":1,,"b":2}', '{"a":[,1]}', '{"a":[1,]}', '{"a":[1,,2]}'])(
  'the stray comma in %s is refused',
  async (text) => {
    for (let length = 1; length <= text.length; length += 1)
      await expect(joinedMembers(text, [length])).rejects.toThrow('cut off or damaged');
  },
);

describe('the second reading, which does not check', () => {
  const monthly = COLLECTIONS.filter((collection) => factsOf(collection).storedAs === 'monthly');
  const diary = madeUpDiary({ seed: 1, days: 20, lastDay: '2027-01-05', busy: true });

  test.each(monthly)('gives the same %s as the first', (collection) => {
    const text = JSON.stringify(
      diary[collection].map((record) => ({ note: null, unknown: [1], ...record })),
    );
    expect(rereadRecords(collection, JSON.parse(text), 1)).toStrictEqual(
      JSON.parse(text).map((raw) => readRecord(collection, raw, 1)),
    );
  });

  test.each(monthly)('can rely on no field of %s being changed by its schema', (collection) => {
    for (const { def } of Object.values(recordSchemas[collection].shape)) {
      const { type } = def.type === 'optional' ? def.innerType.def : def;
      expect(['custom', 'string', 'boolean', 'literal']).toContain(type);
    }
  });
});
