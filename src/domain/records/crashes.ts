import { InputError } from '../inputError';
import { dateIn, type DateKey, type DateRange, lengthOf } from '../time/days';
import type { Crash } from './records';

export const SEVERITY_ENDS = '1 is the mildest, 5 is the worst';

/** The dates that a crash touches. An open one runs up to today. */
export function datesTouched(crash: Crash, today: DateKey): DateRange {
  const from = dateIn(crash.start);
  const to = crash.end ? dateIn(crash.end) : today;
  return { from, to: to < from ? from : to };
}

export const crashDays = (crash: Crash, today: DateKey): number =>
  lengthOf(datesTouched(crash, today));

export const triggerOf = (
  crash: Crash,
  activityName: (id: string) => string,
): string | undefined =>
  crash.triggerTypeId ? activityName(crash.triggerTypeId) : crash.triggerText?.trim() || undefined;

export function requireCrashInOrder(crash: Crash): void {
  if (crash.end && Date.parse(crash.end) < Date.parse(crash.start)) {
    throw new InputError({ 'end.clock': 'The crash cannot end before it starts.' });
  }
}
