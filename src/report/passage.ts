import { html, type Markup } from './markup';

const MOST_BULLETS = 6;

/** The typed lines, without blank ones or bullets of their own. */
export const passageLines = (text: string): string[] =>
  text
    .split(/[\r\n]+/)
    .map((line) => line.replace(/^\s*[-*•]\s+/, '').trim())
    .filter(Boolean);

/** Lines become bullets. Too many for the page run on, and no word is dropped. */
export function passage(title: string, text: string): Markup | null {
  const lines = passageLines(text);
  if (!lines.length) return null;
  const asList = lines.length > 1 && lines.length + text.length / 100 <= MOST_BULLETS + 1;
  const body = asList
    ? html`<ul>${lines.map((line) => html`<li>${line}</li>`)}</ul>`
    : html`<p>${lines.join(' · ')}</p>`;
  return html`<div><h2>${title}</h2>${body}</div>`;
}
