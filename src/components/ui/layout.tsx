import {
  Children,
  cloneElement,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';
import { Card as PaperCard, Divider } from 'react-native-paper';

import { themedStyles } from '../../theme/themedStyles';
import { space } from '../../theme/tokens';
import { Heading } from './Text';

interface Props {
  children: ReactNode;
}

export function Card({ title, children }: Props & { title?: string }): ReactElement {
  const styles = useStyles();
  return (
    <PaperCard mode="contained" style={styles.card}>
      <PaperCard.Content style={styles.padded}>
        {title ? <Heading>{title}</Heading> : null}
        {children}
      </PaperCard.Content>
    </PaperCard>
  );
}

/** A card of rows, with a line between each. */
export function Rows({ children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <PaperCard mode="contained" style={styles.card}>
      <PaperCard.Content style={styles.flush}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </PaperCard.Content>
    </PaperCard>
  );
}

export function Section({ title, children }: Props & { title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Heading size="label" tone="muted">
        {title}
      </Heading>
      {children}
    </View>
  );
}

export function Wrap({ style, ...rest }: ViewProps): ReactElement {
  return <View collapsable={false} {...rest} style={[useStyles().wrap, style]} />;
}

/** Buttons of equal width, which move to another line when large text needs the room. */
export function ButtonRow({
  children,
  across,
  ...rest
}: ViewProps & { across?: number }): ReactElement {
  const buttons = Children.toArray(children).filter(
    isValidElement<{ style?: StyleProp<ViewStyle> }>,
  );
  const share: ViewStyle = {
    flexGrow: 1,
    minWidth: `${Math.floor(100 / (across ?? buttons.length)) - 4}%`,
  };
  return (
    <Wrap {...rest}>
      {buttons.map((button) => cloneElement(button, { style: [share, button.props.style] }))}
    </Wrap>
  );
}

/** A name at the left and a figure at the right. */
export function Spread({ style, ...rest }: ViewProps): ReactElement {
  return <View collapsable={false} {...rest} style={[useStyles().spread, style]} />;
}

export function Stack({ children }: Props): ReactElement {
  return <View style={useStyles().stack}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  card: { backgroundColor: palette.surface },
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
  padded: { gap: space.sm },
  divider: { marginHorizontal: space.lg, height: 1 },
  section: { gap: space.sm, marginTop: space.xs },
  stack: { gap: 6 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: space.md,
  },
}));
