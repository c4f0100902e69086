import * as fc from 'fast-check';

import { readBackup } from '../../scripts/backupFiles';
import { madeUpDiary } from '../../scripts/madeUpDiary';
import { groupBy } from '../../src/domain/lists';
import { dosesIn } from '../../src/domain/medications/doses';
import { COLLECTIONS, recordsOf } from '../../src/domain/records/records';
import { batchesOf } from '../../src/storage/backup/batches';
import { checkBackup } from '../../src/storage/backup/checkBackup';
import { SIZE_LIMIT } from '../../src/storage/backup/format';
import { writeBackup } from '../../src/storage/backup/writeBackup';
import { shardOf } from '../../src/storage/documents';
import { CURRENT_FORMAT, MIGRATIONS } from '../../src/storage/migrations';
import {
  activity,
  bytesOf,
  diaryWith,
  rating,
  SAMPLE_TEXT,
  SEEDED,
  sorted,
} from '../support/diaries';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const sample = (change) => {
  const file = JSON.parse(SAMPLE_TEXT);
  change?.(file);
  return file;
};

const exportedAt = '2027-01-06T12:00:00+00:00';

const sourceOf = (bytes, chunkBytes = 4096) => ({
  size: bytes.length,
  async *chunks() {
    for (let start = 0; start < bytes.length; start += chunkBytes)
      yield new Uint8Array(bytes.subarray(start, start + chunkBytes));
  },
});
const read = (bytes, chunkBytes) => readBackup(sourceOf(bytes, chunkBytes));

/** A diary in documents, as storage holds it. */
function asStored(diary) {
  const documents = COLLECTIONS.flatMap((collection) => {
    const shards = groupBy(recordsOf(diary, collection), (record) => shardOf(collection, record));
    return [...shards].map(([shard, records]) => ({ collection, shard, records }));
  });
  return { documents: () => documents, peek: async ({ records }) => ({ records, faults: [] }) };
}

async function written(diary) {
  const pieces = [];
  await writeBackup(asStored(diary), { exportedAt, append: (bytes) => pieces.push(bytes) });
  return Buffer.concat(pieces);
}

test('the sample restores whole, with the built-ins that it lacks', async () => {
  const file = sample();
  const diary = await read(bytesOf(SAMPLE_TEXT));
  for (const [name, records] of Object.entries(file).filter(([, value]) => Array.isArray(value))) {
    expect(diary[name].slice(0, records.length)).toMatchObject(records);
  }
  expect(diary.settings).toMatchObject(file.settings);
  expect(
    diary.activityTypes.filter(({ name }) => ['Get dressed', 'Brush teeth'].includes(name)),
  ).toHaveLength(2);
  expect(diary.symptomTypes).toHaveLength(7);
});

test('a backup reads back equal, whatever was typed and wherever its chunks end', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.integer({ min: 1, max: 70 }),
      fc.string({ unit: 'binary', maxLength: 40 }),
      fc.integer({ min: 3, max: 300 }),
      async (seed, days, typed, chunkBytes) => {
        const diary = madeUpDiary({ seed, days, lastDay: '2027-01-05', changingBudget: true });
        const note = `“${typed}\ufffd\u2028\ufeff\ud83d`;
        diary.activityEntries = [...diary.activityEntries, { ...activity('2027-01-05', 1), note }];
        expect(sorted(await read(await written(diary), chunkBytes))).toEqual(sorted(diary));
      },
    ),
    { ...SEEDED, numRuns: 25 },
  ));

test('a file restores the same in any order of keys and records', async () => {
  const expected = sorted(await read(bytesOf(SAMPLE_TEXT)));
  const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
  const members = Object.entries(sample()).map(([key, value]) =>
    fc.tuple(fc.constant(key), Array.isArray(value) ? shuffled(value) : fc.constant(value)),
  );
  await fc.assert(
    fc.asyncProperty(fc.tuple(...members).chain(shuffled), async (entries) => {
      expect(sorted(await read(bytesOf(Object.fromEntries(entries))))).toEqual(expected);
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

test('a file that is cut off anywhere is refused as cut off', () => {
  const bytes = bytesOf(sample((file) => (file.journalEntries[0].text = '散歩'.repeat(2000))));
  return fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: bytes.length - 1 }), (length) =>
      expect(read(bytes.subarray(0, length))).rejects.toThrow('cut off'),
    ),
    { ...SEEDED, numRuns: 60 },
  );
});

test('a backup is written as version 2', async () => {
  expect(JSON.parse(await written(diaryWith())).version).toBe(2);
});

test("a version 1 file goes through the migrations, and today's version does not", async () => {
  const step = jest.spyOn(MIGRATIONS[2], 'settings');
  step.mockImplementation((settings) => ({ ...settings, defaultBudget: 33 }));
  const budgetIn = async (version) =>
    (await read(bytesOf({ ...sample(), version }))).settings.defaultBudget;
  expect(await budgetIn(1)).toBe(33);
  expect(await budgetIn(2)).toBe(sample().settings.defaultBudget);
  step.mockRestore();
});

describe('a long diary', () => {
  const diary = madeUpDiary({ seed: 1, days: 730, lastDay: '2027-01-05', busy: true });

  test('is written a month at a time', async () => {
    const monthsInEach = [];
    const append = (bytes) => {
      const months = Buffer.from(bytes)
        .toString()
        .match(/"date":"\d{4}-\d\d/g);
      monthsInEach.push(new Set(months).size);
    };
    await writeBackup(asStored(diary), { exportedAt, append });
    expect(Math.max(...monthsInEach)).toBe(1);
  });

  test('is checked with progress shown, while timers still run, and keeps no entries', async () => {
    const source = sourceOf(await written(diary), 64 * 1024);
    let clock = 0;
    const slowed = jest.spyOn(performance, 'now').mockImplementation(() => (clock += 30));
    const shares = [];
    let ticks = 0;
    const timer = setInterval(() => (ticks += 1), 1);
    const backup = await checkBackup(source, (share) => shares.push(share));
    clearInterval(timer);
    slowed.mockRestore();
    expect(ticks).toBeGreaterThan(10);
    expect(new Set(shares).size).toBeGreaterThan(10);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
    expect(backup.smallCollections.symptomEntries).toEqual([]);
  });

  test('is handed to storage in batches of at most 2,000 records', async () => {
    const backup = await checkBackup(sourceOf(await written(diary)));
    const sizes = [];
    for await (const { records } of batchesOf(backup)) sizes.push(records.length);
    expect(Math.max(...sizes)).toBe(2000);
  });
});

describe('the size limit', () => {
  test('lets a file of exactly the limit be read, and refuses one byte more', async () => {
    const source = sourceOf(bytesOf(SAMPLE_TEXT));
    expect((await checkBackup({ ...source, size: SIZE_LIMIT })).version).toBe(1);
    await expect(checkBackup({ ...source, size: SIZE_LIMIT + 1 })).rejects.toThrow('over 500 MB');
  });

  test('stops the writer before it passes what the reader accepts', async () => {
    const text = 'a'.repeat(SIZE_LIMIT / 50);
    const names = Array.from({ length: 51 }, (_, id) => ({ collection: 'journalEntries', id }));
    const huge = {
      documents: () => names,
      peek: async ({ id }) => ({ records: [{ id, text }], faults: [] }),
    };
    let size = 0;
    const append = (bytes) => (size += bytes.length);
    await expect(writeBackup(huge, { exportedAt, append })).rejects.toThrow('over 500 MB');
    expect(size).toBeLessThanOrEqual(SIZE_LIMIT);
  });
});

test('a record that two months both hold is written once', async () => {
  const entry = activity('2027-01-05', 1);
  const diary = diaryWith({ activityEntries: [entry, { ...entry, date: '2026-12-31' }] });
  expect((await read(await written(diary))).activityEntries).toEqual([entry]);
});

test('entries whose library was lost can still be backed up and restored', async () => {
  const diary = diaryWith({ symptomEntries: [{ ...rating('2027-01-05', 90), typeId: 'gone' }] });
  expect((await read(await written(diary))).symptomTypes.at(-1)).toMatchObject({
    id: 'gone',
    kind: 'bpm',
    hidden: true,
  });
});

describe('a file that was saved again restores the same', () => {
  const file = sample((edited) => (edited.journalEntries[0].text = 'Café 散歩 😴'));
  const text = JSON.stringify(file, null, 2);
  test.each([
    ['with a byte-order mark and CRLF', Buffer.from(`\ufeff${text.replaceAll('\n', '\r\n')}`)],
    ['with times spelled another way', Buffer.from(text.replace(/T([\d:]+)\+00:00/g, ' $1+0000'))],
    ['with blank lines around it', Buffer.from(`\n\n${text}${' \n'.repeat(500)}`)],
    ['with keys of another tool', bytesOf({ tool: [{ name: 'x' }], extra: { a: [1] }, ...file })],
    ['as UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['as big-endian UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    [
      'with null for an absent field',
      Buffer.from(text.replace('"cost": 2\n', '"cost": 2, "note": null\n')),
    ],
  ])('%s', async (_, bytes) => expect(await read(bytes, 333)).toEqual(await read(bytesOf(file))));
});

test.each([
  ['empty', '', 'is empty'],
  ['cut off', SAMPLE_TEXT.slice(0, 9000), 'cut off'],
  ['a PDF', '%PDF-1.7', 'not a backup'],
  ['other JSON', { format: 'other' }, 'not a backup'],
  ['newer', sample((file) => (file.version = CURRENT_FORMAT + 1)), 'newer version'],
  ['blank', ' \n', 'is empty'],
  ['a list', [sample()], 'not a backup'],
  ['followed by more', `${SAMPLE_TEXT}{}`, 'cut off or damaged'],
  ['unnumbered', sample((file) => delete file.version), 'no version number'],
  [
    'without settings',
    sample((file) => delete file.settings),
    'fault in “settings”. Use an object.',
  ],
  ['holding an object for a list', sample((file) => (file.plans = { a: 1 })), 'no “plans” list'],
  ['holding a list twice', SAMPLE_TEXT.replace('{', '{"goals": [],'), 'two “goals” lists'],
  ['missing a list', sample((file) => delete file.crashes), 'no “crashes” list'],
  [
    'out of range',
    sample((file) => (file.activityEntries[2].cost = 11)),
    '“activityEntries”, record 3, field “cost”. Use a whole number from 0 to 10.',
  ],
  [
    'off its scale',
    sample((file) => (file.symptomEntries[0].value = 70)),
    '“symptomEntries”, record 1, field “value”',
  ],
  [
    'without an offset',
    sample((file) => (file.crashes[0].start = '2026-12-26T19:00:00')),
    'with its offset',
  ],
  [
    'backwards',
    sample((file) => (file.crashes[0].end = '2026-12-01T00:00:00Z')),
    'cannot end before',
  ],
  ['doubled', sample((file) => file.sleepEntries.push(file.sleepEntries[0])), 'appears twice'],
  ['without an owner', sample((file) => file.medications.pop()), 'missing from its “medications”'],
])('a file that is %s is refused with its cause', (_, file, message) =>
  expect(read(bytesOf(file))).rejects.toThrow(message),
);

test('letters lost to a Windows code page are refused, not restored as garbage', () => {
  const bytes = Buffer.from(SAMPLE_TEXT.replace('Sat at', 'Café at'), 'latin1');
  return expect(read(bytes)).rejects.toThrow('save it again as UTF-8');
});

test('an inactive medication with no end counts only its recorded doses', async () => {
  const diary = await read(
    bytesOf(
      sample((file) => file.medications.forEach((medication) => (medication.active = false))),
    ),
  );
  expect(dosesIn(diary, { from: '2026-12-01', to: '2027-01-31' }, NOW)).toHaveLength(26);
});
