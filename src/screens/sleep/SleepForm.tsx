import type { ReactElement } from 'react';

import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberGrid } from '../../components/forms/NumberGrid';
import { NumberField } from '../../components/forms/Stepper';
import { NoteField } from '../../components/forms/TextField';
import { readTime, TimeField } from '../../components/forms/TimeField';
import { ask } from '../../components/overlays/ask';
import { Card } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { InputError } from '../../domain/inputError';
import { freshId } from '../../domain/records/edits';
import {
  isUnusuallyLong,
  REFRESHMENT_ENDS,
  sleepMinutes,
  sleepSpanText,
  type SleepTimes,
  sleepTimes,
} from '../../domain/records/sleep';
import { durationText, fullDate } from '../../domain/time/dateText';
import {
  type Clock,
  clockAt,
  clockIn,
  dateAt,
  dateIn,
  type DateKey,
  shiftDate,
} from '../../domain/time/days';
import {
  onlyDateIn,
  optionalText,
  readWhole,
  requireDateByToday,
  requirePast,
} from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { deleteSleep, saveSleep } from '../../store/entries';
import { rightNow, useDiary } from '../../store/useDiary';

const TIME_FIELDS = ['date', 'bedtime', 'wake'] as const;

/** For someone still up from the day before, the last waking was on that day. */
function likelyWakeDate(usualWake: Clock): DateKey {
  const { now, today } = rightNow();
  return usualWake > clockAt(now) ? today : dateAt(now);
}

const askAboutLength = (times: SleepTimes): Promise<boolean> =>
  ask({
    title: `A sleep of ${durationText(sleepMinutes(times))}?`,
    message: `That is from ${sleepSpanText(times, timeText)}.`,
    yes: 'Yes, save it',
    no: 'Change times',
  });

export function SleepForm({ route }: ScreenProps<'SleepForm'>): ReactElement {
  const { sleep, last = sleep, wakeDate } = route.params;
  const today = useDiary((state) => state.latestDate);
  const usualWake = last ? clockIn(last.wake) : '08:00';
  const form = useForm(() => ({
    id: sleep?.id ?? freshId(),
    date: fullDate(sleep ? dateIn(sleep.wake) : (wakeDate ?? likelyWakeDate(usualWake))),
    bedtime: timeText(last ? clockIn(last.bedtime) : '23:00'),
    wake: timeText(usualWake),
    refreshment: sleep?.refreshment ?? null,
    wakeUps: `${sleep?.wakeUps ?? 0}`,
    note: sleep?.note ?? '',
  }));
  const { draft, initial } = form;

  // Times that were not edited keep their offsets.
  const areTimesEdited = TIME_FIELDS.some((key) => draft[key] !== initial[key]);
  const readTimes = (): SleepTimes => {
    if (sleep && !areTimesEdited) return sleep;
    return sleepTimes(
      requireDateByToday('date', draft.date, today),
      readTime('bedtime', draft.bedtime),
      readTime('wake', draft.wake),
    );
  };
  const duration = (): string => {
    try {
      return durationText(Math.max(0, sleepMinutes(readTimes())));
    } catch {
      return '–';
    }
  };
  const moveWakeDate = (days: number): void => {
    const date = onlyDateIn(draft.date, today);
    if (date) form.set({ date: fullDate(shiftDate(date, days)) });
  };
  const onSave = async (): Promise<unknown> => {
    const { bedtime, wake } = readTimes();
    requirePast('wake', Date.parse(wake), Date.now());
    if (draft.refreshment === null)
      throw new InputError({ refreshment: 'Choose how refreshed you felt.' });
    const needsAsking = (!sleep || areTimesEdited) && isUnusuallyLong({ bedtime, wake });
    if (needsAsking && !(await askAboutLength({ bedtime, wake }))) return null;
    const wakeUps = readWhole(draft.wakeUps);
    const note = optionalText(draft.note);
    return saveSleep({
      id: draft.id,
      bedtime,
      wake,
      refreshment: draft.refreshment,
      wakeUps,
      note,
    });
  };

  return (
    <FormScreen
      title={sleep ? 'Edit sleep' : 'Log sleep'}
      form={form}
      onSave={onSave}
      deletion={sleep && { what: 'entry', run: () => deleteSleep(sleep) }}
    >
      <DateField label="Wake date" today={today} {...form.field('date')} />
      <TimeField label="Bedtime" {...form.field('bedtime')} />
      <TimeField
        label="Wake time"
        {...form.field('wake')}
        onStep={(wake, days) => {
          form.set({ wake: timeText(wake) });
          if (days) moveWakeDate(days);
        }}
      />
      <Card>
        <Text size="strong" aria-live="polite">{`Duration: ${duration()}`}</Text>
      </Card>
      <Field label="Refreshment" hint={REFRESHMENT_ENDS} error={form.errors.refreshment}>
        <NumberGrid
          name="Refreshment"
          value={draft.refreshment}
          onPick={(refreshment) => form.set({ refreshment })}
        />
      </Field>
      <NumberField label="Wake-ups" min={0} max={30} {...form.field('wakeUps')} />
      <NoteField {...form.field('note')} />
    </FormScreen>
  );
}
