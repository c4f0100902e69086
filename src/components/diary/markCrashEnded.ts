import { openCrashes } from '../../domain/records/crashOverlaps';
import { endOpenCrashes } from '../../store/entries';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';

export function markCrashEnded(): Promise<boolean> {
  const count = openCrashes(useDiary.getState().diary.crashes).length;
  const done = count > 1 ? `${count} ongoing crashes marked ended` : 'Crash marked ended';
  return attempt(endOpenCrashes(), done);
}
