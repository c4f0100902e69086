// What helps: the patient's words, or else general suggestions marked as general.
import { HELP } from '../../wording/forFamily';
import { type Block, stacked } from '../blocks';
import { html } from '../markup';
import { bulleted, passageLines, runOn } from '../passage';
import type { Report } from '../request';
import { eased, type Fit, heading, LINE, type Part } from './blocks';

/** In points. */
export const HELP_COLUMNS = { gap: 18, indent: 12 };

/** Lines become bullets. Too many for the page run on, and no word is dropped. */
function body(lines: readonly string[], width: number, fit: Fit): Block {
  const list = bulleted(lines, width - HELP_COLUMNS.indent);
  const run = runOn(lines, width);
  const tallestList = Math.max(run.height + LINE, eased(fit, 5, 14) * LINE);
  return lines.length > 1 && list.height <= tallestList ? list : run;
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
