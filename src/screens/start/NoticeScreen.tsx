import type { ReactElement, ReactNode } from 'react';

import { Page } from '../../components/diary/Page';
import { Card } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';

const NOTICES = {
  elsewhere: [
    'Your diary is open in another tab',
    'Use that tab, or close it and the diary will open here.',
  ],
  newer: [
    'This diary needs a newer version of the app',
    'A later version stored it. It has been left untouched. Update the app to open it.',
  ],
  'half-erased': [
    'Not everything could be deleted',
    'Part of your diary is still stored on this phone. The app will try again each time it starts.',
  ],
  fault: [
    'Something went wrong on this screen',
    'Everything that you had saved is still in your diary.',
  ],
};

export function NoticeScreen({
  about,
  children,
}: {
  about: keyof typeof NOTICES;
  children?: ReactNode;
}): ReactElement {
  const [heading, advice] = NOTICES[about];
  return (
    <Page title="Fatigue Diary">
      <Card title={heading}>
        <Text>{advice}</Text>
      </Card>
      {children}
    </Page>
  );
}
