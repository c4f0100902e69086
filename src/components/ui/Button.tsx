import type { ReactElement } from 'react';

import { themedStyles } from '../../theme/themedStyles';
import { radius, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text, type Tone } from './Text';

type Look = 'main' | 'plain' | 'outline' | 'link';

const TONES: Record<Look, Tone> = {
  main: 'onButton',
  plain: 'text',
  outline: 'accent',
  link: 'accent',
};

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  /** Read after the label by screen readers, to tell like buttons apart. */
  about?: string;
  look?: Look;
  icon?: IconName;
}

/** Its label wraps, where Paper's own button would cut it off. */
export function Button({
  label,
  about,
  look = 'plain',
  icon,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={about ? `${label}, ${about}` : label}
      {...rest}
      style={[styles.button, styles[look], style]}
    >
      {icon && <Icon name={icon} tone={TONES[look]} size={18} />}
      <Text size="strong" tone={TONES[look]} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  name: string;
  onPress: () => unknown;
  filled?: boolean;
}

export function IconButton({ icon, name, onPress, filled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={name} onPress={onPress} style={[styles.icon, filled && styles.outline]}>
      <Icon name={icon} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { textAlign: 'center', flexShrink: 1 },
  icon: { alignItems: 'center', borderRadius: radius.control },
  main: { backgroundColor: palette.button },
  plain: { backgroundColor: palette.raised },
  outline: { borderWidth: 1, borderColor: palette.outline },
  link: {},
}));
