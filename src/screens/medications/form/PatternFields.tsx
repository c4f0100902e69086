import type { ReactElement } from 'react';

import { Field } from '../../../components/forms/Field';
import { NumberField } from '../../../components/forms/Stepper';
import { TextField } from '../../../components/forms/TextField';
import { Chip, ChoiceChips } from '../../../components/ui/choices';
import { Wrap } from '../../../components/ui/layout';
import { toggled } from '../../../domain/lists';
import { INTERVAL_DAYS, type TypedMedication } from '../../../domain/medications/typedMedication';
import { CYCLE_DAYS } from '../../../domain/records/records';
import { weekdayName } from '../../../domain/time/dateText';
import { EVERY_WEEKDAY } from '../../../domain/time/days';
import type { Form } from '../../../hooks/useForm';

const PATTERNS = [
  ['daily', 'Every day'],
  ['asNeeded', 'As needed'],
  ['weekdays', 'Chosen weekdays'],
  ['interval', 'Every few days'],
  ['cycle', 'Days on and off'],
] as const;

/** Which days have doses. Only the chosen pattern's fields are shown. */
export function PatternFields({ form }: { form: Form<TypedMedication> }): ReactElement {
  const { pattern, weekdays } = form.draft;
  return (
    <>
      <Field label="How often">
        <ChoiceChips name="How often" options={PATTERNS} {...form.field('pattern')} />
      </Field>
      {pattern === 'weekdays' && (
        <Field label="Days" error={form.errors.weekdays}>
          <Wrap>
            {EVERY_WEEKDAY.map((weekday) => (
              <Chip
                key={weekday}
                label={weekdayName(weekday)}
                checked={weekdays.includes(weekday)}
                onPress={() => form.set({ weekdays: toggled(weekdays, weekday) })}
              />
            ))}
          </Wrap>
        </Field>
      )}
      {pattern === 'interval' && (
        <NumberField
          label="Every how many days"
          hint="2 is every other day."
          {...INTERVAL_DAYS}
          {...form.field('interval')}
        />
      )}
      {pattern === 'cycle' && (
        <>
          <NumberField label="Days on" {...CYCLE_DAYS} {...form.field('daysOn')} />
          <NumberField label="Days off" {...CYCLE_DAYS} {...form.field('daysOff')} />
        </>
      )}
      {pattern === 'asNeeded' && (
        <TextField
          label="Hours between doses"
          hint="If you were prescribed a gap. Logging a dose inside it asks first."
          placeholder="Optional"
          inputMode="decimal"
          {...form.field('gapHours')}
        />
      )}
    </>
  );
}
