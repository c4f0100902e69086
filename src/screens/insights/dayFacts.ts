import { topActivities } from '../../domain/insights/energy';
import type { Day } from '../../domain/insights/period';
import type { Diary } from '../../domain/records/records';
import { NOT_LOGGED } from '../../wording/coverage';

export const spoonsUsedText = ({ used, budget }: Day): string =>
  used === null ? `Spoons ${NOT_LOGGED}` : `${used} of ${budget} spoons used`;

export const activitiesText = (diary: Diary, { activities }: Day): string =>
  topActivities(diary, activities)
    .map(({ name, times }) => (times > 1 ? `${name} ×${times}` : name))
    .join(', ');
