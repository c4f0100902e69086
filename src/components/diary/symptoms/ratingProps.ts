import type { ReactElement } from 'react';

import type { Rating } from '../../../domain/records/ratings';
import type { SymptomEntry, SymptomType } from '../../../domain/records/records';
import type { DateKey } from '../../../domain/time/days';

/** What the scale and the heart rate fields both take. */
export interface RatingProps {
  type: SymptomType;
  date: DateKey;
  /** The rating that is being corrected. */
  saved?: Rating;
  /** The latest rating on this date or in the days before it. */
  previous?: SymptomEntry;
  error?: string;
  /** One more button, after the rest. */
  children?: ReactElement;
  onSave: (rating: Rating) => Promise<unknown>;
}
