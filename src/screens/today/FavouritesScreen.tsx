import type { ReactElement } from 'react';

import { ListGap } from '../../components/diary/GapNotice';
import { Screen } from '../../components/diary/Screen';
import { Rows, Section } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { Tick } from '../../components/ui/Toggle';
import { byCategory, FAVOURITES_LIMIT } from '../../domain/records/libraries';
import { saveActivityType } from '../../store/libraries';
import { attempt } from '../../store/toast';
import { useDiary } from '../../store/useDiary';
import { spoonsText } from '../../wording/units';

export function FavouritesScreen(): ReactElement {
  const types = useDiary((state) => state.diary.activityTypes).filter((type) => !type.hidden);
  return (
    <Screen title="Favourites">
      <Text>{`Up to ${FAVOURITES_LIMIT} sit on Today, and log in one tap.`}</Text>
      <ListGap sources={['activityTypes']} />
      {byCategory(types).map(([category, typesInCategory]) => (
        <Section key={category} title={category}>
          <Rows>
            {typesInCategory.map((type) => (
              <Tick
                key={type.id}
                title={type.name}
                detail={spoonsText(type.cost)}
                value={type.favourite ?? false}
                onChange={(favourite) => attempt(saveActivityType({ ...type, favourite }))}
              />
            ))}
          </Rows>
        </Section>
      ))}
    </Screen>
  );
}
