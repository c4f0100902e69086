import type { ReactElement } from 'react';

import { type Dose, dueUnanswered } from '../../domain/medications/doses';
import { useDiary } from '../../store/useDiary';
import { Button } from '../ui/Button';
import { giveAnswer } from './giveAnswer';

interface TakeAllProps {
  doses: readonly Dose[];
  /** Tells this button from others like it. */
  which: string;
}

/** For when several doses are due and unanswered. */
export function TakeAllButton({ doses, which }: TakeAllProps): ReactElement | null {
  const now = useDiary((state) => state.now);
  const due = dueUnanswered(doses, now);
  if (due.length < 2) return null;
  return (
    <Button
      look="outline"
      label={`Mark ${due.length} doses as taken (${which})`}
      onPress={() => giveAnswer(due, { status: 'taken' })}
    />
  );
}
