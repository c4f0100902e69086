import { type ReactElement, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { stampText } from '../../device/clockFormat';
import { withoutBlanks } from '../../domain/lists';
import { JOURNAL_KINDS, NEW_DRAFT } from '../../domain/records/journal';
import { newestFirst } from '../../domain/time/days';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { excerpt } from '../../wording/words';

const SOURCES = ['journalEntries'] as const;

export function JournalScreen(): ReactElement {
  const { records, ...paging } = useNewestMonths(SOURCES);
  const entries = useMemo(() => newestFirst(records, ({ at }) => at), [records]);
  // Only the ids, so that typing in a draft does not redraw this list.
  const draftIds = useDiary(useShallow(({ diary }) => diary.journalDrafts.map(({ id }) => id)));
  const label = draftIds.includes(NEW_DRAFT) ? 'Continue your draft' : 'New entry';
  return (
    <Screen
      title="Journal"
      isList
      footer={<Button look="main" label={label} onPress={() => open('JournalEditor', {})} />}
    >
      <LongList
        {...paging}
        sources={[...SOURCES, 'journalDrafts']}
        items={entries}
        keyOf={(entry) => entry.id}
        empty="Nothing written yet. A line is plenty."
        renderRow={(entry) => (
          <Row
            title={withoutBlanks([
              JOURNAL_KINDS[entry.kind],
              stampText(entry.at),
              entry.mood !== undefined && `Mood ${entry.mood}`,
              draftIds.includes(entry.id) && 'Unsaved changes',
            ]).join(' · ')}
            detail={excerpt(entry.text, 160)}
            detailLines={3}
            onPress={() => open('JournalEditor', { entry })}
          />
        )}
      />
    </Screen>
  );
}
