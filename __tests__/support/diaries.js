// Small diaries for rule tests.
import { readFileSync } from 'node:fs';

import { InputError } from '../../src/domain/inputError';
import { answerEdits } from '../../src/domain/medications/doseAnswers';
import { dosesIn } from '../../src/domain/medications/doses';
import { medicationEdits } from '../../src/domain/medications/medications';
import { missingBuiltIns } from '../../src/domain/records/builtIns';
import { keyOf } from '../../src/domain/records/collections';
import { freshId } from '../../src/domain/records/edits';
import { blankDiary } from '../../src/domain/records/records';
import { FIRST_RUN_SETTINGS } from '../../src/domain/records/settings';
import { withEdits } from '../../src/domain/records/withEdits';
import { EVERY_WEEKDAY, momentOf, stampAt } from '../../src/domain/time/days';

/** Settings for fast-check. The mutation tester caps the runs, and has no use for shrinking. */
export const seeded = (numRuns) => ({
  seed: 20270106,
  numRuns: Math.min(numRuns, process.env.MOST_RUNS ?? Infinity),
  endOnFailure: 'MOST_RUNS' in process.env,
});
export const SEEDED = seeded(200);
export const SAMPLE_TEXT = readFileSync('__tests__/fixtures/fortnight.json', 'utf8');
export const bytesOf = (file) =>
  new Uint8Array(Buffer.from(typeof file === 'string' ? file : JSON.stringify(file)));

/** `2027-01-06 08:00`, on the local clock. */
export const at = (text) => momentOf(text.slice(0, 10), text.slice(11));
export const stamp = (text) => stampAt(at(text));

const base = blankDiary({ ...FIRST_RUN_SETTINGS, onboarded: true });
const BUILT_INS = missingBuiltIns(base);

export const diaryWith = ({ settings, ...lists } = {}) => ({
  ...base,
  ...BUILT_INS,
  ...lists,
  settings: { ...base.settings, ...settings },
});

export const activityType = (name) => BUILT_INS.activityTypes.find((type) => type.name === name);
export const symptomType = (key) => BUILT_INS.symptomTypes.find((type) => type.key === key);

export const activity = (date, cost, name = 'Stairs') => ({
  id: freshId(),
  typeId: activityType(name).id,
  date,
  time: stamp(`${date} 12:00`),
  cost,
});
export const rating = (date, value, key = 'fatigue') => ({
  id: freshId(),
  typeId: symptomType(key).id,
  date,
  at: stamp(`${date} 12:00`),
  value,
});
export const crash = (start, end, rest) => ({
  id: freshId(),
  start: stamp(start),
  end: end && stamp(end),
  severity: 3,
  symptomIds: [],
  ...rest,
});
export const sleep = (bedtime, wake, refreshment = 5) => ({
  id: freshId(),
  bedtime: stamp(bedtime),
  wake: stamp(wake),
  refreshment,
  wakeUps: 0,
});

/** What the medication form would hold. A time's row keeps its place when the time is edited. */
export const medicationDraft = (id, times, changes, before) => ({
  id,
  name: id,
  dose: '5 mg',
  times: times.map((text, index) => ({ text, slot: before?.slots[index] ?? freshId() })),
  weekdays: EVERY_WEEKDAY,
  remindersOff: false,
  state: 'active',
  ...changes,
});

export const edited = withEdits;

/** For comparing diaries whatever the order of their records. */
export const sorted = (diary) =>
  Object.fromEntries(
    Object.entries(JSON.parse(JSON.stringify(diary))).map(([name, value]) => [
      name,
      Array.isArray(value)
        ? value.sort((a, b) => (keyOf(name, a) < keyOf(name, b) ? -1 : 1))
        : value,
    ]),
  );

/** Saves the medication form at a local time. */
export function withMedication(diary, time, times, { id = 'A', ...changes } = {}) {
  const before = diary.medications.find((medication) => medication.id === id);
  return edited(
    diary,
    medicationEdits(diary, medicationDraft(id, times, changes, before), at(time)),
  );
}

/** Answers the dose with this key, such as `A/08:00/2027-01-04`, at a local time. */
export function withAnswer(diary, time, key, answer = { status: 'taken' }) {
  const date = key.slice(-10);
  const dose = dosesIn(diary, { from: date, to: date }, at(time)).find(
    (other) => other.key === key,
  );
  return edited(diary, answerEdits(dose, answer, at(time)));
}

/** The messages by field that `action` is refused with, or null if it goes through. */
export function refusalOf(action) {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof InputError) return error.fields;
    throw error;
  }
}
