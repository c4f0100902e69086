/** HTML that is known to be safe. Anything else put into `html` is escaped. */
export class Markup {
  constructor(readonly text: string) {}
}

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

const UNSAFE = /[&<>"']/g;
const escaped = (character: string): string => `&#${character.charCodeAt(0)};`;

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (typeof content === 'object' && content) return content.map(render).join('');
  if (!content && content !== 0) return '';
  if (typeof content === 'number') return `${content}`;
  return `${content}`.replace(UNSAFE, escaped);
}

export const html = (literals: TemplateStringsArray, ...values: Content[]): Markup =>
  new Markup(literals.reduce((text, literal, index) => text + render(values[index - 1]) + literal));

/** Invisible marks that could turn the words around a text. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** The user's own text, which keeps its direction to itself. */
export const typed = (text: string): Markup =>
  html`<bdi>${text.replace(DIRECTION_CONTROLS, '')}</bdi>`;

/** As `typed`, for a place that takes no markup: a sentence being built, or a drawing's label. */
export function isolated(text: string): string {
  const plain = text.replace(DIRECTION_CONTROLS, '');
  const mayRunLeftwards = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{1efff}]/u;
  return mayRunLeftwards.test(plain) ? `\u2068${plain}\u2069` : plain;
}
