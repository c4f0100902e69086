import { memo, type ReactElement } from 'react';

import { timeText } from '../../device/clockFormat';
import { withoutBlanks } from '../../domain/lists';
import type { ActivityEntry } from '../../domain/records/records';
import { clockIn } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { spoonsText } from '../../wording/units';
import { Row } from '../ui/Row';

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
      detail={withoutBlanks([timeText(clockIn(entry.time)), entry.note]).join(' · ')}
      detailLines={3}
      value={spoonsText(entry.cost)}
      onPress={() => open('ActivityEntryForm', { entry })}
    />
  );
});
