import type { ReactElement } from 'react';

import { useDiary } from '../../../store/useDiary';
import { scaleHint, TIMED_RATINGS_STAY } from '../../../wording/ratings';
import { FieldError } from '../../forms/Field';
import { NumberGrid } from '../../forms/NumberGrid';
import { Hint } from '../../ui/Text';
import type { RatingProps } from './ratingProps';
import { whenRated } from './whenRated';

/** 0 to 10, with the previous value marked. */
export function SymptomScale({
  type,
  date,
  saved,
  previous,
  error,
  children,
  onSave,
}: RatingProps): ReactElement {
  const previousMark = previous && { value: previous.value, caption: whenRated(previous, date) };
  const isPast = useDiary((state) => date < state.today);
  const addsToTimed = isPast && !saved && previous?.date === date && !previous.untimed;
  return (
    <>
      <Hint>{scaleHint(type)}</Hint>
      {addsToTimed && <Hint>{TIMED_RATINGS_STAY}</Hint>}
      <FieldError message={error} />
      <NumberGrid
        name={type.name}
        mark={saved ? { value: saved.value, caption: 'saved' } : previousMark}
        onPick={(value) => onSave({ value })}
      >
        {children}
      </NumberGrid>
    </>
  );
}
