import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function MergeClientScreen(): ReactNode {
  return <StackScreen title="MergeClient" />;
}
