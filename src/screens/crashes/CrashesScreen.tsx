import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { LongList } from '../../components/LongList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { triggerOf } from '../../domain/crashes';
import { dateIn, newestFirst } from '../../domain/days';
import { nameFinder } from '../../domain/libraries';
import { present } from '../../domain/lists';
import { weekdayDate } from '../../domain/words';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/diaryStore';
import { crashLengthText } from './crashText';

export function CrashesScreen(): ReactElement {
  const [crashes, today] = [
    useDiary((state) => state.diary.crashes),
    useDiary((state) => state.today),
  ];
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  return (
    <Screen
      title="Crashes"
      isList
      footer={<Button look="main" label="Log a crash" onPress={() => open('CrashForm', {})} />}
    >
      <LongList
        sources={['crashes']}
        items={newestFirst(crashes, (crash) => crash.start)}
        keyOf={(crash) => crash.id}
        empty="No crashes logged. If one comes, a severity is all that it needs."
        renderRow={(crash) => (
          <Row
            title={weekdayDate(dateIn(crash.start))}
            detail={present([`Severity ${crash.severity} of 5`, triggerOf(crash, nameOf)]).join(
              ' · ',
            )}
            value={crashLengthText(crash, today)}
            onPress={() => open('CrashDetail', { id: crash.id })}
          />
        )}
      />
    </Screen>
  );
}
