import { memo, type ReactElement } from 'react';

import { nameFinder } from '../../domain/records/libraries';
import type { ActivityEntry } from '../../domain/records/records';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { spoonsText } from '../../wording/units';
import { Row } from '../ui/Row';
import { entryDetail } from './entryDetail';

export const ActivityRow = memo(function ActivityRow({
  entry,
}: {
  entry: ActivityEntry;
}): ReactElement {
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  return (
    <Row
      title={nameOf(entry.typeId)}
      detail={entryDetail(entry.time, entry.untimed, entry.note)}
      detailLines={3}
      value={spoonsText(entry.cost)}
      onPress={() => open('ActivityEntryForm', { entry })}
    />
  );
});
