import type { ReactElement } from 'react';

import { DoseList } from '../../components/DoseCard';
import { doseStatusText } from '../../components/doseWords';
import { Section } from '../../components/layout';
import { Hint } from '../../components/Text';
import { timeText } from '../../device/clockFormat';
import { dateAt } from '../../domain/days';
import { dosesOfTheDay, nextDoses } from '../../domain/doseDay';
import { doseTitle, isOpen, shownTime } from '../../domain/doses';
import { dayText, listText } from '../../domain/words';
import { useDiary } from '../../store/diaryStore';

export function NextDoses(): ReactElement | null {
  const [doses, now] = [useDiary((state) => state.doses), useDiary((state) => state.now)];
  const shown = nextDoses(doses, now);
  const earlier = dosesOfTheDay(doses, now).filter(
    (dose) => !isOpen(dose) && !shown.includes(dose),
  );
  const later = doses.filter((dose) => isOpen(dose) && dose.dueAt > now);
  const first = shown.some(isOpen) ? undefined : later[0];
  if (!shown.length && !earlier.length && !first) return null;

  const lines = earlier.map(
    (dose) => `${doseTitle(dose)}, ${timeText(shownTime(dose))} · ${doseStatusText(dose, now)}`,
  );
  if (first) {
    const names = listText(later.filter((dose) => dose.dueAt === first.dueAt).map(doseTitle));
    lines.push(
      `Next: ${dayText(first.date, dateAt(now))}, ${timeText(shownTime(first))} · ${names}`,
    );
  }
  return (
    <Section title="Doses">
      <DoseList doses={shown} />
      {lines.length > 0 && <Hint>{lines.join('\n')}</Hint>}
    </Section>
  );
}
