import type { ReactElement } from 'react';

import { Field } from '../../../components/forms/Field';
import { NumberField } from '../../../components/forms/Stepper';
import { TextField } from '../../../components/forms/TextField';
import { WeekdayChips } from '../../../components/forms/WeekdayChips';
import { ChoiceChips } from '../../../components/ui/chips';
import { Wrap } from '../../../components/ui/layout';
import { INTERVAL_DAYS, type TypedMedication } from '../../../domain/medications/typedMedication';
import { CYCLE_DAYS } from '../../../domain/records/records';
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
  const { pattern } = form.draft;
  return (
    <>
      <Field label="How often">
        <ChoiceChips name="How often" options={PATTERNS} {...form.field('pattern')} />
      </Field>
      {pattern === 'weekdays' && (
        <Field label="Days" error={form.errors.weekdays}>
          <Wrap>
            <WeekdayChips {...form.field('weekdays')} />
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
