import type { ReactNode } from 'react';
import { useOffline } from '../../redux/hooks';
import { IconButton } from '../ui/Button';

/** The "+" in a screen's header. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <IconButton label={label} icon="plus" variant="primary" disabled={useOffline()} onPress={onPress} />;
}
