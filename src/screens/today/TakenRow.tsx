import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import type { Dose } from '../../domain/medications/doses';

interface Props {
  doses: readonly Dose[];
  detail?: string;
  onPress: () => void;
}

/** A day's scheduled doses in one line. */
export function TakenRow({ doses, ...row }: Props): ReactElement {
  const taken = doses.filter((dose) => dose.status === 'taken').length;
  return <Row {...row} title={`${taken} of ${doses.length} marked taken`} mark="chevron-right" />;
}
