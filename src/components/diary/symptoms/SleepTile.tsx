import type { ReactElement } from 'react';

import { nightEnding } from '../../../domain/records/lastNight';
import { isNap, sleepMinutes } from '../../../domain/records/sleep';
import { durationText } from '../../../domain/time/dateText';
import { dateIn, type DateKey } from '../../../domain/time/days';
import { useMonths } from '../../../hooks/useMonths';
import { open } from '../../../routes/routes';
import { findNightBefore } from '../../../store/checkIn';
import { showError } from '../../../store/toast';
import { useDiary } from '../../../store/useDiary';
import { SLEEP_KIND_NAMES } from '../../../wording/sleepKinds';
import { counted } from '../../../wording/words';
import { Tile } from './Tiles';

const SOURCES = ['sleepEntries'] as const;

/** The night that ended on this date. */
export function SleepTile({ date }: { date: DateKey }): ReactElement {
  const isToday = useDiary((state) => state.today === date);
  const sleeps = useMonths(SOURCES, { from: date, to: date }, (diary) => diary.sleepEntries);
  const night = nightEnding(sleeps ?? [], date);
  const [sleep] = night;
  const minutes = night.reduce((total, part) => total + sleepMinutes(part), 0);
  const length = minutes ? durationText(minutes) : SLEEP_KIND_NAMES.sleepless;
  const naps = (sleeps ?? []).filter((other) => dateIn(other.wake) === date && isNap(other));
  const openForm = async (): Promise<void> => {
    if (sleep) open('SleepForm', { sleep });
    else open('SleepForm', { wakeDate: date, last: await findNightBefore(date) });
  };
  return (
    <Tile
      name={isToday ? 'Last night' : 'Night before'}
      value={sleeps ? sleep && length : '…'}
      detail={naps.length ? counted(naps.length, 'nap') : undefined}
      onPress={() => openForm().catch(showError)}
    />
  );
}
