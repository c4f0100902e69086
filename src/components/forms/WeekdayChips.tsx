import type { ReactElement } from 'react';

import { toggled } from '../../domain/lists';
import { weekdayName } from '../../domain/time/dateText';
import { EVERY_WEEKDAY } from '../../domain/time/days';
import { Chip } from '../ui/chips';

interface Props {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

/** Seven chips, for a `Wrap` to lay out. */
export const WeekdayChips = ({ value, onChange }: Props): ReactElement[] =>
  EVERY_WEEKDAY.map((weekday) => (
    <Chip
      key={weekday}
      label={weekdayName(weekday)}
      checked={value.includes(weekday)}
      onPress={() => onChange(toggled(value, weekday))}
    />
  ));
