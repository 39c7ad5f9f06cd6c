import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './Layout';
import { useRevealed } from './RevealingScroll';
import { Text } from './Text';
import { radius, space, themedStyles, typeScale } from './theme';

export interface FieldProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error?: string }): ReactNode {
  const ref = useRevealed(error);
  return error ? (
    <View ref={ref} collapsable={false}>
      <Text variant="small" color="danger" role="alert">
        {error}
      </Text>
    </View>
  ) : null;
}

export function RequiredMark(): ReactNode {
  return (
    <Text variant="label" color="danger" aria-hidden>
      {' *'}
    </Text>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, required, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">
        {label}
        {required && <RequiredMark />}
      </Text>
      {children}
      <FieldError error={error} />
      {!error && !!hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The look shared by everything that one types in or picks from. */
export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  text: { fontFamily: typeScale.body.fontFamily, fontSize: typeScale.body.fontSize, color: colors.text },
  invalid: { borderColor: colors.danger },
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
}));
