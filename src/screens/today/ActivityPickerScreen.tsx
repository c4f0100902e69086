import { type ReactElement, useState } from 'react';

import { Screen, useGoBack } from '../../components/diary/Screen';
import { diaryDayOf, MomentFields, readMoment, typedNow } from '../../components/forms/timeFields';
import { overspendQuestion } from '../../components/overlays/ask';
import { Button } from '../../components/ui/Button';
import { Input } from '../../components/ui/Input';
import { Segmented } from '../../components/ui/Segmented';
import type { ActivityType } from '../../domain/records/records';
import type { Purpose } from '../../domain/spoons/outlook';
import { dayText } from '../../domain/time/dateText';
import { type Tense, tenseOf } from '../../domain/time/tense';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { planActivity } from '../../store/plans';
import { activityNow, activityOn, spendSpoons } from '../../store/spoons';
import { showToast } from '../../store/toast';
import { type Undo, useDiary } from '../../store/useDiary';
import { AddedSoFar } from './AddedSoFar';
import { PickerList } from './PickerList';

const MODES = [
  ['now', 'Now'],
  ['earlier', 'Earlier'],
  ['plan', 'Plan for later'],
] as const;
type Mode = (typeof MODES)[number][0];

const TITLES: Record<Tense, string> = {
  past: 'Add activities',
  present: 'Add activity',
  future: 'Plan an activity',
};

export function ActivityPickerScreen({ route }: ScreenProps<'ActivityPicker'>): ReactElement {
  const goBack = useGoBack();
  const today = useDiary((state) => state.today);
  // Opened for today, it stays with today when the day turns.
  const [otherDay] = useState(route.params.date === today ? undefined : route.params.date);
  const tense = tenseOf(otherDay ?? today, today);
  const [todaysMode, setTodaysMode] = useState<Mode>(tense === 'future' ? 'plan' : 'now');
  const mode = ({ past: 'untimed', present: todaysMode, future: 'plan' } as const)[tense];
  const [search, setSearch] = useState('');
  const form = useForm(() => ({ when: typedNow('diary') }));

  const knownDate = mode === 'earlier' ? diaryDayOf(form.draft.when) : (otherDay ?? today);
  const date = knownDate ?? today;
  const loggingPurpose: Purpose = date === today ? 'logging' : 'catching-up';
  const purpose = mode === 'plan' ? 'planning' : loggingPurpose;

  const record = (type: ActivityType, cost: number): Promise<Undo | null> => {
    if (mode === 'plan') return planActivity(type.id, cost, otherDay);
    const ask = overspendQuestion(type.name, cost);
    if (mode === 'untimed') return spendSpoons(activityOn(date, type.id, cost), ask);
    const earlier = mode === 'earlier' && readMoment('when', form.draft.when, 'diary');
    const entry = {
      ...activityNow(type.id, cost),
      ...(earlier && { date: earlier.date, time: earlier.stamp }),
    };
    return spendSpoons(entry, ask);
  };
  const pick = (type: ActivityType, cost: number): Promise<boolean> =>
    form.submit(async () => {
      const undo = await record(type, cost);
      if (!undo) return null;
      if (mode === 'untimed') setSearch('');
      else goBack();
      const when = date === today ? '' : ` (${dayText(date, today)})`;
      const verb = mode === 'plan' ? 'Planned' : 'Logged';
      return showToast(`${verb} ${type.name}${when}`, { undo });
    });

  const header = (
    <>
      {tense === 'present' && (
        <Segmented name="When" options={MODES} value={todaysMode} onChange={setTodaysMode} />
      )}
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
    </>
  );
  const footer = mode === 'untimed' && (
    <>
      <AddedSoFar date={date} />
      <Button look="main" label="Done" onPress={goBack} />
    </>
  );
  return (
    <Screen title={TITLES[tense]} footer={footer} isList>
      <PickerList
        header={header}
        search={search}
        date={knownDate}
        purpose={purpose}
        onPick={pick}
      />
    </Screen>
  );
}
