import { memo, type ReactElement } from 'react';

import { timeText } from '../device/clockFormat';
import { clockIn } from '../domain/days';
import { present } from '../domain/lists';
import type { ActivityEntry } from '../domain/records';
import { spoonsText } from '../report/sentences';
import { open } from '../routes/routes';
import { Row } from './Row';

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
      detail={present([timeText(clockIn(entry.time)), entry.note]).join(' · ')}
      detailLines={3}
      value={spoonsText(entry.cost)}
      onPress={() => open('ActivityEntryForm', { entry })}
    />
  );
});
