import * as fc from 'fast-check';

import { madeUpDiary } from '../../scripts/madeUpDiary';
import { dosesIn } from '../../src/domain/doses';
import { backupText } from '../../src/storage/backupFormat';
import { readBackup } from '../../src/storage/readBackup';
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

test('the sample restores whole, with the built-ins that it lacks', () => {
  const [file, diary] = [sample(), readBackup(bytesOf(SAMPLE_TEXT))];
  for (const [name, records] of Object.entries(file).filter(([, value]) => Array.isArray(value))) {
    expect(diary[name].slice(0, records.length)).toMatchObject(records);
  }
  expect(diary.settings).toMatchObject(file.settings);
  expect(
    diary.activityTypes.filter(({ name }) => ['Get dressed', 'Brush teeth'].includes(name)),
  ).toHaveLength(2);
  expect(diary.symptomTypes).toHaveLength(7);
});

test('a backup reads back equal, whatever was typed', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 1, max: 70 }),
      fc.string({ unit: 'binary', maxLength: 40 }),
      (seed, days, typed) => {
        const diary = madeUpDiary({ seed, days, lastDay: '2027-01-05', changingBudget: true });
        diary.activityEntries = [
          ...diary.activityEntries,
          { ...activity('2027-01-05', 1), note: `${typed}\ufffd\u2028` },
        ];
        expect(sorted(readBackup(bytesOf(backupText(diary, NOW))))).toEqual(sorted(diary));
      },
    ),
    { ...SEEDED, numRuns: 25 },
  );
});

test('entries whose library was lost can still be backed up and restored', () => {
  const diary = diaryWith({ symptomEntries: [{ ...rating('2027-01-05', 90), typeId: 'gone' }] });
  expect(readBackup(bytesOf(backupText(diary, NOW))).symptomTypes.at(-1)).toMatchObject({
    id: 'gone',
    kind: 'bpm',
    hidden: true,
  });
});

describe('a file that was saved again restores the same', () => {
  const file = sample((own) => (own.journalEntries[0].text = 'Café 散歩 😴'));
  const text = JSON.stringify(file, null, 2);
  test.each([
    ['with a byte-order mark and CRLF', Buffer.from(`\ufeff${text.replaceAll('\n', '\r\n')}`)],
    ['with times spelled another way', Buffer.from(text.replace(/T([\d:]+)\+00:00/g, ' $1+0000'))],
    ['as UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['as big-endian UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    [
      'with null for an absent field',
      Buffer.from(text.replace('"cost": 2\n', '"cost": 2, "note": null\n')),
    ],
  ])('%s', (_, bytes) =>
    expect(readBackup(new Uint8Array(bytes))).toEqual(readBackup(bytesOf(file))),
  );
});

test.each([
  ['empty', '', 'is empty'],
  ['cut off', SAMPLE_TEXT.slice(0, 9000), 'cut off'],
  ['a PDF', '%PDF-1.7', 'not a backup'],
  ['other JSON', { format: 'other' }, 'not a backup'],
  ['newer', sample((file) => (file.version = 2)), 'newer version'],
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
  expect(() => readBackup(bytesOf(file))).toThrow(message),
);

test('letters lost to a Windows code page are refused, not restored as garbage', () => {
  const bytes = Buffer.from(SAMPLE_TEXT.replace('Sat at', 'Café at'), 'latin1');
  expect(() => readBackup(new Uint8Array(bytes))).toThrow('save it again as UTF-8');
});

test('an inactive medication with no end counts only its recorded doses', () => {
  const diary = readBackup(
    bytesOf(sample((file) => file.medications.forEach((own) => (own.active = false)))),
  );
  expect(dosesIn(diary, { from: '2026-12-01', to: '2027-01-31' }, NOW)).toHaveLength(26);
});
