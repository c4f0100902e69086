import { type ReactElement, useMemo } from 'react';

import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Rows } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { stampText } from '../../device/clockFormat';
import { withoutBlanks } from '../../domain/lists';
import { holdsChanges, isNewDraft, JOURNAL_KINDS } from '../../domain/records/journal';
import type { JournalDraft, JournalEntry } from '../../domain/records/records';
import { newestFirst } from '../../domain/time/days';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { excerpt } from '../../wording/words';

const SOURCES = ['journalEntries'] as const;

interface RowProps {
  writing: JournalDraft;
  status: string | false;
  onPress: () => void;
}

function WritingRow({ writing, status, onPress }: RowProps): ReactElement {
  return (
    <Row
      title={withoutBlanks([
        status,
        JOURNAL_KINDS[writing.kind],
        writing.at !== undefined && stampText(writing.at),
        writing.mood !== undefined && `Mood ${writing.mood}`,
      ]).join(' · ')}
      detail={excerpt(writing.text, 160)}
      detailLines={3}
      onPress={onPress}
    />
  );
}

function EntryRow({ entry }: { entry: JournalEntry }): ReactElement {
  const isChanged = useDiary(({ diary }) =>
    diary.journalDrafts.some((draft) => draft.id === entry.id && holdsChanges(draft, entry)),
  );
  return (
    <WritingRow
      writing={entry}
      status={isChanged && 'Unsaved changes'}
      onPress={() => open('JournalEditor', { entry })}
    />
  );
}

const renderRow = (entry: JournalEntry): ReactElement => <EntryRow entry={entry} />;

/** On its own, so that typing in a draft does not redraw the list. */
function NewDrafts(): ReactElement {
  const drafts = useDiary(({ diary }) => diary.journalDrafts);
  const newestFirstDrafts = drafts.filter(isNewDraft).reverse();
  return (
    <Rows>
      {newestFirstDrafts.map((draft) => (
        <WritingRow
          key={draft.id}
          writing={draft}
          status="Draft"
          onPress={() => open('JournalEditor', { draftId: draft.id })}
        />
      ))}
    </Rows>
  );
}

export function JournalScreen(): ReactElement {
  const { records, ...paging } = useNewestMonths(SOURCES);
  const entries = useMemo(() => newestFirst(records, ({ at }) => at), [records]);
  const hasDrafts = useDiary(({ diary }) => diary.journalDrafts.some(isNewDraft));
  return (
    <Screen
      title="Journal"
      isList
      footer={<Button look="main" label="New entry" onPress={() => open('JournalEditor', {})} />}
    >
      <LongList
        {...paging}
        sources={[...SOURCES, 'journalDrafts']}
        header={hasDrafts && <NewDrafts />}
        items={entries}
        keyOf={(entry) => entry.id}
        empty={hasDrafts ? '' : 'Nothing written yet. A line is plenty.'}
        renderRow={renderRow}
      />
    </Screen>
  );
}
