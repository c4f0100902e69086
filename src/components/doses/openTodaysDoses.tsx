import { type ReactElement, useEffect, useState } from 'react';

import { openSheet, type Sheet } from '../overlays/sheets';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Text';
import { DoseGroups } from './DoseGroups';
import { useDoseGroups } from './useDoseGroups';

function TodaysDoses({ sheet }: { sheet: Sheet }): ReactElement {
  const [openedAt] = useState(Date.now);
  const grouped = useDoseGroups(openedAt);
  const hasOffer = grouped.offered.length > 0;
  const [hadOffer] = useState(hasOffer);
  useEffect(() => {
    if (hadOffer && !hasOffer) sheet.close();
  }, [hadOffer, hasOffer, sheet]);
  return (
    <>
      {!grouped.groups.length && <Hint>None is on your schedule today.</Hint>}
      <DoseGroups {...grouped} />
      <Button look="link" label="Close" onPress={sheet.close} />
    </>
  );
}

/** Opens over the screen, so nothing being typed is lost, and closes once nothing is due. */
export function openTodaysDoses(): void {
  openSheet("Today's doses", (sheet) => <TodaysDoses sheet={sheet} />);
}
