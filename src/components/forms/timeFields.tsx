// A day and a time that belong together.
import type { ReactElement } from 'react';

import { isTwelveHour, timeText } from '../../device/clockFormat';
import type { FieldErrors } from '../../domain/inputError';
import { fullDate } from '../../domain/time/dateText';
import {
  type Clock,
  clockIn,
  dateAt,
  dateIn,
  type DateKey,
  shiftDate,
  type Stamp,
  stampAt,
} from '../../domain/time/days';
import {
  type Dated,
  dayToShow,
  type MomentContext,
  momentMeantBy,
  requireMoment,
  type TypedMoment,
} from '../../domain/time/moments';
import { onlyDateIn } from '../../domain/time/typed';
import { rightNow } from '../../store/useDiary';
import { countsTowardsText } from '../../wording/readings';
import { Chip } from '../ui/chips';
import { Wrap } from '../ui/layout';
import { DateField } from './DateField';
import { Reading } from './Reading';
import { TimeField } from './TimeField';

/** Activities and symptoms follow the diary's day. Crashes and doses follow the calendar. */
export type Calendar = 'diary' | 'calendar';

function contextIn(calendar: Calendar, stored?: Dated): MomentContext {
  const context = { ...rightNow(), twelveHour: isTwelveHour(), stored };
  return calendar === 'diary'
    ? context
    : { ...context, today: dateAt(context.now), dayStartsAt: '00:00' };
}

export const typedMoment = ({ date, stamp, untimed }: Dated): TypedMoment => ({
  day: fullDate(date),
  clock: untimed ? '' : timeText(clockIn(stamp)),
});

export function typedNow(calendar: Calendar): TypedMoment {
  const { now, today } = contextIn(calendar);
  return typedMoment({ date: today, stamp: stampAt(now) });
}

export const readMoment = (
  field: string,
  typed: TypedMoment,
  calendar: Calendar,
  stored?: Dated,
): Dated => requireMoment(field, typed, contextIn(calendar, stored));

/** Undefined while the fields are half typed, or hold a time that is still to come. */
export function stampMeantBy(
  typed: TypedMoment,
  calendar: Calendar,
  stored?: Dated,
): Stamp | undefined {
  const context = contextIn(calendar, stored);
  const stamp = momentMeantBy(typed, context)?.stamp;
  return stamp && Date.parse(stamp) <= context.now ? stamp : undefined;
}

/** The diary day that a new entry would count towards, once that can be told. */
export function diaryDayOf(typed: TypedMoment): DateKey | null {
  const context = contextIn('diary');
  return momentMeantBy(typed, context)?.date ?? onlyDateIn(typed.day, context.today);
}

interface Props {
  field: string;
  labels?: [string, string];
  calendar: Calendar;
  /** What is being edited, as given to `readMoment`. */
  stored?: Dated;
  value: TypedMoment;
  errors: FieldErrors;
  onChange: (value: TypedMoment) => void;
}

export function MomentFields({
  field,
  labels: [dayLabel, timeLabel] = ['Day', 'Time'],
  calendar,
  stored,
  value,
  errors,
  onChange,
}: Props): ReactElement {
  const context = contextIn(calendar, stored);
  const { today } = context;
  const meant = momentMeantBy(value, context);
  const step = (clock: Clock, days: number): void => {
    const day = meant
      ? fullDate(dayToShow(shiftDate(dateIn(meant.stamp), days), clock, meant.date, context))
      : value.day;
    onChange({ day, clock: timeText(clock) });
  };
  return (
    <>
      <DateField
        label={dayLabel}
        today={today}
        value={value.day}
        error={errors[`${field}.day`]}
        onChange={(day) => onChange({ ...value, day })}
      />
      <TimeField
        label={timeLabel}
        placeholder={stored?.untimed ? 'Optional' : undefined}
        value={value.clock}
        error={errors[`${field}.clock`]}
        onChange={(clock) => onChange({ ...value, clock })}
        onStep={step}
      >
        <Reading>{meant && countsTowardsText(meant, timeText)}</Reading>
        <Wrap>
          <Chip label="Now" about={timeLabel} onPress={() => onChange(typedNow(calendar))} />
          <Chip
            label="Yesterday"
            about={dayLabel}
            onPress={() => onChange({ ...value, day: fullDate(shiftDate(today, -1)) })}
          />
        </Wrap>
      </TimeField>
    </>
  );
}
