// Says which records were lost to damage.
import { distinct, groupBy } from '../domain/lists';
import { factsOf, isCollection } from '../domain/records/collections';
import { touches } from '../domain/records/gaps';
import type { Gap } from '../domain/records/records';
import { monthText } from '../domain/time/dateText';
import type { DateRange } from '../domain/time/days';
import { listText } from './words';

const MOST_MONTHS_NAMED = 6;
const MOST_MONTHS_IN_NOTICE = 3;

const monthsOf = (gaps: readonly Gap[]): string[] =>
  distinct(gaps.flatMap(({ month }) => month ?? [])).sort();

/** `November and December 2026` */
function monthsText(months: readonly string[]): string {
  const first = months[0];
  const last = months.at(-1);
  if (first && last && months.length > MOST_MONTHS_NAMED) {
    return `${months.length} months between ${monthText(first)} and ${monthText(last)}`;
  }
  return listText(
    months.map((month, index) => {
      const sharesYearWithNext = months[index + 1]?.startsWith(month.slice(0, 4));
      return sharesYearWithNext ? monthText(month).replace(/ \d+$/, '') : monthText(month);
    }),
  );
}

const kindOf = ({ collection }: Gap): string =>
  isCollection(collection) ? factsOf(collection).name : 'other records';

/** A noun phrase: `doses from November and December 2026, and medications`. */
export function lostRecordsText(gaps: readonly Gap[]): string {
  const kinds = [...groupBy(gaps, kindOf)].map(([kind, lost]) =>
    lost.every(({ month }) => month) ? `${kind} from ${monthsText(monthsOf(lost))}` : kind,
  );
  if (kinds.length < 2) return kinds.join('');
  return `${kinds.slice(0, -1).join(', ')}, and ${kinds.at(-1)}`;
}

const feedsFigures = ({ collection }: Gap): boolean =>
  !isCollection(collection) || factsOf(collection).feedsFigures;

/** What to say beside figures over a range in which records were lost, if any were. */
export function gapNotice(gaps: readonly Gap[], range: DateRange): string | null {
  const relevant = gaps.filter((gap) => feedsFigures(gap) && touches(gap, range));
  if (!relevant.length) return null;
  const months = monthsOf(relevant);
  const named = relevant.every(({ month }) => month) && months.length <= MOST_MONTHS_IN_NOTICE;
  const which = named ? ` from ${monthsText(months)}` : '';
  return `Some records${which} could not be read, so these figures may be incomplete.`;
}
