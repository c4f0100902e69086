import { type ReactElement, useState } from 'react';

import { readWhole } from '../../../domain/time/typed';
import { readingText, STANDING_OFFER } from '../../../wording/ratings';
import { PostureChoice } from '../../forms/PostureChoice';
import { TextField } from '../../forms/TextField';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/layout';
import type { RatingProps } from './ratingProps';
import { whenRated } from './whenRated';

interface Props extends RatingProps {
  /** Asks for the standing reading that follows a lying one. */
  isStanding: boolean;
}

export function HeartRateFields(props: Props): ReactElement {
  const { type, date, saved, previous, isStanding, error, children, onSave } = props;
  const [typed, setTyped] = useState(saved ? `${saved.value}` : '');
  const [posture, setPosture] = useState(isStanding ? 'standing' : saved?.posture);
  const [lastTried, setLastTried] = useState<string>();
  const save = (): Promise<unknown> => {
    setLastTried(typed);
    return onSave({ value: readWhole(typed), posture });
  };
  const previousText =
    previous && `Previous: ${readingText(type, previous)}, ${whenRated(previous, date)}`;
  return (
    <>
      <TextField
        label={isStanding ? 'Standing, in beats a minute (bpm)' : 'Beats a minute (bpm)'}
        hint={isStanding ? STANDING_OFFER : previousText}
        inputMode="numeric"
        autoFocus
        value={typed}
        error={typed === lastTried ? error : undefined}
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
