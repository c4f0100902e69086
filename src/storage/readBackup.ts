// Checks a backup file whole, and fills in what the format lets it leave out.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { missingBuiltIns } from '../domain/builtIns';
import { keyOf } from '../domain/collections';
import { requireCrashInOrder } from '../domain/crashes';
import { clockIn, dateIn, momentOf } from '../domain/days';
import { schedulesOf, slotsOf } from '../domain/doses';
import { checked } from '../domain/fields';
import { InputError } from '../domain/inputError';
import { requireRating } from '../domain/libraries';
import { indexById } from '../domain/lists';
import {
  blankDiary,
  type Collection,
  type Diary,
  type DoseEvent,
  LIST_COLLECTIONS,
  type Records,
  schemaOf,
} from '../domain/records';
import { danglingIds, REFERRED_TO } from '../domain/wholeReferences';
import { requireSleepInOrder } from '../domain/sleep';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import { parseOrUndefined } from './parts';

const SIZE_LIMIT = 100 * 1024 * 1024;
const MAY_BE_ABSENT: Collection[] = [
  'pastDefaultBudgets',
  'plans',
  'pastSchedules',
  'reminderPresses',
  'journalDrafts',
  'gaps',
];

const STAMP_FIELDS = new Set([
  'at',
  'time',
  'start',
  'end',
  'bedtime',
  'wake',
  'since',
  'until',
  'scheduledAt',
  'actedAt',
  'snoozeUntil',
  'createdAt',
  'disclaimerAcceptedAt',
  'backupPreparedAt',
]);

/** Other tools write a space for the T, or an offset without its colon. */
const inOneSpelling = (stamp: string): string =>
  stamp.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

type Fields = Record<string, unknown>;

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function refuse(file: string): never {
  throw new InputError({ file });
}

export function requireBackupSize(bytes: number): void {
  if (bytes > SIZE_LIMIT)
    refuse('This file is over 100 MB, which is too large for a diary backup.');
}

function parseFile(bytes: Uint8Array): Fields {
  const text = legacyHookDecode(bytes, 'utf-8');
  const file = parseOrUndefined(text);
  if (file === undefined) {
    if (!text.trim()) refuse('This file is empty.');
    if (text.trimStart().startsWith('{') || text.includes(`"${BACKUP_FORMAT}"`)) {
      refuse('This file is cut off or damaged: it is not complete, valid JSON.');
    }
  }
  if (!isObject(file) || file.format !== BACKUP_FORMAT)
    refuse('This file is not a backup from this app.');
  if (typeof file.version === 'number' && file.version > BACKUP_VERSION) {
    refuse('This backup comes from a newer version of the app. Update the app, then try again.');
  }
  if (file.version !== BACKUP_VERSION)
    refuse('This backup has no version number that the app knows.');
  if (text.includes('\ufffd')) {
    refuse(
      'Some letters in this file cannot be read. Use the original, or save it again as UTF-8.',
    );
  }
  return file;
}

/** Says where in the file a check failed. */
function at<T>(place: () => string, check: () => T): T {
  try {
    return check();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    const [field, message] = Object.entries(error.fields)[0] ?? [];
    return refuse(
      `This backup has a fault in ${place()}${field ? `, field “${field}”` : ''}. ${message}`,
    );
  }
}

function eachRecord<T>(
  collection: Collection,
  records: readonly T[],
  check: (record: T) => void,
): void {
  let number = 0;
  at(
    () => `“${collection}”, record ${number}`,
    () => {
      for (const record of records) {
        number += 1;
        check(record);
      }
    },
  );
}

function readRecord<C extends Collection>(collection: C, raw: unknown): Records[C] {
  if (isObject(raw)) {
    for (const field in raw) {
      const value = raw[field];
      if (value === null) delete raw[field];
      else if (STAMP_FIELDS.has(field) && typeof value === 'string')
        raw[field] = inOneSpelling(value);
    }
    if (collection === 'symptomEntries' && typeof raw.at === 'string') raw.date ??= dateIn(raw.at);
  }
  return checked(schemaOf(collection), raw);
}

function readList<C extends Collection>(collection: C, raw: unknown): Records[C][] {
  if (raw === undefined && MAY_BE_ABSENT.includes(collection)) return [];
  if (!Array.isArray(raw)) refuse(`This backup has no “${collection}” list.`);
  const records = new Map<string, Records[C]>();
  eachRecord(collection, raw, (item: unknown) => {
    const record = readRecord(collection, item);
    const key = keyOf(collection, record);
    if (records.has(key)) throw new InputError({ '': `${key} appears twice.` });
    records.set(key, record);
  });
  return [...records.values()];
}

function checkAcrossRecords(diary: Diary): void {
  for (const collection of REFERRED_TO) {
    const [id] = danglingIds(diary, collection);
    if (id) refuse(`This backup refers to ${id}, which is missing from its “${collection}”.`);
  }
  const types = indexById(diary.symptomTypes);
  eachRecord('symptomEntries', diary.symptomEntries, ({ typeId, value }) => {
    const type = types.get(typeId);
    if (type) requireRating(type, value);
  });
  eachRecord('crashes', diary.crashes, requireCrashInOrder);
  eachRecord('sleepEntries', diary.sleepEntries, requireSleepInOrder);
  eachRecord('medications', diary.medications, (medication) => {
    if (new Set(slotsOf(medication).map(({ slot }) => slot)).size === medication.times.length)
      return;
    throw new InputError({ slots: 'Each time needs a slot of its own.' });
  });
}

/** An event with no slot belongs to the clock time written in it. */
function withSlots(diary: Diary): DoseEvent[] {
  const slotsById = new Map(
    diary.medications.map((own) => [own.id, [own, ...schedulesOf(diary, own)].flatMap(slotsOf)]),
  );
  return diary.doseEvents.map((event) => {
    if (event.slot || event.asNeeded) return event;
    const slots = slotsById.get(event.medicationId) ?? [];
    if (!slots.length) return { ...event, asNeeded: true };
    const [date, clock] = [dateIn(event.scheduledAt), clockIn(event.scheduledAt)];
    const match =
      slots.find(({ time }) => time === clock) ??
      slots.find(({ time }) => momentOf(date, time) === Date.parse(event.scheduledAt));
    return { ...event, slot: match?.slot ?? clock };
  });
}

/** The diary in a backup file, or an InputError that names what is wrong with it. */
export function readBackup(bytes: Uint8Array): Diary {
  const file = parseFile(bytes);
  const settings = at(
    () => '“settings”',
    () => readRecord('settings', file.settings),
  );
  const diary: Diary = {
    ...blankDiary({ ...settings, onboarded: true }),
    ...Object.fromEntries(LIST_COLLECTIONS.map((list) => [list, readList(list, file[list])])),
  };
  const added = missingBuiltIns(diary);
  diary.activityTypes = [...diary.activityTypes, ...added.activityTypes];
  diary.symptomTypes = [...diary.symptomTypes, ...added.symptomTypes];
  checkAcrossRecords(diary);
  return { ...diary, doseEvents: withSlots(diary) };
}
