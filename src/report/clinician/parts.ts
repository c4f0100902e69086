// What the parts of the clinician's page share. Measures are in points.
import { sum } from '../../domain/lists';
import type { Block } from '../blocks';
import { html } from '../markup';
import { heightOf, LINE_HEIGHT, TEXT_SIZE } from '../measure';

export const HEADING = { size: 11, above: 6, line: 15 };
export const LIST_INDENT = 11;
export const GAP = { above: 3, between: 14 };
export const CELL = { down: 0.5, across: 4, rule: 0.75 };
export const BOLD_SIZE = TEXT_SIZE * 1.05;

/** A line break in a typed name prints as a space. */
export const heightOfRun = (text: string, width: number, size = TEXT_SIZE): number =>
  heightOf(text.replace(/[ \t\r\n]+/g, ' '), width, size);

export const widthOfEach = (count: number, width: number, gap = GAP.between): number =>
  (width - gap * (count - 1)) / count;

export const sideBySide = (blocks: readonly Block[]): Block => ({
  markup: html`<div class="beside">${blocks.map(({ markup }) => html`<div>${markup}</div>`)}</div>`,
  height: Math.max(0, ...blocks.map((block) => block.height)),
});

/** It must fit one line. */
export const heading = (title: string): Block => ({
  markup: html`<h2>${title}</h2>`,
  height: HEADING.above + HEADING.line,
});

export function words(text: string, width: number, tone?: 'muted'): Block | null {
  if (!text) return null;
  return {
    markup: html`<p class="${tone}">${text}</p>`,
    height: GAP.above + heightOfRun(text, width),
  };
}

export interface Column {
  title: string;
  width: number;
}

export function table(columns: readonly Column[], rows: readonly string[][]): Block {
  const rowHeight = (cells: readonly string[], size: number): number => {
    const heights = columns.map(({ width }, index) =>
      heightOfRun(cells[index] ?? '', width - CELL.across, size),
    );
    return Math.max(TEXT_SIZE * LINE_HEIGHT, ...heights) + 2 * CELL.down + CELL.rule;
  };
  const titles = columns.map(({ title }) => title);
  const headers = columns.map(
    ({ title, width }) => html`<th scope="col" style="width:${width.toFixed(1)}pt">${title}</th>`,
  );
  return {
    markup: html`
      <table>
        <thead><tr>${headers}</tr></thead>
        <tbody>${rows.map((row) => html`<tr>${row.map((cell) => html`<td>${cell}</td>`)}</tr>`)}</tbody>
      </table>`,
    height: rowHeight(titles, BOLD_SIZE) + sum(rows.map((row) => rowHeight(row, TEXT_SIZE))),
  };
}
