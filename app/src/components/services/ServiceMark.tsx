import type { ServiceColor } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palettes, radius, useColors } from '../ui/theme';

// Each has a contrast of at least 3 with every ground that a status gives a block.
const LIGHT: Record<ServiceColor, string> = {
  orange: '#C8500F',
  gold: '#967600',
  green: '#3F8420',
  blue: '#1771D1',
  purple: '#8348D1',
  pink: '#CF3584',
};
const DARK: typeof LIGHT = {
  orange: '#FF9455',
  gold: '#E5C93F',
  green: '#84CC5A',
  blue: '#5AAEFF',
  purple: '#BB93FF',
  pink: '#FF86BF',
};

/** A colour that only a newer server knows is missing from it, and so gets no mark. */
export function useServiceColors(): Partial<Record<string, string>> {
  return useColors() === palettes.dark ? DARK : LIGHT;
}

export function ServiceMark({ color }: { color: string | null }): ReactNode {
  const backgroundColor = useServiceColors()[color ?? ''];
  return backgroundColor ? <View style={[styles.mark, { backgroundColor }]} /> : null;
}

const styles = StyleSheet.create({ mark: { width: 12, height: 12, borderRadius: radius.round } });
