import type { ReactNode } from 'react';

export function MoneyRow(): ReactNode {
  return null;
}
