// A row for each day, set in strips side by side and read downwards, like a newspaper's columns.
import { monthText } from '../domain/time/dateText';
import type { DayRow } from './dayRows';
import { html, type Markup } from './markup';
import type { Block } from './pagination';
import { bodyRow, type Column, FEWEST_ROWS, headerHeight, TABLE, table } from './table';

/** Its cells are short and hold no typed text, so every row is one line. */
const ROW_HEIGHT = TABLE.line + TABLE.rule;

const startsMonth = (rows: readonly DayRow[], index: number): boolean =>
  rows[index]?.month !== rows[index - 1]?.month;

/** Each strip names its month, and a month's name is never its last line. */
function stripsOf(rows: readonly DayRow[], lines: number, most: number): DayRow[][] {
  const strips: DayRow[][] = [];
  let linesLeft = 0;
  for (const [index, row] of rows.entries()) {
    linesLeft -= startsMonth(rows, index) ? 2 : 1;
    if (linesLeft < 0) {
      if (strips.length === most) break;
      strips.push([]);
      linesLeft = lines - 2;
    }
    strips.at(-1)?.push(row);
  }
  return strips;
}

function strip(columns: readonly Column[], rows: readonly DayRow[]): Markup {
  const monthRow = (month: string): Markup =>
    html`<tr><td class="month" colspan="${columns.length}">${monthText(month)}</td></tr>`;
  const lines = rows.map(
    ({ month, cells }, index) =>
      html`${startsMonth(rows, index) && monthRow(month)}${bodyRow(cells)}`,
  );
  return table(columns, lines);
}

export const dailyTable =
  (columns: readonly Column[], rows: readonly DayRow[], across: number): Block =>
  (room) => {
    const mostLines = Math.floor((room.height - headerHeight(columns)) / ROW_HEIGHT);
    // The shortest strips that hold every row, so that the last page comes out level.
    let lines = Math.min(Math.ceil(rows.length / across) + 1, mostLines);
    const countIn = (): number => stripsOf(rows, lines, across).flat().length;
    while (lines < mostLines && countIn() < rows.length) lines += 1;
    const count = countIn();
    if (lines < 2 || (count < rows.length && lines <= 2 * FEWEST_ROWS)) return null;

    const strips = stripsOf(rows, lines, across);
    const slots = Array.from({ length: across }, (_, index) => strips[index]);
    return {
      markup: html`
        <div class="row daily">
          ${slots.map((slot) => html`<div>${slot && strip(columns, slot)}</div>`)}
        </div>`,
      height: headerHeight(columns) + lines * ROW_HEIGHT,
      rest: count < rows.length ? dailyTable(columns, rows.slice(count), across) : null,
    };
  };
