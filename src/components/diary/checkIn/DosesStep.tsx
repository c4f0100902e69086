import { type ReactElement, useEffect, useState } from 'react';

import { timeText } from '../../../device/clockFormat';
import { groupBy } from '../../../domain/lists';
import { type Dose, doseTitle, shownTime } from '../../../domain/medications/doses';
import { shortDate } from '../../../domain/time/dateText';
import type { DateKey } from '../../../domain/time/days';
import { answerDueDoses, type DoseChoices } from '../../../store/medications';
import { attempt } from '../../../store/toast';
import { counted, listText } from '../../../wording/words';
import { askToDiscard } from '../../overlays/ask';
import type { Sheet } from '../../overlays/sheets';
import { Button } from '../../ui/Button';
import { ChoiceChips } from '../../ui/choices';
import { ButtonRow, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';

const ANSWERS = [
  ['taken', 'Taken'],
  ['skipped', 'Skipped'],
] as const;

function dueText(dose: Dose, date: DateKey): string {
  const time = timeText(shownTime(dose));
  return dose.date === date ? time : `${shortDate(dose.date)}, ${time}`;
}

/** `4 doses taken and 1 dose skipped` */
function choicesText(choices: DoseChoices): string {
  const parts = ANSWERS.flatMap(([status]) => {
    const count = Object.values(choices).filter((chosen) => chosen === status).length;
    return count ? [`${counted(count, 'dose')} ${status}`] : [];
  });
  return `Saved: ${listText(parts)}`;
}

interface Props {
  doses: readonly Dose[];
  date: DateKey;
  sheet: Sheet;
}

/** Always the last step. It records what happened, and gives no advice on a dose not taken. */
export function DosesStep({ doses, date, sheet }: Props): ReactElement {
  const [choices, setChoices] = useState<DoseChoices>();
  const save = async (chosen: DoseChoices): Promise<void> => {
    if (await attempt(answerDueDoses(chosen), choicesText(chosen))) sheet.close();
  };
  const hasChoices = Object.values(choices ?? {}).some(Boolean);
  useEffect(() => {
    sheet.onDismiss(async () => {
      if (!hasChoices || (await askToDiscard())) sheet.close();
    });
    return () => sheet.onDismiss(sheet.close);
  }, [sheet, hasChoices]);

  if (!choices) {
    const isOnlyOne = doses.length === 1;
    const saveAll = (status: 'taken' | 'skipped'): Promise<void> =>
      save(Object.fromEntries(doses.map(({ key }) => [key, status])));
    return (
      <>
        <Hint>No answer is recorded yet.</Hint>
        {[...groupBy(doses, (dose) => dueText(dose, date))].map(([due, group]) => (
          <Stack key={due}>
            <Text size="strong">{due}</Text>
            <Text>{listText(group.map(doseTitle))}</Text>
          </Stack>
        ))}
        <ButtonRow>
          <Button
            look="main"
            label={isOnlyOne ? 'Taken' : 'All taken'}
            onPress={() => saveAll('taken')}
          />
          {isOnlyOne ? (
            <Button look="outline" label="Skipped" onPress={() => saveAll('skipped')} />
          ) : (
            <Button look="outline" label="Choose" onPress={() => setChoices({})} />
          )}
        </ButtonRow>
      </>
    );
  }

  return (
    <>
      <Hint>Any that you leave stay unanswered.</Hint>
      {doses.map((dose) => {
        const name = `${doseTitle(dose)}, ${dueText(dose, date)}`;
        const chosen = choices[dose.key];
        return (
          <Stack key={dose.key}>
            <Text size="strong">{name}</Text>
            <ChoiceChips
              name={name}
              options={ANSWERS}
              value={chosen}
              onChange={(status) =>
                setChoices({ ...choices, [dose.key]: status === chosen ? undefined : status })
              }
            />
          </Stack>
        );
      })}
      <Button look="main" label="Save" onPress={() => save(choices)} />
    </>
  );
}
