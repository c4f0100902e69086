import type { ReactElement } from 'react';

import type { CheckInStep, PreparedCheckIn } from '../../../domain/records/checkIn';
import { previousRating } from '../../../domain/records/ratings';
import { dayText } from '../../../domain/time/dateText';
import type { DateKey } from '../../../domain/time/days';
import { useDiary } from '../../../store/useDiary';
import type { Sheet } from '../../overlays/sheets';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/layout';
import { Heading, Hint } from '../../ui/Text';
import { DosesStep } from './DosesStep';
import { SleepStep } from './SleepStep';
import { StepHeading } from './StepHeading';
import { openSymptomChoices } from './SymptomChoices';
import { SymptomStep } from './SymptomStep';
import { type Place, useCheckIn } from './useCheckIn';

function titleOf(step: CheckInStep): string {
  if (step.kind === 'sleep') return 'Sleep';
  return step.kind === 'doses' ? 'Doses' : step.type.name;
}

interface Props {
  sheet: Sheet;
  date: DateKey;
  prepared: PreparedCheckIn;
  start: Place;
  onChangeSleep: (place: Place) => void;
}

export function CheckInSheet({ sheet, date, prepared, start, onChangeSleep }: Props): ReactElement {
  const today = useDiary((state) => state.today);
  const flow = useCheckIn(sheet, prepared, start);
  const { steps, index, place } = flow;
  const step = steps[index];
  const lastSaved = steps
    .slice(0, index + 1)
    .flatMap(({ key }) => place.answers[key] ?? [])
    .at(-1);
  return (
    <>
      {step ? (
        <StepHeading
          title={titleOf(step)}
          day={date === today ? undefined : dayText(date, today)}
          index={index}
          count={steps.length}
        />
      ) : (
        <Heading size="title">Nothing to ask</Heading>
      )}
      {flow.saved && (
        <Button look="outline" label="Remove this answer" onPress={flow.removeAnswer} />
      )}
      {(step?.kind === 'symptom' || step?.kind === 'standing') && (
        <SymptomStep
          flow={flow}
          type={step.type}
          previous={previousRating(prepared.ratings, step.type.id, date)}
          date={date}
          isStanding={step.kind === 'standing'}
        />
      )}
      {step?.kind === 'sleep' && (
        <SleepStep flow={flow} night={step.night} onChangeTimes={() => onChangeSleep(place)} />
      )}
      {step?.kind === 'doses' && <DosesStep doses={step.doses} date={date} sheet={sheet} />}
      <Hint>{lastSaved ? `Saved: ${lastSaved.text}` : 'Each answer is saved as you go.'}</Hint>
      <ButtonRow>
        {index > 0 ? (
          <Button look="link" label="Back" onPress={flow.back} />
        ) : (
          <Button look="link" label="Choose symptoms" onPress={openSymptomChoices} />
        )}
        <Button look="link" label="Stop here" onPress={sheet.dismiss} />
      </ButtonRow>
    </>
  );
}
