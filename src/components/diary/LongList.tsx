import { memo, type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import type { Collection } from '../../domain/records/records';
import type { Paging } from '../../hooks/useNewestMonths';
import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { RevealContext } from '../ui/Scroller';
import { Heading, Text } from '../ui/Text';
import { ListGap, useLostRecords } from './GapNotice';
import { useContentStyle } from './Page';

const SCREENFUL = 12;

interface Props<Item> extends Partial<Paging> {
  /** A string is a heading. */
  items: readonly (Item | string)[];
  keyOf: (item: Item) => string;
  /** While this stays the same function, a row is redrawn only when its item changes. */
  renderRow: (item: Item) => ReactElement;
  /** Draws headings that are more than their text. */
  renderHeading?: (heading: string) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** The collections listed, so that a loss in any of them is shown. */
  sources: readonly Collection[];
  empty: string;
}

interface CellProps<Item> extends Pick<Props<Item>, 'renderRow' | 'renderHeading'> {
  item: Item | string;
  /** A run of rows is drawn as one card, rounded at its ends. */
  isFirst: boolean;
  isLast: boolean;
}

function Cell<Item>({
  item,
  isFirst,
  isLast,
  renderRow,
  renderHeading,
}: CellProps<Item>): ReactElement {
  const styles = useStyles();
  if (typeof item !== 'string') {
    return (
      <View
        collapsable={false}
        style={[styles.row, isFirst && styles.first, isLast && styles.last]}
      >
        {renderRow(item)}
      </View>
    );
  }
  if (renderHeading) return renderHeading(item);
  return (
    <Heading size="label" tone="muted" style={styles.heading}>
      {item}
    </Heading>
  );
}

// FlatList asks for every row again each time that it adds some.
const SteadyCell = memo(Cell) as typeof Cell;

/** Draws only the rows near the screen, and asks for earlier ones as the end comes near. */
export function LongList<Item>({
  items,
  keyOf,
  renderRow,
  renderHeading,
  header,
  footer,
  sources,
  empty,
  loading,
  showEarlier,
}: Props<Item>): ReactElement {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const hasGap = useLostRecords(sources) !== '';
  const list = useRef<FlatList<Item | string>>(null);
  // Any field with a message is in the header.
  const showHeader = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );
  // FlatList tells of its end once for each length, and never if it is too short to scroll.
  // So keep asking until rows come.
  const lengthAtEnd = useRef<number>(null);
  const reachEnd = (): void => {
    lengthAtEnd.current = items.length;
    showEarlier?.();
  };
  useEffect(() => {
    if (items.length < SCREENFUL || items.length === lengthAtEnd.current) showEarlier?.();
  });
  const isRow = (index: number): boolean => typeof items[index] === 'object';
  return (
    <FlatList
      ref={list}
      keyboardShouldPersistTaps="handled"
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : keyOf(item))}
      renderItem={({ item, index }) => (
        <SteadyCell
          item={item}
          isFirst={!isRow(index - 1)}
          isLast={!isRow(index + 1)}
          renderRow={renderRow}
          renderHeading={renderHeading}
        />
      )}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={8}
      windowSize={5}
      onEndReached={reachEnd}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={
        header || hasGap ? (
          <View style={styles.header}>
            <RevealContext value={showHeader}>{header}</RevealContext>
            <ListGap sources={sources} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        loading || showEarlier || hasGap ? null : (
          <Text tone="muted" style={styles.heading}>
            {empty}
          </Text>
        )
      }
      ListFooterComponent={
        <View style={styles.heading}>
          {showEarlier ? <Button look="link" label="Show earlier" onPress={showEarlier} /> : footer}
        </View>
      }
    />
  );
}

const useStyles = themedStyles((palette) => ({
  content: { gap: 0 },
  header: { gap: space.md, paddingBottom: space.sm },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  row: { marginBottom: 1, overflow: 'hidden', backgroundColor: palette.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
