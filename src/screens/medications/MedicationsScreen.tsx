import type { ReactElement } from 'react';

import { ListGap } from '../../components/diary/GapNotice';
import { Screen } from '../../components/diary/Screen';
import { AsNeededList } from '../../components/doses/AsNeededList';
import { DoseGroups } from '../../components/doses/DoseGroups';
import { useDoseGroups } from '../../components/doses/useDoseGroups';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { currentRange } from '../../domain/medications/doseDay';
import { useArrival } from '../../hooks/useArrival';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { MedicationLists } from './MedicationLists';
import { ReminderNotices } from './ReminderNotices';
import { UnansweredDays } from './UnansweredDays';

export function MedicationsScreen(): ReactElement {
  const hasMedications = useDiary((state) => state.diary.medications.length > 0);
  const now = useDiary((state) => state.now);
  const arrivedAt = useArrival();
  const { groups, offered, hadOffer } = useDoseGroups(arrivedAt);
  const unfolded = groups.flatMap(({ doses, isUnfolded }) => (isUnfolded ? doses : []));
  const showsDueDoses = offered.length > 0 && offered.every((dose) => unfolded.includes(dose));
  return (
    <Screen
      title="Medications"
      // Each visit with a dose due starts at the top, where its checklist is.
      subject={hadOffer ? String(arrivedAt) : undefined}
      dueScope={showsDueDoses ? 'none' : 'all'}
      action={<Button look="link" label="History" onPress={() => open('DoseHistory', {})} />}
      footer={
        <Button look="main" label="Add medication" onPress={() => open('MedicationForm', {})} />
      }
    >
      <DoseGroups groups={groups} offered={offered} />
      <ReminderNotices />
      <ListGap sources={['medications', 'doseEvents']} range={currentRange(now)}>
        {!hasMedications && (
          <Text tone="muted">
            No medications yet. Add one to get quiet reminders, and to see whether you took it.
          </Text>
        )}
      </ListGap>
      <UnansweredDays />
      <AsNeededList />
      <MedicationLists />
    </Screen>
  );
}
