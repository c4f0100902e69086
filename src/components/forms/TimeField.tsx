import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { isTwelveHour, timeText } from '../../device/clockFormat';
import {
  type Clock,
  clockAt,
  clockFromMinutes,
  HALF_DAY_MINUTES,
  minutesIntoDay,
} from '../../domain/time/days';
import { AM_OR_PM, CLOCK_HELP, clocksMeantBy, requireClock } from '../../domain/time/typed';
import { Segmented } from '../ui/Segmented';
import type { FieldProps } from './Field';
import { Reading } from './Reading';
import { Stepper } from './Stepper';

const STEP_MINUTES = 15;
/** Each half of the day, by the minute at which it starts. */
const HALVES = [
  [0, 'am'],
  [HALF_DAY_MINUTES, 'pm'],
] as const;

/** What a `TimeField` holds. On a 12-hour phone it never guesses between am and pm. */
export const readTime = (field: string, text: string): Clock =>
  requireClock(field, text, isTwelveHour());

const minutesNow = (): number => minutesIntoDay(clockAt(Date.now()));

/** Nothing, if the text is already as the app would write it. */
function readingOf(text: string, [clock, other]: Clock[]): string | null {
  if (!clock) return text.trim() ? CLOCK_HELP : null;
  if (other) return AM_OR_PM;
  return timeText(clock) === text ? null : `Read as ${timeText(clock)}`;
}

interface Props extends FieldProps {
  value: string;
  placeholder?: string;
  onChange: (text: string) => void;
  /** Takes the buttons' steps in place of `onChange`. `days` is -1 or 1 on passing midnight. */
  onStep?: (clock: Clock, days: number) => void;
  children?: ReactNode;
}

export function TimeField({ children, onStep, ...props }: Props): ReactElement {
  const { label, value, error, onChange } = props;
  const clocks = clocksMeantBy(value, isTwelveHour());
  const isUndecided = clocks.length > 1;
  const minutes = clocks[0] ? minutesIntoDay(clocks[0]) : null;
  const chosenHalf =
    minutes === null || isUndecided ? null : minutes - (minutes % HALF_DAY_MINUTES);

  const step = (direction: number): void => {
    const quarters = (minutes ?? minutesNow()) / STEP_MINUTES;
    const nextQuarter = direction > 0 ? Math.floor(quarters) + 1 : Math.ceil(quarters) - 1;
    const next = nextQuarter * STEP_MINUTES;
    const clock = clockFromMinutes(next);
    if (isUndecided) onChange(timeText(clock).replace(/ [ap]m$/, ''));
    else if (onStep) onStep(clock, Math.floor(next / (2 * HALF_DAY_MINUTES)));
    else onChange(timeText(clock));
  };
  const chooseHalf = (halfStart: number): void =>
    onChange(
      timeText(clockFromMinutes(halfStart + ((minutes ?? minutesNow()) % HALF_DAY_MINUTES))),
    );

  return (
    <Stepper
      steps={['Earlier', 'Later']}
      onStep={step}
      keyboardType={Platform.OS === 'android' ? 'decimal-pad' : 'numbers-and-punctuation'}
      {...props}
    >
      {/* A number keyboard has no letters for this. */}
      {isTwelveHour() && (
        <Segmented<number>
          name={`am or pm, ${label}`}
          options={HALVES}
          value={chosenHalf}
          onChange={chooseHalf}
        />
      )}
      <Reading>{error && clocks.length !== 1 ? null : readingOf(value, clocks)}</Reading>
      {children}
    </Stepper>
  );
}
