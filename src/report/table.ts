import { type Content, html, type Markup } from './markup';

/** About a third of a page, so that a wrong guess at a row's height still fits one. */
const LINES_PER_TABLE = 14;
const CHARACTERS_ACROSS = 100;

export interface Column {
  title: string;
  /** Per cent of the page. */
  width: number;
}

const linesIn = (row: readonly string[], columns: readonly Column[]): number =>
  Math.max(
    ...row.map((cell, index) =>
      Math.ceil(cell.length / (((columns[index]?.width ?? 100) / 100) * CHARACTERS_ACROSS)),
    ),
  );

const headerCell = ({ title, width }: Column): Markup =>
  html`<th scope="col" style="width:${width}%">${title}</th>`;

const bodyRow = (cells: readonly string[]): Markup =>
  html`<tr>${cells.map((cell) => html`<td>${cell}</td>`)}</tr>`;

const table = (columns: readonly Column[], rows: readonly string[][]): Markup => html`
  <table>
    <thead><tr>${columns.map(headerCell)}</tr></thead>
    <tbody>${rows.map(bodyRow)}</tbody>
  </table>`;

/**
 * iOS does not repeat a table's header, so a long table is a run of short ones, each with its own
 * header and none split across pages.
 */
export function tables(columns: readonly Column[], rows: readonly string[][]): Markup[] {
  const runs: string[][][] = [];
  let room = 0;
  for (const row of rows) {
    const lines = linesIn(row, columns);
    if (lines > room) {
      runs.push([]);
      room = LINES_PER_TABLE;
    }
    runs.at(-1)?.push(row);
    room -= lines;
  }
  return runs.map((run) => table(columns, run));
}

/** The heading stays on the page of the first block. */
export function section(title: string, intro: Content, blocks: readonly Content[] = []): Markup {
  const [first, ...rest] = blocks;
  return html`
    <section>
      <div class="whole">
        <h2>${title}</h2>
        ${intro && html`<p>${intro}</p>`}
        ${first}
      </div>
      ${rest}
    </section>`;
}
