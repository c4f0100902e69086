import type { ReactElement } from 'react';

import { type Posture, POSTURES } from '../../domain/records/records';
import { POSTURE_NAMES } from '../../wording/ratings';
import { ChoiceChips } from '../ui/chips';
import { Field } from './Field';

const OPTIONS = POSTURES.map((posture) => [posture, POSTURE_NAMES[posture]] as const);

interface Props {
  value: Posture | undefined;
  onChange: (value: Posture | undefined) => void;
}

/** Tapping the chosen posture again clears it. */
export function PostureChoice({ value, onChange }: Props): ReactElement {
  return (
    <Field label="Posture (optional)">
      <ChoiceChips
        name="Posture"
        options={OPTIONS}
        value={value}
        onChange={(posture) => onChange(posture === value ? undefined : posture)}
      />
    </Field>
  );
}
