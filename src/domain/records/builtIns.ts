import { foldName } from '../time/typed';
import { type Edit, put } from './edits';
import type { ActivityType, Diary, SymptomKey, SymptomType } from './records';

export const CATEGORIES = ['Rest', 'Physical', 'Thinking', 'Social and emotional', 'Sensory'];

// Each row starts with the number in its id, which must never change.
const ACTIVITIES: Record<string, [number, string, number][]> = {
  Rest: [
    [1, 'Rest', 0],
    [2, 'Nap', 0],
    [3, 'Lie in the dark', 0],
  ],
  Physical: [
    [4, 'Sit up', 1],
    [5, 'Brush teeth', 1],
    [6, 'Go to the toilet', 1],
    [7, 'Eat a meal', 1],
    [8, 'Wash at the sink or in bed', 2],
    [9, 'Get dressed', 2],
    [10, 'Stairs', 2],
    [11, 'Make a meal', 2],
    [12, 'Wash hair', 3],
    [13, 'Housework', 3],
    [14, 'Short walk', 3],
    [15, 'Food shopping', 4],
  ],
  Thinking: [
    [16, 'Messages', 1],
    [17, 'Reading', 1],
    [18, 'Paperwork', 3],
    [19, 'Driving', 3],
    [20, 'Work or study', 4],
  ],
  'Social and emotional': [
    [21, 'Short chat', 1],
    [22, 'Phone call', 2],
    [23, 'Worry or upset', 2],
    [24, 'Caring for someone', 3],
    [25, 'A visitor', 4],
    [26, 'Medical appointment', 5],
  ],
  Sensory: [
    [27, 'Music or audiobook', 1],
    [28, 'TV or screen', 1],
    [29, 'Bright light', 2],
    [30, 'Noisy place', 3],
    [31, 'Travel as a passenger', 3],
  ],
};
const FIRST_FAVOURITES = ['Rest', 'Eat a meal', 'Phone call'];

const SYMPTOMS: [number, SymptomKey, string][] = [
  [101, 'fatigue', 'Fatigue'],
  [102, 'brainFog', 'Brain fog'],
  [103, 'pain', 'Pain'],
  [104, 'pem', 'PEM'],
  [105, 'mood', 'Mood'],
  [106, 'heartRate', 'Heart rate'],
  [107, 'sleepQuality', 'Sleep quality'],
];

/** The cost that a built-in activity starts with. */
export function builtInCost(name: string): number {
  const row = Object.values(ACTIVITIES)
    .flat()
    .find(([, other]) => other === name);
  if (!row) throw new Error(`There is no built-in activity called ${name}.`);
  return row[2];
}

const ID_PREFIX = '5b00115e-d1a7-4000-8000-';
const builtInId = (number: number): string => `${ID_PREFIX}${`${number}`.padStart(12, '0')}`;

/** The built-ins that a diary lacks. An activity that the user already has by name is not added. */
export function missingBuiltIns(diary: Pick<Diary, 'activityTypes' | 'symptomTypes'>): {
  activityTypes: ActivityType[];
  symptomTypes: SymptomType[];
} {
  const taken = new Set([
    ...diary.activityTypes.flatMap((type) => [type.id, foldName(type.name)]),
    ...diary.symptomTypes.map((type) => type.id),
  ]);
  const activityTypes = Object.entries(ACTIVITIES).flatMap(([category, rows]) =>
    rows.map(([number, name, cost]) => ({
      id: builtInId(number),
      name,
      cost,
      category,
      builtIn: true,
      hidden: false,
      ...(FIRST_FAVOURITES.includes(name) && { favourite: true }),
    })),
  );
  const symptomTypes = SYMPTOMS.map(([number, key, name]): SymptomType => {
    const kind = key === 'heartRate' ? 'bpm' : 'scale';
    return { id: builtInId(number), key, name, kind, builtIn: true, hidden: false };
  });
  return {
    activityTypes: activityTypes.filter(
      (type) => !taken.has(type.id) && !taken.has(foldName(type.name)),
    ),
    symptomTypes: symptomTypes.filter(
      (type) =>
        !taken.has(type.id) && !diary.symptomTypes.some((existing) => existing.key === type.key),
    ),
  };
}

/**
 * It was given its built-ins, and has lost none to damage. Any that it lacks gave way to an activity
 * of the same name, which may since have been renamed or deleted.
 */
export const hasOwnActivityLibrary = (diary: Pick<Diary, 'activityTypes' | 'gaps'>): boolean =>
  diary.activityTypes.some(({ id }) => id.startsWith(ID_PREFIX)) &&
  !diary.gaps.some(({ collection }) => collection === 'activityTypes');

export function builtInEdits(diary: Diary): Edit[] {
  const { activityTypes, symptomTypes } = missingBuiltIns(diary);
  return [
    ...activityTypes.map((type) => put('activityTypes', type)),
    ...symptomTypes.map((type) => put('symptomTypes', type)),
  ];
}
