import { type ReactElement, useDeferredValue, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { GapNotice } from '../../components/diary/GapNotice';
import { LongList } from '../../components/diary/LongList';
import { Screen, useGoBack } from '../../components/diary/Screen';
import { MomentFields, readMoment, typedNow } from '../../components/forms/timeFields';
import { overspendQuestion } from '../../components/overlays/ask';
import { Button } from '../../components/ui/Button';
import { Segmented } from '../../components/ui/choices';
import { Input } from '../../components/ui/Input';
import { Hint } from '../../components/ui/Text';
import { withoutBlanks } from '../../domain/lists';
import { byCategory, searchActivities } from '../../domain/records/libraries';
import type { ActivityType } from '../../domain/records/records';
import type { SpoonBalance } from '../../domain/spoons/spoons';
import { dayText } from '../../domain/time/dateText';
import type { DateKey } from '../../domain/time/days';
import { datesMeantBy } from '../../domain/time/typed';
import { REMAINDER_SOURCES, useBalance } from '../../hooks/useBalance';
import { useForm } from '../../hooks/useForm';
import { open } from '../../routes/routes';
import { activityNow, planActivity, spendSpoons } from '../../store/spoons';
import { showToast } from '../../store/toast';
import { type Undo, useDiary } from '../../store/useDiary';
import { signed } from '../../wording/words';
import { PickerRow } from './PickerRow';

const MODES = [
  ['now', 'Now'],
  ['earlier', 'Earlier'],
  ['plan', 'Plan for later'],
] as const;
type Mode = (typeof MODES)[number][0];

function balanceText(
  { budget, remaining, planned }: SpoonBalance,
  date: DateKey,
  today: DateKey,
): string {
  return withoutBlanks([
    date !== today && dayText(date, today),
    `${signed(remaining)} of ${budget} remaining`,
    date === today && planned > 0 && `${planned} planned`,
  ]).join(' · ');
}

/** A plan must fit beside the other plans. */
const availableFor = (mode: Mode, { remaining, planned }: SpoonBalance): number =>
  mode === 'plan' ? remaining - planned : remaining;

export function ActivityPickerScreen(): ReactElement {
  const goBack = useGoBack();
  const activityTypes = useDiary((state) => state.diary.activityTypes);
  const today = useDiary((state) => state.today);
  const [mode, setMode] = useState<Mode>('now');
  const [search, setSearch] = useState('');
  const [costs, setCosts] = useState<Record<string, number>>({});
  const form = useForm(() => ({ when: typedNow('diary') }));

  const dates = mode === 'earlier' ? datesMeantBy(form.draft.when.day, today) : [today];
  const date = dates[0] ?? today;
  const balanceOnDate = useBalance(date);
  const balance = dates.length === 1 ? balanceOnDate : null;
  // After a save the screen closes before its rows need to be redrawn.
  const available = useDeferredValue(balance && availableFor(mode, balance));

  const record = (type: ActivityType, cost: number): Promise<Undo | null> => {
    if (mode === 'plan') return planActivity(type.id, cost);
    const earlier = mode === 'earlier' && readMoment('when', form.draft.when, 'diary');
    const entry = {
      ...activityNow(type.id, cost),
      ...(earlier && { date: earlier.date, time: earlier.stamp }),
    };
    return spendSpoons(entry, overspendQuestion(type.name, cost));
  };
  const pick = useLatestCallback((type: ActivityType, cost: number) =>
    form.submit(async () => {
      const undo = await record(type, cost);
      if (!undo) return;
      goBack();
      const day = date === today ? '' : ` (${dayText(date, today)})`;
      const verb = mode === 'plan' ? 'Planned' : 'Logged';
      showToast(`${verb} ${type.name}${day}`, { undo });
    }),
  );
  const changeCost = useLatestCallback((type: ActivityType, cost: number) =>
    setCosts({ ...costs, [type.id]: cost }),
  );

  const matches = searchActivities(
    activityTypes.filter((type) => !type.hidden),
    search,
  );
  const name = search.trim();
  const header = (
    <>
      <Segmented name="When" options={MODES} value={mode} onChange={setMode} />
      {mode === 'earlier' && (
        <MomentFields field="when" calendar="diary" errors={form.errors} {...form.field('when')} />
      )}
      <Input
        label="Search"
        placeholder="Search"
        returnKeyType="search"
        value={search}
        onChange={setSearch}
      />
      {balance && <Hint>{balanceText(balance, date, today)}</Hint>}
      {balance && <GapNotice range={{ from: date, to: date }} sources={REMAINDER_SOURCES} />}
    </>
  );
  const addButton = (
    <Button
      look={matches.length ? 'link' : 'main'}
      icon="plus"
      label={name ? `Add “${name}”` : 'New activity'}
      onPress={() => open('ActivityTypeForm', { name })}
    />
  );
  return (
    <Screen title="Add activity" isList>
      <LongList
        sources={['activityTypes']}
        header={header}
        footer={addButton}
        items={byCategory(matches).flatMap(([category, types]) => [category, ...types])}
        keyOf={(type) => type.id}
        empty="No activity matches."
        renderRow={(type) => (
          <PickerRow
            type={type}
            cost={costs[type.id] ?? type.cost}
            available={available}
            onPick={pick}
            onCost={changeCost}
          />
        )}
      />
    </Screen>
  );
}
