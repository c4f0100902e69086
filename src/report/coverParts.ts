// What both readers' first pages share.
import { timelineChart } from '../charts/timeline';
import { afterOverBudget } from '../domain/insights/afterOverBudget';
import { rangeText } from '../domain/time/dateText';
import { loggedText } from '../wording/coverage';
import { gapNotice } from '../wording/losses';
import { overBudgetBasis, overBudgetCaveat, overBudgetFinding } from '../wording/overBudget';
import { roughBarsKey, timelineAlternative } from '../wording/timeline';
import { DISCLAIMER, paragraph } from '../wording/words';
import { type Content, html, type Markup } from './markup';
import { passagesFor, type Report, showsOverBudget } from './request';
import { svg } from './svg';

const CHART = { width: 686, fontSize: 13.4 };
const MOST_BULLETS = 6;
/** In Latin letters: the most that a roomy page holds, and what each new line costs. */
const ROOM = { name: 30, passage: 240, line: 40 };

const isLongPassage = (text: string): boolean =>
  roomTakenBy(text) + ROOM.line * text.split('\n').length > ROOM.passage;

/** Long passages tighten the page, so that it stays one page. */
export const isCrowded = ({ request, period }: Report): boolean =>
  period.diary.gaps.length > 0 ||
  roomTakenBy(request.name) > ROOM.name ||
  passagesFor(request.reader).some((name) => isLongPassage(request[name]));

export function cover(report: Report, title: string, body: Content, footer: string): Markup {
  const { period, request } = report;
  const notice = gapNotice(period.diary.gaps, period.range);
  const subtitle = [
    request.name.trim() || 'Energy and symptom diary',
    rangeText(period.range),
    loggedText(period),
  ];
  return html`
    <div class="cover${isCrowded(report) && ' crowded'}">
      <div>
        <h1>${title}</h1>
        <p>${subtitle.join(' · ')}</p>
        ${notice && html`<p><strong>${notice}</strong></p>`}
        ${body}
      </div>
      <p class="footer">Self-reported. ${DISCLAIMER} ${footer}</p>
    </div>`;
}

/** Lines become bullets. Too many for the page run on, and no word is dropped. */
export function passage(title: string, text: string): Markup | null {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^\s*[-*•]\s+/, '').trim())
    .filter(Boolean);
  if (!lines.length) return null;
  const asList = lines.length > 1 && lines.length + text.length / 100 <= MOST_BULLETS + 1;
  const body = asList
    ? html`<ul>${lines.map((line) => html`<li>${line}</li>`)}</ul>`
    : html`<p>${lines.join(' · ')}</p>`;
  return html`<div><h2>${title}</h2>${body}</div>`;
}

/** Roughly how many Latin letters' room a text takes. */
export const roomTakenBy = (text: string): number =>
  text.length + (text.match(/[\u2e80-\uffff]/g)?.length ?? 0);

export function timeline(
  { period, shows }: Report,
  panelHeight: number,
  caption: string,
): Markup | null {
  const parts = { spoons: shows('budget'), fatigue: shows('symptoms'), crashes: shows('crashes') };
  if (!parts.spoons && !parts.fatigue) return null;
  const key = paragraph(
    parts.spoons && 'Dark tips are over budget; a dot is a day with no activity logged.',
    parts.spoons && roughBarsKey(period.days),
    parts.crashes && period.crashes.length > 0 && 'Shading is a crash.',
    caption,
  );
  const drawing = timelineChart(period.days, CHART, { ...parts, panelHeight });
  return html`
    <h2>Effort, and the days after</h2>
    ${svg(drawing, timelineAlternative(period.days, parts))}
    <p class="muted">${key}</p>`;
}

export function overBudget({ period, request }: Report): Markup | null {
  if (!showsOverBudget(request.sections)) return null;
  const result = afterOverBudget(period.diary, period.range.to);
  if (result.state === 'too-few-days') return null;
  const text = paragraph(
    overBudgetFinding(result),
    overBudgetBasis(result),
    overBudgetCaveat(result),
  );
  return html`<p>${text}</p>`;
}
