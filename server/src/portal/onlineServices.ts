import { foldText, publicPlaceOf, type PublicPlace } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { places } from '../practice/places';
import { isOnline, services, type ServiceRow } from '../practice/services';

/** A service that clients can book, with what anyone may see of its place. */
export interface OnlineService extends ServiceRow {
  place: PublicPlace | null;
}

const sortKey = (name: string | null): string => foldText(name ?? '');

/** By category, then by name. */
export async function listOnlineServices(scope: Scope): Promise<OnlineService[]> {
  const online = (await services.select(scope).execute()).filter(isOnline);
  const placeRows = online.some(({ placeId }) => placeId) ? await places.select(scope).execute() : [];
  const shown = new Map<string | null, PublicPlace>(
    placeRows.map((row) => [row.id, publicPlaceOf(places.recordOf(row), false)]),
  );
  return online
    .map((row) => ({ row, category: sortKey(row.category), name: sortKey(row.name) }))
    .sort((a, b) => a.category.localeCompare(b.category) || a.name.localeCompare(b.name))
    .map(({ row }) => ({ ...row, place: shown.get(row.placeId) ?? null }));
}

export async function findOnlineService(scope: Scope, id: string): Promise<OnlineService | undefined> {
  const row = await services.find(scope, id);
  if (!row || !isOnline(row)) return undefined;
  const place = row.placeId ? places.recordOf(await places.get(scope, row.placeId)) : null;
  return { ...row, place: place && publicPlaceOf(place, false) };
}
