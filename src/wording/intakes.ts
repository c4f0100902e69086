import type { CloseIntake } from '../domain/medications/intakes';
import { durationText } from '../domain/time/dateText';

/** `25 m`, `4 h`, `2 h 10 m` */
const spanText = (minutes: number): string => durationText(minutes).replace(/^0 h | 0 m$/, '');

export const sinceLastText = (minutes: number): string =>
  minutes < 1 ? 'Last just now' : `Last ${spanText(minutes)} ago`;

export const dayCountText = (count: number): string => `${count} in 24 hours`;

/** States the facts, and gives no advice. */
export function closeIntakeText({ minutesApart, gapMinutes }: CloseIntake, when: string): string {
  const side = minutesApart < 0 ? 'after' : 'before';
  const apart = minutesApart ? `, ${spanText(Math.abs(minutesApart))} ${side} this one` : '';
  const gap = gapMinutes ? ` The gap that you entered is ${spanText(gapMinutes)}.` : '';
  return `A dose is already logged ${when}${apart}.${gap}`;
}

export const unscheduledText = ({ extra }: { extra?: boolean } = {}): string =>
  extra ? 'Extra dose' : 'As needed';
