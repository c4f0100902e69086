import type { ReactElement, ReactNode } from 'react';

import { gapsIn } from '../../domain/records/gaps';
import { type Collection, COLLECTIONS } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/days';
import { useDiary } from '../../store/useDiary';
import { gapNotice, lostRecordsText } from '../../wording/losses';
import { Text } from '../ui/Text';

/** Says so when records behind a screen's figures were lost. */
export function GapNotice({
  range,
  sources = COLLECTIONS,
}: {
  range: DateRange;
  sources?: readonly Collection[];
}): ReactElement | null {
  const notice = useDiary(({ diary }) => gapNotice(gapsIn(diary.gaps, sources), range));
  return notice ? <Text tone="warm">{notice}</Text> : null;
}

interface ListGapProps {
  sources: readonly Collection[];
  /** For a list that covers only some dates. */
  range?: DateRange;
  /** What the list says when it is empty. That may be untrue after a loss, so the notice replaces it. */
  children?: ReactNode;
}

/** The names of the records that a list has lost, or an empty string. */
export const useLostRecords = (sources: readonly Collection[], range?: DateRange): string =>
  useDiary(({ diary }) => lostRecordsText(gapsIn(diary.gaps, sources, range)));

/** Says which of a list's records were lost. */
export function ListGap({ sources, range, children }: ListGapProps): ReactNode {
  const lost = useLostRecords(sources, range);
  return lost ? <Text tone="warm">{`Some records could not be read: ${lost}.`}</Text> : children;
}
