// Changes to what is kept as a history: the usual budget, and medication schedules.
import { MONTHLY_COLLECTIONS } from '../domain/clockEvidence';
import type { Edit } from '../domain/edits';
import type { Diary } from '../domain/records';
import { clockRepairEdits } from '../domain/wrongClock';
import { change, type Moment, monthsWith, type Undo } from './diaryStore';

/** Like `change`, but any jump of the clock is allowed for first, in the same save. */
export const changeHistory = (
  edit: (diary: Diary, moment: Moment) => readonly Edit[],
): Promise<Undo> =>
  change((diary, moment) => {
    const reading = { ...moment, months: monthsWith(MONTHLY_COLLECTIONS) };
    return clockRepairEdits(diary, reading, (repaired) => edit(repaired, moment));
  });

/** Saves nothing unless the clock has jumped. */
export const followClock = (): Promise<Undo> => changeHistory(() => []);
