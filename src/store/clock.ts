// Changes to what is kept as a history: the usual budget, and medication schedules.
import type { Edit } from '../domain/records/edits';
import type { Diary } from '../domain/records/records';
import { CLOCK_WITNESSES } from '../domain/time/clockEvidence';
import { clockRepairEdits } from '../domain/time/wrongClock';
import { change, type Moment, monthsWith, type Undo } from './diaryStore';

/** Like `change`, but any jump of the clock is allowed for first, in the same save. */
export const changeHistory = (
  edit: (diary: Diary, moment: Moment) => readonly Edit[],
): Promise<Undo> =>
  change((diary, moment) => {
    const reading = { ...moment, months: monthsWith(CLOCK_WITNESSES) };
    return clockRepairEdits(diary, reading, (repaired) => edit(repaired, moment));
  });

/** Saves nothing unless the clock has jumped. */
export const followClock = (): Promise<Undo> => changeHistory(() => []);
