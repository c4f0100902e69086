import type { Drawing, Ink } from '../charts/drawing';

/** HTML that is known to be safe. Anything else put into `html` is escaped. */
export class Markup {
  constructor(readonly text: string) {}
}

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (typeof content === 'object' && content) return content.map(render).join('');
  if (!content && content !== 0) return '';
  return `${content}`.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export const html = (literals: TemplateStringsArray, ...values: Content[]): Markup =>
  new Markup(literals.reduce((text, literal, index) => text + render(values[index - 1]) + literal));

// These differ in lightness too, so they survive greyscale.
const INKS: Record<Ink, string> = {
  bar: '#6F9A92',
  over: '#5E3F1F',
  line: '#26303A',
  shade: '#E3E7E9',
  guide: '#76828F',
  label: '#48545B',
};

export function svg({ width, height, fontSize, shapes }: Drawing, description: string): Markup {
  const drawn = shapes.map((shape) => {
    const ink = INKS[shape.ink];
    if (shape.kind === 'text') {
      return html`<text x="${shape.x}" y="${shape.y}" text-anchor="${shape.anchor}" fill="${ink}">${shape.text}</text>`;
    }
    if (!shape.d) return null;
    return shape.kind === 'fill'
      ? html`<path d="${shape.d}" fill="${ink}"/>`
      : html`<path d="${shape.d}" fill="none" stroke="${ink}" stroke-width="${shape.width}" stroke-dasharray="${shape.dash ?? 'none'}"/>`;
  });
  return html`<svg width="${width}" viewBox="0 0 ${width} ${height}" font-size="${fontSize}" role="img" aria-label="${description}">${drawn}</svg>`;
}
