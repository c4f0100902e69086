import type { ReactElement } from 'react';

import { ListGap } from '../../components/diary/GapNotice';
import { Rows, Section } from '../../components/ui/layout';
import { Hint } from '../../components/ui/Text';
import { Tick } from '../../components/ui/Toggle';
import { stampText } from '../../device/clockFormat';
import { toggled } from '../../domain/lists';
import { dateIn, type DateRange, isWithin } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import { writingKey } from '../../report/privateWriting';
import { excerpt } from '../../wording/words';

const SOURCES = ['journalEntries'] as const;

interface Props {
  range: DateRange;
  ticked: string[];
  onChange: (ticked: string[]) => void;
}

export function JournalChoices({ range, ticked, onChange }: Props): ReactElement | null {
  const entries = useMonths(SOURCES, range, (diary) =>
    diary.journalEntries.filter(({ at }) => isWithin(dateIn(at), range)),
  );
  if (!entries) return null;
  return (
    <Section title="Journal entries to include">
      <Rows>
        {entries.map(({ id, at, text }) => (
          <Tick
            key={id}
            title={stampText(at)}
            detail={excerpt(text, 120)}
            value={ticked.includes(writingKey('journalEntries', id))}
            onChange={() => onChange(toggled(ticked, writingKey('journalEntries', id)))}
          />
        ))}
      </Rows>
      <ListGap sources={SOURCES} range={range}>
        {!entries.length && <Hint>There are none in these dates.</Hint>}
      </ListGap>
    </Section>
  );
}
