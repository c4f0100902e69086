import { topActivities } from '../../domain/insights/energy';
import type { Day } from '../../domain/insights/period';
import type { Diary } from '../../domain/records/records';
import { NOT_LOGGED } from '../../wording/coverage';
import { usedFigure } from '../../wording/dayTotals';

export const spoonsUsedText = ({ used, isRough, budget }: Day): string =>
  used === null
    ? `Spoons ${NOT_LOGGED}`
    : `${usedFigure({ used, isRough })} of ${budget} spoons used`;

export const activitiesText = (diary: Diary, { activities }: Day): string =>
  topActivities(diary, activities)
    .map(({ name, times }) => (times > 1 ? `${name} ×${times}` : name))
    .join(', ');
