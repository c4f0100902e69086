// What both readers' first pages share.
import { rangeText } from '../domain/time/dateText';
import { loggedText } from '../wording/coverage';
import { gapNotice } from '../wording/losses';
import { DISCLAIMER } from '../wording/words';
import { type Content, html, type Markup } from './markup';
import { passagesFor, type Report } from './request';

/** In Latin letters: the most that a roomy page holds, and what each new line costs. */
const ROOM = { name: 30, passage: 240, line: 40 };

const isLongPassage = (text: string): boolean =>
  roomTakenBy(text) + ROOM.line * text.split('\n').length > ROOM.passage;

/** Long passages tighten the page, so that it stays one page. */
export const isCrowded = ({ request, period }: Report): boolean =>
  period.diary.gaps.length > 0 ||
  roomTakenBy(request.name) > ROOM.name ||
  passagesFor(request.reader).some((name) => isLongPassage(request[name]));

export function cover(report: Report, title: string, body: Content, footer: string): Markup {
  const { period, request } = report;
  const notice = gapNotice(period.diary.gaps, period.range);
  const subtitle = [
    request.name.trim() || 'Energy and symptom diary',
    rangeText(period.range),
    loggedText(period),
  ];
  return html`
    <div class="cover${isCrowded(report) && ' crowded'}">
      <div>
        <h1>${title}</h1>
        <p>${subtitle.join(' · ')}</p>
        ${notice && html`<p><strong>${notice}</strong></p>`}
        ${body}
      </div>
      <p class="footer">Self-reported. ${DISCLAIMER} ${footer}</p>
    </div>`;
}

/** Roughly how many Latin letters' room a text takes. */
export const roomTakenBy = (text: string): number =>
  text.length + (text.match(/[\u2e80-\uffff]/g)?.length ?? 0);
