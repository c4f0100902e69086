import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupBy, withoutBlanks } from '../../domain/lists';
import { type Dose, doseTitle, isAnswered, isSnoozing } from '../../domain/medications/doses';
import { easilyMistaken } from '../../domain/medications/offeredDoses';
import { snoozeLengths } from '../../domain/medications/snooze';
import type { DateKey } from '../../domain/time/days';
import { showToast } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { space } from '../../theme/tokens';
import { progressText } from '../../wording/schedules';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ButtonRow } from '../ui/layout';
import { Row } from '../ui/Row';
import { SettleGuard } from '../ui/SettleGuard';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Toggle';
import { doseStatusText } from './doseWords';
import { giveAnswer } from './giveAnswer';
import { dueTimeText, namesText } from './groupWords';
import { offerSnooze } from './offerSnooze';
import { OnTimeButton } from './OnTimeButton';
import { openDose } from './openDose';
import { useLastTaken } from './useLastTaken';

const ICONS: Partial<Record<Dose['status'], IconName>> = { taken: 'check', skipped: 'minus' };

interface LineProps {
  dose: Dose;
  /** Absent where there is nothing to choose between. The line then opens its dose. */
  tick?: { value: boolean; onChange: (value: boolean) => void };
}

function DoseLine({ dose, tick }: LineProps): ReactElement {
  const now = useDiary((state) => state.now);
  const lastTaken = useLastTaken(dose.medicationId);
  const medication = useDiary(({ diary }) =>
    diary.medications.find(({ id }) => id === dose.medicationId),
  );
  const isStateTold = dose.status !== 'pending' && dose.status !== 'snoozed';
  const detail = withoutBlanks([
    (isStateTold || isSnoozing(dose, now) || dose.dueAt > now) && doseStatusText(dose, now),
    // A later dose change is left out: two amounts on one line could be mistaken for each other.
    !isStateTold && medication && progressText({ ...medication, doseChanges: [] }, dose.date),
    !isStateTold && lastTaken,
  ]).join(' · ');
  const title = doseTitle(dose);
  if (tick) return <Tick isBoxFirst title={title} detail={detail} {...tick} />;
  return (
    <Row
      title={title}
      detail={detail}
      lead={ICONS[dose.status] ?? 'clock'}
      mark="chevron-right"
      onPress={() => openDose(dose)}
    />
  );
}

interface Props {
  doses: readonly Dose[];
  /** Set when the list covers a day. Each time then has a heading, and nothing is snoozed. */
  date?: DateKey;
  /** Doses that start without their tick. */
  passedOver?: readonly Dose[];
  /** Set when nothing here is due, so that Taken does not look like the thing to do. */
  isQuiet?: boolean;
  /** Called once no dose is left without an answer. */
  onDone?: () => void;
}

/** One set of buttons answers the doses that are ticked. Answered ones stay, and open to be corrected. */
export function DoseChecklist({
  doses,
  date,
  passedOver = [],
  isQuiet,
  onDone,
}: Props): ReactElement {
  const now = useDiary((state) => state.now);
  const [ticks, setTicks] = useState<Partial<Record<string, boolean>>>({});
  const unanswered = doses.filter((dose) => !isAnswered(dose));
  const hasChoice = unanswered.length > 1;
  const doubtful = [...passedOver, ...easilyMistaken(doses, now)];
  const isTicked = (dose: Dose): boolean => ticks[dose.key] ?? !doubtful.includes(dose);
  const chosen = hasChoice ? unanswered.filter(isTicked) : unanswered;
  const about = namesText(chosen);
  const withChosen = (action: () => unknown): unknown =>
    chosen.length ? action() : showToast('Tick a dose first.');
  const answer = async (status: 'taken' | 'skipped'): Promise<void> => {
    const isSaved = await giveAnswer(chosen, { status });
    if (isSaved && chosen.length === unanswered.length) onDone?.();
  };
  const tickOf = (dose: Dose): LineProps['tick'] =>
    hasChoice && !isAnswered(dose)
      ? { value: isTicked(dose), onChange: (value) => setTicks({ ...ticks, [dose.key]: value }) }
      : undefined;

  return (
    <View collapsable={false} style={date && styles.inSheet}>
      {[...groupBy(doses, (dose) => dueTimeText(dose, now, date))].map(([time, together]) => (
        <Fragment key={time}>
          {date && (
            <Text size="small" tone="accent" style={styles.time}>
              {time}
            </Text>
          )}
          {together.map((dose) => (
            <DoseLine key={dose.key} dose={dose} tick={tickOf(dose)} />
          ))}
        </Fragment>
      ))}
      {!unanswered.length && <OnTimeButton doses={doses} />}
      {unanswered.length > 0 && (
        <View collapsable={false} style={styles.buttons}>
          <ButtonRow>
            <Button
              look={isQuiet ? 'plain' : 'main'}
              label="Taken"
              about={about}
              onPress={() => withChosen(() => answer('taken'))}
            />
            {!date && snoozeLengths(chosen, now).length > 0 && (
              <Button
                label="Snooze"
                about={about}
                onPress={() => withChosen(() => offerSnooze(chosen))}
              />
            )}
            <Button
              label="Skipped"
              about={about}
              onPress={() => withChosen(() => answer('skipped'))}
            />
          </ButtonRow>
          <SettleGuard subject={unanswered.map(({ key }) => key).join()} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The lines bring their own padding, which a sheet has too.
  inSheet: { marginHorizontal: -space.lg },
  time: { paddingHorizontal: space.lg, paddingTop: space.xs },
  buttons: { padding: space.lg, paddingTop: space.sm },
});
