import type { ReactElement } from 'react';

import { Rows, Section } from '../../components/ui/layout';
import { Row } from '../../components/ui/Row';
import { Hint } from '../../components/ui/Text';
import { isInScope, type WritingKind, type WritingScope } from '../../report/privateWriting';
import { open } from '../../routes/routes';
import { useTicked } from '../../store/writingTicks';

export function writingTitle(kind: WritingKind, { output }: WritingScope): string {
  if (kind === 'notes') return 'Notes on entries';
  return output === 'pdf' ? 'Journal excerpts' : 'Journal entries';
}

function WritingRow({ kind, scope }: { kind: WritingKind; scope: WritingScope }): ReactElement {
  const ticked = useTicked(scope.output, kind);
  const count = [...ticked.values()].filter((writing) => isInScope(writing, scope)).length;
  return (
    <Row
      title={writingTitle(kind, scope)}
      detail="Read and choose"
      value={count ? `${count} ticked` : 'None'}
      onPress={() => open('WritingChoices', { kind, scope })}
    />
  );
}

/** How much of the user's own writing a file will hold, and the way to read and tick it. */
export function PrivateWriting({ scope }: { scope: WritingScope }): ReactElement {
  return (
    <Section title="Private writing">
      <Rows>
        <WritingRow kind="journal" scope={scope} />
        <WritingRow kind="notes" scope={scope} />
      </Rows>
      <Hint>Only what you tick goes in. The ticks clear when you leave Reports.</Hint>
    </Section>
  );
}
