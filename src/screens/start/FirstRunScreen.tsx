import { type ReactElement, useState } from 'react';

import { Page } from '../../components/diary/Page';
import { RestoreButton } from '../../components/diary/RestoreButton';
import { NumberField } from '../../components/forms/Stepper';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { BUDGET } from '../../domain/records/settings';
import { readWhole } from '../../domain/time/typed';
import { useForm } from '../../hooks/useForm';
import { finishFirstRun } from '../../store/wholeDiary';
import { DISCLAIMER } from '../../wording/words';
import { openBudgetHelp } from './BudgetHelpSheet';

function BudgetStep(): ReactElement {
  const form = useForm(() => ({ defaultBudget: `${BUDGET.default}` }));
  const start = (): Promise<boolean> =>
    form.submit(() => finishFirstRun(readWhole(form.draft.defaultBudget)));
  return (
    <Page title="Your daily budget" footer={<Button look="main" label="Start" onPress={start} />}>
      <Card>
        <Text>
          A spoon is your own unit of energy. Brushing your teeth might take 1, and washing your
          hair 3.
        </Text>
        <NumberField
          label="Spoons a day"
          hint="From 1 to 50. A guess is fine, and you can change it any day."
          min={BUDGET.min}
          max={BUDGET.max}
          {...form.field('defaultBudget')}
        />
        <Button
          look="link"
          icon="list"
          label="Help me choose"
          onPress={() => openBudgetHelp((budget) => form.set({ defaultBudget: `${budget}` }))}
        />
      </Card>
    </Page>
  );
}

export function FirstRunScreen(): ReactElement {
  const [understood, setUnderstood] = useState(false);
  if (understood) return <BudgetStep />;
  return (
    <Page
      title="Fatigue Diary"
      footer={<Button look="main" label="I understand" onPress={() => setUnderstood(true)} />}
    >
      <Card title="Before you start">
        <Text>{DISCLAIMER}</Text>
        <Text>
          It is a diary for pacing your energy. What you log stays on this phone, with no account
          and no uploads.
        </Text>
      </Card>
      <RestoreButton />
    </Page>
  );
}
