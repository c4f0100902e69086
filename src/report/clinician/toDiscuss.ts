import { sum } from '../../domain/lists';
import { html, typed } from '../markup';
import { heightOf } from '../measure';
import { passageLines } from '../passage';
import { type Block, heading, LIST_INDENT, stack } from './blocks';

const SEPARATOR = ' · ';

/** Lines become bullets. More than `mostBullets` run on, and no word is dropped. */
export function toDiscuss(text: string, mostBullets: number, width: number): Block | null {
  const lines = passageLines(text);
  if (!lines.length) return null;
  const body =
    lines.length > 1 && lines.length <= mostBullets
      ? {
          markup: html`<ul>${lines.map((line) => html`<li>${typed(line)}</li>`)}</ul>`,
          height: sum(lines.map((line) => heightOf(line, width - LIST_INDENT))),
        }
      : {
          markup: html`<p class="own">${lines.map((line, index) => [index > 0 && SEPARATOR, typed(line)])}</p>`,
          height: heightOf(lines.join(SEPARATOR), width),
        };
  return stack([heading('What I want to discuss'), body]);
}
