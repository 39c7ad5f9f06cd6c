import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { View } from '../ui/elements';

/**
 * In a browser, takes what is covered out of sight and out of the keyboard's reach. Unlike `display: none`, this
 * keeps its layout and its scroll position, so that coming back to it is quick.
 */
export const COVERED = (Platform.OS === 'web' ? { contentVisibility: 'hidden' } : {}) as ViewStyle;

export function HiddenWhenCovered({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return <View style={[styles.screen, !isFocused && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1 }, covered: COVERED });
