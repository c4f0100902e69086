import type { ReactElement } from 'react';

import { ListGap } from '../../components/GapNotice';
import { Rows, Section } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Toggle';
import { byCategory, FAVOURITES_LIMIT } from '../../domain/libraries';
import { spoonsText } from '../../report/sentences';
import { useDiary } from '../../store/diaryStore';
import { saveActivityType } from '../../store/libraries';
import { attempt } from '../../store/toast';

export function FavouritesScreen(): ReactElement {
  const types = useDiary((state) => state.diary.activityTypes).filter((type) => !type.hidden);
  return (
    <Screen title="Favourites">
      <Text>{`Up to ${FAVOURITES_LIMIT} sit on Today, and log in one tap.`}</Text>
      <ListGap sources={['activityTypes']} />
      {byCategory(types).map(([category, own]) => (
        <Section key={category} title={category}>
          <Rows>
            {own.map((type) => (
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
