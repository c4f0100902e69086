import { memo, type ReactElement, type ReactNode, useDeferredValue } from 'react';

import { ratingsOn } from '../../../domain/records/ratings';
import type { SymptomEntry, SymptomType } from '../../../domain/records/records';
import type { DateKey } from '../../../domain/time/days';
import { useMonths } from '../../../hooks/useMonths';
import { useDiary } from '../../../store/useDiary';
import { useSheets } from '../../overlays/sheets';
import { Hint } from '../../ui/Text';
import { openRatingSheet } from './RatingSheet';
import { Tile, Tiles } from './Tiles';

const SOURCES = ['symptomEntries'] as const;

interface TileProps {
  type: SymptomType;
  date: DateKey;
}

/** `day` is null until its month has loaded. */
const RatedTile = memo(function RatedTile({
  type,
  date,
  day,
}: TileProps & { day: { latest?: SymptomEntry } | null }) {
  const latest = day?.latest;
  return (
    <Tile
      name={type.name}
      value={day ? latest && `${latest.value}` : '…'}
      detail={latest && type.kind === 'bpm' ? (latest.posture ?? 'bpm') : undefined}
      onPress={() => openRatingSheet(type, date)}
    />
  );
});

function SymptomTile({ type, date }: TileProps): ReactElement {
  const day = useMonths(SOURCES, { from: date, to: date }, ({ symptomEntries }) => ({
    latest: ratingsOn(symptomEntries, type.id, date)[0],
  }));
  // Under a sheet the tile can wait, so that the check-in's next step is drawn first.
  const deferred = useDeferredValue(day);
  const isCovered = useSheets.getState().stack.length > 0;
  return <RatedTile type={type} date={date} day={isCovered ? deferred : day} />;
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
