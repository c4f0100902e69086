import { type ReactElement, useMemo } from 'react';

import { ActivityRow } from '../../components/diary/ActivityRow';
import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { SymptomButtons } from '../../components/diary/SymptomButtons';
import { Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { timeText } from '../../device/clockFormat';
import { compareText, groupBy, withoutBlanks } from '../../domain/lists';
import { nameFinder, ratingText, UNNAMED } from '../../domain/records/libraries';
import type { ActivityEntry, SymptomEntry } from '../../domain/records/records';
import { dayText } from '../../domain/time/dateText';
import { clockIn, newestFirst } from '../../domain/time/days';
import { useNewestMonths } from '../../hooks/useNewestMonths';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/diaryStore';

const SOURCES = ['activityEntries', 'symptomEntries'] as const;

function SymptomRow({ entry }: { entry: SymptomEntry }): ReactElement {
  const type = useDiary((state) => state.diary.symptomTypes.find(({ id }) => id === entry.typeId));
  return (
    <Row
      title={type?.name ?? UNNAMED}
      detail={withoutBlanks([timeText(clockIn(entry.at)), entry.note]).join(' · ')}
      detailLines={3}
      value={ratingText(type, entry.value)}
      onPress={() => open('SymptomEntryForm', { entry })}
    />
  );
}

export function LogScreen(): ReactElement {
  const { since, ...paging } = useNewestMonths(SOURCES);
  const today = useDiary((state) => state.today);
  const activities = useDiary((state) => state.diary.activityEntries);
  const symptoms = useDiary((state) => state.diary.symptomEntries);
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  const items = useMemo(() => {
    const entries: (ActivityEntry | SymptomEntry)[] = [...activities, ...symptoms];
    return [
      ...groupBy(
        entries.filter(({ date }) => date >= since),
        ({ date }) => date,
      ),
    ]
      .sort(([a], [b]) => compareText(b, a))
      .flatMap(([date, own]) => [
        dayText(date, today),
        ...newestFirst(own, (entry) => ('at' in entry ? entry.at : entry.time)),
      ]);
  }, [activities, symptoms, since, today]);

  return (
    <Screen title="Log" isList>
      <LongList
        {...paging}
        sources={SOURCES}
        header={
          <Section title="Log a symptom">
            <SymptomButtons tiles />
          </Section>
        }
        items={items}
        keyOf={(entry) => ('at' in entry ? `symptom ${entry.id}` : entry.id)}
        renderRow={(entry) =>
          'at' in entry ? (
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
