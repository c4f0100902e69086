import type { ReactElement, ReactNode } from 'react';

import { readWhole } from '../domain/typed';
import { BUDGET } from '../domain/settings';
import { useForm } from '../hooks/useForm';
import { SheetActions } from './SheetActions';
import type { Sheet } from './sheets';
import { NumberField } from './Stepper';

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
