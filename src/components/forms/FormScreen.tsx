import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';

import { type Form, useIsBusy } from '../../hooks/useForm';
import { Screen, useGoBack } from '../diary/Screen';
import { askToDelete, askToDiscard } from '../overlays/ask';
import { Button, type ButtonProps } from '../ui/Button';
import { ButtonRow } from '../ui/layout';

interface Deletion {
  what: string;
  /** Throws if the record cannot be deleted, so that the user is not asked in vain. */
  check?: () => Promise<unknown>;
  run: () => Promise<unknown>;
}

interface Props<Draft> {
  title: string;
  form: Form<Draft>;
  onSave: () => Promise<unknown>;
  /** Set for a record that exists and can be deleted. */
  deletion?: Deletion;
  /** Set when leaving loses nothing, because the draft is kept as it is typed. */
  keepsDraft?: boolean;
  children: ReactNode;
}

interface SaveProps<Draft> extends Pick<ButtonProps, 'style' | 'onPress'> {
  form: Form<Draft>;
}

function SaveButton<Draft>({ form, ...rest }: SaveProps<Draft>): ReactElement {
  return <Button {...rest} look="main" label="Save" aria-busy={useIsBusy(form)} />;
}

/** A form with a Cancel and Save footer. It asks before losing changes, and closes once saved. */
export function FormScreen<Draft>({
  title,
  form,
  onSave,
  deletion,
  keepsDraft,
  children,
}: Props<Draft>): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const finished = useRef(false);
  usePreventRemove(form.changed && !keepsDraft, async ({ data }) => {
    if (finished.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  const finish = async (action: () => Promise<unknown>): Promise<void> => {
    if (!(await form.submit(action))) return;
    finished.current = true;
    goBack();
  };
  const askThenDelete = async ({ what, check, run }: Deletion): Promise<void> => {
    if (check && !(await form.submit(check))) return;
    if (await askToDelete(what)) await finish(run);
  };

  const footer = (
    <ButtonRow>
      <Button look="outline" label={keepsDraft ? 'Close' : 'Cancel'} onPress={goBack} />
      <SaveButton form={form} onPress={() => finish(onSave)} />
    </ButtonRow>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      {deletion && (
        <Button
          look="link"
          icon="trash-2"
          label={`Delete ${deletion.what}`}
          onPress={() => askThenDelete(deletion)}
        />
      )}
    </Screen>
  );
}
