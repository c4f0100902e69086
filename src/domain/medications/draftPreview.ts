// What saving the medication form would lead to. Nothing here is saved.
import { InputError } from '../inputError';
import { dateAt, type DateKey, DAY, MINUTE, rangeAround, shiftDate } from '../time/days';
import { type Dose, type DoseDiary, dosesIn, isOpen } from './doses';
import { intakeTime } from './intakes';
import { diaryOfOne, type MedicationDraft, savedAlone } from './medications';
import { daysApart, type Schedule } from './schedule';

/** A gap is unusual below this share of the even one. Several times a day are seldom even. */
const USUAL_SHARE = { onceADay: 0.75, severalADay: 0.5 };

/** Null if the draft would be refused for more than a blank name. */
function ifSaved(diary: DoseDiary, draft: MedicationDraft, now: number): DoseDiary | null {
  try {
    return savedAlone(diary, { ...draft, name: draft.name.trim() || '?' }, now);
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

/** Looks a round of the schedule at a time, since the form asks on each keystroke. */
export function openDoses(alone: DoseDiary, count: number, now: number): Dose[] {
  const [medication] = alone.medications;
  if (!medication) return [];
  const { cycle, firstDate = '' } = medication;
  const round = Math.max(7, cycle ? cycle.on + cycle.off : 0);
  const openFrom = (date: DateKey, days: number): Dose[] =>
    dosesIn(alone, rangeAround(date, 0, days - 1), now).filter(isOpen);
  const doses = openFrom(shiftDate(dateAt(now), -1), 4);
  const later = shiftDate(dateAt(now), 3);
  const start = firstDate > later ? firstDate : later;
  for (let rounds = 0; rounds < count && doses.length < count; rounds += 1)
    doses.push(...openFrom(shiftDate(start, rounds * round), round));
  return doses.slice(0, count);
}

/**
 * The first `count` doses that would have no answer, including any that is due now. Null while
 * the schedule has a fault; the name may still be blank.
 */
export function nextDosesIfSaved(
  diary: DoseDiary,
  draft: MedicationDraft,
  now: number,
  count = 3,
): Dose[] | null {
  const saved = ifSaved(diary, draft, now);
  return saved && openDoses(saved, count, now);
}

function leastUsualGap(schedule: Schedule, taken: Dose, next: Dose): number {
  const timesADay = schedule.times.length;
  const daysOff = taken.date === next.date ? 0 : daysApart(schedule) - 1;
  if (timesADay === 1) return daysApart(schedule) * DAY * USUAL_SHARE.onceADay;
  return (daysOff + USUAL_SHARE.severalADay / timesADay) * DAY;
}

export interface SoonAfterTaken {
  taken: Dose;
  takenAt: number;
  next: Dose;
}

function latestTaken(
  alone: DoseDiary,
  days: number,
  now: number,
): Omit<SoonAfterTaken, 'next'> | undefined {
  return dosesIn(alone, rangeAround(dateAt(now), days, 1), now)
    .flatMap((taken) =>
      taken.event?.status === 'taken'
        ? [{ taken, takenAt: Date.parse(intakeTime(taken.event)) }]
        : [],
    )
    .sort((a, b) => a.takenAt - b.takenAt)
    .at(-1);
}

/**
 * Set when saving would put a dose unusually soon after one that was taken, so that the form can
 * ask. An edit that neither brings a dose forward nor spaces them out is never asked about.
 */
export function soonAfterTaken(
  diary: DoseDiary,
  draft: MedicationDraft,
  now: number,
): SoonAfterTaken | null {
  const before = diaryOfOne(diary, draft.id);
  const after = ifSaved(diary, draft, now);
  const [old] = before.medications;
  const [saved] = after?.medications ?? [];
  if (!old || !after || !saved) return null;

  const upcomingIn = (alone: DoseDiary): Dose | undefined =>
    openDoses(alone, old.times.length + 1, now).find(({ dueAt }) => dueAt >= now);
  const next = upcomingIn(after);
  if (!next) return null;
  const isSooner = next.dueAt < (upcomingIn(before)?.dueAt ?? Infinity);
  const isSparser = saved.times.length < old.times.length || daysApart(saved) > daysApart(old);
  if (!isSooner && !isSparser) return null;

  const latest = latestTaken(after, daysApart(saved) + 1, now);
  if (!latest) return null;
  const least = Math.max(
    leastUsualGap(saved, latest.taken, next),
    (saved.gapMinutes ?? 0) * MINUTE,
  );
  return next.dueAt - latest.takenAt < least ? { ...latest, next } : null;
}
