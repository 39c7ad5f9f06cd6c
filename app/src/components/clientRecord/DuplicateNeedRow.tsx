import type { ReactNode } from 'react';
import type { DuplicateNeed } from '../../redux/clients/needs';

export function DuplicateNeedRow(_props: { need: DuplicateNeed }): ReactNode {
  return null;
}
