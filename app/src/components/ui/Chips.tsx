import type { ReactNode } from 'react';
import { Row } from './Layout';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One choice among a few. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            disabled={disabled}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Text variant="label" color={chosen ? 'onAccent' : 'text'} centered={!option.detail}>
              {option.label}
            </Text>
            {!!option.detail && (
              <Text variant="small" color={chosen ? 'onAccent' : 'muted'}>
                {option.detail}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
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
