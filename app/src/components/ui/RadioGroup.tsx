import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { View } from './elements';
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

interface Props<Value> extends ChoiceProps<Value> {
  styles: Record<'group' | 'option' | 'chosen', StyleProp<ViewStyle>>;
  children: (option: Option<Value>, chosen: boolean) => ReactNode;
}

/** The behaviour of one choice among a few, without a look. */
export function RadioGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  styles,
  children,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            {children(option, chosen)}
          </Touchable>
        );
      })}
    </View>
  );
}
