import type { DateKey } from './days';

export type Tense = 'past' | 'present' | 'future';

export function tenseOf(date: DateKey, today: DateKey): Tense {
  if (date === today) return 'present';
  return date < today ? 'past' : 'future';
}
