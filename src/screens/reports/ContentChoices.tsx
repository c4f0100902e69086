import type { ReactElement } from 'react';

import { Fold } from '../../components/ui/Fold';
import { Rows, Section } from '../../components/ui/layout';
import { Tick, Toggle } from '../../components/ui/Toggle';
import { toggled } from '../../domain/lists';
import { FIGURE_SECTIONS, type ReportChoices } from '../../domain/records/settings';

const SECTION_NAMES = {
  budget: 'Daily budget and spoons used',
  symptoms: 'Symptom averages and maximums',
  crashes: 'Crashes',
  sleep: 'Sleep',
  adherence: 'Medications and adherence',
};

interface Props {
  choices: ReportChoices;
  choose: (changes: Partial<ReportChoices>) => void;
}

/** How much of the report is printed. */
export function ContentChoices({ choices, choose }: Props): ReactElement {
  const { sections, firstPageOnly = false } = choices;
  return (
    <Section title="Contents">
      <Rows>
        <Toggle
          title="First page only"
          detail="Just the summary, with no journal or notes"
          value={firstPageOnly}
          onChange={(value) => choose({ firstPageOnly: value })}
        />
      </Rows>
      <Fold
        label={`Sections: ${sections.length} of ${FIGURE_SECTIONS.length}`}
        about="choose which"
      >
        <Rows>
          {FIGURE_SECTIONS.map((section) => (
            <Tick
              key={section}
              title={SECTION_NAMES[section]}
              value={sections.includes(section)}
              onChange={() => choose({ sections: toggled(sections, section) })}
            />
          ))}
        </Rows>
      </Fold>
    </Section>
  );
}
