// Every current medication, with its name and dose whole.
import {
  type DoseChange,
  type MedicationCourse,
  medicationCourses,
} from '../../domain/insights/medicationChanges';
import { groupBy, sum, withoutBlanks } from '../../domain/lists';
import {
  type Adherence,
  adherenceOf,
  type AsNeededUse,
  asNeededUse,
} from '../../domain/medications/adherence';
import { doseTitle } from '../../domain/medications/doses';
import { fullDate } from '../../domain/time/dateText';
import { adherenceSentences, asNeededText } from '../../wording/adherence';
import { datedChangeText, earlierText } from '../../wording/medicationChanges';
import { progressText, scheduleText } from '../../wording/schedules';
import { counted, listText, paragraph } from '../../wording/words';
import { type Block, stacked } from '../blocks';
import { html, isolated } from '../markup';
import { noMedicationText } from '../medicationSection';
import type { Report } from '../request';
import type { Layout } from './layouts';
import { heading, heightOfRun, LIST_INDENT, table, words } from './parts';

const MOST_LISTED = 12;
const COUNT_COLUMNS = [
  { title: 'Taken', width: 38 },
  { title: 'Skipped', width: 47 },
  { title: 'No answer', width: 59 },
];
/** Of the room that the names and schedules share. The first that makes the shortest table is used. */
const NAME_SHARES = [0.36, 0.28, 0.44, 0.52, 0.6];

interface Listing extends MedicationCourse {
  adherence: Adherence;
  asNeeded: AsNeededUse | null;
  latestChange: DoseChange | undefined;
}

export interface Medications {
  /** Current ones first. */
  listings: Listing[];
  adherence: string;
}

export function medicationsOf(report: Report, changes: readonly DoseChange[]): Medications {
  const { period, doses } = report;
  const dosesOf = groupBy(doses, (dose) => dose.medicationId);
  const listings = medicationCourses(period.diary, period.range).map((course) => {
    const { id } = course.medication;
    return {
      ...course,
      adherence: adherenceOf(dosesOf.get(id) ?? []),
      asNeeded: asNeededUse(dosesOf.get(id) ?? []),
      latestChange: changes.filter(({ medicationId }) => medicationId === id).at(-1),
    };
  });
  return { listings, adherence: adherenceSentences(doses) };
}

function titleOf({ schedule, current, latestChange }: Listing): string {
  const title = doseTitle({ name: isolated(schedule.name), dose: isolated(schedule.dose) });
  return current || !latestChange ? title : `${title} (${datedChangeText(latestChange.change)})`;
}

function scheduleOf(listing: Listing, { timeText, period }: Report, layout: Layout): string {
  const { schedule, current, asNeeded, latestChange } = listing;
  const usual = withoutBlanks([
    scheduleText(schedule, timeText, layout.mostTimes),
    current && progressText(schedule, period.range.to, isolated),
  ]).join('; ');
  if (!layout.counts) return usual;
  const isScheduled = schedule.times.length > 0;
  // On its last day a course is still current.
  const change =
    current && latestChange?.change.kind !== 'ended' ? latestChange?.change : undefined;
  return withoutBlanks([
    usual,
    change &&
      (layout.history
        ? earlierText(change, timeText, { mostTimes: 0, typed: isolated })
        : datedChangeText(change)),
    asNeeded && `${isScheduled ? 'also as needed, ' : ''}${asNeededText(asNeeded)}`,
    !asNeeded && !isScheduled && 'none logged',
  ]).join('; ');
}

function countCells({ adherence, asNeeded }: Listing): string[] {
  const { taken, skipped, missed, percent } = adherence;
  if (percent === null) return [asNeeded ? `${asNeeded.doses}` : '–', '–', '–'];
  return [taken, skipped, missed].map(String);
}

function asTable(listed: Listing[], report: Report, layout: Layout, width: number): Block {
  const shared = width - sum(COUNT_COLUMNS.map((column) => column.width));
  const rows = listed.map((listing) => [
    titleOf(listing),
    scheduleOf(listing, report, layout),
    ...countCells(listing),
  ]);
  const tables = NAME_SHARES.map((share) => {
    const names = { title: 'Name and dose', width: shared * share };
    return table(
      [names, { title: 'Schedule', width: shared - names.width }, ...COUNT_COLUMNS],
      rows,
    );
  });
  return tables.reduce((best, other) => (other.height < best.height ? other : best));
}

function asList(listed: Listing[], report: Report, layout: Layout, width: number): Block {
  const { listSize } = layout;
  const lines = listed.map((listing) => {
    const { taken, skipped, missed, percent } = listing.adherence;
    const counts =
      percent === null || !layout.counts
        ? ''
        : `; ${taken} taken, ${skipped} skipped, ${missed} no answer`;
    return `${titleOf(listing)}: ${scheduleOf(listing, report, layout)}${counts}`;
  });
  return {
    markup: html`
      <ul class="medications" style="font-size:${listSize}pt">
        ${lines.map((line) => html`<li>${line}</li>`)}
      </ul>`,
    height: sum(lines.map((line) => heightOfRun(line, width - LIST_INDENT, listSize))),
  };
}

function restText(rest: readonly Listing[], { request }: Report): string | false {
  const current = rest.filter((listing) => listing.current).length;
  const ended = rest.length - current;
  const groups = withoutBlanks([
    current > 0 && counted(current, 'more current medication'),
    ended > 0 && `${ended} stopped or paused`,
  ]);
  const where = request.firstPageOnly
    ? 'Ask the patient for the full list.'
    : 'See “Medications and adherence”.';
  return rest.length > 0 && `Not listed here: ${listText(groups)}. ${where}`;
}

export function medications(
  { listings, adherence }: Medications,
  report: Report,
  layout: Layout,
  width: number,
): Block | null {
  const { period } = report;
  if (!listings.length) return words(paragraph(noMedicationText(period), adherence), width);
  const listed = listings.filter(({ current }) => current || layout.history).slice(0, MOST_LISTED);
  const isPast = period.range.to < period.today;
  const draw = layout.asTable ? asTable : asList;
  return stacked([
    heading(isPast ? `Medications, as on ${fullDate(period.range.to)}` : 'Medications'),
    listed.length > 0 && draw(listed, report, layout, width),
    words(paragraph(restText(listings.slice(listed.length), report), adherence), width),
  ]);
}
