import { idsInUse } from '../domain/references';
import { storage } from './diaryStore';

const REFERRERS = {
  activityTypes: ['activityEntries', 'plans', 'crashes'],
  symptomTypes: ['symptomEntries', 'crashes'],
  medications: ['doseEvents'],
} as const;

/** Looks through every month. One that cannot be read might refer to it, so that counts too. */
export async function isReferredTo(
  collection: keyof typeof REFERRERS,
  id: string,
): Promise<boolean> {
  const stored = await storage().readAll([...REFERRERS[collection], 'gaps']);
  const unsure = stored.gaps.some((gap) =>
    REFERRERS[collection].some((name) => name === gap.collection),
  );
  return unsure || idsInUse(stored, collection).includes(id);
}
