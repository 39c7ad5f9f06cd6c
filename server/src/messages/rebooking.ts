import type { Write } from '../base/runtime/write';
import { openSlugOf } from '../bookingLinks/bookingView';
import { isClass, isOnline, services, type ServiceRow } from '../practice/services';
import { upcomingClasses } from '../schedule/classes';

async function isOnOffer(write: Write, service: ServiceRow): Promise<boolean> {
  if (!isOnline(service)) return false;
  return !isClass(service) || (await upcomingClasses(write, 'serviceId', service.id, 1)).length > 0;
}

/** Where a client who has lost visits of these services can book again. Nothing, if that page would offer nothing. */
export async function rebookingPathOf(write: Write, lostServiceIds: string[]): Promise<string | undefined> {
  const slug = openSlugOf(write.practitioner);
  if (!slug) return undefined;
  const all = await services.select(write).execute();
  const [lost, ...alsoLost] = all.filter(({ id }) => lostServiceIds.includes(id));
  if (lost && alsoLost.length === 0 && (await isOnOffer(write, lost))) return `/book/${slug}/${lost.id}`;
  for (const service of all) if (await isOnOffer(write, service)) return `/book/${slug}`;
  return undefined;
}
