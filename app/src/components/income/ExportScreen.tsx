import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function ExportScreen(): ReactNode {
  return <StackScreen title="Export" />;
}
