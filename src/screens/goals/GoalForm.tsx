import type { ReactElement } from 'react';

import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/Stepper';
import { TextField } from '../../components/forms/TextField';
import { ChoiceChips } from '../../components/ui/chips';
import { Rows } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { Toggle } from '../../components/ui/Toggle';
import { freshId } from '../../domain/records/edits';
import { periodKeyOf, progressIn } from '../../domain/records/goals';
import type { Goal } from '../../domain/records/records';
import { stampAt } from '../../domain/time/days';
import { readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import { useGoalProgress } from '../../hooks/useGoalProgress';
import type { ScreenProps } from '../../routes/routes';
import { deleteGoal, saveGoal } from '../../store/goals';
import { useDiary } from '../../store/useDiary';
import { periodChangeText } from '../../wording/goals';

const PERIODS = [
  ['daily', 'Daily'],
  ['weekly', 'Weekly'],
  ['monthly', 'Monthly'],
  ['once', 'One-off'],
] as const;

const newGoal = (): Goal => ({
  id: freshId(),
  title: '',
  period: 'daily',
  target: 1,
  createdAt: stampAt(Date.now()),
  archived: false,
});

/** Says what another period does to the count that the goal now shows. */
function PeriodChange({ goal, to }: { goal: Goal; to: Goal['period'] }): ReactElement | null {
  const today = useDiary((state) => state.today);
  const progress = useGoalProgress(today) ?? [];
  const countFor = (period: Goal['period']): number =>
    progressIn(progress, goal.id, periodKeyOf(period, today));
  const before = { period: goal.period, count: countFor(goal.period) };
  if (to === goal.period || !before.count) return null;
  return (
    <Text tone="warm" aria-live="polite">
      {periodChangeText(before, { period: to, count: countFor(to) })}
    </Text>
  );
}

export function GoalForm({ route }: ScreenProps<'GoalForm'>): ReactElement {
  const { goal } = route.params;
  const form = useForm(() => ({ ...(goal ?? newGoal()), target: `${goal?.target ?? 1}` }));
  const { draft } = form;
  const onSave = (): Promise<unknown> =>
    saveGoal({ ...draft, title: draft.title.trim(), target: readWhole(draft.target) });
  return (
    <FormScreen
      title={goal ? 'Edit goal' : 'New goal'}
      form={form}
      onSave={onSave}
      deletion={goal && { what: 'goal and its counts', run: () => deleteGoal(goal) }}
    >
      <TextField label="Title" {...form.field('title')} />
      <Field label="Period">
        <ChoiceChips name="Period" options={PERIODS} {...form.field('period')} />
        {goal && <PeriodChange goal={goal} to={draft.period} />}
      </Field>
      <NumberField label="Target count" min={1} max={99} {...form.field('target')} />
      {goal && (
        <Rows>
          <Toggle title="Archived" detail="Left off Today" {...form.field('archived')} />
        </Rows>
      )}
    </FormScreen>
  );
}
