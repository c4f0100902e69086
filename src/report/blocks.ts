// Parts of a first page that know their height, so that the page can be fitted before printing.
import type { Canvas, Drawing } from '../charts/drawing';
import { sum, withoutBlanks } from '../domain/lists';
import { html, type Markup } from './markup';

export interface Block {
  markup: Markup;
  /** In points. */
  height: number;
}

/** Drawings are measured in CSS pixels. */
export const PIXELS_PER_POINT = 4 / 3;

export const canvasOf = (width: number): Canvas => ({
  width: Math.floor(width * PIXELS_PER_POINT),
  fontSize: 13.4,
});

export const heightOfDrawing = ({ height }: Drawing): number => height / PIXELS_PER_POINT;

/** Fitting a page measures many settings of it, and only one is drawn. */
export const drawnWhenUsed = (height: number, draw: () => Markup): Block => ({
  height,
  get markup() {
    return draw();
  },
});

export function stacked(blocks: readonly (Block | null | false)[]): Block {
  const shown = withoutBlanks(blocks);
  const height = sum(shown.map((block) => block.height));
  return drawnWhenUsed(height, () => html`${shown.map(({ markup }) => markup)}`);
}
