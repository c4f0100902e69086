import type { ReactElement } from 'react';

import { LongList } from '../../components/diary/LongList';
import { Screen } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { Gauge } from '../../components/ui/Gauge';
import { Row } from '../../components/ui/Row';
import { withoutBlanks } from '../../domain/lists';
import { triggerOf } from '../../domain/records/crashes';
import { nameFinder } from '../../domain/records/libraries';
import type { Crash } from '../../domain/records/records';
import { weekdayDate } from '../../domain/time/dateText';
import { dateIn, newestFirst } from '../../domain/time/days';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { crashLengthText } from './crashText';

function CrashRow({ crash }: { crash: Crash }): ReactElement {
  const today = useDiary((state) => state.today);
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  const details = [`Severity ${crash.severity} of 5`, triggerOf(crash, nameOf)];
  return (
    <Row
      lead={<Gauge value={crash.severity} outOf={5} tone="warm" />}
      title={weekdayDate(dateIn(crash.start))}
      detail={withoutBlanks(details).join(' · ')}
      value={crashLengthText(crash, today)}
      onPress={() => open('CrashDetail', { id: crash.id })}
    />
  );
}

const renderRow = (crash: Crash): ReactElement => <CrashRow crash={crash} />;

export function CrashesScreen(): ReactElement {
  const crashes = useDiary((state) => state.diary.crashes);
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
        renderRow={renderRow}
      />
    </Screen>
  );
}
