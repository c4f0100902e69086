import { InputError } from '../domain/inputError';
import { put, remove } from '../domain/records/edits';
import { FAVOURITES_LIMIT, requireUnusedName } from '../domain/records/libraries';
import type { ActivityType, SymptomType } from '../domain/records/records';
import { change, type Undo } from './diaryStore';
import { isReferredTo } from './references';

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

export const deleteType = (
  collection: 'activityTypes' | 'symptomTypes',
  id: string,
): Promise<Undo> =>
  change(async (diary) => {
    const type = diary[collection].find((other) => other.id === id);
    if (!type) return [];
    if (type.builtIn || (await isReferredTo(collection, id))) {
      throw new InputError({
        hidden: 'Your diary refers to this, so it cannot be deleted. You can hide it.',
      });
    }
    return [remove(collection, type)];
  });
