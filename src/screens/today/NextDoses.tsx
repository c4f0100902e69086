import type { ReactElement } from 'react';

import { DoseList } from '../../components/doses/DoseCard';
import { doseStatusText } from '../../components/doses/doseWords';
import { Section } from '../../components/ui/layout';
import { Hint } from '../../components/ui/Text';
import { timeText } from '../../device/clockFormat';
import { dosesOfTheDay, nextDoses } from '../../domain/medications/doseDay';
import { doseTitle, isOpen, shownTime } from '../../domain/medications/doses';
import { dayText } from '../../domain/time/dateText';
import { dateAt } from '../../domain/time/days';
import { useDiary } from '../../store/useDiary';
import { listText } from '../../wording/words';

export function NextDoses(): ReactElement | null {
  const doses = useDiary((state) => state.dosesAroundNow);
  const now = useDiary((state) => state.now);
  const shown = nextDoses(doses, now);
  const earlier = dosesOfTheDay(doses, now).filter(
    (dose) => !isOpen(dose) && !shown.includes(dose),
  );
  const later = doses.filter((dose) => isOpen(dose) && dose.dueAt > now);
  const upcoming = shown.some(isOpen) ? undefined : later[0];
  if (!shown.length && !earlier.length && !upcoming) return null;

  const lines = earlier.map(
    (dose) => `${doseTitle(dose)}, ${timeText(shownTime(dose))} · ${doseStatusText(dose, now)}`,
  );
  if (upcoming) {
    const names = listText(later.filter((dose) => dose.dueAt === upcoming.dueAt).map(doseTitle));
    const when = `${dayText(upcoming.date, dateAt(now))}, ${timeText(shownTime(upcoming))}`;
    lines.push(`Next: ${when} · ${names}`);
  }
  return (
    <Section title="Doses">
      <DoseList doses={shown} />
      {lines.length > 0 && <Hint>{lines.join('\n')}</Hint>}
    </Section>
  );
}
