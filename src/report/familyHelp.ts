// What helps: the patient's words, or else general suggestions marked as general.
import { sum } from '../domain/lists';
import { HELP } from '../wording/forFamily';
import { type Block, eased, type Fit, heading, LINE, type Part, stacked } from './familyBlocks';
import { html, typed } from './markup';
import { heightOf } from './measure';
import { passageLines } from './passage';
import type { Report } from './request';

/** In points. */
export const HELP_COLUMNS = { gap: 18, indent: 12 };
const SEPARATOR = ' · ';

/** Lines become bullets. Too many for the page run on, and no word is dropped. */
function body(lines: readonly string[], width: number, fit: Fit): Block {
  const listHeight = sum(lines.map((line) => heightOf(line, width - HELP_COLUMNS.indent)));
  const runOnHeight = heightOf(lines.join(SEPARATOR), width);
  if (lines.length > 1 && listHeight <= Math.max(runOnHeight + LINE, eased(fit, 5, 14) * LINE)) {
    const items = lines.map((line) => html`<li>${typed(line)}</li>`);
    return { markup: html`<ul>${items}</ul>`, height: listHeight };
  }
  const pieces = lines.map((line, index) => html`${index > 0 && SEPARATOR}${typed(line)}`);
  return { markup: html`<p>${pieces}</p>`, height: runOnHeight };
}

export const help =
  ({ request }: Report): Part =>
  (fit) => {
    const width = (fit.width - HELP_COLUMNS.gap) / 2;
    const columns = (['whatHelps', 'duringCrash'] as const).map((passage) => {
      const { ownTitle, generalTitle, general } = HELP[passage];
      const ownLines = passageLines(request[passage]);
      return stacked([
        heading(ownLines.length ? ownTitle : generalTitle, fit),
        body(ownLines.length ? ownLines : general, width, fit),
      ]);
    });
    return {
      markup: html`<div class="help">${columns.map(({ markup }) => html`<div>${markup}</div>`)}</div>`,
      height: Math.max(...columns.map(({ height }) => height)),
    };
  };
