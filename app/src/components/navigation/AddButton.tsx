import type { ReactNode } from 'react';
import { IconButton } from '../ui/Button';

/** The "+" in a screen's header. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <IconButton label={label} icon="plus" variant="primary" onPress={onPress} />;
}
