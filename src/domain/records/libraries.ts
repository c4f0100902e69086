import * as z from 'zod/mini';

import { InputError } from '../inputError';
import { distinct, groupBy, groupingOnce } from '../lists';
import { foldName } from '../time/typed';
import { CATEGORIES } from './builtIns';
import { checked, whole } from './fields';
import { type ActivityType, BPM, scale, type SymptomType } from './records';

export const FAVOURITES_LIMIT = 6;
/** Stands for a name that was lost with a damaged library. */
export const UNNAMED = 'Unnamed';

export function hasRoomForFavourite(types: readonly ActivityType[], { id }: ActivityType): boolean {
  const others = types.filter((other) => other.favourite && !other.hidden && other.id !== id);
  return others.length < FAVOURITES_LIMIT;
}

const groupedById = groupingOnce((type: { id: string }) => type.id);

/** Each list is indexed once, so every row of a long list can ask. */
export function nameFinder(types: readonly { id: string; name: string }[]): (id: string) => string {
  const byId = groupedById(types);
  return (id) => byId.get(id)?.at(-1)?.name ?? UNNAMED;
}

export function byCategory(types: readonly ActivityType[]): [string, ActivityType[]][] {
  const groups = groupBy(types, (type) => type.category || 'Other');
  return distinct([...CATEGORIES, ...groups.keys()]).flatMap((category) => {
    const group = groups.get(category);
    return group ? [[category, group]] : [];
  });
}

/** Every word must appear in the name, in any order, whatever its case or accents. */
export function searchActivities(types: readonly ActivityType[], search: string): ActivityType[] {
  const words = search.split(/\s+/).map(foldName).filter(Boolean);
  return types.filter((type) => words.every((word) => foldName(type.name).includes(word)));
}

export function requireUnusedName(
  types: readonly { id: string; name: string; hidden: boolean }[],
  type: { id: string; name: string },
): void {
  if (types.some((other) => other.id === type.id && other.name === type.name)) return;
  const twin = types.find(
    (other) => other.id !== type.id && foldName(other.name) === foldName(type.name),
  );
  if (twin) {
    const where = twin.hidden ? 'in the library, hidden' : 'in the library';
    throw new InputError({ name: `“${twin.name}” is already ${where}.` });
  }
}

export const higherIsBetter = (type: SymptomType): boolean =>
  type.key ? type.key === 'mood' || type.key === 'sleepQuality' : (type.higherIsBetter ?? false);

export const scaleEnds = (better: boolean): string =>
  better ? '0 is the worst, 10 is the best' : '0 is none, 10 is the worst';

export const ratingText = (type: SymptomType | undefined, value: number): string =>
  type?.kind === 'bpm' || value > 10 ? `${value} bpm` : `${value}`;

const ratingSchemas = {
  scale: z.object({ value: scale }),
  bpm: z.object({ value: whole(BPM.min, BPM.max) }),
};

export function requireRating(type: SymptomType, value: number): void {
  checked(ratingSchemas[type.kind], { value });
}
