import type { ReactNode } from 'react';
import type { ImportNeed } from '../../redux/imports/needs';

export function ImportNeedRow(_props: { need: ImportNeed }): ReactNode {
  return null;
}
