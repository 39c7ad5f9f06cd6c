import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

/** A labelled piece of a record. Without a value, nothing is shown. */
export function Detail({ label, value }: { label: string; value?: string | null }): ReactNode {
  if (!value) return null;
  return (
    <Column gap="xxs">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}
