import { type ReactElement, useMemo, useState } from 'react';

import { LongList } from '../../components/diary/LongList';
import { newestDayFirst } from '../../components/diary/newestDayFirst';
import { Screen } from '../../components/diary/Screen';
import { doseStatusText } from '../../components/doses/doseWords';
import { giveAnswer } from '../../components/doses/giveAnswer';
import { TakeAllButton } from '../../components/doses/TakeAllButton';
import { askToDelete } from '../../components/overlays/ask';
import { openSheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { Hint } from '../../components/ui/Text';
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
import { dayText, shortDate, weekdayDate } from '../../domain/time/dateText';
import { dateAt, type DateKey, type DateRange, rangeEnding } from '../../domain/time/days';
import { useLastLoaded } from '../../hooks/useLastLoaded';
import { useMonths } from '../../hooks/useMonths';
import { useStoredMonths } from '../../hooks/useNewestMonths';
import { useDiary } from '../../store/useDiary';

const SOURCES = ['doseEvents'] as const;
const PAGE_DAYS = 30;

type Item = Dose | { key: string; date: DateKey; unanswered: Dose[] };

function offerCorrection(dose: Dose): void {
  openSheet(doseTitle(dose), (sheet) => {
    const give = async (status: 'taken' | 'skipped' | 'pending'): Promise<void> => {
      if (await giveAnswer([dose], { status })) sheet.close();
    };
    const onDelete = async (): Promise<void> => {
      if (await askToDelete('dose')) await give('pending');
    };
    return (
      <>
        <Hint>{`${weekdayDate(dose.date)}, ${timeText(shownTime(dose))}`}</Hint>
        {dose.slot ? (
          <>
            <Button label="Taken" onPress={() => give('taken')} />
            <Button label="Skipped" onPress={() => give('skipped')} />
            {dose.event && <Button label="No answer" onPress={() => give('pending')} />}
          </>
        ) : (
          <Button label="Delete dose" onPress={onDelete} />
        )}
        <Button look="link" label="Cancel" onPress={sheet.close} />
      </>
    );
  });
}

/** Newest day first, each under its heading. */
function itemsFor(diary: DoseDiary, range: DateRange, now: number): (Item | string)[] {
  const doses = dosesIn(diary, range, now).filter((dose) => dose.dueAt <= now || isAnswered(dose));
  return newestDayFirst(doses).flatMap(([date, dosesOfDay]) => {
    const unanswered = dosesOfDay.filter((dose) => !isAnswered(dose));
    const takeAll = unanswered.length > 1 ? [{ key: `all ${date}`, date, unanswered }] : [];
    return [dayText(date, dateAt(now)), ...dosesOfDay, ...takeAll];
  });
}

export function DoseHistoryScreen(): ReactElement {
  const now = useDiary((state) => state.now);
  const [days, setDays] = useState(PAGE_DAYS);
  const range = useMemo(() => rangeEnding(dateAt(now), days), [now, days]);
  const diary = useMonths(SOURCES, range, (loaded) => loaded);
  const items = useLastLoaded(
    useMemo(() => diary && itemsFor(diary, range, now), [diary, range, now]),
  );

  const months = useStoredMonths(SOURCES);
  const schedules = diary ? [...diary.medications, ...diary.pastSchedules] : [];
  const starts = [...schedules.map(({ since }) => since), ...months];
  const hasEarlier = starts.some((start) => start < range.from);
  const loading = diary === null;

  return (
    <Screen title="Dose history" isList>
      <LongList
        sources={DOSE_SOURCES}
        items={items ?? []}
        loading={loading}
        showEarlier={hasEarlier && !loading ? () => setDays(days + PAGE_DAYS) : undefined}
        keyOf={(item) => item.key}
        empty="Doses will be listed here once they fall due."
        renderRow={(item) =>
          'unanswered' in item ? (
            <TakeAllButton doses={item.unanswered} which={shortDate(item.date)} />
          ) : (
            <Row
              title={doseTitle(item)}
              detail={doseStatusText(item, now)}
              value={item.slot ? timeText(shownTime(item)) : 'As needed'}
              onPress={() => offerCorrection(item)}
            />
          )
        }
      />
    </Screen>
  );
}
