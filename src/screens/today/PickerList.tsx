import {
  memo,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import useLatestCallback from 'use-latest-callback';

import { GapNotice } from '../../components/diary/GapNotice';
import { LongList } from '../../components/diary/LongList';
import { Button } from '../../components/ui/Button';
import { Hint } from '../../components/ui/Text';
import { byCategory, searchActivities } from '../../domain/records/libraries';
import type { ActivityType } from '../../domain/records/records';
import { costToOffer, type DayOutlook, effectOf, type Purpose } from '../../domain/spoons/outlook';
import type { DateKey } from '../../domain/time/days';
import { foldName } from '../../domain/time/typed';
import { REMAINDER_SOURCES } from '../../hooks/useBalance';
import { useDayOutlook } from '../../hooks/useDayActivities';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { effectText, outlookText } from '../../wording/plans';
import { HiddenActivityRow, PickerRow } from './PickerRow';

const SOURCES = ['activityTypes'] as const;
/** The list's top is drawn with the screen, and the rest straight after. */
const FIRST_FRAME_ITEMS = 4;
const HIDDEN_HEADING = 'Hidden activities';

interface Props {
  header: ReactNode;
  search: string;
  purpose: Purpose;
  onPick: (type: ActivityType, cost: number) => Promise<boolean>;
}

function listItems(matches: readonly ActivityType[], isSearch: boolean): (ActivityType | string)[] {
  const shown = byCategory(matches.filter((type) => !type.hidden));
  const hidden = isSearch ? matches.filter((type) => type.hidden) : [];
  return [
    ...shown.flatMap(([category, types]) => [category, ...types]),
    ...(hidden.length ? [HIDDEN_HEADING, ...hidden] : []),
  ];
}

function DayStanding({ day }: { day: DayOutlook }): ReactElement {
  const today = useDiary((state) => state.today);
  return (
    <>
      <Hint>{outlookText(day, today)}</Hint>
      <GapNotice range={{ from: day.date, to: day.date }} sources={REMAINDER_SOURCES} />
    </>
  );
}

const List = memo(function List({
  header,
  search,
  day,
  purpose,
  onPick,
}: Props & { day: DayOutlook | null }): ReactElement {
  const activityTypes = useDiary((state) => state.diary.activityTypes);
  const [costs, setCosts] = useState<Record<string, number | undefined>>({});
  const name = search.trim();
  const items = useMemo(
    () => listItems(searchActivities(activityTypes, name), name !== ''),
    [activityTypes, name],
  );
  const isFirstFrame = useDeferredValue(false, true);

  const changeCost = useLatestCallback((type: ActivityType, cost: number | undefined) =>
    setCosts((before) => ({ ...before, [type.id]: cost })),
  );
  const pick = useLatestCallback(async (type: ActivityType, cost: number) => {
    // A changed cost is for one entry only.
    if ((await onPick(type, cost)) && costs[type.id] !== undefined) changeCost(type, undefined);
  });

  const renderRow = (type: ActivityType): ReactElement => {
    if (type.hidden) return <HiddenActivityRow type={type} />;
    const cost = costs[type.id] ?? costToOffer(type, day?.plans ?? [], purpose);
    const effect = day && effectOf({ typeId: type.id, cost }, day, purpose);
    return (
      <PickerRow
        type={type}
        cost={cost}
        detail={effect ? effectText(effect) : undefined}
        isWarning={effect !== null && cost > 0 && (effect.left < 0 || effect.takenFromPlans > 0)}
        onPick={pick}
        onCost={changeCost}
      />
    );
  };

  const isNameTaken =
    name !== '' && activityTypes.some((type) => foldName(type.name) === foldName(name));
  const newName = isNameTaken ? '' : name;
  const addButton = (
    <Button
      look={items.length ? 'link' : 'main'}
      icon="plus"
      label={newName ? `Add “${newName}”` : 'New activity'}
      onPress={() => open('ActivityTypeForm', { name: newName })}
    />
  );
  return (
    <LongList
      sources={SOURCES}
      header={
        <>
          {header}
          {day && <DayStanding day={day} />}
        </>
      }
      footer={!isFirstFrame && addButton}
      items={isFirstFrame ? items.slice(0, FIRST_FRAME_ITEMS) : items}
      keyOf={(type) => type.id}
      empty="No activity matches."
      renderRow={renderRow}
    />
  );
});

/** The activities, with what each would do to the day. `date` is null while that is not known. */
export function PickerList({ date, ...list }: Props & { date: DateKey | null }): ReactElement {
  const today = useDiary((state) => state.today);
  const outlook = useDayOutlook(date ?? today);
  // After a save the screen closes before its rows need to be redrawn.
  const day = useDeferredValue(date ? outlook : null);
  return <List {...list} day={day} />;
}
