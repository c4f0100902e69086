// Why the cost comes later, with the timeline and what the diary itself shows.
import { timelineChart } from '../../charts/timeline';
import { afterOverBudget } from '../../domain/insights/afterOverBudget';
import { averageOf, isOverBudget, type Period } from '../../domain/insights/period';
import { isDrawnByWeeks, weeksOf } from '../../domain/insights/weeks';
import { delayFinding, LATE_COST } from '../../wording/forFamily';
import { roughBarsKey } from '../../wording/timeline';
import { daysText } from '../../wording/units';
import { paragraph } from '../../wording/words';
import { canvasOf, drawnWhenUsed, heightOfDrawing, stacked } from '../blocks';
import { type Report, showsOverBudget } from '../request';
import { svg } from '../svg';
import { eased, heading, type Part, prose } from './blocks';

/** Fewer days than this draw nothing that could be followed. */
const LEAST_DAYS_DRAWN = 3;

/** Only a pattern that was found. "None found" would read as "none there", which it is not. */
function finding({ period, request }: Report): string {
  if (!showsOverBudget(request.sections)) return '';
  const result = afterOverBudget(period.diary, period.range.to);
  return result.state === 'higher' ? delayFinding(result) : '';
}

export function lateCost(report: Report): Part {
  const found = finding(report);
  return (fit) =>
    stacked([
      heading('The cost comes later', fit),
      prose(LATE_COST, fit.width),
      prose(found, fit.width),
    ]);
}

export function familyTimeline(shown: Period): Part | null {
  const { days } = shown;
  const canDraw = (measure: 'used' | 'fatigue'): boolean =>
    (averageOf(days, measure)?.days ?? 0) >= LEAST_DAYS_DRAWN;
  const spoons = canDraw('used');
  const fatigue = canDraw('fatigue');
  if (!spoons && !fatigue) return null;
  const weeks = isDrawnByWeeks(shown) ? weeksOf(shown) : undefined;
  const key = paragraph(
    Boolean(weeks) && 'Each week is drawn as its average day.',
    spoons &&
      !weeks &&
      days.some(isOverBudget) &&
      'A dark tip is a day that needed more than my budget.',
    spoons &&
      !weeks &&
      days.some(({ used }) => used === null) &&
      'A dot in place of a bar was not logged.',
    spoons && roughBarsKey(days, Boolean(weeks)),
  );
  return (fit) => {
    const options = { spoons, fatigue, crashes: true, weeks, panelHeight: eased(fit, 28, 76) };
    const drawing = timelineChart(days, canvasOf(fit.width), options);
    return stacked([
      drawnWhenUsed(heightOfDrawing(drawing), () =>
        svg(drawing, `Chart of ${daysText(days.length)}.`),
      ),
      prose(key, fit.width, 'muted'),
    ]);
  };
}
