import { type ReactElement, useEffect, useState } from 'react';

import { LongList } from '../../components/diary/LongList';
import { Screen, useGoBack } from '../../components/diary/Screen';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/layout';
import { Hint, Text } from '../../components/ui/Text';
import { Tick } from '../../components/ui/Toggle';
import { weekdayDate } from '../../domain/time/dateText';
import { type Writing, WRITING_SOURCES } from '../../report/privateWriting';
import type { ScreenProps } from '../../routes/routes';
import { showError } from '../../store/toast';
import { type OfferedWriting, readWriting, setTicked, useTicked } from '../../store/writingTicks';
import { lostRecordsText } from '../../wording/losses';
import { writingTitle } from './PrivateWriting';

const AS_SHOWN = {
  pdf: 'What you tick is printed exactly as it is shown here.',
  spreadsheet: 'What you tick is exported in full, as it is shown here.',
};

/** Every word that could go out, to be read and ticked. */
export function WritingChoicesScreen({ route }: ScreenProps<'WritingChoices'>): ReactElement {
  const { kind, scope } = route.params;
  const goBack = useGoBack();
  const ticked = useTicked(scope.output, kind);
  const [offered, setOffered] = useState<OfferedWriting | null>(null);
  useEffect(() => {
    readWriting(kind, scope).then(setOffered, showError);
  }, [kind, scope]);

  const writings = offered?.writings ?? [];
  const count = writings.filter(({ key }) => ticked.has(key)).length;
  const tick = (some: Writing[], isTicked: boolean): void =>
    setTicked(scope.output, kind, some, isTicked);
  const header = (
    <>
      <Hint>{offered ? AS_SHOWN[scope.output] : 'Reading your diary…'}</Hint>
      {offered?.unread.length ? (
        <Text tone="warm">{`Not listed, as they could not be read: ${lostRecordsText(offered.unread)}.`}</Text>
      ) : null}
      {writings.length > 1 && (
        <ButtonRow>
          <Button label="Tick all" onPress={() => tick(writings, true)} />
          <Button label="Untick all" onPress={() => tick(writings, false)} />
        </ButtonRow>
      )}
    </>
  );
  return (
    <Screen
      isList
      title={writingTitle(kind, scope)}
      subtitle={writings.length ? `${count} of ${writings.length} ticked` : undefined}
      footer={<Button look="main" label="Done" onPress={goBack} />}
    >
      <LongList
        items={writings}
        keyOf={({ key }) => key}
        renderRow={(writing) => (
          <Tick
            title={`${weekdayDate(writing.dates.from)} · ${writing.about}`}
            detail={writing.text}
            value={ticked.has(writing.key)}
            onChange={(isTicked) => tick([writing], isTicked)}
          />
        )}
        header={header}
        sources={WRITING_SOURCES[kind]}
        loading={!offered}
        empty="There are none to include. Other dates may have some."
      />
    </Screen>
  );
}
