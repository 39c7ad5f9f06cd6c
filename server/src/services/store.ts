import { isoOf, type Service } from '@wellness/core';
import { OwnedTable } from '../database/ownedTable';
import type { ServiceRow } from '../database/tables';

export const services = new OwnedTable('services', 'service');

export function serviceOf(row: ServiceRow): Service {
  const { id, stamp, name, durationMin, priceMinor, bufferMin } = row;
  return { id, stamp, name, durationMin, priceMinor, bufferMin, updatedAt: isoOf(row.updatedAt) };
}
