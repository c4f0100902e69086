import { type ReactElement, useMemo, useState } from 'react';

import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { answer, TakeAllButton } from '../../components/doses/DoseCard';
import { doseStatusText } from '../../components/doses/doseWords';
import { askToDelete } from '../../components/overlays/ask';
import { openSheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { Hint } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { compareText, groupBy } from '../../domain/lists';
import {
  type Dose,
  DOSE_SOURCES,
  dosesIn,
  doseTitle,
  isAnswered,
  shownTime,
} from '../../domain/medications/doses';
import { dayText, shortDate, weekdayDate } from '../../domain/time/dateText';
import { dateAt, type DateKey, rangeEnding } from '../../domain/time/days';
import { useLoaded } from '../../hooks/useLoaded';
import { monthsWith, useDiary } from '../../store/diaryStore';

const SOURCES = ['doseEvents'] as const;
const PAGE_DAYS = 30;

type Item = Dose | { key: string; date: DateKey; unanswered: Dose[] };

function correct(dose: Dose): void {
  openSheet(doseTitle(dose), (sheet) => {
    const give = (status: 'taken' | 'skipped' | 'pending') => async () =>
      (await answer([dose], { status })) && sheet.close();
    return (
      <>
        <Hint>{`${weekdayDate(dose.date)}, ${timeText(shownTime(dose))}`}</Hint>
        {dose.slot ? (
          <>
            <Button label="Taken" onPress={give('taken')} />
            <Button label="Skipped" onPress={give('skipped')} />
            {dose.event && <Button label="No answer" onPress={give('pending')} />}
          </>
        ) : (
          <Button
            label="Delete dose"
            onPress={async () => (await askToDelete('dose')) && give('pending')()}
          />
        )}
        <Button look="link" label="Cancel" onPress={sheet.close} />
      </>
    );
  });
}

export function DoseHistoryScreen(): ReactElement {
  const diary = useDiary((state) => state.diary);
  const now = useDiary((state) => state.now);
  const [days, setDays] = useState(PAGE_DAYS);
  const today = dateAt(now);
  const { from } = rangeEnding(today, days);
  const loading = !useLoaded(SOURCES, { from, to: today });
  // Until a page has loaded, its doses would look unanswered.
  const shownDays = loading ? days - PAGE_DAYS : days;

  const items = useMemo(() => {
    const doses = dosesIn(diary, rangeEnding(today, shownDays), now).filter(
      (dose) => dose.dueAt <= now || isAnswered(dose),
    );
    return [...groupBy(doses, (dose) => dose.date)]
      .sort(([a], [b]) => compareText(b, a))
      .flatMap(([date, own]): (Item | string)[] => {
        const unanswered = own.filter((dose) => !isAnswered(dose));
        return [
          dayText(date, today),
          ...own,
          ...(unanswered.length > 1 ? [{ key: `all ${date}`, date, unanswered }] : []),
        ];
      });
  }, [diary, now, shownDays, today]);
  const starts = [...diary.medications, ...diary.pastSchedules].map(({ since }) => since);
  const hasEarlier = [...starts, ...monthsWith(SOURCES)].some((start) => start < from);

  return (
    <Screen title="Dose history" isList>
      <LongList
        sources={DOSE_SOURCES}
        items={items}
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
              onPress={() => correct(item)}
            />
          )
        }
      />
    </Screen>
  );
}
