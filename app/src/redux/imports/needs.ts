import type { RootState } from '../state';

export type ImportNeed = { kind: 'import'; key: string };

const NONE: ImportNeed[] = [];

export const selectImportNeeds = (_state: RootState, _now: number): ImportNeed[] => NONE;
