import { DATA_MODEL, DAY_MS, RESOURCES, syncWindowStart, type Resource } from '@wellness/core';
import batches from 'lodash/chunk';
import partition from 'lodash/partition';
import type { Device } from '../../types/device';
import { createTurns } from '../../utils/inTurn';
import { NO_RECORDS, type Records } from '../sync/records';
import { rechunk, tableOf, type Chunk } from './chunks';
import { dormancyIn } from './dormant';
import { CACHE_FORMAT, migrateCache } from './migrateCache';
import { recordsToKeep } from './prune';

const PREFIX = 'cache.';
const MANIFEST = `${PREFIX}manifest`;
// Taps and frames get their turn between two reads.
const CHUNKS_PER_READ = 8;

interface Manifest {
  format: number;
  /** The data model of the app that wrote it. */
  model?: string;
  cursor: string | null;
  keptFrom: number;
  chunks: Partial<Record<Resource, string[]>>;
  /** The keys of the chunks that hold only dormant clients' records. */
  dormant?: string[];
}

/**
 * The records on the device, as a manifest that names chunks.
 *
 * - New chunks are written first, then the manifest, and only then are old chunks removed. Wherever the app is
 *   killed or a write fails, the manifest names a whole set of records and the cursor that belongs to them.
 * - Another tab may have replaced chunks, so each save checks which of its own still exist.
 */
export class RecordCache {
  private chunks: Partial<Record<Resource, Chunk[]>> = {};
  private saved?: Records;
  private savedOnDay?: number;
  private waiting?: Records;
  private readonly turns = createTurns();

  constructor(private readonly device: Pick<Device, 'storage' | 'newId'>) {}

  private exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns(() => this.device.storage.exclusively(work));
  }

  /**
   * The records of all clients, or without the dormant ones. Rejects if any part is missing or damaged. Records that
   * no delta could complete come without a cursor.
   */
  load(clients: 'current' | 'all'): Promise<Records> {
    const { storage } = this.device;
    return this.exclusively(async () => {
      const [manifestText] = await storage.read([MANIFEST]);
      if (!manifestText) return NO_RECORDS;
      const manifest = JSON.parse(manifestText) as Manifest;

      const skipped = new Set(clients === 'current' ? manifest.dormant : []);
      const keysOf = (resource: Resource): string[] =>
        (manifest.chunks[resource] ?? []).filter((key) => !skipped.has(key));
      const byKey = await this.readChunks(RESOURCES.flatMap(keysOf));
      const tables = RESOURCES.map(
        (resource) => [resource, keysOf(resource).flatMap((key) => byKey.get(key) ?? [])] as const,
      );
      this.chunks = Object.fromEntries(tables);
      // Another release dropped the resources that it did not know, and a clock that ran ahead pruned too much.
      const isComplete =
        manifest.format === CACHE_FORMAT &&
        manifest.model === DATA_MODEL &&
        manifest.keptFrom <= syncWindowStart(Date.now()) + DAY_MS;
      const byId = tables.map(([resource, chunks]) => [resource, tableOf(chunks)]);
      const records = { ...NO_RECORDS, ...migrateCache(Object.fromEntries(byId), manifest.format) };
      if (skipped.size > 0) return { ...records, isPartial: true };
      return { ...records, cursor: isComplete ? manifest.cursor : null };
    });
  }

  /** A chunk never changes, so none is read twice. */
  private async readChunks(keys: string[]): Promise<Map<string, Chunk>> {
    const known = Object.values(this.chunks).flat();
    const byKey = new Map(known.map((chunk) => [chunk.key, chunk]));
    const unread = keys.filter((key) => !byKey.has(key));
    for (const batch of batches(unread, CHUNKS_PER_READ)) {
      const texts = await this.device.storage.read(batch);
      batch.forEach((key, index) => {
        const text = texts[index] ?? '';
        byKey.set(key, { key, records: JSON.parse(text), length: text.length });
      });
    }
    return byKey;
  }

  /** Of several saves that wait their turn, only the last is made. */
  save(records: Records): Promise<void> {
    // Without a cursor a snapshot is on its way. Until then what is stored stays, also if it failed to load.
    if (records.cursor === null) return Promise.resolve();
    this.waiting = records;
    return this.exclusively(async () => {
      const latest = this.waiting;
      this.waiting = undefined;
      if (latest) await this.write(latest);
    });
  }

  clear(): Promise<void> {
    this.waiting = undefined;
    return this.exclusively(async () => {
      [this.chunks, this.saved] = [{}, undefined];
      await this.removeAllBut(await this.device.storage.keys(), []);
    });
  }

  private async write(records: Records): Promise<void> {
    const { storage, newId } = this.device;
    const now = Date.now();
    // What is old enough to prune depends on the day, so a new day looks at every table again.
    const day = Math.floor(now / DAY_MS);
    const saved = day === this.savedOnDay ? this.saved : undefined;
    const storedKeys = new Set(await storage.keys());
    const isDormant = dormancyIn(records, now);
    const plans = RESOURCES.map((resource) => {
      const known = this.chunks[resource] ?? [];
      const present = known.filter(({ key }) => storedKeys.has(key));
      if (records[resource] === saved?.[resource] && present.length === known.length)
        return { resource, chunks: known, entries: [] };
      const parts = partition(recordsToKeep(records, resource, now), (record) =>
        isDormant(resource, record),
      ).map((part) => rechunk(part, present, () => PREFIX + newId()));
      return {
        resource,
        chunks: parts.flatMap((part) => part.chunks),
        entries: parts.flatMap((part) => part.entries),
      };
    });

    const entries = plans.flatMap((plan) => plan.entries);
    if (entries.length > 0) await storage.write(entries);
    const chunks = Object.fromEntries(
      plans.map((plan) => [plan.resource, plan.chunks.map(({ key }) => key)]),
    );
    const manifest: Manifest = {
      format: CACHE_FORMAT,
      model: DATA_MODEL,
      cursor: records.cursor,
      keptFrom: syncWindowStart(now),
      chunks,
      // A client can return without their chunks changing, so every chunk is looked at.
      dormant: plans.flatMap(({ resource, chunks }) =>
        chunks
          .filter((chunk) => chunk.records.every((record) => isDormant(resource, record)))
          .map(({ key }) => key),
      ),
    };
    await storage.write([[MANIFEST, JSON.stringify(manifest)]]);
    this.chunks = Object.fromEntries(plans.map((plan) => [plan.resource, plan.chunks]));
    [this.saved, this.savedOnDay] = [records, day];
    await this.removeAllBut([...storedKeys], [MANIFEST, ...Object.values(chunks).flat()]);
  }

  private async removeAllBut(storedKeys: readonly string[], kept: string[]): Promise<void> {
    const unused = storedKeys.filter((key) => key.startsWith(PREFIX) && !kept.includes(key));
    if (unused.length > 0) await this.device.storage.remove(unused);
  }
}
