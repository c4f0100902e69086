import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { timeText } from '../../device/clockFormat';
import { region } from '../../device/region';
import type { FieldErrors } from '../../domain/inputError';
import { fullDate } from '../../domain/time/dateText';
import {
  type Clock,
  clockAt,
  clockFromMinutes,
  clockIn,
  dateAt,
  type DateKey,
  minutesIntoDay,
  shiftDate,
  type Stamp,
  stampAt,
} from '../../domain/time/days';
import { datesMeantBy, readClock, requireMoment, type TypedMoment } from '../../domain/time/typed';
import { rightNow } from '../../store/useDiary';
import { Chip, Segmented } from '../ui/choices';
import { Wrap } from '../ui/layout';
import type { FieldProps } from './Field';
import { Stepper } from './Stepper';

const STEP_MINUTES = 15;
const NOON = 12 * 60;
/** Each half of the day, by the minute at which it starts. */
const HALVES = [
  [0, 'am'],
  [NOON, 'pm'],
] as const;

interface Props extends FieldProps {
  value: string;
  onChange: (text: string) => void;
  children?: ReactNode;
}

interface AmOrPmProps {
  label: string;
  clock: Clock | null;
  onChange: (clock: Clock) => void;
}

/** A number keyboard has no letters for this. */
function AmOrPm({ label, clock, onChange }: AmOrPmProps): ReactElement {
  const minutes = clock === null ? null : minutesIntoDay(clock);
  const choose = (halfStart: number): void => {
    const intoHalf = (minutes ?? minutesIntoDay(clockAt(Date.now()))) % NOON;
    onChange(clockFromMinutes(halfStart + intoHalf));
  };
  return (
    <Segmented<number>
      name={`am or pm, ${label}`}
      options={HALVES}
      value={minutes === null ? null : minutes - (minutes % NOON)}
      onChange={choose}
    />
  );
}

export function TimeField({ children, ...props }: Props): ReactElement {
  const { label, value, onChange } = props;
  const clock = readClock(value);
  const step = (direction: number): void => {
    const quarters = minutesIntoDay(clock ?? clockAt(Date.now())) / STEP_MINUTES;
    const next = direction > 0 ? Math.floor(quarters) + 1 : Math.ceil(quarters) - 1;
    onChange(timeText(clockFromMinutes(next * STEP_MINUTES)));
  };
  return (
    <Stepper
      steps={['Earlier', 'Later']}
      onStep={step}
      keyboardType={Platform.OS === 'android' ? 'decimal-pad' : 'numbers-and-punctuation'}
      // Shows how the typed time was understood.
      onBlur={() => clock && timeText(clock) !== value && onChange(timeText(clock))}
      {...props}
    >
      {region.twelveHour() && (
        <AmOrPm label={label} clock={clock} onChange={(chosen) => onChange(timeText(chosen))} />
      )}
      {children}
    </Stepper>
  );
}

export function DateField({ today, ...props }: Props & { today: DateKey }): ReactElement {
  const step = (direction: number): void => {
    const next = shiftDate(datesMeantBy(props.value, today)[0] ?? today, direction);
    props.onChange(fullDate(next > today ? today : next));
  };
  return <Stepper steps={['Day before', 'Day after']} onStep={step} {...props} />;
}

/** Activities and symptoms follow the diary's day. Crashes and doses follow the calendar. */
export type Calendar = 'diary' | 'calendar';

function presentIn(calendar: Calendar): ReturnType<typeof rightNow> {
  const present = rightNow();
  return calendar === 'diary'
    ? present
    : { now: present.now, today: dateAt(present.now), dayStartsAt: '00:00' };
}

export interface Dated {
  date: DateKey;
  stamp: Stamp;
}

export const typedMoment = ({ date, stamp }: Dated): TypedMoment => ({
  day: fullDate(date),
  clock: timeText(clockIn(stamp)),
});

export function typedNow(calendar: Calendar): TypedMoment {
  const { now, today } = presentIn(calendar);
  return typedMoment({ date: today, stamp: stampAt(now) });
}

/** A moment that was not edited keeps its day, seconds and offset. */
export function readMoment(
  field: string,
  typed: TypedMoment,
  calendar: Calendar,
  stored?: Dated,
): Dated {
  const unedited = stored && typedMoment(stored);
  if (stored && unedited?.day === typed.day && unedited.clock === typed.clock) return stored;
  const { date, moment } = requireMoment(field, typed, presentIn(calendar));
  return { date, stamp: stampAt(moment) };
}

interface MomentProps {
  field: string;
  labels?: [string, string];
  calendar: Calendar;
  value: TypedMoment;
  errors: FieldErrors;
  onChange: (value: TypedMoment) => void;
}

export function MomentFields({
  field,
  labels = ['Day', 'Time'],
  calendar,
  value,
  errors,
  onChange,
}: MomentProps): ReactElement {
  const { today } = presentIn(calendar);
  return (
    <>
      <DateField
        label={labels[0]}
        today={today}
        value={value.day}
        error={errors[`${field}.day`]}
        onChange={(day) => onChange({ ...value, day })}
      />
      <TimeField
        label={labels[1]}
        value={value.clock}
        error={errors[`${field}.clock`]}
        onChange={(clock) => onChange({ ...value, clock })}
      >
        <Wrap>
          <Chip label="Now" about={labels[1]} onPress={() => onChange(typedNow(calendar))} />
          <Chip
            label="Yesterday"
            about={labels[0]}
            onPress={() => onChange({ ...value, day: fullDate(shiftDate(today, -1)) })}
          />
        </Wrap>
      </TimeField>
    </>
  );
}
