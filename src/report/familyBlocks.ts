// Parts of the family page that know their height, so that the page can be fitted before printing.
import type { Canvas, Drawing } from '../charts/drawing';
import { sum, withoutBlanks } from '../domain/lists';
import { html, type Markup } from './markup';
import { heightOf, LINE_HEIGHT, TEXT_SIZE } from './measure';

export interface Block {
  markup: Markup;
  /** In points. */
  height: number;
}

/** `ease` runs from 0, the tightest that reads well, to 1, the roomiest. */
export interface Fit {
  width: number;
  ease: number;
}

/** A part whose figures are worked out, ready to be set at any fit. */
export type Part = (fit: Fit) => Block;

/** Drawings are measured in CSS pixels. */
export const PIXELS_PER_POINT = 4 / 3;
export const LINE = TEXT_SIZE * LINE_HEIGHT;
export const HEADING_HEIGHT = 18;
/** Below each paragraph. */
export const PARAGRAPH_GAP = 3;

export const eased = ({ ease }: Fit, tight: number, roomy: number): number =>
  Math.round(tight + (roomy - tight) * ease);

export const canvasOf = (width: number): Canvas => ({
  width: Math.floor(width * PIXELS_PER_POINT),
  fontSize: 13.4,
});

export const heightOfDrawing = ({ height }: Drawing): number => height / PIXELS_PER_POINT;

export function stacked(blocks: readonly (Block | null | false)[]): Block {
  const shown = withoutBlanks(blocks);
  return {
    markup: html`${shown.map(({ markup }) => markup)}`,
    height: sum(shown.map(({ height }) => height)),
  };
}

export function heading(title: string, fit: Fit): Block {
  const above = eased(fit, 4, 16);
  return {
    markup: html`<h2 style="padding-top: ${above}pt">${title}</h2>`,
    height: above + HEADING_HEIGHT,
  };
}

export function prose(
  text: string,
  width: number,
  look: 'plain' | 'muted' = 'plain',
): Block | null {
  if (!text) return null;
  return {
    markup: html`<p class="prose ${look}">${text}</p>`,
    height: heightOf(text, width) + PARAGRAPH_GAP,
  };
}
