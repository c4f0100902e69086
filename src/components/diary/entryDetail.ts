import { timeText } from '../../device/clockFormat';
import { withoutBlanks } from '../../domain/lists';
import { clockIn, type Stamp } from '../../domain/time/days';

/** The line under an entry's name: its time, then whatever else it holds. */
export function entryDetail(
  stamp: Stamp,
  isUntimed: boolean | undefined,
  ...more: (string | undefined)[]
): string {
  const time = isUntimed ? 'No time given' : timeText(clockIn(stamp));
  return withoutBlanks([time, ...more]).join(' · ');
}
