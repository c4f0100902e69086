// The pages after the first.
import { withoutBlanks } from '../domain/lists';
import { FIGURE_SECTIONS } from '../domain/records/settings';
import { crashSummary } from '../wording/crashes';
import { gapNotice } from '../wording/losses';
import { paragraph } from '../wording/words';
import { budgetSection } from './budgetSection';
import { crashSection } from './crashSection';
import type { Markup } from './markup';
import { medicationSection, noMedicationText } from './medicationSection';
import { paginate, remark, type Section } from './pagination';
import type { Report } from './request';
import { sleepSection } from './sleepSection';
import { symptomSection } from './symptomSection';
import { writingSections } from './writingSections';

interface FigureSection {
  /** Null if it has nothing to show. */
  of(report: Report): Section | null;
  absence(period: Report['period']): string;
}

const SECTIONS: Record<(typeof FIGURE_SECTIONS)[number], FigureSection> = {
  budget: { of: budgetSection, absence: () => 'Activities were not logged.' },
  symptoms: { of: symptomSection, absence: () => 'Symptoms were not logged.' },
  crashes: { of: crashSection, absence: crashSummary },
  sleep: { of: sleepSection, absence: () => 'Sleep was not logged.' },
  adherence: { of: medicationSection, absence: noMedicationText },
};

/** A section with nothing to show gets a closing sentence, and no heading. */
export function detailPages(report: Report): Markup[] {
  const { period, paper, shows } = report;
  const ticked = FIGURE_SECTIONS.filter(shows).map((name) => SECTIONS[name]);
  const figures = ticked.map(({ of }) => of(report));
  const present = withoutBlanks(figures);
  const absent = ticked.filter((_, index) => !figures[index]).map(({ absence }) => absence(period));
  const closing = paragraph(...absent, gapNotice(period.diary.gaps, period.range));
  const remarks = present.length && absent.length ? [{ blocks: [remark(closing)] }] : [];
  return paginate([...present, ...remarks, ...writingSections(report)], paper);
}
