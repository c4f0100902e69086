// Keeps budgets and schedules true to a clock that has jumped. docs/numbers.md gives the rules.
//
// A diary with dates in the future means that the clock is behind, or that it used to be ahead.
// Either way the latest edit must apply now, so its date is moved to now. Until it is
// clear which happened, `settings.clockDoubt` and each schedule's first dates can undo that.
import { pastSchedulesOf } from '../medications/doses';
import {
  boundariesOf,
  type Boundary,
  forgotten,
  inOrder,
  noneInFuture,
  remembered,
  restored,
  withBoundaries,
  wordingOverOpenDoses,
} from '../medications/scheduleDates';
import type { Edit } from '../records/edits';
import type { ClockDoubt, Diary } from '../records/records';
import { replacementEdits } from '../records/replacement';
import { defaultBudgetsUpTo } from '../spoons/spoons';
import { dateThatClockTrails, isBeyondTravel } from './clockEvidence';
import { dateAt, type DateKey, DAY, momentOf, shiftDate } from './days';

/** A doubted clock that is seen running this long afterwards was right. */
const BELIEVED_AFTER = 90 * DAY;
/** One that is first seen later than this has jumped, and so was behind. */
const JUMPED_AFTER = 180 * DAY;

export interface ClockReading {
  now: number;
  /** The diary's day. */
  today: DateKey;
  /** Every month that holds records of the past, loaded or not. */
  months: readonly string[];
}

function withSchedulesMoved(diary: Diary, move: (boundaries: Boundary[]) => Boundary[]): Diary {
  const moved = diary.medications.flatMap((medication) =>
    move(boundariesOf([...pastSchedulesOf(diary, medication), medication])),
  );
  return {
    ...diary,
    medications: diary.medications.map((medication) => withBoundaries(medication, moved)),
    pastSchedules: diary.pastSchedules.map((schedule) => withBoundaries(schedule, moved)),
  };
}

const withDoubt = (diary: Diary, clockDoubt: ClockDoubt | undefined): Diary => ({
  ...diary,
  settings: { ...diary.settings, clockDoubt },
});

/** The budgets from before the doubt come back, and one chosen since applies from today. */
function budgetsRestored(diary: Diary, doubt: ClockDoubt, today: DateKey): Diary {
  const { defaultBudget, pastDefaultBudgets } = doubt;
  const yesterday = shiftDate(today, -1);
  const needsEnd =
    defaultBudget !== diary.settings.defaultBudget &&
    pastDefaultBudgets.every(({ until }) => until < yesterday);
  const ended = needsEnd ? [{ until: yesterday, budget: defaultBudget }] : [];
  return { ...diary, pastDefaultBudgets: [...pastDefaultBudgets, ...ended] };
}

function withDoubtSettled(diary: Diary, { now, today }: ClockReading): Diary {
  const doubt = diary.settings.clockDoubt;
  if (!doubt) return diary;
  const elapsed = now - doubt.noticedAt;
  const behindBy = momentOf(doubt.lastDate, '00:00') - doubt.noticedAt;
  // A day short of it allows for travel.
  if (elapsed >= Math.min(behindBy - DAY, JUMPED_AFTER)) {
    const corrected = withSchedulesMoved(budgetsRestored(diary, doubt, today), (boundaries) =>
      restored(boundaries, now, doubt.noticedAt),
    );
    return withDoubt(corrected, undefined);
  }
  if (elapsed < Math.min(behindBy / 2, BELIEVED_AFTER)) return diary;
  return withDoubt(withSchedulesMoved(diary, forgotten), undefined);
}

/** Opens a doubt, or widens it if the clock has gone further back. */
function withDoubtNoted(diary: Diary, { now, months }: ClockReading): Diary {
  const open = diary.settings.clockDoubt;
  if (open && open.noticedAt <= now) return diary;
  const lastDate = open?.lastDate ?? dateThatClockTrails(diary, months, dateAt(now));
  if (!lastDate) return diary;
  const noted = withSchedulesMoved(diary, (boundaries) =>
    remembered(boundaries, now, open?.noticedAt ?? Infinity),
  );
  return withDoubt(noted, {
    lastDate,
    defaultBudget: diary.settings.defaultBudget,
    pastDefaultBudgets: [...diary.pastDefaultBudgets],
    ...open,
    noticedAt: now,
  });
}

function withLatestBudgetApplied(diary: Diary, { now, today }: ClockReading): Diary {
  const isWaiting = diary.pastDefaultBudgets.some(({ until }) =>
    isBeyondTravel(shiftDate(until, 1), dateAt(now)),
  );
  if (!isWaiting) return diary;
  return { ...diary, pastDefaultBudgets: defaultBudgetsUpTo(diary, shiftDate(today, -1)) };
}

function repaired(diary: Diary, reading: ClockReading): Diary {
  const { now } = reading;
  const settled = withDoubtSettled(diary, reading);
  const wasInDoubt = settled.settings.clockDoubt !== undefined;
  const noted = withLatestBudgetApplied(withDoubtNoted(settled, reading), reading);
  return withSchedulesMoved(noted, (boundaries) => {
    // A change made in doubt is known by its date, so it may not reach back before the doubt.
    const reworded = wasInDoubt ? boundaries : wordingOverOpenDoses(boundaries, now);
    return inOrder(noneInFuture(reworded, now), now);
  });
}

/**
 * The edits that bring the diary in line with the clock: none, if the clock has never jumped.
 * Those of `thenEdit` follow, worked out from the repaired diary.
 */
export function clockRepairEdits(
  diary: Diary,
  reading: ClockReading,
  thenEdit: (repairedDiary: Diary) => readonly Edit[] = () => [],
): Edit[] {
  // Stamps hold whole seconds.
  const after = repaired(diary, { ...reading, now: reading.now - (reading.now % 1000) });
  const lists = ['pastDefaultBudgets', 'medications', 'pastSchedules'] as const;
  const repairs = [
    ...replacementEdits('settings', [diary.settings], [after.settings]),
    ...lists.flatMap((list) => replacementEdits(list, diary[list], after[list])),
  ];
  return [...repairs.map((edit) => ({ ...edit, isUpkeep: true })), ...thenEdit(after)];
}
