import { LEAD_UP_DAYS } from '../../domain/insights/crashPattern';
import { type DateKey, rangeEnding } from '../../domain/time/days';
import { type DocumentName, documentsFor } from '../../storage/documents';

/** The range, the days leading up to it, and the ratings of the period before. */
export const documentsForInsights = (today: DateKey, days: number): DocumentName[] => [
  ...documentsFor(
    ['activityEntries', 'dayBudgets', 'sleepEntries'],
    rangeEnding(today, days + LEAD_UP_DAYS),
  ),
  ...documentsFor(['symptomEntries'], rangeEnding(today, days * 2)),
];
