// What the user wrote for the first page: as bullets, or run on. No word is dropped either way.
import { sum } from '../domain/lists';
import type { Block } from './blocks';
import { html, typed } from './markup';
import { heightOf } from './measure';

const SEPARATOR = ' · ';

/** The typed lines, without blank ones or bullets of their own. */
export const passageLines = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^\s*[-*•]\s+/, '').trim())
    .filter(Boolean);

/** `width` is what the bullets' indent leaves. */
export const bulleted = (lines: readonly string[], width: number): Block => ({
  markup: html`<ul>${lines.map((line) => html`<li>${typed(line)}</li>`)}</ul>`,
  height: sum(lines.map((line) => heightOf(line, width))),
});

export const runOn = (lines: readonly string[], width: number): Block => ({
  markup: html`<p>${lines.map((line, index) => [index > 0 && SEPARATOR, typed(line)])}</p>`,
  height: heightOf(lines.join(SEPARATOR), width),
});
