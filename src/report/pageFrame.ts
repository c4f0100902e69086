// What surrounds a page's body: the title on the first, and a numbered footer on each.
import { rangeText, shortDate } from '../domain/time/dateText';
import { loggedText } from '../wording/coverage';
import { gapNotice } from '../wording/losses';
import { DISCLAIMER } from '../wording/words';
import { type Content, html, isolated, type Markup } from './markup';
import { heightOf, TEXT_SIZE } from './measure';
import { bodyHeight, bodyWidth } from './paper';
import { periodKept, type Report } from './request';

/** One line of title, and the space under the subtitle. */
export const TITLE = { height: 26, gapBelow: 4 };

const nameAndDates = ({ period, request }: Report): string =>
  [isolated(request.name.replace(/\s+/g, ' ').trim()), rangeText(period.range)]
    .filter(Boolean)
    .join(' · ');

function subtitle(report: Report): string {
  const kept = periodKept(report);
  const beganLate = kept.range.from > report.period.range.from;
  const start = beganLate ? `the diary began on ${shortDate(kept.range.from)} · ` : '';
  return `${nameAndDates(report)} · ${start}${loggedText(kept)}`;
}

const noticeOf = ({ period }: Report): string => gapNotice(period.diary.gaps, period.range) ?? '';

/** The points left for the first page's body, between the subtitle and the footer. */
export function firstPageRoom(report: Report): { width: number; height: number } {
  const width = bodyWidth(report.paper);
  const heading =
    TITLE.height +
    heightOf(subtitle(report), width) +
    heightOf(noticeOf(report), width, TEXT_SIZE * 1.05) +
    TITLE.gapBelow;
  return { width, height: bodyHeight(report.paper) - heading };
}

const header = (title: string, about: string, notice: string): Markup => html`
  <header>
    <h1>${title}</h1>
    <p class="muted">${about}</p>
    ${notice && html`<p><strong>${notice}</strong></p>`}
  </header>`;

export const firstPage = (report: Report, title: string, body: Content): Markup =>
  html`${header(title, subtitle(report), noticeOf(report))}<div class="first">${body}</div>`;

/** It counts no logged days, since those may be what was left out. */
export function emptyPage(report: Report, title: string): Markup {
  const notice = noticeOf(report);
  return html`
    ${header(title, nameAndDates(report), notice)}
    <p class="empty">No ${notice ? 'readable entries' : 'entries'} in this period</p>`;
}

/** The numbers are plain text, since only Chromium can count pages in CSS. */
export const numberedPages = (bodies: readonly Content[]): Markup[] =>
  bodies.map(
    (body, index) => html`
      <div class="page">
        <div>${body}</div>
        <footer>
          <span>Self-reported. ${DISCLAIMER}</span>
          <span>Page ${index + 1} of ${bodies.length}</span>
        </footer>
      </div>`,
  );
