import { html, typed } from './markup';
import { heightOf, LINE_HEIGHT, lineStarts, TEXT_SIZE } from './measure';
import { type Block, SPACING } from './pagination';

const LINE = TEXT_SIZE * LINE_HEIGHT;
const ABOVE_HEADING = 7;
/** A longer text may be split between pages. */
const MOST_LINES_KEPT_WHOLE = 16;

/** A journal excerpt or a note, under its date. Every character of it is printed. */
export const writingBlock =
  (heading: string, text: string, isContinued = false): Block =>
  (room) => {
    const title = isContinued ? `${heading}, continued` : heading;
    const around =
      ABOVE_HEADING + heightOf(title, room.width, TEXT_SIZE * 1.05) + 2 * SPACING.aroundParagraph;
    const starts = lineStarts(text, room.width);
    const lines = Math.min(starts.length, Math.floor((room.height - around) / LINE));
    if (lines < Math.min(starts.length, MOST_LINES_KEPT_WHOLE)) return null;
    const cut = starts[lines] ?? text.length;
    return {
      markup: html`<h3>${title}</h3><p class="typed">${typed(text.slice(0, cut))}</p>`,
      height: around + lines * LINE,
      rest: cut < text.length ? writingBlock(heading, text.slice(cut), true) : null,
    };
  };
