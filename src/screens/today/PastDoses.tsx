import { type ReactElement, useMemo } from 'react';

import { DoseList, TakeAllButton } from '../../components/doses/DoseCard';
import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { Hint } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { distinct } from '../../domain/lists';
import {
  type Dose,
  dosesIn,
  doseTitle,
  dueUnanswered,
  isAnswered,
  shownTime,
} from '../../domain/medications/doses';
import { shortDate, weekdayDate } from '../../domain/time/dateText';
import type { DateKey } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import { useDiary } from '../../store/useDiary';

const SOURCES = ['doseEvents'] as const;

function useDosesOn(date: DateKey): { scheduled: Dose[]; asNeeded: Dose[] } {
  const now = useDiary((state) => state.now);
  const diary = useMonths(SOURCES, { from: date, to: date }, (loaded) => loaded);
  return useMemo(() => {
    const doses = diary ? dosesIn(diary, { from: date, to: date }, now) : [];
    return {
      scheduled: doses.filter((dose) => dose.slot),
      asNeeded: doses.filter((dose) => !dose.slot),
    };
  }, [diary, date, now]);
}

function DosesSheet({ sheet, date }: { sheet: Sheet; date: DateKey }): ReactElement {
  const now = useDiary((state) => state.now);
  const { scheduled } = useDosesOn(date);
  const unansweredTimes = distinct(dueUnanswered(scheduled, now).map((dose) => dose.dueAt));
  return (
    <>
      {unansweredTimes.length > 1 && <TakeAllButton doses={scheduled} which={shortDate(date)} />}
      <DoseList doses={scheduled} />
      <Button look="link" label="Close" onPress={sheet.close} />
    </>
  );
}

export function PastDoses({ date }: { date: DateKey }): ReactElement | null {
  const { scheduled, asNeeded } = useDosesOn(date);
  if (!scheduled.length && !asNeeded.length) return null;
  const taken = scheduled.filter((dose) => dose.status === 'taken').length;
  const unanswered = scheduled.filter((dose) => !isAnswered(dose)).length;
  const fillIn = (): void => {
    openSheet(`Doses, ${weekdayDate(date)}`, (sheet) => <DosesSheet sheet={sheet} date={date} />);
  };
  return (
    <Section title="Doses">
      {scheduled.length > 0 && (
        <Rows>
          <Row
            title={`${taken} of ${scheduled.length} marked taken`}
            detail={unanswered ? `${unanswered} with no answer` : undefined}
            mark={<Icon name="chevron-right" />}
            onPress={fillIn}
          />
        </Rows>
      )}
      {asNeeded.map((dose) => (
        <Hint key={dose.key}>{`${doseTitle(dose)}, ${timeText(shownTime(dose))} · As needed`}</Hint>
      ))}
    </Section>
  );
}
