import { coversHalf } from '../domain/insights/comparison';
import { type MedicationCourse, medicationCourses } from '../domain/insights/medicationChanges';
import type { Day, Period } from '../domain/insights/period';
import { symptomFigures, worstFirst } from '../domain/insights/symptoms';
import { adherenceOf } from '../domain/medications/adherence';
import { doseTitle } from '../domain/medications/doses';
import { higherIsBetter } from '../domain/records/libraries';
import { shortDate } from '../domain/time/dateText';
import { adherenceText, MISSED_MEANS, uncountedText } from '../wording/adherence';
import { crashSummary } from '../wording/crashes';
import { changeText } from '../wording/medicationChanges';
import { scheduleText } from '../wording/schedules';
import { daysText } from '../wording/units';
import { excerpt, oneDecimal } from '../wording/words';
import { isCrowded, overBudget, passage, roomTakenBy, timeline } from './coverParts';
import { html, type Markup } from './markup';
import { noMedicationText } from './medicationSection';
import type { Report } from './request';
import { sleepSummary } from './sleepSection';
import { tables } from './table';

const WORST_SHOWN = 4;
const MEDICATIONS_SHOWN = 4;

/** Fits a line of the page, whatever the script. */
const oneLine = (text: string, room: number): string =>
  excerpt(text, Math.floor((room * text.length) / roomTakenBy(text)));

function worstSymptoms({ diary, days }: Period): Markup {
  const middle = Math.floor(days.length / 2);
  const half = (own: Day[]): { own: Day[]; figures: ReturnType<typeof symptomFigures> } => ({
    own,
    figures: symptomFigures(diary, own),
  });
  const halves = [half(days.slice(0, middle)), half(days.slice(middle))];
  const rows = worstFirst(symptomFigures(diary, days))
    .slice(0, WORST_SHOWN)
    .map(({ type, average, daysRated }) => [
      `${oneLine(type.name, higherIsBetter(type) ? 16 : 32)}${higherIsBetter(type) ? ' (10 is the best)' : ''}`,
      `${oneDecimal(average)} (${daysText(daysRated)})`,
      ...halves.map(({ own, figures }) => {
        const found = figures.find((other) => other.type === type);
        return found && coversHalf(found.daysRated, own.length)
          ? `${oneDecimal(found.average)} (${daysText(found.daysRated)})`
          : 'too few days';
      }),
    ]);
  const columns = [
    { title: '0–10; 10 is the worst unless marked', width: 43 },
    ...['Average', 'First half', 'Second half'].map((title) => ({ title, width: 19 })),
  ];
  return html`<h2>Worst symptoms</h2>${rows.length ? tables(columns, rows) : html`<p>No symptom was rated on a 0–10 scale.</p>`}`;
}

function medications({ period, doses, timeText }: Report): Markup {
  const courses = medicationCourses(period.diary, period.range);
  if (!courses.length) return html`<h2>Medications</h2><p>${noMedicationText(period)}</p>`;
  const changed = ({ changes }: MedicationCourse): number =>
    Number(changes.some(({ kind }) => kind !== 'added'));
  // Those that changed come first, since the page may not hold them all.
  const lines = courses
    .sort((a, b) => changed(b) - changed(a))
    .slice(0, MEDICATIONS_SHOWN)
    .map(({ schedule, changes }) => {
      const last = changes.at(-1);
      const now = `${doseTitle(schedule)}, ${scheduleText(schedule, timeText)}`;
      const change = last ? `${shortDate(last.date)}: ${changeText(last, timeText)}` : '';
      return html`<li>${change ? `${oneLine(now, 54)}. ${oneLine(change, 44)}` : oneLine(now, 98)}</li>`;
    });
  const more = courses.length - lines.length;
  return html`<h2>Medications</h2><ul>${lines}</ul><p>${more > 0 && `The list continues under “Medications and adherence”, with ${more} more. `}Adherence: ${adherenceText(adherenceOf(doses))}. ${MISSED_MEANS} ${uncountedText(doses)}</p>`;
}

export function clinicianPage(report: Report): Markup {
  const { period, request, shows } = report;
  const crowded = isCrowded(report);
  const columns = [
    shows('crashes') &&
      html`<div><h2>Crashes (post-exertional malaise)</h2><p>${crashSummary(period)}</p></div>`,
    shows('sleep') && html`<div><h2>Sleep</h2><p>${sleepSummary(period)}</p></div>`,
  ];
  return html`${passage('What I want to discuss', request.toDiscuss)}${timeline(report, crowded ? 44 : 56, "Spoons are the patient's own units of effort.")}${overBudget(report)}<div class="row">${columns}</div>${shows('symptoms') && worstSymptoms(period)}${shows('adherence') && medications(report)}`;
}
