// Which records point at which.
import { UNNAMED } from './libraries';
import { distinct, present } from './lists';
import type { Diary } from './records';

export const REFERRED_TO = ['activityTypes', 'symptomTypes', 'medications', 'goals'] as const;
export type ReferredTo = (typeof REFERRED_TO)[number];

export function idsInUse(diary: Diary, collection: ReferredTo): string[] {
  switch (collection) {
    case 'activityTypes':
      return distinct([
        ...[...diary.activityEntries, ...diary.plans].map((entry) => entry.typeId),
        ...present(diary.crashes.map((crash) => crash.triggerTypeId)),
      ]);
    case 'symptomTypes':
      return distinct([
        ...diary.symptomEntries.map((entry) => entry.typeId),
        ...diary.crashes.flatMap((crash) => crash.symptomIds),
      ]);
    case 'medications':
      return distinct([...diary.doseEvents, ...diary.pastSchedules].map((own) => own.medicationId));
    case 'goals':
      return distinct(diary.goalProgress.map((progress) => progress.goalId));
  }
}

export function danglingIds(diary: Diary, collection: ReferredTo): string[] {
  const known = new Set(diary[collection].map(({ id }) => id));
  return idsInUse(diary, collection).filter((id) => !known.has(id));
}

/** Gives a hidden, unnamed owner to entries whose own was lost, so that they can be restored. */
export function withOwners(diary: Diary, since: string): Diary {
  const owners = <T>(collection: ReferredTo, make: (id: string) => T): T[] =>
    danglingIds(diary, collection).map(make);
  const lost = { name: UNNAMED, builtIn: false, hidden: true };
  const isBpm = (id: string): boolean =>
    diary.symptomEntries.some((entry) => entry.typeId === id && entry.value > 10);
  return {
    ...diary,
    activityTypes: [
      ...diary.activityTypes,
      ...owners('activityTypes', (id) => ({ id, ...lost, cost: 0, category: '' })),
    ],
    symptomTypes: [
      ...diary.symptomTypes,
      ...owners(
        'symptomTypes',
        (id) => ({ id, ...lost, kind: isBpm(id) ? 'bpm' : 'scale' }) as const,
      ),
    ],
    medications: [
      ...diary.medications,
      ...owners('medications', (id) => ({
        id,
        name: UNNAMED,
        dose: '',
        times: [],
        weekdays: [],
        since,
        active: false,
      })),
    ],
    goals: [
      ...diary.goals,
      ...owners(
        'goals',
        (id) =>
          ({
            id,
            title: UNNAMED,
            period: 'once',
            target: 1,
            createdAt: since,
            archived: true,
          }) as const,
      ),
    ],
  };
}
