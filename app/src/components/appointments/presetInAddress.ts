import { localDate } from '@wellness/core';
import * as z from 'zod';

const preset = z.object({
  date: localDate.optional(),
  time: z.iso.time().optional(),
  clientId: z.guid().optional(),
  serviceId: z.guid().optional(),
  like: z.guid().optional(),
});

/** What a new booking or class starts with. A browser's address can hold anything. */
export function presetInAddress(params: unknown): z.output<typeof preset> {
  return preset.safeParse(params).data ?? {};
}
