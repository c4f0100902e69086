import type { ReactElement } from 'react';

import { Chip } from '../../components/ui/chips';
import { Section, Wrap } from '../../components/ui/layout';
import { distinct } from '../../domain/lists';
import { HOW_I_AM_FACTS, type HowIAmFact } from '../../domain/records/settings';
import { toggleFact, togglePhrase, useHowIAmChoices } from '../../store/howIAm';
import { attempt } from '../../store/toast';
import { READY_PHRASES } from '../../wording/howIAm';
import { excerpt } from '../../wording/words';
import { openOwnWords } from './OwnWordsSheet';

const FACT_NAMES: Record<HowIAmFact, string> = {
  crash: 'Crash',
  spoons: 'Spoons',
  fatigue: 'Fatigue',
};
const LONGEST_LABEL = 60;

const labelOf = (words: string): string =>
  excerpt(words.replace(/\.$/, '') || words, LONGEST_LABEL);

export function CardChoices({ inCrash }: { inCrash: boolean }): ReactElement {
  const { facts, phrases, ownPhrases } = useHowIAmChoices();
  return (
    <Section title="Include">
      <Wrap>
        {HOW_I_AM_FACTS.filter((fact) => inCrash || fact !== 'crash').map((fact) => (
          <Chip
            key={fact}
            label={FACT_NAMES[fact]}
            checked={facts.includes(fact)}
            onPress={() => attempt(toggleFact(fact))}
          />
        ))}
        <Chip icon="edit-2" label="My own words" onPress={openOwnWords} />
        {distinct([...ownPhrases, ...READY_PHRASES, ...phrases]).map((words) => (
          <Chip
            key={words}
            label={labelOf(words)}
            checked={phrases.includes(words)}
            onPress={() => attempt(togglePhrase(words))}
          />
        ))}
      </Wrap>
    </Section>
  );
}
