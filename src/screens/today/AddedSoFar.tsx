import type { ReactElement } from 'react';

import { Hint } from '../../components/ui/Text';
import { nameFinder } from '../../domain/records/libraries';
import type { DateKey } from '../../domain/time/days';
import { useDayEntries } from '../../hooks/useDayActivities';
import { useDiary } from '../../store/useDiary';

/** What a past day holds, the latest first, so that nothing is added twice. */
export function AddedSoFar({ date }: { date: DateKey }): ReactElement {
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  const names = (useDayEntries(date) ?? []).map((entry) => nameOf(entry.typeId)).reverse();
  return (
    <Hint aria-live="polite" numberOfLines={2}>
      {names.length ? `So far: ${names.join(', ')}` : 'Tap each thing you did. No time is needed.'}
    </Hint>
  );
}
