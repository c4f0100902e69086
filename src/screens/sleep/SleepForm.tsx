import { type ReactElement, useState } from 'react';

import { DateField } from '../../components/forms/DateField';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberGrid } from '../../components/forms/NumberGrid';
import { NumberField } from '../../components/forms/Stepper';
import { NoteField } from '../../components/forms/TextField';
import { readTime, TimeField } from '../../components/forms/TimeField';
import { ask } from '../../components/overlays/ask';
import { Card } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { Hint, Text } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { InputError } from '../../domain/inputError';
import { freshId } from '../../domain/records/edits';
import type { SleepEntry } from '../../domain/records/records';
import {
  isSleepless,
  isUnusuallyLong,
  REFRESHMENT_ENDS,
  type SleepKind,
  sleepKind,
  sleeplessNight,
  sleepMinutes,
  sleepSpanText,
  type SleepTimes,
  sleepTimes,
} from '../../domain/records/sleep';
import { durationText, fullDate } from '../../domain/time/dateText';
import { dateIn, type DateKey, shiftDate } from '../../domain/time/days';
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
import { useDiary } from '../../store/useDiary';
import { SLEEP_KIND_NAMES } from '../../wording/sleepKinds';
import { napTimes, nightTimes, type TypedTimes } from './offeredTimes';

const TIME_FIELDS = ['date', 'bedtime', 'wake'] as const;

const KINDS = (['night', 'nap', 'sleepless'] as const).map(
  (kind) => [kind, SLEEP_KIND_NAMES[kind]] as const,
);

const areSameTimes = (a: TypedTimes, b: TypedTimes): boolean =>
  TIME_FIELDS.every((key) => a[key] === b[key]);

/** Undefined while the times decide. */
const chosenKindOf = (sleep: SleepEntry | undefined): SleepKind | undefined =>
  sleep && (isSleepless(sleep) || sleep.nap !== undefined) ? sleepKind(sleep) : undefined;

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
  const [offers] = useState(() => ({
    night: nightTimes(last, sleep ? dateIn(sleep.wake) : wakeDate),
    nap: napTimes(wakeDate),
  }));
  const wasSleepless = sleep !== undefined && isSleepless(sleep);
  const form = useForm(() => ({
    id: sleep?.id ?? freshId(),
    kind: chosenKindOf(sleep),
    ...offers.night,
    refreshment: wasSleepless ? null : (sleep?.refreshment ?? null),
    wakeUps: `${sleep?.wakeUps ?? 0}`,
    note: sleep?.note ?? '',
  }));
  const { draft, initial } = form;

  // Times that were not edited keep their offsets.
  const areTimesEdited = wasSleepless || !areSameTimes(draft, initial);
  const readDate = (): DateKey => requireDateByToday('date', draft.date, today);
  const readTimes = (): SleepTimes => {
    if (sleep && !areTimesEdited) return sleep;
    return sleepTimes(readDate(), readTime('bedtime', draft.bedtime), readTime('wake', draft.wake));
  };
  const timesSoFar = (): SleepTimes | null => {
    try {
      return readTimes();
    } catch {
      return null;
    }
  };
  const times = timesSoFar();
  const duration = times ? durationText(Math.max(0, sleepMinutes(times))) : '–';
  const kind = draft.kind ?? (times ? sleepKind(times) : 'night');
  const chooseKind = (chosen: SleepKind): void => {
    const isUntouched = !sleep && Object.values(offers).some((offer) => areSameTimes(draft, offer));
    form.set({ kind: chosen, ...(isUntouched && offers[chosen === 'nap' ? 'nap' : 'night']) });
  };
  const moveWakeDate = (days: number): void => {
    const date = onlyDateIn(draft.date, today);
    if (date) form.set({ date: fullDate(shiftDate(date, days)) });
  };
  const saveSleepless = (): Promise<unknown> => {
    const night = sleeplessNight(readDate(), Date.now());
    return saveSleep({ ...night, id: draft.id, note: optionalText(draft.note) });
  };
  const saveSlept = async (): Promise<unknown> => {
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
      nap: draft.kind && draft.kind === 'nap',
      note,
    });
  };

  return (
    <FormScreen
      title={sleep ? 'Edit sleep' : 'Log sleep'}
      form={form}
      onSave={kind === 'sleepless' ? saveSleepless : saveSlept}
      deletion={sleep && { what: 'entry', run: () => deleteSleep(sleep) }}
    >
      <Segmented name="Kind of sleep" options={KINDS} value={kind} onChange={chooseKind} />
      {kind === 'sleepless' ? (
        <>
          <DateField
            label="The morning after"
            today={today}
            {...form.field('date')}
            error={form.errors.date ?? form.errors.wake}
            onChange={(date) => form.set({ date, wake: draft.wake })}
          />
          <Hint>It counts as a night of 0 hours, with a refreshment of 0.</Hint>
        </>
      ) : (
        <>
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
            <Text size="strong" aria-live="polite">{`Duration: ${duration}`}</Text>
            {kind === 'nap' && <Hint>A nap does not count as a night.</Hint>}
          </Card>
          <Field label="Refreshment" hint={REFRESHMENT_ENDS} error={form.errors.refreshment}>
            <NumberGrid
              name="Refreshment"
              value={draft.refreshment}
              onPick={(refreshment) => form.set({ refreshment })}
            />
          </Field>
          <NumberField label="Wake-ups" min={0} max={30} {...form.field('wakeUps')} />
        </>
      )}
      <NoteField {...form.field('note')} />
    </FormScreen>
  );
}
