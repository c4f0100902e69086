import type { ReactElement } from 'react';

import { timeText } from '../../../device/clockFormat';
import { freshId } from '../../../domain/records/edits';
import {
  REFRESHMENT_ENDS,
  sleeplessNight,
  sleepMinutes,
  sleepSpanText,
  type SleepTimes,
} from '../../../domain/records/sleep';
import { durationText } from '../../../domain/time/dateText';
import { dateIn } from '../../../domain/time/days';
import { saveSleep } from '../../../store/entries';
import { SLEEP_KIND_NAMES } from '../../../wording/sleepKinds';
import { FieldError } from '../../forms/Field';
import { NumberGrid } from '../../forms/NumberGrid';
import { Button } from '../../ui/Button';
import { ButtonRow, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { SkipButton } from './SkipButton';
import type { CheckInFlow } from './useCheckIn';

interface Props {
  flow: CheckInFlow;
  night: SleepTimes;
  onChangeTimes: () => unknown;
}

/** The times are only an offer until a number is tapped. */
export function SleepStep({ flow, night, onChangeTimes }: Props): ReactElement {
  const { saved } = flow;
  const duration = durationText(sleepMinutes(night));
  const save = (refreshment: number): Promise<void> =>
    flow.answer(async () => {
      const id = saved?.id ?? freshId();
      const undo = await saveSleep({ id, ...night, refreshment, wakeUps: 0 });
      return { id, value: refreshment, text: `Sleep ${duration}, refreshed ${refreshment}`, undo };
    });
  const saveSleepless = (): Promise<void> =>
    flow.answer(async () => {
      const id = saved?.id ?? freshId();
      const undo = await saveSleep({ id, ...sleeplessNight(dateIn(night.wake), Date.now()) });
      return { id, value: 0, text: SLEEP_KIND_NAMES.sleepless, undo };
    });
  const isSavedSleepless = saved?.text === SLEEP_KIND_NAMES.sleepless;
  return (
    <>
      <Stack>
        <Text size="strong">{`${sleepSpanText(night, timeText)} · ${duration}, no wake-ups`}</Text>
        {!saved && (
          <ButtonRow across={3}>
            <Button look="outline" label="Change times or wake-ups" onPress={onChangeTimes} />
            <Button look="outline" label={SLEEP_KIND_NAMES.sleepless} onPress={saveSleepless} />
          </ButtonRow>
        )}
      </Stack>
      <Hint>{`If that is right, how refreshed were you? ${REFRESHMENT_ENDS}`}</Hint>
      <FieldError message={flow.error} />
      <NumberGrid
        name="Refreshment"
        mark={saved && !isSavedSleepless ? { value: saved.value, caption: 'saved' } : undefined}
        onPick={save}
      >
        <SkipButton flow={flow} />
      </NumberGrid>
    </>
  );
}
