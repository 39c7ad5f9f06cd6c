import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useColors, type ColorName } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

export function Icon({
  name,
  color = 'muted',
  size = 20,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}): ReactNode {
  // Hidden, or the glyph would become part of its control's accessible name.
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
