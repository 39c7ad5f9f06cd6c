import type { ServiceColor } from '@wellness/core';
import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { View } from '../ui/elements';
import { palettes, themedStyles } from '../ui/theme';

// Each has a contrast of at least 3 with every ground that a status gives a block.
const SHADES: Record<ServiceColor, { light: string; dark: string }> = {
  orange: { light: '#C8500F', dark: '#FF9455' },
  gold: { light: '#967600', dark: '#E5C93F' },
  green: { light: '#3F8420', dark: '#84CC5A' },
  blue: { light: '#1771D1', dark: '#5AAEFF' },
  purple: { light: '#8348D1', dark: '#BB93FF' },
  pink: { light: '#CF3584', dark: '#FF86BF' },
};

type Edge = Pick<TextStyle, 'borderLeftColor' | 'borderLeftWidth'>;

/** A left border for each colour. One that only a newer server knows is missing, and so gets no mark. */
export const useServiceEdges = themedStyles((colors): Record<string, Edge> =>
  mapValues(SHADES, ({ light, dark }) => ({
    borderLeftWidth: 4,
    borderLeftColor: colors === palettes.dark ? dark : light,
  })),
);

/** The same stripe as on the service's blocks. */
export function ServiceMark({ color }: { color: string | null }): ReactNode {
  const edge = useServiceEdges()[color ?? ''];
  return edge ? <View style={[edge, styles.mark]} /> : null;
}

const styles = StyleSheet.create({
  mark: { height: 20, borderLeftWidth: 8, borderRadius: 3, overflow: 'hidden' },
});
