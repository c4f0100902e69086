// Deals the sections out to pages. No box has a fixed height, so a wrong estimate hides nothing:
// the printer carries the excess to a sheet of its own.
import type { Paper } from '../files/types';
import { html, type Markup } from './markup';
import { heightOf } from './measure';
import { bodyHeight, bodyWidth } from './paper';

/** In points. The stylesheet uses the same numbers. */
export const SPACING = { aboveSection: 14, heading: 18, aroundParagraph: 2 };

export interface Room {
  width: number;
  height: number;
  /** A later page would have no more room, so something must be taken. */
  isAll: boolean;
}

export interface Part {
  markup: Markup;
  height: number;
  rest: Block | null;
}

/** Gives as much of itself as the room holds, or null if it should start on the next page. */
export type Block = (room: Room) => Part | null;

export interface Section {
  /** Absent for a closing remark. */
  title?: string;
  intro?: string;
  /** Explains the marks in its tables, on every page that it reaches. */
  key?: string;
  blocks: Block[];
}

const paragraphHeight = (text: string, width: number): number =>
  text ? heightOf(text, width) + 2 * SPACING.aroundParagraph : 0;

export const remark =
  (text: string): Block =>
  ({ width, height: room, isAll }) => {
    const height = paragraphHeight(text, width);
    return height > room && !isAll ? null : { markup: html`<p>${text}</p>`, height, rest: null };
  };

function opening(section: Section, isContinued: boolean, width: number): Omit<Part, 'rest'> {
  const { title, intro = '', key = '' } = section;
  const said = isContinued ? '' : intro;
  return {
    markup: html`
      ${title && html`<h2>${title}${isContinued && ', continued'}</h2>`}
      ${said && html`<p>${said}</p>`}
      ${key && html`<p class="muted">${key}</p>`}`,
    height:
      (title ? SPACING.heading : 0) + paragraphHeight(said, width) + paragraphHeight(key, width),
  };
}

/** The parts that fit, and the blocks that are left for the next page. */
function fill(blocks: readonly Block[], room: Room): { parts: Part[]; left: Block[] } {
  const parts: Part[] = [];
  let height = room.height;
  for (const [index, block] of blocks.entries()) {
    const part = block({ width: room.width, height, isAll: room.isAll && index === 0 });
    if (!part) return { parts, left: blocks.slice(index) };
    parts.push(part);
    height -= part.height;
    if (part.rest) return { parts, left: [part.rest, ...blocks.slice(index + 1)] };
  }
  return { parts, left: [] };
}

/** The body of each page. A heading is never left without something under it. */
export function paginate(sections: readonly Section[], paper: Paper): Markup[] {
  const width = bodyWidth(paper);
  const pages: Markup[][] = [[]];
  let used = 0;
  for (const section of sections) {
    let blocks = section.blocks;
    let isContinued = false;
    while (blocks.length) {
      const head = opening(section, isContinued, width);
      const top = (used && used + SPACING.aboveSection) + head.height;
      const room = { width, height: bodyHeight(paper) - top, isAll: used === 0 };
      const { parts, left } = fill(blocks, room);
      if (parts.length) {
        const content = parts.map(({ markup }) => markup);
        pages.at(-1)?.push(html`<section>${head.markup}${content}</section>`);
        used = parts.reduce((total, { height }) => total + height, top);
        isContinued = true;
      }
      blocks = left;
      if (left.length) {
        pages.push([]);
        used = 0;
      }
    }
  }
  return pages
    .filter(({ length }) => length)
    .map((page) => html`<div class="details">${page}</div>`);
}
