import { groupBy } from '../lists';
import type { SymptomEntry } from '../records/records';

// Many figures go through the same days, so each day's entries are sorted out once.
const byType = new WeakMap<readonly SymptomEntry[], Map<string, SymptomEntry[]>>();
const NONE: readonly SymptomEntry[] = [];

/** A day's entries for one symptom. */
export function readingsOn(
  { symptoms }: { symptoms: readonly SymptomEntry[] },
  typeId: string,
): readonly SymptomEntry[] {
  let groups = byType.get(symptoms);
  if (!groups) {
    groups = groupBy(symptoms, (entry) => entry.typeId);
    byType.set(symptoms, groups);
  }
  return groups.get(typeId) ?? NONE;
}
