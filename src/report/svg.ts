import type { Drawing, Ink, Shape } from '../charts/drawing';
import { COLOURS } from './colours';
import { html, type Markup } from './markup';

// These differ in lightness too, so they survive greyscale.
const INKS: Record<Ink, string> = {
  bar: COLOURS.teal,
  over: COLOURS.brown,
  line: COLOURS.text,
  shade: COLOURS.shade,
  guide: COLOURS.guide,
  label: COLOURS.muted,
  lighter: COLOURS.paleTeal,
  hard: COLOURS.sand,
  veryHard: COLOURS.tan,
  crash: COLOURS.brown,
  onCrash: COLOURS.paper,
};

function svgShape(shape: Shape): Markup | null {
  const ink = INKS[shape.ink];
  if (shape.kind === 'text') {
    const { x, y, anchor, text } = shape;
    return html`<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${ink}">${text}</text>`;
  }
  if (!shape.d) return null;
  if (shape.kind === 'fill') return html`<path d="${shape.d}" fill="${ink}"/>`;
  return html`
    <path d="${shape.d}" fill="none" stroke="${ink}"
      stroke-width="${shape.width}" stroke-dasharray="${shape.dash ?? 'none'}"/>`;
}

export const svg = ({ width, height, fontSize, shapes }: Drawing, description: string): Markup =>
  html`
    <svg width="${width}" viewBox="0 0 ${width} ${height}" font-size="${fontSize}"
      role="img" aria-label="${description}">
      ${shapes.map(svgShape)}
    </svg>`;
