import type { RootState } from '../state';

export type DuplicateNeed = { kind: 'duplicate'; key: string };

const NONE: DuplicateNeed[] = [];

export const selectDuplicateNeeds = (_state: RootState, _now: number): DuplicateNeed[] => NONE;
