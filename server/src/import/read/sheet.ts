import { MAX_IMPORT_COLUMNS } from '@wellness/core';
import { invalid, Refusal } from '../../base/refusal';

/** The cells of a CSV file, of a workbook's sheet, or of a set of vCards. */
export interface Sheet {
  name?: string;
  /** Calls `take` with each row that is not blank, and its number, until it returns false. Cells are trimmed. */
  eachRow(take: (cells: string[], row: number) => boolean | void): void;
}

export const MAX_LINES = 1_048_576;
export const MAX_CELLS = 12_000_000;

export const unreadable = (message: string): Refusal => invalid({ file: message });

export const tooLarge = (cause: string): Refusal =>
  new Refusal('too_large', `${cause} Split it, or remove what is not needed, and try again.`);

export const tooManyColumns = (): Refusal =>
  tooLarge(`This file has more than ${MAX_IMPORT_COLUMNS} columns.`);

export const isFilled = (cells: string[]): boolean => cells.some((cell) => cell !== '');
