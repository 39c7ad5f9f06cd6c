import type { Payment } from '@wellness/core';
import type { ReactNode } from 'react';

export function ReceiptButtons(_props: { payment: Payment }): ReactNode {
  return null;
}
