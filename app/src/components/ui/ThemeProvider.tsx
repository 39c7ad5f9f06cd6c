import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, useColorScheme } from 'react-native';
import { ColorsContext, palettes } from './theme';

const fonts = {
  Figtree: Figtree_400Regular,
  FigtreeSemiBold: Figtree_600SemiBold,
  YoungSerif: YoungSerif_400Regular,
  ...Feather.font,
};

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const [loaded, failed] = useFonts(fonts);
  return (
    <ColorsContext value={colors}>
      <StatusBar style="auto" />
      <View style={{ flex: 1, backgroundColor: colors.ground }}>{(loaded || failed) && children}</View>
    </ColorsContext>
  );
}
