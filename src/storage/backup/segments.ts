// Cuts the text of one large JSON object at commas, and closes each cut with brackets, so that
// every segment is a small JSON object. Only JSON.parse judges whether the text is valid.

const INSIDE_STRING = String.raw`[^"\\]*(?:\\[^][^"\\]*)*`;

/** Matches up to the first of these marks outside a string, or up to a string that has no end. */
const textBefore = (marks: string): RegExp =>
  new RegExp(`[^"${marks}]*(?:"${INSIDE_STRING}"[^"${marks}]*)*`, 'y');

const BEFORE_BRACKET = textBefore(String.raw`{}[\]`);
const BEFORE_BRACKET_OR_COMMA = textBefore(String.raw`{}[\],`);
const OPEN_STRING = new RegExp(`"${INSIDE_STRING}`, 'y');

/** Where a sticky pattern's match ends. It must be one that always matches there. */
function endOf(pattern: RegExp, text: string, start: number): number {
  pattern.lastIndex = start;
  pattern.test(text);
  return pattern.lastIndex;
}

const MEMBER_DEPTH = 1;
const ITEM_DEPTH = 2;

export interface Segment {
  /** An object with one member. One that goes on with a list has an empty key. */
  json: string;
  /** The cut is between two items of a list, which the next segment goes on with. */
  endsInList: boolean;
}

export class Segmenter {
  /** The start of the next segment. */
  private held = '';
  /** Stands for a string that the last piece ended in, so that none is scanned twice. */
  private openString = '';
  private depth = 0;
  private isInList = false;

  /** Cuts after each member, and after the last whole item of a list that is still open. */
  add(piece: string): Segment[] {
    const text = this.openString + piece;
    const segments: Segment[] = [];
    let start = this.openString.length;
    const cutAt = (comma: number, endsInList: boolean): void => {
      const json = this.held + text.slice(start, comma) + (endsInList ? ']}' : '}');
      segments.push({ json, endsInList });
      this.held = endsInList ? '{"":[' : '{';
      start = comma + 1;
    };

    let lastItemEnd: number | null = null;
    let position = this.nextMark(text, 0);
    while (position < text.length && text[position] !== '"') {
      const mark = text[position];
      if (mark === '{' || mark === '[') {
        this.depth += 1;
        if (this.depth === ITEM_DEPTH) this.isInList = mark === '[';
      } else if (mark !== ',') {
        this.depth -= 1;
      } else if (this.depth === MEMBER_DEPTH) {
        cutAt(position, false);
        lastItemEnd = null;
      } else if (this.depth === ITEM_DEPTH && this.isInList) {
        lastItemEnd = position;
      }
      position = this.nextMark(text, position + 1);
    }
    if (lastItemEnd !== null) cutAt(lastItemEnd, true);

    this.held += text.slice(start);
    // The quote, and a last backslash that has yet to escape anything.
    this.openString =
      position < text.length ? `"${text.slice(endOf(OPEN_STRING, text, position))}` : '';
    return segments;
  }

  /** The last segment, which has the text's real ending. */
  finish(): Segment {
    return { json: this.held, endsInList: false };
  }

  private nextMark(text: string, start: number): number {
    return endOf(this.depth > ITEM_DEPTH ? BEFORE_BRACKET : BEFORE_BRACKET_OR_COMMA, text, start);
  }
}
