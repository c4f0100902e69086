// The rules that a record must keep beyond its schema.
import { InputError } from '../../domain/inputError';
import { slotsOf } from '../../domain/medications/doses';
import { requireCrashInOrder } from '../../domain/records/crashes';
import { requireRating } from '../../domain/records/libraries';
import type {
  Collection,
  Medication,
  Records,
  SymptomEntry,
  SymptomType,
} from '../../domain/records/records';
import { requireSleepInOrder } from '../../domain/records/sleep';
import { checkAt } from './faults';

function requireDistinctSlots(medication: Medication): void {
  const slots = new Set(slotsOf(medication).map(({ slot }) => slot));
  if (slots.size !== medication.times.length)
    throw new InputError({ slots: 'Each time needs a slot of its own.' });
}

const RULES: { [C in Collection]?: (record: Records[C]) => void } = {
  crashes: requireCrashInOrder,
  sleepEntries: requireSleepInOrder,
  medications: requireDistinctSlots,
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
