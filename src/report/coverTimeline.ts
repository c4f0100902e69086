import { timelineChart } from '../charts/timeline';
import { roughBarsKey, timelineAlternative } from '../wording/timeline';
import { paragraph } from '../wording/words';
import { html, type Markup } from './markup';
import type { Report } from './request';
import { svg } from './svg';

const CHART = { width: 686, fontSize: 13.4 };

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
