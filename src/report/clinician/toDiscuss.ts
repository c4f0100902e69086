import { type Block, stacked } from '../blocks';
import { html } from '../markup';
import { bulleted, passageLines, runOn } from '../passage';
import { heading, LIST_INDENT } from './parts';

export function toDiscuss(text: string, mostBullets: number, width: number): Block | null {
  const lines = passageLines(text);
  if (!lines.length) return null;
  const isList = lines.length > 1 && lines.length <= mostBullets;
  const body = isList ? bulleted(lines, width - LIST_INDENT) : runOn(lines, width);
  return stacked([
    heading('What I want to discuss'),
    { ...body, markup: html`<div class="own">${body.markup}</div>` },
  ]);
}
