import type { RootState } from '../state';

export type FormNeed = { kind: 'form'; key: string };

const NONE: FormNeed[] = [];

export const selectFormNeeds = (_state: RootState, _now: number): FormNeed[] => NONE;
