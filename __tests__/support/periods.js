// Periods and printed reports of small diaries, all ending on one Sunday.
import { periodOf } from '../../src/domain/insights/period';
import { rangeEnding, shiftDate } from '../../src/domain/time/days';
import { reportHtml } from '../../src/report/reportHtml';
import { at, diaryWith, rating } from './diaries';

export const TODAY = '2027-01-17';

export const period = (lists, days = 21, to = TODAY) =>
  periodOf(diaryWith(lists), rangeEnding(to, days), TODAY);

/** One rating a day, from this date on. */
export const rated = (from, values, key) =>
  values.map((value, index) => rating(shiftDate(from, index), value, key));

/** A report's HTML: by default for family, of 11 to 17 January. */
export function printed(lists, choices) {
  const diary = diaryWith(lists);
  const request = { ...diary.settings.report, range: rangeEnding(TODAY, 7), ticked: [] };
  const setting = { now: at(`${TODAY} 23:00`), timeText: (clock) => clock, paper: 'a4', margin: 0 };
  return reportHtml(diary, { ...request, ...choices }, setting);
}

export const textOf = (html) =>
  html
    .replace(/<\/?bdi>/g, '')
    .replace(/<[^>]*>|&nbsp;/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ')
    .trim();

const contents = (html, tag) =>
  [...html.matchAll(new RegExp(`<(?:${tag})\\b[^>]*>(.*?)</(?:${tag})>`, 'gs'))].map(
    ([, inner]) => inner,
  );

export const textsIn = (html, tag) => contents(html, tag).map(textOf);

/** What follows a heading, up to the next. Each table row is its cells, joined by bars. */
export function under(heading, html) {
  const part = html
    .split(/<h2>|<footer>|<\/section>/)
    .find((text) => text.startsWith(`${heading}<`));
  return {
    paragraphs: textsIn(part, 'p'),
    items: textsIn(part, 'li|h3'),
    rows: contents(part, 'tr').map((row) => textsIn(row, 'td|th').join('|')),
  };
}
