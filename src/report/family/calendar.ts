// Day by day: a few weeks in full beside the legend, or small months above it.
import { calendarChart, calendarHeight, kindSwatch } from '../../charts/calendar';
import { type DayKind, daysByKind } from '../../domain/insights/dayKinds';
import type { Day, Period } from '../../domain/insights/period';
import { groupBy, sum } from '../../domain/lists';
import { monthText } from '../../domain/time/dateText';
import { monthIn } from '../../domain/time/days';
import { LEGEND, legendNote, NO_CRASH_LOGGED } from '../../wording/forFamily';
import { daysText } from '../../wording/units';
import {
  type Block,
  canvasOf,
  drawnWhenUsed,
  heightOfDrawing,
  PIXELS_PER_POINT,
  stacked,
} from '../blocks';
import { html, type Markup } from '../markup';
import { svg } from '../svg';
import { eased, type Fit, heading, LINE, type Part, prose } from './blocks';

const MOST_DAYS_IN_FULL = 36;
const MOST_MONTHS_ACROSS = 7;
const KEYS_ACROSS = 3;
/** In points. */
export const CALENDAR = { gap: 18, monthGap: 12, belowMonths: 4, keyHeight: 17 };
const SWATCH = { width: 28, height: 20 };

interface Key {
  kind: DayKind;
  count: string;
  meaning: string;
}

interface Contents {
  days: readonly Day[];
  keys: Key[];
  note: string;
}

const keyMarkup = ({ kind, count, meaning }: Key): Markup => html`
  <div class="key">
    ${svg(kindSwatch(kind, SWATCH.width, SWATCH.height), meaning)}
    <span><strong>${count}</strong> ${meaning}</span>
  </div>`;

function inFull({ days, keys, note }: Contents, fit: Fit): Block {
  const width = (fit.width - CALENDAR.gap) / 2;
  const layout = { rowHeight: eased(fit, 28, 42), isLabelled: true };
  const drawing = calendarChart(days, canvasOf(width), layout);
  const legend = stacked([
    { markup: html`${keys.map(keyMarkup)}`, height: keys.length * CALENDAR.keyHeight },
    prose(note, width, 'muted'),
  ]);
  const description = keys.map(({ count, meaning }) => `${count} ${meaning}`).join('; ');
  return {
    markup: html`
      <div class="calendar">
        <div>${svg(drawing, description)}</div>
        <div class="legend">${legend.markup}</div>
      </div>`,
    height: Math.max(heightOfDrawing(drawing), legend.height),
  };
}

function byMonths({ days, keys, note }: Contents, fit: Fit): Block {
  const months = [...groupBy(days, ({ date }) => monthIn(date))];
  const rowCount = Math.ceil(months.length / MOST_MONTHS_ACROSS);
  const across = Math.ceil(months.length / rowCount);
  const canvas = canvasOf((fit.width - (across - 1) * CALENDAR.monthGap) / across);
  const roomiest = Math.min(canvas.width / 7, 26);
  const layout = { rowHeight: eased(fit, roomiest * 0.65, roomiest), isLabelled: false };
  const named = months.map(([month, inMonth]) => ({
    name: across > 4 ? `${monthText(month).slice(0, 3)} ${month.slice(0, 4)}` : monthText(month),
    inMonth,
  }));
  const rows = Array.from({ length: rowCount }, (_, row) =>
    named.slice(row * across, (row + 1) * across),
  );
  const rowHeights = rows.map((row) =>
    Math.max(...row.map(({ inMonth }) => calendarHeight(inMonth, canvas, layout))),
  );
  const monthMarkup = ({ name, inMonth }: (typeof named)[number]): Markup =>
    html`<div>${name}${svg(calendarChart(inMonth, canvas, layout), name)}</div>`;
  const rowMarkup = (row: typeof named): Markup => html`
    <div class="months">
      ${row.map(monthMarkup)}
    </div>`;
  const monthsHeight =
    sum(rowHeights) / PIXELS_PER_POINT + rowCount * (LINE + CALENDAR.belowMonths);
  const keysHeight = Math.ceil(keys.length / KEYS_ACROSS) * CALENDAR.keyHeight;
  return stacked([
    drawnWhenUsed(monthsHeight, () => html`${rows.map(rowMarkup)}`),
    drawnWhenUsed(keysHeight, () => html`<div class="keys">${keys.map(keyMarkup)}</div>`),
    fit.ease > 0 && prose(note, fit.width, 'muted'),
  ]);
}

export function dayByDay({ days }: Period, showsFatigue: boolean): Part | null {
  const byKind = daysByKind(days);
  const kinds = byKind.map(([kind]) => kind);
  if (days.length === 1 || kinds.every((kind) => kind === 'not-logged')) return null;
  const contents = {
    days,
    keys: byKind.map(([kind, ofKind]) => ({
      kind,
      count: daysText(ofKind.length),
      meaning: kind === 'not-logged' && !showsFatigue ? NO_CRASH_LOGGED : LEGEND[kind],
    })),
    note: showsFatigue ? legendNote(kinds) : '',
  };
  const layOut = days.length <= MOST_DAYS_IN_FULL ? inFull : byMonths;
  return (fit) => stacked([heading('Day by day', fit), layOut(contents, fit)]);
}
