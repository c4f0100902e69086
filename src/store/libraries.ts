import { put, remove } from '../domain/edits';
import { InputError } from '../domain/inputError';
import { FAVOURITES_LIMIT, requireUnusedName } from '../domain/libraries';
import type { ActivityType, SymptomType } from '../domain/records';
import { idsInUse } from '../domain/references';
import { change, storage, type Undo } from './diaryStore';

export const saveActivityType = (type: ActivityType): Promise<Undo> =>
  change(({ activityTypes }) => {
    requireUnusedName(activityTypes, type);
    const others = activityTypes.filter(
      (other) => other.favourite && !other.hidden && other.id !== type.id,
    );
    if (type.favourite && !type.hidden && others.length >= FAVOURITES_LIMIT) {
      throw new InputError({ favourite: `Today has room for ${FAVOURITES_LIMIT} favourites.` });
    }
    return [put('activityTypes', type)];
  });

export const saveSymptomType = (type: SymptomType): Promise<Undo> =>
  change(({ symptomTypes }) => {
    requireUnusedName(symptomTypes, type);
    return [put('symptomTypes', type)];
  });

const REFERRERS = {
  activityTypes: ['activityEntries', 'plans', 'crashes', 'gaps'],
  symptomTypes: ['symptomEntries', 'crashes', 'gaps'],
} as const;

/** Looks through every month. One that cannot be read might refer to the type, so that blocks too. */
export const deleteType = (collection: keyof typeof REFERRERS, id: string): Promise<Undo> =>
  change(async (diary) => {
    const type = diary[collection].find((other) => other.id === id);
    if (!type) return [];
    const stored = await storage().readAll(REFERRERS[collection]);
    const unsure = stored.gaps.some((gap) =>
      REFERRERS[collection].some((name) => name === gap.collection),
    );
    if (type.builtIn || unsure || idsInUse(stored, collection).includes(id)) {
      throw new InputError({
        hidden: 'Your diary refers to this, so it cannot be deleted. You can hide it.',
      });
    }
    return [remove(collection, type)];
  });
