// Moves the dates of one medication's changes. The order in which they were made never moves.
import type { Medication, PastSchedule } from '../records/records';
import { TRAVEL_DAYS } from '../time/clockEvidence';
import { DAY, type Stamp, stampAt } from '../time/days';
import { LAPSES_AFTER, timingOf } from './schedule';

type Dated = Medication | PastSchedule;

/** The start or the end of a schedule. */
export interface Boundary {
  schedule: Dated;
  field: 'since' | 'until';
  at: Stamp;
  /** Where it was first dated, while the clock is in doubt. */
  was?: Stamp;
}

const momentAt = ({ at }: Boundary): number => Date.parse(at);

export const boundariesOf = (schedules: readonly Dated[]): Boundary[] =>
  schedules.flatMap((schedule): Boundary[] => {
    const { since, sinceWas, until, untilWas } = schedule;
    const start: Boundary = { schedule, field: 'since', at: since, was: sinceWas };
    return until ? [start, { schedule, field: 'until', at: until, was: untilWas }] : [start];
  });

/** The same object if none of its dates has moved. */
export function withBoundaries<S extends Dated>(schedule: S, boundaries: readonly Boundary[]): S {
  return boundaries.reduce((result, { schedule: owner, field, at, was }) => {
    const isSame = schedule[field] === at && schedule[`${field}Was`] === was;
    return owner !== schedule || isSame ? result : { ...result, [field]: at, [`${field}Was`]: was };
  }, schedule);
}

/** Remembers the dates that the clock has not reached, but for those of changes made in doubt. */
export const remembered = (boundaries: Boundary[], now: number, doubtedSince: number): Boundary[] =>
  boundaries.map((boundary) => {
    const isAtRisk = momentAt(boundary) >= now && momentAt(boundary) < doubtedSince;
    return isAtRisk ? { ...boundary, was: boundary.was ?? boundary.at } : boundary;
  });

export const forgotten = (boundaries: Boundary[]): Boundary[] =>
  boundaries.map((boundary) => ({ ...boundary, was: undefined }));

/** Remembered dates come back, and changes made in doubt apply from now. */
export const restored = (boundaries: Boundary[], now: number, doubtedSince: number): Boundary[] =>
  boundaries.map(({ was, ...boundary }) => ({
    ...boundary,
    at: was ?? (momentAt(boundary) >= doubtedSince ? stampAt(now) : boundary.at),
  }));

/** A change dated in the future applies from now, or from the next change if that is sooner. */
export const noneInFuture = (boundaries: Boundary[], now: number): Boundary[] =>
  boundaries.map((boundary, index) => {
    if (momentAt(boundary) <= now) return boundary;
    const next = boundaries.slice(index).find((later) => momentAt(later) <= now);
    return { ...boundary, at: next?.at ?? stampAt(now) };
  });

// One that was entered while paused or stopped has no doses.
const hasRun = (schedule: Dated): boolean =>
  'order' in schedule || schedule.active || schedule.until !== undefined;

const isRewording = (before: Dated, after: Dated): boolean =>
  hasRun(after) && timingOf(before) === timingOf(after);

/**
 * A future change of only the name or dose was made some time before now, so it reaches back over
 * the doses that are still open. That adds and removes none. A handover does this by itself.
 */
export function wordingOverOpenDoses(boundaries: Boundary[], now: number): Boundary[] {
  const result = [...boundaries];
  boundaries.forEach((start, index) => {
    const earlierStart = result[index - 2];
    const end = result[index - 1];
    if (!earlierStart || end?.field !== 'until' || end.at !== start.at) return;
    if (momentAt(start) <= now || start.schedule.handover) return;
    if (!isRewording(end.schedule, start.schedule)) return;
    const earliest = Math.max(momentAt(earlierStart), now - LAPSES_AFTER);
    if (boundaries.slice(index).some((later) => momentAt(later) < earliest)) return;
    result[index - 1] = { ...end, at: stampAt(earliest) };
    result[index] = { ...start, at: stampAt(earliest) };
  });
  return result;
}

/**
 * A change dated before the one that it followed was made on a clock that was behind. Its true
 * time is lost, so it takes the latest that it can have had, which removes no dose.
 */
export function inOrder(boundaries: Boundary[], now: number): Boundary[] {
  const dateAfter = (previous: Boundary, boundary: Boundary, index: number): Stamp => {
    const behindBy = momentAt(previous) - momentAt(boundary);
    if (behindBy <= 0) return boundary.at;
    const isSameChange = boundaries[index - 1]?.at === boundary.at;
    if (isSameChange || behindBy <= TRAVEL_DAYS * DAY) return previous.at;
    const next = boundaries.slice(index).find((later) => momentAt(later) >= momentAt(previous));
    return next?.at ?? stampAt(now);
  };
  const ordered: Boundary[] = [];
  boundaries.forEach((boundary, index) => {
    const previous = ordered.at(-1);
    ordered.push(previous ? { ...boundary, at: dateAfter(previous, boundary, index) } : boundary);
  });
  return ordered;
}
