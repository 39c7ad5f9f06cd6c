import sumBy from 'lodash/sumBy';
import { Platform } from 'react-native';

const CHARACTERS_PER_LINE = 36;
const MAX_LINES = 16;

/** A multiline field's `numberOfLines`. A phone's field grows with its text, and a browser's must be told. */
export function linesFor(text: string): number | undefined {
  if (Platform.OS !== 'web') return undefined;
  const lines = sumBy(text.split('\n'), ({ length }) => Math.ceil((length || 1) / CHARACTERS_PER_LINE));
  return Math.min(lines + 1, MAX_LINES);
}
