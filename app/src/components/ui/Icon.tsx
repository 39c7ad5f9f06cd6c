import Feather from '@expo/vector-icons/Feather';
import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './elements';
import { useInks, type ColorName } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

/** Draws the glyph itself. The library's component costs three more per icon, to load a font that is already there. */
export function Icon({
  name,
  color = 'muted',
  size = 20,
  label,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
  label?: string;
}): ReactNode {
  const inks = useInks();
  // Unless it has a label it is hidden, or the glyph would become part of its control's accessible name.
  const access = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <Text {...access} allowFontScaling={false} style={[glyphOfSize(size), inks[color]]}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const fontFamily = Object.keys(Feather.font)[0];
const glyphOfSize = memoize(
  (fontSize: number) => StyleSheet.create({ glyph: { fontFamily, fontSize, userSelect: 'none' } }).glyph,
);
