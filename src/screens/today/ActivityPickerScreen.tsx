import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { GapNotice } from '../../components/diary/GapNotice';
import { LongList } from '../../components/diary/LongList';
import { Screen, useGoBack } from '../../components/diary/Screen';
import { Input } from '../../components/forms/TextField';
import { MomentFields, readMoment, typedNow } from '../../components/forms/timeFields';
import { overspendQuestion } from '../../components/overlays/ask';
import { Button } from '../../components/ui/Button';
import { Segmented } from '../../components/ui/choices';
import { Hint } from '../../components/ui/Text';
import { withoutBlanks } from '../../domain/lists';
import { byCategory, searchActivities } from '../../domain/records/libraries';
import type { ActivityType } from '../../domain/records/records';
import { balanceOn } from '../../domain/spoons/spoons';
import { dayText } from '../../domain/time/dateText';
import { datesMeantBy } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import { useLoaded } from '../../hooks/useLoaded';
import { open } from '../../routes/routes';
import { type Undo, useDiary } from '../../store/diaryStore';
import { activityNow, planActivity, spendSpoons } from '../../store/spoons';
import { showToast } from '../../store/toast';
import { signed } from '../../wording/words';
import { PickerRow } from './PickerRow';

const MODES = [
  ['now', 'Now'],
  ['earlier', 'Earlier'],
  ['plan', 'Plan for later'],
] as const;
const BALANCE_SOURCES = ['activityEntries', 'dayBudgets'] as const;

export function ActivityPickerScreen(): ReactElement {
  const goBack = useGoBack();
  const diary = useDiary((state) => state.diary);
  const today = useDiary((state) => state.today);
  const [mode, setMode] = useState<(typeof MODES)[number][0]>('now');
  const [search, setSearch] = useState('');
  const [costs, setCosts] = useState<Record<string, number>>({});
  const done = useRef(false);
  const form = useForm(() => ({ when: typedNow('diary') }));

  const dates = mode === 'earlier' ? datesMeantBy(form.draft.when.day, today) : [today];
  const date = dates[0] ?? today;
  const known = useLoaded(BALANCE_SOURCES, { from: date, to: date }) && dates.length === 1;
  const { budget, remaining, planned } = balanceOn(diary, date);
  const available = known ? remaining - (mode === 'plan' ? planned : 0) : null;
  // After a save the screen closes before its rows need to be redrawn.
  const shownAvailable = useDeferredValue(available);
  const status = withoutBlanks([
    date !== today && dayText(date, today),
    `${signed(remaining)} of ${budget} remaining`,
    date === today && planned > 0 && `${planned} planned`,
  ]).join(' · ');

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
      const undo = done.current ? null : await record(type, cost);
      if (!undo) return;
      done.current = true;
      goBack();
      const day = date === today ? '' : ` (${dayText(date, today)})`;
      showToast(`${mode === 'plan' ? 'Planned' : 'Logged'} ${type.name}${day}`, { undo });
    }),
  );
  const changeCost = useLatestCallback((type: ActivityType, cost: number) =>
    setCosts({ ...costs, [type.id]: cost }),
  );

  const matches = searchActivities(
    diary.activityTypes.filter((type) => !type.hidden),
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
      {known && <Hint>{status}</Hint>}
      {known && <GapNotice range={{ from: date, to: date }} sources={BALANCE_SOURCES} />}
    </>
  );
  const add = (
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
        footer={add}
        items={byCategory(matches).flatMap(([category, own]) => [category, ...own])}
        keyOf={(type) => type.id}
        empty="No activity matches."
        renderRow={(type) => (
          <PickerRow
            type={type}
            cost={costs[type.id] ?? type.cost}
            available={shownAvailable}
            onPick={pick}
            onCost={changeCost}
          />
        )}
      />
    </Screen>
  );
}
