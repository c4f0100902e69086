import type { Extent } from '../domain/records/extent';
import { rangeText } from '../domain/time/dateText';
import { counted } from './words';

export function extentText({ entries, range }: Extent): string {
  if (!entries) return 'no entries';
  const count = counted(entries, 'entry', 'entries');
  return range ? `${count}, ${rangeText(range)}` : count;
}
