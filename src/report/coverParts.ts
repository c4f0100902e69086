// What both readers' first pages share.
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

/** Roughly how many Latin letters' room a text takes. */
export const roomTakenBy = (text: string): number =>
  text.length + (text.match(/[\u2e80-\uffff]/g)?.length ?? 0);
