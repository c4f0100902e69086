import type { ReactElement } from 'react';

import { nightBefore, nightEnding, USUAL_NIGHT_DAYS } from '../../../domain/records/lastNight';
import { sleepMinutes } from '../../../domain/records/sleep';
import { durationText } from '../../../domain/time/dateText';
import { type DateKey, rangeAround } from '../../../domain/time/days';
import { useMonths } from '../../../hooks/useMonths';
import { open } from '../../../routes/routes';
import { useDiary } from '../../../store/useDiary';
import { Tile } from './Tiles';

const SOURCES = ['sleepEntries'] as const;

/** The night that ended on this date. */
export function SleepTile({ date }: { date: DateKey }): ReactElement {
  const isToday = useDiary((state) => state.today === date);
  const range = rangeAround(date, USUAL_NIGHT_DAYS, 0);
  const sleeps = useMonths(SOURCES, range, (diary) => diary.sleepEntries);
  const night = nightEnding(sleeps ?? [], date);
  const [sleep] = night;
  const minutes = night.reduce((total, part) => total + sleepMinutes(part), 0);
  const openForm = (): void => {
    if (sleep) open('SleepForm', { sleep });
    else if (sleeps) open('SleepForm', { wakeDate: date, last: nightBefore(sleeps, date) });
  };
  return (
    <Tile
      name={isToday ? 'Last night' : 'Night before'}
      value={sleeps ? sleep && durationText(minutes) : '…'}
      onPress={openForm}
    />
  );
}
