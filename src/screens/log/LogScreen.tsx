import { type ReactElement, useMemo } from 'react';

import { ActivityRow } from '../../components/diary/ActivityRow';
import { entryDetail } from '../../components/diary/entryDetail';
import { LongList } from '../../components/diary/LongList';
import { newestDayFirst } from '../../components/diary/newestDayFirst';
import { Screen } from '../../components/diary/Screen';
import { SymptomTiles } from '../../components/diary/symptoms/SymptomTiles';
import { Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { withoutBlanks } from '../../domain/lists';
import { UNNAMED } from '../../domain/records/libraries';
import type { ActivityEntry, DayNote, SymptomEntry } from '../../domain/records/records';
import { type DateKey, newestFirst } from '../../domain/time/days';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open, openDay } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { ROUGH_TOTAL_NAME, TOO_UNWELL } from '../../wording/dayTotals';
import { readingText } from '../../wording/ratings';
import { spoonsText } from '../../wording/units';
import { DayHeading } from './DayHeading';

const SOURCES = ['activityEntries', 'symptomEntries', 'dayNotes'] as const;

type Item = ActivityEntry | SymptomEntry | DayNote;

const isSymptom = (item: Item): item is SymptomEntry => 'at' in item;
const isNote = (item: Item): item is DayNote => !('id' in item);

function keyOf(item: Item): string {
  if (isNote(item)) return `note ${item.date}`;
  return isSymptom(item) ? `symptom ${item.id}` : item.id;
}

/** A day's note, and then its entries from the newest. */
function inOrder(items: readonly Item[]): Item[] {
  const entries = items.filter((item): item is ActivityEntry | SymptomEntry => !isNote(item));
  return [
    ...items.filter(isNote),
    ...newestFirst(entries, (entry) => (isSymptom(entry) ? entry.at : entry.time)),
  ];
}

function NoteRow({ note }: { note: DayNote }): ReactElement {
  const hasTotal = note.roughTotal !== undefined;
  return (
    <Row
      title={withoutBlanks([note.tooUnwell && TOO_UNWELL, hasTotal && ROUGH_TOTAL_NAME]).join(
        ' · ',
      )}
      value={note.roughTotal === undefined ? undefined : spoonsText(note.roughTotal)}
      onPress={() => openDay(note.date)}
    />
  );
}

function SymptomRow({ entry }: { entry: SymptomEntry }): ReactElement {
  const type = useDiary((state) => state.diary.symptomTypes.find(({ id }) => id === entry.typeId));
  return (
    <Row
      title={type?.name ?? UNNAMED}
      detail={entryDetail(entry.at, entry.untimed, entry.note)}
      detailLines={3}
      value={readingText(type, entry)}
      onPress={() => open('SymptomEntryForm', { entry })}
    />
  );
}

function renderRow(item: Item): ReactElement {
  if (isNote(item)) return <NoteRow note={item} />;
  if (isSymptom(item)) return <SymptomRow entry={item} />;
  return <ActivityRow entry={item} />;
}

const renderHeading = (date: DateKey): ReactElement => <DayHeading date={date} />;

export function LogScreen(): ReactElement {
  const { records, ...paging } = useNewestMonths(SOURCES);
  const today = useDiary((state) => state.today);
  const items = useMemo(
    () => newestDayFirst(records).flatMap(([date, ofDay]) => [date, ...inOrder(ofDay)]),
    [records],
  );
  return (
    <Screen title="Log" isList>
      <LongList
        {...paging}
        sources={SOURCES}
        header={
          <Section title="Log a symptom">
            <SymptomTiles date={today} />
          </Section>
        }
        items={items}
        keyOf={keyOf}
        renderHeading={renderHeading}
        renderRow={renderRow}
        empty="Symptoms and activities will be listed here, day by day."
      />
    </Screen>
  );
}
