import type { ReactElement, ReactNode } from 'react';

import { ratingsOn } from '../../../domain/records/ratings';
import type { SymptomType } from '../../../domain/records/records';
import type { DateKey } from '../../../domain/time/days';
import { useMonths } from '../../../hooks/useMonths';
import { useDiary } from '../../../store/useDiary';
import { Hint } from '../../ui/Text';
import { openRatingSheet } from './RatingSheet';
import { Tile, Tiles } from './Tiles';

const SOURCES = ['symptomEntries'] as const;

function SymptomTile({ type, date }: { type: SymptomType; date: DateKey }): ReactElement {
  const day = useMonths(SOURCES, { from: date, to: date }, ({ symptomEntries }) => ({
    latest: ratingsOn(symptomEntries, type.id, date)[0],
  }));
  const latest = day?.latest;
  return (
    <Tile
      name={type.name}
      value={day ? latest && `${latest.value}` : '…'}
      detail={latest && type.kind === 'bpm' ? (latest.posture ?? 'bpm') : undefined}
      onPress={() => openRatingSheet(type, date)}
    />
  );
}

interface Props {
  date: DateKey;
  /** Further tiles, after the symptoms. */
  children?: ReactNode;
}

/** Each tile shows the day's latest value. One tap opens the scale, and one more saves. */
export function SymptomTiles({ date, children }: Props): ReactElement {
  const types = useDiary((state) => state.diary.symptomTypes).filter((type) => !type.hidden);
  return (
    <>
      {!types.length && <Hint>Every symptom is hidden. Libraries can show them again.</Hint>}
      <Tiles>
        {types.map((type) => (
          <SymptomTile key={type.id} type={type} date={date} />
        ))}
        {children}
      </Tiles>
    </>
  );
}
