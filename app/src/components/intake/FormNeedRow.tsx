import type { ReactNode } from 'react';
import type { FormNeed } from '../../redux/intake/needs';

export function FormNeedRow(_props: { need: FormNeed }): ReactNode {
  return null;
}
