import { type FunctionComponent, memo, type NamedExoticComponent } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

const flat = (style: unknown): TextStyle => StyleSheet.flatten(style as StyleProp<TextStyle>);

function isSame(name: string, before: unknown, after: unknown): boolean {
  if (before === after) return true;
  const isStyle = name === 'style' || name.endsWith('Style');
  return isStyle && shallow(flat(before), flat(after));
}

function haveSameProps<Props extends object>(before: Props, after: Props): boolean {
  const names = Object.keys({ ...before, ...after }) as (keyof Props & string)[];
  return names.every((name) => isSame(name, before[name], after[name]));
}

/** Like `memo`, with styles compared by value. Paper's controls are costly to redraw. */
export const steady = <Props extends object>(
  Control: FunctionComponent<Props>,
): NamedExoticComponent<Props> => memo(Control, haveSameProps);
