import type { ReactElement } from 'react';

import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { Button } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/layout';
import { toggled } from '../../../domain/lists';
import type { TypedMedication } from '../../../domain/medications/typedMedication';
import { freshId } from '../../../domain/records/edits';
import { fullDate } from '../../../domain/time/dateText';
import { type DateKey, shiftDate } from '../../../domain/time/days';
import { onlyDateIn } from '../../../domain/time/typed';
import type { Form } from '../../../hooks/useForm';

type Changes = TypedMedication['doseChanges'];

/** The new one starts a week after the one before it. */
export function withAnotherChange(changes: Changes, today: DateKey): Changes {
  const previous = onlyDateIn(changes.at(-1)?.from ?? '', today) ?? today;
  return [...changes, { key: freshId(), from: fullDate(shiftDate(previous, 7)), dose: '' }];
}

interface Props {
  form: Form<TypedMedication>;
  today: DateKey;
}

export function DoseChangeFields({ form, today }: Props): ReactElement[] {
  const { doseChanges } = form.draft;
  return doseChanges.map((change, index) => {
    const number = index + 1;
    const set = (typed: Partial<Changes[number]>): void =>
      form.set({
        doseChanges: doseChanges.map((other) =>
          other === change ? { ...other, ...typed } : other,
        ),
      });
    return (
      <Section key={change.key} title={`Dose change ${number}`}>
        <TextField
          label={`New dose ${number}`}
          autoCapitalize="none"
          value={change.dose}
          error={form.errors[`doseChanges.${index}.dose`]}
          onChange={(dose) => set({ dose })}
        />
        <DateField
          allowsFuture
          label={`New dose ${number} starts`}
          today={today}
          value={change.from}
          error={form.errors[`doseChanges.${index}.from`]}
          onChange={(from) => set({ from })}
        />
        <Button
          look="link"
          label={`Remove dose change ${number}`}
          onPress={() => form.set({ doseChanges: toggled(doseChanges, change) })}
        />
      </Section>
    );
  });
}
