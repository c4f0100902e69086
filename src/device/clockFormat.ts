import { clockText, momentText } from '../domain/time/dateText';
import type { Clock, Stamp } from '../domain/time/days';
import { region } from './region';

let twelveHour: boolean | undefined;

export const isTwelveHour = (): boolean => (twelveHour ??= region.twelveHour());

/** A time in the phone's 12- or 24-hour form. */
export const timeText = (clock: Clock): string => clockText(clock, isTwelveHour());

export const stampText = (stamp: Stamp): string => momentText(stamp, timeText);

export function rereadClockFormat(): void {
  twelveHour = undefined;
}
