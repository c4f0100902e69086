import { type FieldErrors, InputError } from '../domain/inputError';
import { sinceDiaryStart } from '../domain/insights/diaryStart';
import type { Period } from '../domain/insights/period';
import type { Dose } from '../domain/medications/doses';
import { fits, tooLong } from '../domain/records/fields';
import { PASSAGE_LIMIT, type ReportChoices } from '../domain/records/settings';
import { type Clock, type DateKey, type DateRange, lengthOf } from '../domain/time/days';
import type { Paper } from '../files/types';

const LONGEST_RANGE = 366;
const NAME_LIMIT = 60;
const LETTER_COUNTRIES = 'US CA MX PH CL CO CR GT NI PA PR SV VE BZ DO'.split(' ');

export interface ReportRequest extends ReportChoices {
  range: DateRange;
  /** The keys of the journal entries and notes to print. See privateWriting.ts. */
  ticked: readonly string[];
}

export interface ReportSetting {
  now: number;
  timeText: (clock: Clock) => string;
  paper: Paper;
  /** In points. */
  margin: number;
  /** Months that hold entries, loaded or not. They tell whether the diary began earlier. */
  storedMonths?: readonly string[];
}

/** What each part of the document is made from. */
export interface Report extends ReportSetting {
  request: ReportRequest;
  period: Period;
  /** The date of the diary's first entry, if it is within the period. */
  diaryStart: DateKey | null;
  doses: Dose[];
  shows(section: ReportChoices['sections'][number]): boolean;
}

/** Days before the diary began were not missed, and had no budget. */
export const periodKept = ({ period, diaryStart }: Report): Period =>
  sinceDiaryStart(period, diaryStart);

/** The finding draws on spoons and on fatigue, so unticking either leaves it out. */
export const showsOverBudget = (sections: ReportChoices['sections']): boolean =>
  sections.includes('budget') && sections.includes('symptoms');

/** Days still to come would read as days not logged. */
export const rangeSoFar = ({ from, to }: DateRange, today: DateKey): DateRange => ({
  from,
  to: from <= today && to > today ? today : to,
});

export function requireRangeInOrder({ from, to }: DateRange): void {
  if (to < from) throw new InputError({ to: 'The end date is before the start date.' });
}

export function requireReportRange(range: DateRange): void {
  requireRangeInOrder(range);
  const days = lengthOf(range);
  if (days > LONGEST_RANGE) {
    throw new InputError({
      to: `A report covers up to ${LONGEST_RANGE} days. This range has ${days}.`,
    });
  }
}

export const passagesFor = (
  reader: ReportChoices['reader'],
): ('whatHelps' | 'duringCrash' | 'toDiscuss')[] =>
  reader === 'family' ? ['whatHelps', 'duringCrash'] : ['toDiscuss'];

/** Typed text that this reader's page has no room for. */
export function overlongText(choices: ReportChoices): FieldErrors {
  const passages = passagesFor(choices.reader);
  const limits = [
    ['name', NAME_LIMIT] as const,
    ...passages.map((key) => [key, PASSAGE_LIMIT] as const),
  ];
  return Object.fromEntries(
    limits.flatMap(([key, limit]) => (fits(choices[key], limit) ? [] : [[key, tooLong(limit)]])),
  );
}

export function requireReportable(request: ReportRequest): void {
  requireReportRange(request.range);
  const errors = overlongText(request);
  if (Object.keys(errors).length) throw new InputError(errors);
}

export const paperFor = (country: string | null): Paper =>
  LETTER_COUNTRIES.includes(country ?? '') ? 'letter' : 'a4';

const READER_NAMES = { family: 'family', clinician: 'a clinician' };

export const reportTitle = ({ reader, range }: ReportRequest): string =>
  `Diary summary for ${READER_NAMES[reader]} ${range.from} to ${range.to}`;

export const reportFileName = (request: ReportRequest): string => `${reportTitle(request)}.pdf`;
