import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Dose, isAnswered } from '../../domain/medications/doses';
import { useDiary } from '../../store/useDiary';
import { space } from '../../theme/tokens';
import { Rows } from '../ui/layout';
import { Row } from '../ui/Row';
import { SettleGuard } from '../ui/SettleGuard';
import { DoseChecklist } from './DoseChecklist';
import { dueTimeText, groupSummary } from './groupWords';
import type { DoseGroup, GroupedDoses } from './useDoseGroups';

function GroupCard({ group, offered }: { group: DoseGroup; offered: Dose[] }): ReactElement {
  const now = useDiary((state) => state.now);
  const { doses, isUnfolded } = group;
  const time = doses[0] && dueTimeText(doses[0], now);
  const others = doses.filter((dose) => !offered.includes(dose));
  const isOffered = others.length < doses.length;
  return (
    <Rows>
      <View>
        <Row
          title={`${time} · ${groupSummary(doses, offered, now)}`}
          aria-expanded={isUnfolded}
          lead={doses.every(isAnswered) ? 'check' : isOffered ? 'bell' : 'clock'}
          mark={isUnfolded ? 'chevron-up' : 'chevron-down'}
          onPress={group.toggle}
        />
        {isUnfolded && (
          <DoseChecklist doses={doses} passedOver={isOffered ? others : []} isQuiet={!isOffered} />
        )}
      </View>
    </Rows>
  );
}

/** A line for each time of day, which unfolds to its checklist. */
export function DoseGroups({ groups, offered }: GroupedDoses): ReactElement | null {
  if (!groups.length) return null;
  // When a group folds away, the next one's buttons can slide beneath the finger.
  const finished = groups.filter(({ doses }) => doses.every(isAnswered)).map(({ key }) => key);
  return (
    <View collapsable={false} style={styles.groups}>
      {groups.map((group) => (
        <GroupCard key={group.key} group={group} offered={offered} />
      ))}
      <SettleGuard subject={finished.join()} />
    </View>
  );
}

const styles = StyleSheet.create({ groups: { gap: space.sm } });
