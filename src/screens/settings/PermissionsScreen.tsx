import type { ReactElement } from 'react';

import { Screen } from '../../components/diary/Screen';
import { Card } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { PERMISSIONS } from './permissions';

export function PermissionsScreen(): ReactElement {
  return (
    <Screen title="Permissions and privacy">
      <Card title="Your diary stays on this phone">
        <Text>
          There is no account, cloud, analytics or advertising. The diary leaves only in a PDF or a
          backup that you share.
        </Text>
        <Text>
          It relies on the phone’s own encryption, so set a screen lock. It is left out of the
          phone’s cloud backup.
        </Text>
      </Card>
      {PERMISSIONS.map(({ title, why }) => (
        <Card key={title} title={title}>
          <Text>{why}</Text>
        </Card>
      ))}
    </Screen>
  );
}
