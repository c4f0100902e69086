// The rules that a record must keep beyond its schema.
import { InputError } from '../../domain/inputError';
import { dateErrors, type Schedule, slotsOf } from '../../domain/medications/schedule';
import { requireCrashInOrder } from '../../domain/records/crashes';
import { requireRating } from '../../domain/records/libraries';
import type { Collection, Records, SymptomEntry, SymptomType } from '../../domain/records/records';
import { requireSleepInOrder } from '../../domain/records/sleep';
import { checkAt } from './faults';

function requireSoundSchedule(schedule: Schedule): void {
  const errors = dateErrors(schedule);
  const slots = new Set(slotsOf(schedule).map(({ slot }) => slot));
  if (slots.size !== schedule.times.length) errors.slots = 'Each time needs a slot of its own.';
  if (Object.keys(errors).length) throw new InputError(errors);
}

const RULES: { [C in Collection]?: (record: Records[C]) => void } = {
  crashes: requireCrashInOrder,
  sleepEntries: requireSleepInOrder,
  medications: requireSoundSchedule,
  pastSchedules: requireSoundSchedule,
};

export function requireSound<C extends Collection>(collection: C, record: Records[C]): void {
  RULES[collection]?.(record);
}

/** Ratings may come before their symptoms in a file, so each distinct one waits to be checked. */
export class RatingsSeen {
  private readonly firsts = new Map<string, { entry: SymptomEntry; number: number }>();

  note(entry: SymptomEntry, number: number): void {
    const key = `${entry.typeId}/${entry.value}`;
    if (!this.firsts.has(key)) this.firsts.set(key, { entry, number });
  }

  requireOnScale(types: Map<string, SymptomType>): void {
    for (const { entry, number } of this.firsts.values()) {
      const type = types.get(entry.typeId);
      if (type) checkAt('symptomEntries', number, () => requireRating(type, entry.value));
    }
  }
}
