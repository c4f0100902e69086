import { type ReactElement, useState } from 'react';

import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { Segmented } from '../../components/ui/Segmented';
import { byCategory, higherIsBetter, scaleEnds } from '../../domain/records/libraries';
import type { ActivityType, SymptomType } from '../../domain/records/records';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { spoonsText } from '../../wording/units';

const LIBRARIES = [
  ['activities', 'Activities'],
  ['symptoms', 'Symptoms'],
] as const;

function renderRow(type: ActivityType | SymptomType): ReactElement {
  const value = type.hidden ? 'Hidden' : undefined;
  if ('cost' in type) {
    return (
      <Row
        title={type.name}
        detail={spoonsText(type.cost)}
        value={value}
        onPress={() => open('ActivityTypeForm', { type })}
      />
    );
  }
  const detail = type.kind === 'bpm' ? 'Beats a minute' : scaleEnds(higherIsBetter(type));
  return (
    <Row
      title={type.name}
      detail={detail}
      value={value}
      onPress={() => open('SymptomTypeForm', { type })}
    />
  );
}

export function LibrariesScreen(): ReactElement {
  const [library, setLibrary] = useState<(typeof LIBRARIES)[number][0]>('activities');
  const activityTypes = useDiary((state) => state.diary.activityTypes);
  const symptomTypes = useDiary((state) => state.diary.symptomTypes);
  const isActivities = library === 'activities';
  const footer = (
    <Button
      look="main"
      label={isActivities ? 'New activity' : 'New symptom'}
      onPress={() => open(isActivities ? 'ActivityTypeForm' : 'SymptomTypeForm', {})}
    />
  );
  return (
    <Screen title="Libraries" footer={footer} isList>
      <LongList<ActivityType | SymptomType>
        sources={[isActivities ? 'activityTypes' : 'symptomTypes']}
        header={
          <Segmented name="Library" options={LIBRARIES} value={library} onChange={setLibrary} />
        }
        items={
          isActivities
            ? byCategory(activityTypes).flatMap(([category, types]) => [category, ...types])
            : symptomTypes
        }
        keyOf={(type) => type.id}
        renderRow={renderRow}
        empty="This library is empty."
      />
    </Screen>
  );
}
