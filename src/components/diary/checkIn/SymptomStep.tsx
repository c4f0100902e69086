import type { ReactElement } from 'react';

import type { Rating } from '../../../domain/records/ratings';
import type { SymptomEntry, SymptomType } from '../../../domain/records/records';
import type { DateKey } from '../../../domain/time/days';
import { rateSymptom } from '../../../store/entries';
import { readingText } from '../../../wording/ratings';
import { HeartRateFields } from '../symptoms/HeartRateFields';
import { SymptomScale } from '../symptoms/SymptomScale';
import { SkipButton } from './SkipButton';
import type { CheckInFlow } from './useCheckIn';

interface Props {
  flow: CheckInFlow;
  type: SymptomType;
  date: DateKey;
  previous?: SymptomEntry;
  isStanding: boolean;
}

export function SymptomStep({ flow, type, date, previous, isStanding }: Props): ReactElement {
  const { saved, error } = flow;
  const rate = (rating: Rating): Promise<void> =>
    flow.answer(async () => {
      const { entry, undo } = await rateSymptom(type, { ...rating, date, corrects: saved?.id });
      return { ...entry, text: `${type.name} ${readingText(type, entry)}`, undo };
    });
  const shared = {
    type,
    date,
    saved,
    previous,
    error,
    onSave: rate,
    children: <SkipButton flow={flow} />,
  };
  if (type.kind === 'scale') return <SymptomScale {...shared} />;
  return <HeartRateFields key={`${flow.index} ${saved?.id}`} isStanding={isStanding} {...shared} />;
}
