import type { ReactElement } from 'react';
import { ProgressBar } from 'react-native-paper';

interface Props {
  /** What is being done, for screen readers. */
  name: string;
  /** From 0 to 1. */
  share: number;
}

export const Progress = ({ name, share }: Props): ReactElement => (
  <ProgressBar aria-label={name} animatedValue={share} />
);
