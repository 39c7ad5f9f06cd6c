import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';

interface Props<Value> extends ChoiceProps<Value> {
  /** The chips then fill their rows evenly, with fewer to a row where their text needs the room. */
  perRow?: number;
}

export function Chips<Value extends string | number>({ perRow, ...props }: Props<Value>): ReactNode {
  const styles = useStyles();
  const even = perRow && ({ flexGrow: 1, minWidth: `${90 / perRow}%`, paddingHorizontal: space.xs } as const);
  return (
    <RadioGroup
      {...props}
      styles={even ? { ...styles, option: StyleSheet.flatten<ViewStyle>([styles.option, even]) } : styles}
    >
      {({ label, detail }, chosen) => (
        <>
          <Text variant="label" color={chosen ? 'onAccent' : 'text'} centered={!detail || !!perRow}>
            {label}
          </Text>
          {!!detail && (
            <Text variant="small" color={chosen ? 'onAccent' : 'muted'} centered={!!perRow}>
              {detail}
            </Text>
          )}
        </>
      )}
    </RadioGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    minHeight: MIN_TARGET,
    minWidth: 83,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
