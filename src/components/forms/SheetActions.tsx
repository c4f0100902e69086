import type { ReactElement } from 'react';

import type { Form } from '../../hooks/useForm';
import type { Sheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/layout';

interface Props<Draft> {
  sheet: Sheet;
  form: Form<Draft>;
  label?: string;
  onSave: () => Promise<unknown>;
}

/** Cancel and Save for a small form in a sheet, which closes once saved. */
export function SheetActions<Draft>({
  sheet,
  form,
  label = 'Save',
  onSave,
}: Props<Draft>): ReactElement {
  return (
    <ButtonRow>
      <Button look="outline" label="Cancel" onPress={sheet.dismiss} />
      <Button
        look="main"
        label={label}
        onPress={async () => (await form.submit(onSave)) && sheet.close()}
      />
    </ButtonRow>
  );
}
