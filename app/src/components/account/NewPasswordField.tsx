import debounce from 'lodash/debounce';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { radius, useColors } from '../ui/theme';

const STRENGTHS = [
  { word: 'Very weak', color: 'danger' },
  { word: 'Weak', color: 'danger' },
  { word: 'Fair', color: 'warning' },
  { word: 'Good', color: 'accent' },
  { word: 'Strong', color: 'accent' },
] as const;

// zxcvbn's time grows steeply with length: 64 characters take over 100 ms.
const MAX_RATED_LENGTH = 32;

async function rate(password: string): Promise<number> {
  // Its word lists are 800 KB, so it loads only when someone types a new password.
  const { default: zxcvbn } = await import('zxcvbn');
  return zxcvbn(password.slice(0, MAX_RATED_LENGTH)).score;
}

export function NewPasswordField(props: ComponentProps<typeof TextField> & { value: string }): ReactNode {
  const { value } = props;
  const colors = useColors();
  const [score, setScore] = useState(-1);
  useEffect(() => {
    const update = debounce(() => rate(value).then(setScore, () => setScore(-1)), 150);
    if (value) void update();
    return () => update.cancel();
  }, [value]);

  const strength = value ? STRENGTHS[score] : undefined;
  return (
    <Column gap="sm">
      <TextField required secureTextEntry autoCapitalize="none" autoComplete="new-password" {...props} />
      <Row gap="xs">
        {STRENGTHS.map(({ word }, index) => (
          <View
            key={word}
            style={[
              styles.bar,
              { backgroundColor: colors[strength && index <= score ? strength.color : 'line'] },
            ]}
          />
        ))}
      </Row>
      <Text variant="small" color={strength?.color ?? 'muted'} aria-live="polite">
        {strength ? `Strength: ${strength.word}` : '8 or more characters. A few words work well.'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, height: 4, borderRadius: radius.round } });
