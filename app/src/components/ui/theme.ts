import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { createContext, use } from 'react';
import { Appearance, StyleSheet } from 'react-native';

const light = {
  ground: '#F8F4EC',
  surface: '#FFFDF9',
  sunken: '#ECE6DA',
  line: '#E1DACB',
  outline: '#857F72',
  text: '#1E2B29',
  muted: '#586360',
  accent: '#0F5C57',
  onAccent: '#FFFFFF',
  accentSoft: '#D8EBE5',
  warning: '#7A4A00',
  warningSoft: '#FBE9C6',
  danger: '#A32E22',
  dangerSoft: '#F9E0DA',
  info: '#38508C',
  infoSoft: '#E0E6F5',
  scrim: 'rgba(20, 28, 27, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#121918',
  surface: '#1C2624',
  sunken: '#0C1110',
  line: '#2E3B38',
  outline: '#788683',
  text: '#F0ECE2',
  muted: '#A7B2AE',
  accent: '#7FD1C3',
  onAccent: '#082B28',
  accentSoft: '#1B403C',
  warning: '#F2C572',
  warningSoft: '#43331A',
  danger: '#F5A397',
  dangerSoft: '#4A2420',
  info: '#B0C3F2',
  infoSoft: '#27324D',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };

/** A text colour and the ground that it is readable on. */
export const tones = {
  accent: { ink: 'accent', wash: 'accentSoft' },
  warning: { ink: 'warning', wash: 'warningSoft' },
  danger: { ink: 'danger', wash: 'dangerSoft' },
  info: { ink: 'info', wash: 'infoSoft' },
  neutral: { ink: 'muted', wash: 'sunken' },
} as const;
export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 };
export const radius = { sm: 6, md: 12, lg: 18, round: 999 };
export const MIN_TARGET = 44;

/** Centres content in a wide window. */
export const readableColumn = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const typeScale = {
  display: { fontFamily: 'YoungSerif', fontSize: 28, lineHeight: 36 },
  title: { fontFamily: 'YoungSerif', fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: 'FigtreeSemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Figtree', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'FigtreeSemiBold', fontSize: 14, lineHeight: 19 },
  small: { fontFamily: 'Figtree', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'FigtreeSemiBold', fontSize: 12, lineHeight: 16 },
};

export const ColorsContext = createContext(light);

export function useColors(): Colors {
  return use(ColorsContext);
}

const sheets: ((colors: Colors) => unknown)[] = [];

/** Makes every style sheet, so that no screen waits for its own. The other scheme's may never be needed. */
export function prepareStyles(): void {
  for (const stylesFor of sheets) stylesFor(Appearance.getColorScheme() === 'dark' ? dark : light);
}

/** Makes a hook that gives a style sheet for the current colour scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const stylesFor = memoize((colors: Colors) => StyleSheet.create(build(colors)));
  sheets.push(stylesFor);
  return function useStyles() {
    return stylesFor(useColors());
  };
}

function eachColorAs<Property extends 'color' | 'backgroundColor'>(property: Property) {
  return themedStyles(
    (colors) =>
      mapValues(colors, (color) => ({ [property]: color })) as Record<ColorName, Record<Property, string>>,
  );
}

/** A text style for each colour. */
export const useInks = eachColorAs('color');
/** A background for each colour. A browser applies these much faster than a style made while drawing. */
export const useFills = eachColorAs('backgroundColor');
