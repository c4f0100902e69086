export const DISCLAIMER = 'This app is not a medical device and does not replace medical advice.';

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** With a real minus sign. */
export const signed = (value: number): string => (value < 0 ? `−${-value}` : `${value}`);

export const oneDecimal = (value: number): string => (Math.round(value * 10) / 10).toFixed(1);

export const listText = (items: readonly string[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** The start of a long text, marked as cut. Never splits a surrogate pair. */
export function excerpt(text: string, length: number): string {
  const start = [...text.slice(0, length * 2)].slice(0, length).join('');
  return start.length < text.length ? `${start.trimEnd()}…` : text;
}

/** Joins sentences with spaces, leaving out those that do not apply. */
export const paragraph = (...sentences: (string | false | null)[]): string =>
  sentences.filter(Boolean).join(' ');
