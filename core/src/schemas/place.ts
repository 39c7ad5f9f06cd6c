import * as z from 'zod';
import { clearable, flag, line, paragraphs, recordId, requiredLine, stamped, version } from './fields';

const videoUrl = line(500)
  .overwrite((typed) => (/^[a-z][a-z\d+.-]*:\/\//i.test(typed) ? typed : `https://${typed}`))
  .pipe(
    z.url({
      protocol: /^https$/,
      hostname: z.regexes.domain,
      normalize: true,
      error: 'Paste the call’s link, which starts with https://.',
    }),
  );

export const placeFields = z.object({
  name: requiredLine(80, 'Enter a name for the place.').describe('Public, also for a private place.'),
  address: clearable(paragraphs(300)),
  directions: clearable(paragraphs(1000)),
  videoUrl: clearable(videoUrl).describe(
    'Given only to a confirmed booking, by mail and by the mailed link.',
  ),
  private: flag.optional().describe('The address and directions are given only as a video link is.'),
});

export const placeInput = placeFields.extend({ id: recordId().optional() });
export const placePatch = placeFields.partial().extend({ version: version.optional() });

export const placeRecord = stamped.extend({
  name: z.string(),
  address: z.string().nullable(),
  directions: z.string().nullable(),
  videoUrl: z.string().nullable(),
  private: z.boolean(),
  version: z.int(),
});
export type Place = z.infer<typeof placeRecord>;

export const publicPlace = placeRecord
  .pick({ name: true, address: true, directions: true, videoUrl: true })
  .extend({
    isVideo: z.boolean(),
    withheld: z
      .boolean()
      .describe('Its address or link is given only to a confirmed booking, by a mailed link.'),
  });
export type PublicPlace = z.infer<typeof publicPlace>;

/** What a client may see of a place. Everything that reaches one goes through here. */
export function publicPlaceOf(place: Place, confirmed: boolean): PublicPlace {
  const { name, address, directions, videoUrl } = place;
  // Directions to a call tend to hold its passcode.
  const hidden = !confirmed && (place.private || !!videoUrl);
  return {
    name,
    address: confirmed || !place.private ? address : null,
    directions: hidden ? null : directions,
    videoUrl: confirmed ? videoUrl : null,
    isVideo: !!videoUrl,
    withheld: hidden,
  };
}
