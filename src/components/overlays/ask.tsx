import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AskToOverspend } from '../../store/spoons';
import { spoonsText } from '../../wording/units';
import { signed } from '../../wording/words';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { openSheet } from './sheets';

interface Question {
  title: string;
  message: string;
  /** The message with emphasis, if it has any. */
  shown?: ReactNode;
  yes: string;
  no?: string;
}

function Dialog({
  message,
  shown,
  yes,
  no = 'Cancel',
  answer,
}: Question & { answer: (yes: boolean) => void }): ReactElement {
  useAnnouncement(message);
  return (
    <>
      <View collapsable={false} role="alert" aria-live="assertive">
        {shown ?? <Text>{message}</Text>}
      </View>
      <ButtonRow>
        <Button look="outline" label={no} onPress={() => answer(false)} />
        <Button look="outline" label={yes} onPress={() => answer(true)} />
      </ButtonRow>
    </>
  );
}

/** Back and a tap outside both mean no. */
export const ask = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      sheet.close();
      resolve(yes);
    };
    const sheet = openSheet(
      question.title,
      () => <Dialog {...question} answer={answer} />,
      'dialog',
    );
    sheet.onDismiss(() => answer(false));
  });

export const askToDelete = (what: string): Promise<boolean> =>
  ask({ title: `Delete this ${what}?`, message: 'This cannot be undone.', yes: 'Delete' });

export const askToDiscard = (): Promise<boolean> =>
  ask({
    title: 'Leave without saving?',
    message: 'What you entered here will not be kept.',
    yes: 'Discard',
    no: 'Keep editing',
  });

export const overspendQuestion =
  (name: string, cost: number): AskToOverspend =>
  (left) => {
    const before = 'This would take you to ';
    const figure = signed(left);
    const after = ' spoons. Log anyway?';
    const shown = (
      <Text size="title">
        {before}
        <Text size="title" tone="warm">
          {figure}
        </Text>
        {after}
      </Text>
    );
    return ask({
      title: `${name} · ${spoonsText(cost)}`,
      message: before + figure + after,
      shown,
      yes: 'Log anyway',
    });
  };
