import { type ReactElement, useMemo } from 'react';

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
import { useDiary } from '../../store/diaryStore';
import { excerpt } from '../../wording/words';

const SOURCES = ['journalEntries'] as const;

export function JournalScreen(): ReactElement {
  const { since, ...paging } = useNewestMonths(SOURCES);
  const stored = useDiary((state) => state.diary.journalEntries);
  const drafts = useDiary((state) => state.diary.journalDrafts.map(({ id }) => id).join(' ')).split(
    ' ',
  );
  const entries = useMemo(
    () =>
      newestFirst(
        stored.filter(({ at }) => at >= since),
        ({ at }) => at,
      ),
    [stored, since],
  );
  const label = drafts.includes(NEW_DRAFT) ? 'Continue your draft' : 'New entry';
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
              drafts.includes(entry.id) && 'Unsaved changes',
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
