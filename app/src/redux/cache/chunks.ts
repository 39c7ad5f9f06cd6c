/** Some records of one table, stored as one entry. A chunk is never changed, only replaced. */
export interface Chunk {
  key: string;
  records: object[];
  length: number;
}

// Android reads about 2 MB an entry, and a character takes up to three bytes.
const MAX_CHUNK_LENGTH = 128 * 1024;

/** Chunks that hold exactly `records`, reusing those of `previous` that are still right, and the entries to write. */
export function rechunk(
  records: object[],
  previous: Chunk[],
  newKey: () => string,
): { chunks: Chunk[]; entries: [string, string][] } {
  const wanted = new Set(records);
  const intact = previous.filter((chunk) => chunk.records.every((record) => wanted.has(record)));
  if (intact.reduce((count, chunk) => count + chunk.records.length, 0) === records.length)
    return { chunks: intact, entries: [] };

  // Small chunks are packed again with the changes, or each new record would add an entry.
  const chunks = intact.filter(({ length }) => length > MAX_CHUNK_LENGTH / 2);
  for (const chunk of chunks) for (const record of chunk.records) wanted.delete(record);

  const packs: { chunk: Chunk; texts: string[] }[] = [];
  for (const record of wanted) {
    const text = JSON.stringify(record);
    let pack = packs.at(-1);
    if (!pack || pack.chunk.length + text.length > MAX_CHUNK_LENGTH)
      packs.push((pack = { chunk: { key: newKey(), records: [], length: 0 }, texts: [] }));
    pack.chunk.records.push(record);
    pack.chunk.length += text.length + 1;
    pack.texts.push(text);
  }
  return {
    chunks: [...chunks, ...packs.map(({ chunk }) => chunk)],
    entries: packs.map(({ chunk, texts }) => [chunk.key, `[${texts.join(',')}]`]),
  };
}

export function tableOf(chunks: Chunk[]): Record<string, object> {
  const table: Record<string, object> = {};
  for (const { records } of chunks)
    for (const record of records) table[(record as { id: string }).id] = record;
  return table;
}
