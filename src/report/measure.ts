// The room that text takes, in points. The phone's fonts are unknown, so it errs towards too much.

/** Of all text, as a multiple of its size. */
export const LINE_HEIGHT = 1.3;
/** The size of body text, and the smallest on any page. */
export const TEXT_SIZE = 10;

const SPACE = 0.28;
/** In ems, about the wider of Roboto and San Francisco. The first match counts. */
const WIDTHS: [letters: RegExp, ems: number][] = [
  [/[\u0300-\u036f\u200b-\u200f\u2066-\u2069\ufe0f]/, 0],
  [/[ \u00a0ijl.,:;'!|I·]/, SPACE],
  [/[frt()[\]/]/, 0.38],
  [/[mwMW%]/, 0.94],
  [/[@…—→]/, 1],
  [/[a-z-]/, 0.57],
  [/[0-9–“”’]/, 0.58],
  [/[\u0021-\u007e\u00df-\u00e5\u00e7-\u00ff]/, 0.72],
  [/[ÆæŒœЖШЩЫЮФМжшщыюфм]/, 1.05],
  // Latin with accents, Greek, Cyrillic, Hebrew, Arabic, Devanagari and Thai.
  [/[\u00a1-\u06ff\u0900-\u097f\u0e00-\u0e7f]/, 0.76],
  // Chinese, Japanese and Korean.
  [/[\u2e80-\ud7af\uff00-\uffef]/, 1.02],
];
/** Emoji, and the scripts with the widest letters. */
const WIDEST = 1.3;

const known = new Map<string, number>();

function emsOf(letter: string): number {
  const ems = known.get(letter) ?? WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST;
  known.set(letter, ems);
  return ems;
}

/** On one line. */
export function widthOf(text: string, size = TEXT_SIZE): number {
  let ems = 0;
  for (const letter of text) ems += emsOf(letter);
  return ems * size;
}

/** Where each line of the wrapped text starts. A word longer than a line breaks anywhere. */
export function lineStarts(text: string, width: number, size = TEXT_SIZE): number[] {
  const starts = [0];
  let position = 0;
  let used = 0;
  const startLine = (): void => {
    starts.push(position);
    used = 0;
  };
  for (const word of text.match(/[^ \n]+|[ \n]/g) ?? []) {
    if (word === '\n' || word === ' ') {
      position += 1;
      used += SPACE * size;
      if (word === '\n') startLine();
      continue;
    }
    if (used > 0 && used + widthOf(word, size) > width) startLine();
    for (const letter of word) {
      const letterWidth = emsOf(letter) * size;
      if (used > 0 && letterWidth > 0 && used + letterWidth > width) startLine();
      used += letterWidth;
      position += letter.length;
    }
  }
  return starts;
}

/** Line breaks in the text count. For bold text, give a size 5% larger. */
export function linesOf(text: string, width: number, size = TEXT_SIZE): number {
  if (!text) return 0;
  const fitsOneLine = !text.includes('\n') && widthOf(text, size) < width;
  return fitsOneLine ? 1 : lineStarts(text, width, size).length;
}

export const heightOf = (text: string, width: number, size = TEXT_SIZE): number =>
  linesOf(text, width, size) * size * LINE_HEIGHT;
