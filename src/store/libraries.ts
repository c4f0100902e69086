import { InputError } from '../domain/inputError';
import { type Edit, put, remove } from '../domain/records/edits';
import {
  FAVOURITES_LIMIT,
  hasRoomForFavourite,
  requireUnusedName,
} from '../domain/records/libraries';
import type { ActivityType, SymptomType } from '../domain/records/records';
import { forgettingEdits } from '../domain/spoons/planEdits';
import { nextPlannedDate, PLAN_SOURCES } from '../domain/spoons/plans';
import { weekdayDate } from '../domain/time/dateText';
import { change, diaryStore, rightNow, type Undo, withDiary } from './diaryStore';
import { withEveryMonthOf } from './everyMonth';
import { isReferredTo } from './references';

export const saveActivityType = (type: ActivityType): Promise<Undo> =>
  change(({ activityTypes }) => {
    requireUnusedName(activityTypes, type);
    if (type.favourite && !type.hidden && !hasRoomForFavourite(activityTypes, type)) {
      throw new InputError({ favourite: `Today has room for ${FAVOURITES_LIMIT} favourites.` });
    }
    return [put('activityTypes', type)];
  });

export const saveSymptomType = (type: SymptomType): Promise<Undo> =>
  change(({ symptomTypes }) => {
    requireUnusedName(symptomTypes, type);
    return [put('symptomTypes', type)];
  });

/** A favourite comes back as one only if Today has room for it. */
export const showActivityAgain = (id: string): Promise<Undo> =>
  change(({ activityTypes }) => {
    const type = activityTypes.find((other) => other.id === id);
    if (!type) return [];
    const favourite = type.favourite && hasRoomForFavourite(activityTypes, type);
    return [put('activityTypes', { ...type, hidden: false, favourite })];
  });

type Library = 'activityTypes' | 'symptomTypes';

const refusal = (reason: string): InputError =>
  new InputError({ hidden: `${reason}, so it cannot be deleted. You can hide it.` });

/** Its lapsed plans go with it. Throws if it cannot be deleted. */
async function deletionEdits(library: Library, id: string): Promise<Edit[]> {
  const type = diaryStore.getState().diary[library].find((other) => other.id === id);
  if (!type) return [];
  if (type.builtIn || (await isReferredTo(library, id))) throw refusal('Your diary refers to this');
  const removal = remove(library, type);
  if (library === 'symptomTypes') return [removal];

  const plans = await withEveryMonthOf(PLAN_SOURCES);
  const plannedFor = nextPlannedDate(plans, id, rightNow().today);
  if (plannedFor) throw refusal(`This is planned for ${weekdayDate(plannedFor)}`);
  return [removal, ...forgettingEdits(plans, id)];
}

/** Refuses as `deleteType` would, and changes nothing. */
export const requireDeletable = (library: Library, id: string): Promise<unknown> =>
  withDiary(() => deletionEdits(library, id));

export const deleteType = (library: Library, id: string): Promise<Undo> =>
  change(() => deletionEdits(library, id));
