import type { ReactElement, ReactNode } from 'react';

import { BUDGET } from '../../domain/records/settings';
import { readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import { SheetActions } from '../forms/SheetActions';
import { NumberField } from '../forms/Stepper';
import type { Sheet } from '../overlays/sheets';

interface Props {
  sheet: Sheet;
  budget: number;
  hint: string;
  onSave: (budget: number) => Promise<unknown>;
  children?: ReactNode;
}

export function BudgetSheet({ sheet, budget, hint, onSave, children }: Props): ReactElement {
  const form = useForm(() => ({ spoons: `${budget}` }));
  return (
    <>
      <NumberField
        label="Spoons"
        hint={hint}
        min={BUDGET.min}
        max={BUDGET.max}
        value={form.draft.spoons}
        error={Object.values(form.errors)[0]}
        onChange={(spoons) => form.set({ spoons })}
      />
      <SheetActions sheet={sheet} form={form} onSave={() => onSave(readWhole(form.draft.spoons))} />
      {children}
    </>
  );
}
