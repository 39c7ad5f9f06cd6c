import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** Switches between views of the same thing. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="label"
              color={chosen ? 'accent' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.sunken },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET,
    paddingHorizontal: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.surface },
}));
