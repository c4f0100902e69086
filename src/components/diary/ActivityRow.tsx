import { memo, type ReactElement } from 'react';

import type { ActivityEntry } from '../../domain/records/records';
import { open } from '../../routes/routes';
import { spoonsText } from '../../wording/units';
import { Row } from '../ui/Row';
import { entryDetail } from './entryDetail';

export const ActivityRow = memo(function ActivityRow({
  entry,
  name,
}: {
  entry: ActivityEntry;
  name: string;
}): ReactElement {
  return (
    <Row
      title={name}
      detail={entryDetail(entry.time, entry.untimed, entry.note)}
      detailLines={3}
      value={spoonsText(entry.cost)}
      onPress={() => open('ActivityEntryForm', { entry })}
    />
  );
});
