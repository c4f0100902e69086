import type { ReactElement } from 'react';

import { TimeField } from '../../../components/forms/TimeField';
import { Button } from '../../../components/ui/Button';
import { timeText } from '../../../device/clockFormat';
import { toggled } from '../../../domain/lists';
import { type TypedMedication, withAnotherTime } from '../../../domain/medications/typedMedication';
import { TIMES_LIMIT } from '../../../domain/records/records';
import type { Form } from '../../../hooks/useForm';

export function TimeFields({ form }: { form: Form<TypedMedication> }): ReactElement {
  const { times } = form.draft;
  return (
    <>
      {times.map((row, index) => (
        <TimeField
          key={row.slot}
          label={`Time ${index + 1}`}
          value={row.text}
          error={form.errors[`times.${index}`]}
          onChange={(text) =>
            form.set({ times: times.map((other) => (other === row ? { ...row, text } : other)) })
          }
        >
          {times.length > 1 && (
            <Button
              look="link"
              label={`Remove time ${index + 1}`}
              onPress={() => form.set({ times: toggled(times, row) })}
            />
          )}
        </TimeField>
      ))}
      {times.length < TIMES_LIMIT && (
        <Button
          icon="plus"
          label="Add a time"
          onPress={() => form.set({ times: withAnotherTime(times, timeText) })}
        />
      )}
    </>
  );
}
