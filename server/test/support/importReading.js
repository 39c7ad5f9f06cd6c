import { deserialize } from 'node:v8';
import { readImportFile } from '../../src/import/read/readImportFile';
import { csv } from './importing';
import { MONDAY_MORNING } from './testServer';

export async function read(kind, file, choices) {
  const request = { kind, timeZone: 'Europe/London', currency: 'GBP', now: Date.parse(MONDAY_MORNING) };
  const { batches, layout, skipped, ...rest } = await readImportFile(file, { ...request, ...choices });
  return { ...rest, ...layout, entries: batches.flatMap(deserialize), skipped: skipped.listed };
}

export const clientsIn = async (file, choices) => (await read('clients', file, choices)).entries;
export const quoted = (cells) => cells.map((cell) => `"${cell}"`).join();

/** The one visit of a file with these columns, or why it was skipped. */
export async function visitOf(columns, choices) {
  const row = {
    Client: 'Ada Byrne',
    ...(!columns.Start && !columns.Date && { Start: '2030-07-01 10:00' }),
    ...columns,
  };
  const file = csv(quoted(Object.keys(row)), quoted(Object.values(row)));
  const { entries, skipped } = await read('appointments', file, choices);
  return entries[0] ?? skipped[0].reason;
}
