import type { Parsed, WorkingHours } from '@wellness/core';
import { invalid } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { checkPlace } from '../practice/places';
import { getActiveService } from '../practice/services';
import { claimTime } from './claims';
import { classes, type ClassRow } from './classes';
import type { Membership } from './series';

export type ClassRequest = Pick<
  Parsed<'createClass', 'body'>,
  'serviceId' | 'placeId' | 'capacity' | 'overrideAvailability'
>;

/** Checks a request once, to schedule it at any number of times. */
export async function classMakerOf(
  write: Write,
  { serviceId, placeId, capacity, overrideAvailability }: ClassRequest,
  hours?: WorkingHours,
): Promise<(start: number, made: { id?: string; membership?: Membership }) => Promise<ClassRow>> {
  const service = await getActiveService(write, serviceId);
  if (service.capacity === null)
    throw invalid({ serviceId: 'This service is one to one. Give it a capacity first.' });
  await checkPlace(write, placeId);
  const terms = {
    serviceId,
    serviceName: service.name,
    placeId: placeId ?? service.placeId,
    capacity: capacity ?? service.capacity,
  };
  return async (start, { id, membership }) => {
    const times = await claimTime(write, { start, service, length: service, overrideAvailability, hours });
    return classes.insert(write, { ...terms, ...times, ...membership }, id);
  };
}
