import type { ReactElement } from 'react';

import { DoseChecklist } from '../../components/doses/DoseChecklist';
import { openDose } from '../../components/doses/openDose';
import { useDosesIn } from '../../components/doses/useDosesIn';
import { openSheet, type Sheet } from '../../components/overlays/sheets';
import { Button } from '../../components/ui/Button';
import { Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { timeText } from '../../device/clockFormat';
import { doseTitle, isAnswered, shownTime } from '../../domain/medications/doses';
import { weekdayDate } from '../../domain/time/dateText';
import type { DateKey } from '../../domain/time/days';
import { TakenRow } from './TakenRow';

function DosesSheet({ sheet, date }: { sheet: Sheet; date: DateKey }): ReactElement {
  const scheduled = useDosesIn({ from: date, to: date }).filter((dose) => dose.slot);
  return (
    <>
      <DoseChecklist doses={scheduled} date={date} />
      <Button look="link" label="Close" onPress={sheet.close} />
    </>
  );
}

export function PastDoses({ date }: { date: DateKey }): ReactElement | null {
  const doses = useDosesIn({ from: date, to: date });
  if (!doses.length) return null;
  const scheduled = doses.filter((dose) => dose.slot);
  const unscheduled = doses.filter((dose) => !dose.slot);
  const unanswered = scheduled.filter((dose) => !isAnswered(dose)).length;
  const fillIn = (): void => {
    openSheet(`Doses, ${weekdayDate(date)}`, (sheet) => <DosesSheet sheet={sheet} date={date} />);
  };
  return (
    <Section title="Doses">
      <Rows>
        {scheduled.length > 0 && (
          <TakenRow
            doses={scheduled}
            detail={unanswered ? `${unanswered} with no answer` : undefined}
            onPress={fillIn}
          />
        )}
        {unscheduled.map((dose) => (
          <Row
            key={dose.key}
            title={doseTitle(dose)}
            value={timeText(shownTime(dose))}
            onPress={() => openDose(dose)}
          />
        ))}
      </Rows>
    </Section>
  );
}
