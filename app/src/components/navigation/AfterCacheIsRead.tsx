import type { PropsWithChildren, ReactNode } from 'react';
import { useCacheIsRead } from '../../redux/hooks';
import { Loading } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const SHOWN_FIRST = ['Tabs', 'Dashboard'];

/** A start draws the Dashboard before the dormant clients have been read. Every other screen waits for them. */
export function AfterCacheIsRead({ screen, children }: PropsWithChildren<{ screen: string }>): ReactNode {
  if (useCacheIsRead() || SHOWN_FIRST.includes(screen)) return children;
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
