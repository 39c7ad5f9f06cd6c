import { createContext, use, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, useInputStyles, type FieldProps } from './Field';
import { linesFor } from './linesFor';
import { useColors } from './theme';

export const PLAIN_INPUT = { Input: TextInput };

/** A bottom sheet supplies an input of its own, so that it can rise with the keyboard. */
export const InputContext = createContext<{ Input: ComponentType<TextInputProps> }>(PLAIN_INPUT);

export function TextField({
  label,
  required,
  hint,
  error,
  ...input
}: FieldProps & TextInputProps): ReactNode {
  const { Input } = use(InputContext);
  const inputStyles = useInputStyles();
  const colors = useColors();
  return (
    <Field label={label} required={required} hint={hint} error={error}>
      <Input
        numberOfLines={input.multiline ? linesFor(input.value ?? '') : undefined}
        {...input}
        aria-label={label}
        aria-required={required}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        style={[
          inputStyles.box,
          inputStyles.text,
          !!error && inputStyles.invalid,
          input.multiline && styles.multiline,
        ]}
      />
    </Field>
  );
}

export const EMAIL_INPUT = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } as const;

export const CURRENT_PASSWORD_INPUT = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
} as const;

const styles = StyleSheet.create({ multiline: { minHeight: 96, textAlignVertical: 'top' } });
