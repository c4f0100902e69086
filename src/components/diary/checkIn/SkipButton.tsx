import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../../ui/Button';
import type { CheckInFlow } from './useCheckIn';

interface Props extends Pick<ButtonProps, 'style'> {
  flow: CheckInFlow;
}

/** On a step that already has its answer, moving on keeps it. */
export function SkipButton({ flow, style }: Props): ReactElement {
  const label = flow.saved ? 'Keep' : 'Skip';
  return <Button look="link" label={label} style={style} onPress={flow.skip} />;
}
