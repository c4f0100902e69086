import { type ReactElement, useEffect, useState } from 'react';

import { DeleteAllButton } from '../../components/diary/DeleteAllButton';
import { Page } from '../../components/diary/Page';
import { RestoreButton } from '../../components/diary/RestoreButton';
import { FieldError } from '../../components/forms/Field';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { stampText } from '../../device/clockFormat';
import type { Gap } from '../../domain/records/records';
import { carryOn, findDamage, type Trouble, tryAgain } from '../../store/recovery';
import { attempt, showError, showToast } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { lostRecordsText } from '../../wording/losses';

interface Words {
  heading: string;
  advice: string;
  carryOn: string;
}

function wordsFor(trouble: Trouble): Words {
  switch (trouble.kind) {
    case 'damaged':
      return {
        heading: 'Part of your diary is damaged',
        advice:
          'You can carry on with everything that can still be read. The damaged part is kept aside and never overwritten.',
        carryOn: 'Carry on with what is readable',
      };
    case 'unreadable':
      return {
        heading: 'Part of your diary could not be read',
        advice:
          'This may pass, so restart the phone before anything else. If you carry on, that part is never overwritten, but it may not come back.',
        carryOn: 'Carry on with what is readable',
      };
    case 'lost':
      return {
        heading: 'Your diary is missing',
        advice:
          'The app has been used here, but its storage has come back empty. This also happens on a new phone, because the diary is left out of cloud backups.',
        carryOn: 'Start a new diary',
      };
    case 'refilled':
      return {
        heading: 'Your diary came back from its second copy',
        advice: [
          "The phone emptied the app's main storage.",
          `The copy holds everything up to ${stampText(trouble.copiedAt)}.`,
          'Anything entered after that is missing.',
        ].join(' '),
        carryOn: 'Carry on',
      };
  }
}

/** Names every affected kind of record and month, so that Recovery comes only once. */
function Damage({ trouble }: { trouble: Trouble }): ReactElement | null {
  const [gaps, setGaps] = useState<Gap[] | null>(null);
  useEffect(() => {
    findDamage().then(setGaps, showError);
  }, [trouble]);
  if (!gaps) return <Text tone="muted">Checking the rest of your diary…</Text>;
  if (gaps.length) return <Text tone="warm">{`Affected: ${lostRecordsText(gaps)}.`}</Text>;
  if (trouble.kind === 'lost' || trouble.kind === 'refilled') return null;
  return <Text>Only its list of contents is affected. Every record found can be read.</Text>;
}

function TryAgainButton(): ReactElement {
  const [outcome, setOutcome] = useState<string>();
  const [isTrying, setIsTrying] = useState(false);
  const retry = async (): Promise<void> => {
    setOutcome(undefined);
    setIsTrying(true);
    if (await tryAgain()) showToast('That worked. Your diary has opened.');
    else setOutcome('Tried again, and the problem is still there.');
    setIsTrying(false);
  };
  return (
    <>
      <Button label={isTrying ? 'Trying…' : 'Try again'} aria-busy={isTrying} onPress={retry} />
      <FieldError message={outcome} />
    </>
  );
}

/** What went wrong, and the ways out. It fills the Recovery screen, or a sheet over an open form. */
export function RecoveryChoices(): ReactElement | null {
  const trouble = useDiary((state) => state.trouble);
  const isOpen = useDiary((state) => state.status === 'open');
  if (!trouble) return null;
  const words = wordsFor(trouble);
  const isRefilled = trouble.kind === 'refilled';
  return (
    <>
      <Card title={words.heading}>
        {isOpen && <Damage trouble={trouble} />}
        <Text>
          {isOpen ? words.advice : 'The storage would not open. Try again, or restart the phone.'}
        </Text>
      </Card>
      {!isRefilled && <TryAgainButton />}
      {isOpen && (
        <>
          <Button
            look={isRefilled ? 'main' : 'plain'}
            label={words.carryOn}
            onPress={() => attempt(carryOn())}
          />
          <RestoreButton />
        </>
      )}
      <DeleteAllButton />
    </>
  );
}

export function RecoveryScreen(): ReactElement {
  return (
    <Page title="Recovery">
      <RecoveryChoices />
    </Page>
  );
}
