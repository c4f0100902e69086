import type { ReactElement } from 'react';

import { DateField } from '../../../components/forms/DateField';
import { Field } from '../../../components/forms/Field';
import { NumberField } from '../../../components/forms/Stepper';
import { Segmented } from '../../../components/ui/Segmented';
import {
  countsDays,
  COURSE_DAYS,
  type TypedMedication,
} from '../../../domain/medications/typedMedication';
import type { DateKey } from '../../../domain/time/days';
import type { Form } from '../../../hooks/useForm';

const ENDINGS = [
  ['never', 'No end'],
  ['afterDays', 'After days'],
  ['onDate', 'On a date'],
] as const;

interface Props {
  form: Form<TypedMedication>;
  today: DateKey;
}

export function CourseFields({ form, today }: Props): ReactElement {
  const { pattern, ending } = form.draft;
  return (
    <>
      <DateField
        allowsFuture
        label="First date"
        hint={countsDays(pattern) ? 'The days are counted from this date.' : undefined}
        today={today}
        {...form.field('firstDate')}
      />
      <Field label="Ends">
        <Segmented name="Ends" options={ENDINGS} {...form.field('ending')} />
      </Field>
      {ending === 'afterDays' && (
        <NumberField
          label="Number of days"
          {...COURSE_DAYS}
          {...form.field('courseDays')}
          error={form.errors.courseDays ?? form.errors.lastDate}
        />
      )}
      {ending === 'onDate' && (
        <DateField allowsFuture label="Last date" today={today} {...form.field('lastDate')} />
      )}
    </>
  );
}
