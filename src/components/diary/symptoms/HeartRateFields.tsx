import { type ReactElement, useState } from 'react';

import type { Rating } from '../../../domain/records/ratings';
import { readWhole } from '../../../domain/time/typed';
import { PostureChoice } from '../../forms/PostureChoice';
import { TextField } from '../../forms/TextField';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/layout';

interface Props {
  /** The reading that is being corrected. */
  saved?: Rating;
  /** Asks for the standing reading that follows a lying one. */
  isStanding?: boolean;
  hint?: string;
  error?: string;
  /** A button beside Save. */
  children?: ReactElement;
  onSave: (rating: Rating) => Promise<unknown>;
}

export function HeartRateFields({
  saved,
  isStanding,
  hint,
  error,
  children,
  onSave,
}: Props): ReactElement {
  const [typed, setTyped] = useState(saved ? `${saved.value}` : '');
  const [posture, setPosture] = useState(isStanding ? 'standing' : saved?.posture);
  const save = (): Promise<unknown> => onSave({ value: readWhole(typed), posture });
  return (
    <>
      <TextField
        label={isStanding ? 'Standing, in beats a minute (bpm)' : 'Beats a minute (bpm)'}
        hint={hint}
        inputMode="numeric"
        autoFocus
        value={typed}
        error={error}
        onChange={setTyped}
        onSubmitEditing={save}
      />
      {!isStanding && <PostureChoice value={posture} onChange={setPosture} />}
      <ButtonRow>
        <Button look="main" label="Save" onPress={save} />
        {children}
      </ButtonRow>
    </>
  );
}
