// Where one day's energy went: its activities in a row, each under the spoons that it took.
import { heapWidth, spoonHeap } from '../../charts/spoons';
import type { Period } from '../../domain/insights/period';
import { type RealDay, realDay } from '../../domain/insights/realDay';
import { sum } from '../../domain/lists';
import { currentDay } from '../../domain/time/currentDay';
import {
  OTHER_THINGS,
  realDayEnding,
  realDayIntroduction,
  SPOON_MEANS,
  stepDetail,
  UNLISTED,
} from '../../wording/forFamily';
import { spoonsText } from '../../wording/units';
import { type Block, PIXELS_PER_POINT, stacked } from '../blocks';
import { html, typed } from '../markup';
import { heightOf, widthOf } from '../measure';
import type { Report } from '../request';
import { svg } from '../svg';
import { eased, type Fit, heading, LINE, type Part, prose } from './blocks';

const MOST_STEPS = 7;
/** Names that would stand taller than this give way to fewer, wider columns. */
const MOST_NAME_LINES = 3;
const FEWEST_STEPS = 3;
/** In points. */
export const REAL_DAY = { gap: 10, indent: 11, endingSize: 11, belowSpoons: 2, aboveEnding: 3 };
const LEAST_ENDING_WIDTH = 115;
const LEAST_HEAP_SHARE = 0.6;

interface Column {
  name: string;
  detail: string;
  cost: number;
  beyond: number;
}

function columnsOf(day: RealDay, { timeText }: Report): Column[] {
  const listed = day.steps.map((step) => ({
    name: step.name?.replace(/\s+/g, ' ') ?? OTHER_THINGS,
    detail: stepDetail(step, timeText),
    cost: step.cost,
    beyond: step.beyond,
  }));
  const beyond = Math.max(0, Math.min(day.unlisted, day.used - day.budget));
  return day.unlisted ? [...listed, { ...UNLISTED, cost: day.unlisted, beyond }] : listed;
}

/** Narrow columns get what they ask for, and the wide ones share the rest. */
function sharedOut(wanted: readonly number[], room: number): number[] {
  let left = room;
  const ascending = [...wanted].sort((a, b) => a - b);
  for (const [index, width] of ascending.entries()) {
    const share = left / (ascending.length - index);
    if (width > share) return wanted.map((each) => Math.min(each, share));
    left -= width;
  }
  return [...wanted];
}

/** The tallest spoons, down to a least, at which no column's row of them has to shrink. */
function evenHeight(columns: readonly Column[], widths: readonly number[], most: number): number {
  const fitting = columns.map(({ cost }, index) => (widths[index] ?? 0) / heapWidth(cost, 1));
  return Math.max(most * LEAST_HEAP_SHARE, Math.min(most, ...fitting));
}

function row(day: RealDay, report: Report, fit: Fit): Block & { nameHeight: number } {
  const { gap, indent, endingSize, belowSpoons, aboveEnding } = REAL_DAY;
  const columns = columnsOf(day, report);
  const tallest = eased(fit, 20, 32);
  const wanted = columns.map(
    ({ name, detail, cost }) =>
      1 + Math.max(widthOf(name), widthOf(detail), heapWidth(cost, tallest)),
  );
  const room = fit.width - gap * columns.length;
  // The ending stands beside a short row, and under a long one.
  const isBeside = sum(wanted) + indent + LEAST_ENDING_WIDTH <= room;
  const widths = sharedOut(wanted, room).map(Math.floor);
  const spoonHeight = evenHeight(columns, widths, tallest);
  const nameHeight = Math.max(...columns.map(({ name }, at) => heightOf(name, widths[at] ?? 0)));
  const steps = columns.map(({ name, detail, cost, beyond }, index) => {
    const width = widths[index] ?? 0;
    const within = cost - beyond;
    const heap = spoonHeap(cost, within, width * PIXELS_PER_POINT, spoonHeight * PIXELS_PER_POINT);
    return html`
      <div class="step" style="width: ${width}pt">
        ${svg(heap, spoonsText(cost))}
        <p>${typed(name)}</p>
        <p class="muted">${detail}</p>
      </div>`;
  });
  const stepsHeight = spoonHeight + belowSpoons + nameHeight + LINE;
  const text = realDayEnding(day, report.timeText);
  const endingWidth = isBeside ? room - sum(widths) - indent : fit.width;
  const endingHeight = heightOf(text, endingWidth, endingSize * 1.03);
  const ending = html`<p class="ending">${text}</p>`;
  return {
    markup: html`<div class="steps">${steps}${isBeside && ending}</div>${!isBeside && ending}`,
    height: isBeside
      ? Math.max(stepsHeight, endingHeight)
      : stepsHeight + aboveEnding + endingHeight,
    nameHeight,
  };
}

export function oneRealDay(report: Report, shown: Period): Part | null {
  const today = currentDay(shown.diary, report.now);
  const versions = Array.from({ length: MOST_STEPS - FEWEST_STEPS + 1 }, (_, fewer) =>
    realDay(shown, today, MOST_STEPS - fewer),
  ).filter((version) => version !== null);
  const briefest = versions.at(-1);
  if (!briefest) return null;
  const introduction = `${SPOON_MEANS} ${realDayIntroduction(briefest, report.period.range)}`;
  return (fit) => {
    const readable = versions.find(
      (version) => row(version, report, fit).nameHeight <= MOST_NAME_LINES * LINE,
    );
    return stacked([
      heading('Where one day’s energy went', fit),
      prose(introduction, fit.width),
      row(readable ?? briefest, report, fit),
    ]);
  };
}
