import { type ReactElement, useMemo, useState } from 'react';

import { LongList } from '../../components/diary/LongList';
import { newestDayFirst } from '../../components/diary/newestDayFirst';
import { Screen } from '../../components/diary/Screen';
import { doseStatusText } from '../../components/doses/doseWords';
import { openLogDose } from '../../components/doses/logDose';
import { openDose } from '../../components/doses/openDose';
import { TakeAllButton } from '../../components/doses/TakeAllButton';
import { openSheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Rows } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { Segmented } from '../../components/ui/Segmented';
import { timeText } from '../../device/clockFormat';
import {
  type Dose,
  DOSE_SOURCES,
  type DoseDiary,
  dosesIn,
  doseTitle,
  isAnswered,
  shownTime,
} from '../../domain/medications/doses';
import type { Medication } from '../../domain/records/records';
import { dayText, shortDate } from '../../domain/time/dateText';
import { dateAt, type DateKey, type DateRange, rangeEnding } from '../../domain/time/days';
import { useLastLoaded } from '../../hooks/useLastLoaded';
import { useMonths } from '../../hooks/useMonths';
import { useStoredMonths } from '../../hooks/useNewestMonths';
import type { ScreenProps } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { unscheduledText } from '../../wording/intakes';
import { scheduleText } from '../../wording/schedules';

const SOURCES = ['doseEvents'] as const;
const PAGE_DAYS = 30;
const VIEWS = [
  [false, 'All doses'],
  [true, 'No answer'],
] as const;

type Item = Dose | { key: string; date: DateKey; unanswered: Dose[] };

function chooseMedication(medications: Medication[]): void {
  openSheet('Log an extra or as-needed dose', (sheet) => (
    <>
      <Rows>
        {medications.map((medication) => (
          <Row
            key={medication.id}
            title={medication.name}
            detail={scheduleText(medication, timeText)}
            onPress={() => {
              sheet.close();
              openLogDose(medication);
            }}
          />
        ))}
      </Rows>
      <Button look="link" label="Cancel" onPress={sheet.close} />
    </>
  ));
}

/** Newest day first, each under its heading. */
function itemsFor(
  diary: DoseDiary,
  range: DateRange,
  now: number,
  onlyUnanswered: boolean,
): (Item | string)[] {
  const doses = dosesIn(diary, range, now).filter((dose) =>
    isAnswered(dose) ? !onlyUnanswered : dose.dueAt <= now,
  );
  return newestDayFirst(doses).flatMap(([date, dosesOfDay]) => {
    const unanswered = dosesOfDay.filter((dose) => !isAnswered(dose));
    const takeAll = unanswered.length > 1 ? [{ key: `all ${date}`, date, unanswered }] : [];
    return [dayText(date, dateAt(now)), ...dosesOfDay, ...takeAll];
  });
}

export function DoseHistoryScreen({ route }: ScreenProps<'DoseHistory'>): ReactElement {
  const [onlyUnanswered, setOnlyUnanswered] = useState(route.params.unanswered ?? false);
  const current = useDiary((state) => state.diary.medications).filter(({ active }) => active);
  const now = useDiary((state) => state.now);
  const [days, setDays] = useState(PAGE_DAYS);
  const range = useMemo(() => rangeEnding(dateAt(now), days), [now, days]);
  const diary = useMonths(SOURCES, range, (loaded) => loaded);
  const items = useLastLoaded(
    useMemo(
      () => diary && itemsFor(diary, range, now, onlyUnanswered),
      [diary, range, now, onlyUnanswered],
    ),
  );

  const months = useStoredMonths(SOURCES);
  const schedules = diary ? [...diary.medications, ...diary.pastSchedules] : [];
  const starts = [...schedules.map(({ since }) => since), ...months];
  const hasEarlier = starts.some((start) => start < range.from);
  const loading = diary === null;
  const showEarlier = hasEarlier && !loading ? () => setDays(days + PAGE_DAYS) : undefined;
  // The list asks for more until it is full, which with few unanswered would read the whole diary.
  const paging = onlyUnanswered
    ? { footer: showEarlier && <Button look="link" label="Look earlier" onPress={showEarlier} /> }
    : { showEarlier };
  const footer = current.length > 0 && (
    <Button look="outline" label="Log another dose" onPress={() => chooseMedication(current)} />
  );

  return (
    <Screen title="Dose history" isList footer={footer}>
      <LongList
        sources={DOSE_SOURCES}
        items={items ?? []}
        loading={loading}
        {...paging}
        header={
          <Segmented<boolean>
            name="Show"
            options={VIEWS}
            value={onlyUnanswered}
            onChange={setOnlyUnanswered}
          />
        }
        keyOf={(item) => item.key}
        empty={
          onlyUnanswered
            ? `No dose in the last ${days} days is waiting for an answer.`
            : 'Doses will be listed here once they fall due.'
        }
        renderRow={(item) =>
          'unanswered' in item ? (
            <TakeAllButton doses={item.unanswered} which={shortDate(item.date)} />
          ) : (
            <Row
              title={doseTitle(item)}
              detail={doseStatusText(item, now)}
              value={item.slot ? timeText(shownTime(item)) : unscheduledText(item.event)}
              onPress={() => openDose(item)}
            />
          )
        }
      />
    </Screen>
  );
}
