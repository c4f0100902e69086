import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';

import { ActivityRow } from '../../components/diary/ActivityRow';
import { ListGap } from '../../components/diary/GapNotice';
import { Button } from '../../components/ui/Button';
import { Card, Rows, Section } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { nameFinder } from '../../domain/records/libraries';
import type { ActivityEntry } from '../../domain/records/records';
import { type DayPlan, PLAN_SOURCES } from '../../domain/spoons/plans';
import { type DateKey, newestFirst } from '../../domain/time/days';
import { type Tense, tenseOf } from '../../domain/time/tense';
import { useDayEntries, useDayPlans } from '../../hooks/useDayActivities';
import { open } from '../../routes/routes';
import { useDiary } from '../../store/useDiary';
import { PlanRow } from './PlanRow';

const SOURCES = ['activityEntries', 'repeatingPlans', ...PLAN_SOURCES] as const;

const WORDS: Record<Tense, { title: string; empty: string }> = {
  past: { title: 'Activities', empty: 'No activities were logged' },
  present: { title: "Today's activities", empty: 'No activities yet — rest counts too' },
  future: { title: 'Planned', empty: 'Nothing is planned' },
};

interface ListProps {
  date: DateKey;
  tense: Tense;
  entries: ActivityEntry[];
  plans: DayPlan[];
}

const List = memo(function List({ date, tense, entries, plans }: ListProps): ReactElement {
  const nameOf = nameFinder(useDiary((state) => state.diary.activityTypes));
  const isEmpty = !entries.length && !plans.length;
  const planRows = plans.map((plan) => (
    <PlanRow key={plan.id} plan={plan} name={nameOf(plan.typeId)} tense={tense} />
  ));
  const entryRows = newestFirst(entries, (entry) => entry.time).map((entry) => (
    <ActivityRow key={entry.id} entry={entry} />
  ));
  const rows = tense === 'past' ? [...entryRows, ...planRows] : [...planRows, ...entryRows];
  return (
    <>
      <ListGap sources={SOURCES} range={{ from: date, to: date }}>
        {isEmpty && (
          <Card>
            <Text tone="muted">{WORDS[tense].empty}</Text>
          </Card>
        )}
      </ListGap>
      {!isEmpty && <Rows>{rows}</Rows>}
    </>
  );
});

/** The plans and entries of a past, present or future day. */
export function DayActivities({ date }: { date: DateKey }): ReactElement {
  const tense = useDiary((state) => tenseOf(date, state.today));
  const entries = useDayEntries(date);
  const plans = useDayPlans(date);
  const day = useMemo(() => entries && plans && { date, entries, plans }, [date, entries, plans]);
  // The meter is drawn first, and this list a moment later. Another day's list is never shown.
  const shown = useDeferredValue(day);
  return (
    <Section title={WORDS[tense].title}>
      {shown?.date === date && <List {...shown} tense={tense} />}
      {tense === 'present' && (
        <Button
          look="link"
          icon="star"
          label="Choose favourites"
          onPress={() => open('Favourites', {})}
        />
      )}
    </Section>
  );
}
