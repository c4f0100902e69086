import { type ReactElement, useMemo } from 'react';

import { ActivityRow } from '../../components/diary/ActivityRow';
import { LongList } from '../../components/diary/LongList';
import { newestDayFirst } from '../../components/diary/newestDayFirst';
import { Screen } from '../../components/diary/Screen';
import { SymptomTiles } from '../../components/diary/symptoms/SymptomTiles';
import { Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { timeText } from '../../device/clockFormat';
import { withoutBlanks } from '../../domain/lists';
import { nameFinder, UNNAMED } from '../../domain/records/libraries';
import type { ActivityEntry, SymptomEntry } from '../../domain/records/records';
import { dayText } from '../../domain/time/dateText';
import { clockIn, newestFirst } from '../../domain/time/days';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { readingText } from '../../wording/ratings';

const SOURCES = ['activityEntries', 'symptomEntries'] as const;

const isSymptom = (entry: ActivityEntry | SymptomEntry): entry is SymptomEntry => 'at' in entry;

function SymptomRow({ entry }: { entry: SymptomEntry }): ReactElement {
  const type = useDiary((state) => state.diary.symptomTypes.find(({ id }) => id === entry.typeId));
  return (
    <Row
      title={type?.name ?? UNNAMED}
      detail={withoutBlanks([timeText(clockIn(entry.at)), entry.note]).join(' · ')}
      detailLines={3}
      value={readingText(type, entry)}
      onPress={() => open('SymptomEntryForm', { entry })}
    />
  );
}

export function LogScreen(): ReactElement {
  const { records, ...paging } = useNewestMonths(SOURCES);
  const today = useDiary((state) => state.today);
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  const items = useMemo(
    () =>
      newestDayFirst(records).flatMap(([date, entries]) => [
        dayText(date, today),
        ...newestFirst(entries, (entry) => (isSymptom(entry) ? entry.at : entry.time)),
      ]),
    [records, today],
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
        keyOf={(entry) => (isSymptom(entry) ? `symptom ${entry.id}` : entry.id)}
        renderRow={(entry) =>
          isSymptom(entry) ? (
            <SymptomRow entry={entry} />
          ) : (
            <ActivityRow entry={entry} name={nameOf(entry.typeId)} />
          )
        }
        empty="Symptoms and activities will be listed here, day by day."
      />
    </Screen>
  );
}
