import type { ComponentProps, ReactNode } from 'react';
import { useOffline } from '../../redux/hooks';
import { Button } from '../ui/Button';

/** A button that leads to a write, which only the server can check. */
export function OnlineButton({ disabled, ...props }: ComponentProps<typeof Button>): ReactNode {
  const offline = useOffline();
  return <Button {...props} disabled={disabled || offline} />;
}
