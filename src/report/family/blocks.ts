// What the parts of the family page share.
import type { Block } from '../blocks';
import { html } from '../markup';
import { heightOf, LINE_HEIGHT, TEXT_SIZE } from '../measure';

/** `ease` runs from 0, the tightest that reads well, to 1, the roomiest. */
export interface Fit {
  width: number;
  ease: number;
}

/** A part whose figures are worked out, ready to be set at any fit. */
export type Part = (fit: Fit) => Block;

export const LINE = TEXT_SIZE * LINE_HEIGHT;
export const HEADING_HEIGHT = 18;
/** Below each paragraph. */
export const PARAGRAPH_GAP = 3;

export const eased = ({ ease }: Fit, tight: number, roomy: number): number =>
  Math.round(tight + (roomy - tight) * ease);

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
