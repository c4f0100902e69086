import { topActivities } from '../../domain/insights/energy';
import type { Day } from '../../domain/insights/period';
import type { Diary } from '../../domain/records/records';

export const activitiesText = (diary: Diary, { activities }: Day): string =>
  topActivities(diary, activities)
    .map(({ name, times }) => (times > 1 ? `${name} ×${times}` : name))
    .join(', ');
