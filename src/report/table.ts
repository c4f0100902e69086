import { sum } from '../domain/lists';
import { html, type Markup } from './markup';
import { linesOf } from './measure';
import type { Block } from './pagination';

/** In points, for the pages after the first. Each is a whole number of CSS pixels. */
export const TABLE = { line: 12, rule: 0.75, padding: 1.5, gutter: 4.5, above: 4.5 };
/** The fewest rows that are worth a header of their own. */
export const FEWEST_ROWS = 3;

export interface Column {
  /** A line break in it is kept. */
  title: string;
  /** Per cent of the table. */
  width: number;
}

const headerCell = ({ title, width }: Column): Markup =>
  html`<th scope="col" style="width:${width}%">${title}</th>`;

export const bodyRow = (cells: readonly string[]): Markup =>
  html`<tr>${cells.map((cell) => html`<td>${cell}</td>`)}</tr>`;

export const table = (columns: readonly Column[], rows: readonly Markup[]): Markup => html`
  <table>
    <thead><tr>${columns.map(headerCell)}</tr></thead>
    <tbody>${rows}</tbody>
  </table>`;

export const headerHeight = (columns: readonly Column[]): number =>
  TABLE.above +
  TABLE.line * Math.max(...columns.map(({ title }) => title.split('\n').length)) +
  2 * TABLE.padding +
  TABLE.rule;

function rowHeight(cells: readonly string[], columns: readonly Column[], width: number): number {
  const lines = columns.map((column, index) =>
    linesOf(cells[index]?.replace(/\s+/g, ' ') ?? '', (width * column.width) / 100 - TABLE.gutter),
  );
  return TABLE.line * Math.max(1, ...lines) + 2 * TABLE.padding + TABLE.rule;
}

/** iOS does not repeat a table's header, so each page gets a table of its own. */
export const longTable =
  (columns: readonly Column[], rows: readonly string[][]): Block =>
  (room) => {
    const heights = [headerHeight(columns)];
    for (const row of rows) {
      const height = rowHeight(row, columns, room.width);
      const isForced = room.isAll && heights.length === 1;
      if (sum(heights) + height > room.height && !isForced) break;
      heights.push(height);
    }
    const count = heights.length - 1;
    if (count < Math.min(FEWEST_ROWS, rows.length) && !room.isAll) return null;
    return {
      markup: table(columns, rows.slice(0, count).map(bodyRow)),
      height: sum(heights),
      rest: count < rows.length ? longTable(columns, rows.slice(count)) : null,
    };
  };
