// Crashes that share a stretch of time, and the ways to put that right.
import { distinct, withoutBlanks } from '../lists';
import { stampAt } from '../time/days';
import { triggerOf } from './crashes';
import { type Edit, put, remove } from './edits';
import type { Crash } from './records';

const startOf = (crash: Crash): number => Date.parse(crash.start);
const endOf = (crash: Crash): number => (crash.end ? Date.parse(crash.end) : Infinity);
const oldestFirst = (crashes: readonly Crash[]): Crash[] =>
  [...crashes].sort((a, b) => startOf(a) - startOf(b));

/** Oldest first. A restored diary can hold several. */
export const openCrashes = (crashes: readonly Crash[]): Crash[] =>
  oldestFirst(crashes.filter((crash) => !crash.end));

/** Ends every open crash, since nobody is out of one and still in another. */
export const endingEdits = (crashes: readonly Crash[], now: number): Edit[] =>
  openCrashes(crashes).map((crash) =>
    put('crashes', { ...crash, end: startOf(crash) > now ? crash.start : stampAt(now) }),
  );

const overlap = (a: Crash, b: Crash): boolean =>
  startOf(a) === startOf(b) || (startOf(a) < endOf(b) && startOf(b) < endOf(a));

/** Oldest first. One may start as another ends. */
export const overlapping = (crash: Crash, crashes: readonly Crash[]): Crash[] =>
  oldestFirst(crashes.filter((other) => other.id !== crash.id && overlap(crash, other)));

/** What saving this crash would overlap. An edit that leaves its times alone raises nothing. */
export function clashesOnSaving(crash: Crash, crashes: readonly Crash[]): Crash[] {
  const stored = crashes.find(({ id }) => id === crash.id);
  const isUnmoved = stored?.start === crash.start && stored.end === crash.end;
  return isUnmoved ? [] : overlapping(crash, crashes);
}

/** One crash over the whole span, at the worst severity. Further triggers go into its notes. */
export function joiningEdits(
  crash: Crash,
  others: readonly Crash[],
  activityName: (id: string) => string,
): Edit[] {
  const all = oldestFirst([...others, crash]);
  const [first = crash] = all;
  const last = all.reduce((latest, other) => (endOf(other) > endOf(latest) ? other : latest));
  const withTrigger = all.find((other) => triggerOf(other, activityName));
  const triggers = distinct(withoutBlanks(all.map((other) => triggerOf(other, activityName))));
  const notes = [
    ...distinct(withoutBlanks(all.map((other) => other.notes))),
    ...triggers.slice(1).map((trigger) => `Also suspected: ${trigger}`),
  ];
  const joined: Crash = {
    id: crash.id,
    start: first.start,
    end: last.end,
    severity: Math.max(...all.map((other) => other.severity)),
    triggerTypeId: withTrigger?.triggerTypeId,
    triggerText: withTrigger?.triggerText,
    symptomIds: distinct(all.flatMap((other) => other.symptomIds)),
    notes: notes.join('\n') || undefined,
  };
  return [put('crashes', joined), ...others.map((other) => remove('crashes', other))];
}

/** True if the others began first, and ending them as this one starts takes no time out of a crash. */
export const canFollow = (crash: Crash, others: readonly Crash[]): boolean =>
  others.every((other) => startOf(other) < startOf(crash) && endOf(other) <= endOf(crash));

export const followingEdits = (crash: Crash, others: readonly Crash[]): Edit[] => [
  put('crashes', crash),
  ...others.map((other) => put('crashes', { ...other, end: crash.start })),
];

export type OverlapAnswer = 'join' | 'follow';
