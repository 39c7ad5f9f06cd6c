import type { PropsWithChildren, ReactNode } from 'react';

export function WrapUpProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
