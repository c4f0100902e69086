import { type MedicationCourse, medicationCourses } from '../domain/insights/medicationChanges';
import type { Period } from '../domain/insights/period';
import {
  comparableHalves,
  type ScaleFigures,
  symptomFigures,
  worstFirst,
} from '../domain/insights/symptoms';
import { adherenceOf } from '../domain/medications/adherence';
import { doseTitle } from '../domain/medications/doses';
import { higherIsBetter } from '../domain/records/libraries';
import type { SymptomType } from '../domain/records/records';
import { shortDate } from '../domain/time/dateText';
import { adherenceText, MISSED_MEANS, uncountedText } from '../wording/adherence';
import { crashSummary } from '../wording/crashes';
import { changeText } from '../wording/medicationChanges';
import { scheduleText } from '../wording/schedules';
import { daysText } from '../wording/units';
import { excerpt, oneDecimal, paragraph } from '../wording/words';
import { overBudget } from './coverFinding';
import { isCrowded, roomTakenBy } from './coverParts';
import { timeline } from './coverTimeline';
import { html, type Markup } from './markup';
import { noMedicationText } from './medicationSection';
import { passage } from './passage';
import type { Report } from './request';
import { sleepSummary } from './sleepSection';
import { tables } from './table';

const WORST_SHOWN = 4;
const MEDICATIONS_SHOWN = 4;
const SYMPTOM_COLUMNS = [
  { title: '0–10; 10 is the worst unless marked', width: 43 },
  { title: 'Average', width: 19 },
  { title: 'First half', width: 19 },
  { title: 'Second half', width: 19 },
];

/** Fits a line of the page, whatever the script. */
const oneLine = (text: string, room: number): string =>
  excerpt(text, Math.floor((room * text.length) / roomTakenBy(text)));

const symptomLabel = (type: SymptomType): string =>
  higherIsBetter(type) ? `${oneLine(type.name, 16)} (10 is the best)` : oneLine(type.name, 32);

const averageCell = (figures: ScaleFigures | undefined): string =>
  figures ? `${oneDecimal(figures.average)} (${daysText(figures.daysRated)})` : 'too few days';

function worstSymptoms({ diary, days }: Period): Markup {
  const halves = comparableHalves(diary, days);
  const rows = worstFirst(symptomFigures(diary, days))
    .slice(0, WORST_SHOWN)
    .map((symptom) => [
      symptomLabel(symptom.type),
      averageCell(symptom),
      ...halves.map((half) => averageCell(half.find(({ type }) => type === symptom.type))),
    ]);
  const content = rows.length
    ? tables(SYMPTOM_COLUMNS, rows)
    : html`<p>No symptom was rated on a 0–10 scale.</p>`;
  return html`<h2>Worst symptoms</h2>${content}`;
}

const hasChanged = ({ changes }: MedicationCourse): boolean =>
  changes.some(({ kind }) => kind !== 'added');

function medicationLine({ schedule, changes }: MedicationCourse, { timeText }: Report): string {
  const description = `${doseTitle(schedule)}, ${scheduleText(schedule, timeText)}`;
  const lastChange = changes.at(-1);
  if (!lastChange) return oneLine(description, 98);
  const change = `${shortDate(lastChange.date)}: ${changeText(lastChange, timeText)}`;
  return `${oneLine(description, 54)}. ${oneLine(change, 44)}`;
}

function medications(report: Report): Markup {
  const { period, doses } = report;
  const courses = medicationCourses(period.diary, period.range);
  if (!courses.length) return html`<h2>Medications</h2><p>${noMedicationText(period)}</p>`;
  // Those that changed come first, since the page may not hold them all.
  const shown = courses
    .sort((a, b) => Number(hasChanged(b)) - Number(hasChanged(a)))
    .slice(0, MEDICATIONS_SHOWN);
  const more = courses.length - shown.length;
  const summary = paragraph(
    more > 0 && `The list continues under “Medications and adherence”, with ${more} more.`,
    `Adherence: ${adherenceText(adherenceOf(doses))}.`,
    MISSED_MEANS,
    uncountedText(doses),
  );
  return html`
    <h2>Medications</h2>
    <ul>${shown.map((course) => html`<li>${medicationLine(course, report)}</li>`)}</ul>
    <p>${summary}</p>`;
}

const column = (title: string, text: string): Markup =>
  html`<div><h2>${title}</h2><p>${text}</p></div>`;

export function clinicianPage(report: Report): Markup {
  const { period, request, shows } = report;
  const panelHeight = isCrowded(report) ? 44 : 56;
  return html`
    ${passage('What I want to discuss', request.toDiscuss)}
    ${timeline(report, panelHeight, "Spoons are the patient's own units of effort.")}
    ${overBudget(report)}
    <div class="row">
      ${shows('crashes') && column('Crashes (post-exertional malaise)', crashSummary(period))}
      ${shows('sleep') && column('Sleep', sleepSummary(period))}
    </div>
    ${shows('symptoms') && worstSymptoms(period)}
    ${shows('adherence') && medications(report)}`;
}
