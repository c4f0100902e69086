import type { ReactElement } from 'react';

import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { NumberField } from '../../components/forms/Stepper';
import { NoteField } from '../../components/forms/TextField';
import { WeekdayChips } from '../../components/forms/WeekdayChips';
import { Chip } from '../../components/ui/chips';
import { Wrap } from '../../components/ui/layout';
import { Segmented } from '../../components/ui/Segmented';
import { Hint } from '../../components/ui/Text';
import { nameFinder } from '../../domain/records/libraries';
import { COST } from '../../domain/records/records';
import { weekdayDate } from '../../domain/time/dateText';
import { EVERY_WEEKDAY } from '../../domain/time/days';
import { optionalText, readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/routes';
import { changePlanForDay, changePlanOnward } from '../../store/plans';
import { useDiary } from '../../store/useDiary';

const REACHES = [
  [true, 'From this day on'],
  [false, 'This day only'],
] as const;

export function PlanForm({ route }: ScreenProps<'PlanForm'>): ReactElement {
  const { plan } = route.params;
  const name = nameFinder(useDiary((state) => state.diary.activityTypes))(plan.typeId);
  const form = useForm(() => ({
    isOnward: true,
    cost: `${plan.cost}`,
    weekdays: plan.repeat?.weekdays ?? [],
    note: plan.note ?? '',
  }));
  const { isOnward, weekdays, cost, note } = form.draft;
  const isEveryDay = EVERY_WEEKDAY.every((weekday) => weekdays.includes(weekday));
  const onSave = (): Promise<unknown> => {
    const details = { cost: readWhole(cost), note: optionalText(note), weekdays };
    return isOnward ? changePlanOnward(plan, details) : changePlanForDay(plan, details);
  };
  return (
    <FormScreen title={name} form={form} onSave={onSave}>
      <Hint>Planned for {weekdayDate(plan.date)}</Hint>
      {plan.repeat && <Segmented name="Change" options={REACHES} {...form.field('isOnward')} />}
      <NumberField label="Spoons" {...COST} {...form.field('cost')} />
      {isOnward && (
        <Field label="Repeat" hint="With no days ticked, it is planned for this day only.">
          <Wrap>
            <Chip
              label="Every day"
              checked={isEveryDay}
              onPress={() => form.set({ weekdays: isEveryDay ? [] : EVERY_WEEKDAY })}
            />
            <WeekdayChips {...form.field('weekdays')} />
          </Wrap>
        </Field>
      )}
      <NoteField {...form.field('note')} />
    </FormScreen>
  );
}
