import type { ReactElement } from 'react';

import type { DateRange } from '../domain/days';
import { gapNotice } from '../domain/gaps';
import type { Collection } from '../domain/records';
import { useDiary } from '../store/diaryStore';
import { Text } from './Text';

/** Says so when records behind a screen's figures were lost. */
export function GapNotice({
  range,
  sources,
}: {
  range: DateRange;
  sources?: readonly Collection[];
}): ReactElement | null {
  const gaps = useDiary((state) => state.diary.gaps);
  const notice = gapNotice(
    gaps.filter((gap) => sources?.some((source) => source === gap.collection) ?? true),
    range,
  );
  return notice ? <Text tone="warm">{notice}</Text> : null;
}
