import { groupingOnce } from '../lists';
import type { SymptomEntry } from '../records/records';

const byType = groupingOnce((entry: SymptomEntry) => entry.typeId);

/** A day's entries for one symptom. */
export const readingsOn = (
  day: { symptoms: readonly SymptomEntry[] },
  typeId: string,
): readonly SymptomEntry[] => byType(day.symptoms).get(typeId) ?? [];
