import { stampText } from '../../device/clockFormat';
import { crashDays } from '../../domain/records/crashes';
import type { Crash } from '../../domain/records/records';
import type { DateKey } from '../../domain/time/days';
import { daysText } from '../../wording/units';

export const crashLengthText = (crash: Crash, today: DateKey): string =>
  crash.end ? daysText(crashDays(crash, today)) : 'Ongoing';

export const JOINING_KEEPS = 'Joining keeps the whole span, the worst severity and every note.';

export function overlapText(others: readonly Crash[]): string {
  const [first] = others;
  if (!first) return '';
  const start = stampText(first.start);
  if (others.length > 1) return `This overlaps ${others.length} crashes, the first from ${start}.`;
  return first.end
    ? `This overlaps the crash from ${start} to ${stampText(first.end)}.`
    : `A crash has been ongoing since ${start}.`;
}
