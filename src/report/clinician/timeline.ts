import { timelineChart } from '../../charts/timeline';
import type { DoseChange } from '../../domain/insights/medicationChanges';
import { averageOf, type Period } from '../../domain/insights/period';
import { shortDate } from '../../domain/time/dateText';
import { changeText } from '../../wording/medicationChanges';
import { roughBarsKey, timelineAlternative } from '../../wording/timeline';
import { counted, paragraph } from '../../wording/words';
import { type Block, canvasOf, heightOfDrawing, stacked } from '../blocks';
import { isolated } from '../markup';
import { linesOf } from '../measure';
import type { Report } from '../request';
import { svg } from '../svg';
import type { Layout } from './layouts';
import { GAP, words } from './parts';

const MOST_LINES_OF_CHANGES = 3;

interface Parts {
  spoons: boolean;
  fatigue: boolean;
  crashes: boolean;
}

/** Null when there would be nothing to draw, or no run of days to draw it over. */
export function timelineParts({ shows }: Report, { days }: Period): Parts | null {
  const spoons = shows('budget') && averageOf(days, 'used') !== null;
  const fatigue = shows('symptoms') && averageOf(days, 'fatigue') !== null;
  if (days.length < 2 || (!spoons && !fatigue)) return null;
  return { spoons, fatigue, crashes: shows('crashes') };
}

/** Names as many of the latest as there is room for, and counts the others. */
export function changesKey(changes: readonly DoseChange[], report: Report, width: number): string {
  let key = changes.length ? `▲ ${counted(changes.length, 'dose change')}.` : '';
  let named = '';
  for (const [index, { name, change }] of [...changes.entries()].reverse()) {
    const what = changeText(change, report.timeText, { mostTimes: 0, typed: isolated });
    named = paragraph(`▲\u00a0${shortDate(change.date)}, ${isolated(name)}: ${what}.`, named);
    const longer = paragraph(index > 0 && `▲ ${counted(index, 'earlier dose change')}.`, named);
    if (linesOf(longer, width) > MOST_LINES_OF_CHANGES) break;
    key = longer;
  }
  return key;
}

export interface Timeline {
  period: Period;
  parts: Parts;
  changes: readonly DoseChange[];
  changesKey: string;
}

export function timeline(chart: Timeline, layout: Layout, width: number): Block | null {
  const { panelHeight, definitions } = layout;
  if (panelHeight === null) return null;
  const { period, parts, changes } = chart;
  const drawing = timelineChart(period.days, canvasOf(width), {
    ...parts,
    panelHeight,
    doseChanges: changes.map(({ change }) => change.date),
    namesDoseChanges: true,
  });
  const key = paragraph(
    definitions &&
      parts.spoons &&
      'Dark tips are over budget; a dot is a day with no activity logged.',
    parts.spoons && roughBarsKey(period.days),
  );
  return stacked([
    {
      markup: svg(drawing, timelineAlternative(period.days, parts)),
      height: GAP.above + heightOfDrawing(drawing),
    },
    words(chart.changesKey, width),
    words(key, width, 'muted'),
  ]);
}
