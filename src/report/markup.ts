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
