import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { LongList } from '../../components/diary/LongList';
import { Button } from '../../components/ui/Button';
import { byCategory, searchActivities } from '../../domain/records/libraries';
import type { ActivityType } from '../../domain/records/records';
import { costToOffer, type DayOutlook, effectOf, type Purpose } from '../../domain/spoons/outlook';
import { foldName } from '../../domain/time/typed';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { effectText } from '../../wording/plans';
import { HiddenActivityRow, PickerRow } from './PickerRow';

const SOURCES = ['activityTypes'] as const;
/** The list's top is drawn with the screen, and the rest straight after. */
const FIRST_FRAME_ITEMS = 4;
const HIDDEN_HEADING = 'Hidden activities';

interface Props {
  header: ReactNode;
  search: string;
  /** Null while the day is not known. */
  day: DayOutlook | null;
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

export function PickerList({ header, search, day, purpose, onPick }: Props): ReactElement {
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
      header={header}
      footer={!isFirstFrame && addButton}
      items={isFirstFrame ? items.slice(0, FIRST_FRAME_ITEMS) : items}
      keyOf={(type) => type.id}
      empty="No activity matches."
      renderRow={renderRow}
    />
  );
}
