import type { Clock } from '../domain/days';
import { clockText } from '../domain/words';
import { region } from './region';

let twelveHour: boolean | undefined;

/** A time in the phone's 12- or 24-hour form. */
export const timeText = (clock: Clock): string =>
  clockText(clock, (twelveHour ??= region.twelveHour()));

export function rereadClockFormat(): void {
  twelveHour = undefined;
}
