import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DateKey } from '../../domain/time/days';
import { useMonths } from '../../hooks/useMonths';
import { setTooUnwell } from '../../store/dayNotes';
import { attempt } from '../../store/toast';
import { Button } from '../ui/Button';

const SOURCES = ['dayNotes'] as const;

interface Props {
  date: DateKey;
  style?: StyleProp<ViewStyle>;
}

/** Marks a day in one tap, and gives it no rating. Another tap takes the mark back. */
export function TooUnwellButton({ date, style }: Props): ReactElement {
  const isMarked = useMonths(SOURCES, { from: date, to: date }, ({ dayNotes }) =>
    dayNotes.some((note) => note.date === date && note.tooUnwell),
  );
  const done = isMarked ? 'Mark removed' : 'Marked as too unwell to log';
  return (
    <Button
      look={isMarked ? 'plain' : 'link'}
      icon={isMarked ? 'check' : 'minus-circle'}
      label="Too unwell to log"
      about={isMarked ? 'marked. Remove the mark' : undefined}
      style={style}
      onPress={() => attempt(setTooUnwell(date, !isMarked), done)}
    />
  );
}
