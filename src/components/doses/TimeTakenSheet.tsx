import { type ReactElement, useEffect } from 'react';

import { dateIn, type Stamp } from '../../domain/time/days';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../store/toast';
import type { Undo } from '../../store/useDiary';
import { SheetActions } from '../forms/SheetActions';
import { MomentFields, readMoment, typedMoment, typedNow } from '../forms/timeFields';
import { askToDiscard } from '../overlays/ask';
import type { Sheet } from '../overlays/sheets';
import { Hint } from '../ui/Text';

interface Props {
  sheet: Sheet;
  hint?: string;
  /** The time to start from, if not now. */
  from?: Stamp;
  label?: string;
  /** Said once it is saved, beside Undo. */
  done: string;
  /** Resolves to null if it was called off. */
  save: (at: Stamp) => Promise<Undo | null>;
}

export function TimeTakenSheet({ sheet, hint, from, label, done, save }: Props): ReactElement {
  const stored = from ? { date: dateIn(from), stamp: from } : undefined;
  const form = useForm(() => ({ taken: stored ? typedMoment(stored) : typedNow('calendar') }));
  useEffect(() => {
    sheet.onDismiss(async () => {
      if (!form.changed || (await askToDiscard())) sheet.close();
    });
  }, [sheet, form.changed]);
  const onSave = async (): Promise<Undo | null> => {
    const undo = await save(readMoment('taken', form.draft.taken, 'calendar', stored).stamp);
    if (undo?.length) showToast(done, { undo });
    return undo;
  };
  return (
    <>
      {hint ? <Hint>{hint}</Hint> : null}
      <MomentFields
        field="taken"
        labels={['Day', 'Time taken']}
        calendar="calendar"
        stored={stored}
        errors={form.errors}
        value={form.draft.taken}
        onChange={(taken) => form.set({ taken })}
      />
      <SheetActions sheet={sheet} form={form} label={label} onSave={onSave} />
    </>
  );
}
