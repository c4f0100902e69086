import type { ReactElement } from 'react';

import { ListGap } from '../../components/GapNotice';
import { Rows, Section } from '../../components/layout';
import { Hint } from '../../components/Text';
import { Tick } from '../../components/Toggle';
import { stampText } from '../../device/clockFormat';
import type { DateRange } from '../../domain/days';
import { toggled } from '../../domain/lists';
import { excerpt } from '../../domain/words';
import { journalIn } from '../../report/writingSections';
import { useDiary } from '../../store/diaryStore';

interface Props {
  range: DateRange;
  leftOut: string[];
  onChange: (leftOut: string[]) => void;
}

export function JournalChoices({ range, leftOut, onChange }: Props): ReactElement {
  const entries = journalIn(
    useDiary((state) => state.diary.journalEntries),
    range,
  );
  return (
    <Section title="Journal entries to include">
      <Rows>
        {entries.map(({ id, at, text }) => (
          <Tick
            key={id}
            title={stampText(at)}
            detail={excerpt(text, 120)}
            value={!leftOut.includes(id)}
            onChange={() => onChange(toggled(leftOut, id))}
          />
        ))}
      </Rows>
      <ListGap sources={['journalEntries']} range={range}>
        {!entries.length && <Hint>There are none in these dates.</Hint>}
      </ListGap>
    </Section>
  );
}
