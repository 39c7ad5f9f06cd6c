import * as z from 'zod';
import { WEEKDAYS } from '../scheduling/hours';
import { MAX_SERIES_VISITS } from '../scheduling/repeats';
import { appointmentFields, appointmentInput, followingChoices, notifyClient } from './appointment';
import { flag, localDate, recordId, stamped, version, wholeMinuteInstant, wholeNumber } from './fields';

const unit = z.enum(['week', 'month'], 'Repeat by week or by month.');

const endFields = {
  count: wholeNumber(1, MAX_SERIES_VISITS, 'visits').optional().describe('Skipped dates count too.'),
  until: localDate.optional().describe('Included.'),
};
const hasOneEnd = ({ count, until }: { count?: number; until?: string }): boolean => !count !== !until;
const ONE_END = { path: ['count'], error: 'Give either a number of visits or a last date.' };

export const repeatInput = z
  .object(
    {
      unit,
      every: wholeNumber(1, 12, 'weeks or months'),
      weekdays: z
        .array(z.literal(WEEKDAYS, 'Choose a weekday from 1 to 7.'), 'List the weekdays.')
        .min(1, 'Choose a weekday.')
        .max(7, 'A week has seven days.')
        .optional()
        .describe('For weeks. Left out, it is the start’s.'),
      ...endFields,
    },
    'Say how it repeats.',
  )
  .refine(hasOneEnd, ONE_END);
export type Repeat = z.output<typeof repeatInput>;

const TOO_MANY = `A series has at most ${MAX_SERIES_VISITS} dates.`;

export const exceptionFields = z.object({
  skip: z.array(localDate, 'List the dates to skip.').max(MAX_SERIES_VISITS, TOO_MANY).optional(),
  moves: z
    .array(z.object({ date: localDate, startsAt: wholeMinuteInstant('Choose a time.') }), 'List the moves.')
    .max(MAX_SERIES_VISITS, TOO_MANY)
    .optional()
    .describe('Dates that take place at another time.'),
});
export type SeriesExceptions = z.output<typeof exceptionFields>;

export const seriesInput = appointmentInput.extend({ repeat: repeatInput, ...exceptionFields.shape });

export const extendSeriesInput = exceptionFields
  .extend({
    version,
    ...endFields,
    overrideAvailability: appointmentFields.shape.overrideAvailability,
    notifyClient,
  })
  .refine(hasOneEnd, ONE_END);

export const seriesPatch = z.object({ version: version.optional(), ended: flag });

export const followingPlanInput = followingChoices.omit({ listed: true }).extend({
  fromId: recordId().describe('The appointment or class that is edited or cancelled.'),
  startsAt: appointmentFields.shape.startsAt.optional().describe('Its new start, if it moves.'),
});

export const followingPlanReply = z.object({
  items: z.array(
    z.object({
      id: z.guid(),
      from: z.iso.datetime(),
      startsAt: z.iso.datetime().describe('Its start afterwards.'),
      movedAlone: z.boolean(),
      skipped: z.boolean(),
    }),
  ),
});

export type ListedDate = z.output<typeof followingPlanReply>['items'][number];

/** The rule and terms by which a series is extended. Its appointments or classes are records of their own. */
export const seriesRecord = stamped.extend({
  of: z.enum(['appointments', 'classes']),
  clientId: z.guid().nullable(),
  serviceId: z.guid(),
  placeId: z.guid().nullable(),
  durationMin: z.int().nullable().describe('Null follows the service.'),
  priceMinor: z.int().nullable().describe('Null follows the service.'),
  currency: z.string().nullable().describe('Of `priceMinor`. An extension keeps its face value.'),
  capacity: z.int().nullable().describe('Null follows the service.'),
  unit,
  every: z.int(),
  anchorDate: z.iso.date(),
  startLocal: z.string(),
  weekdays: z.array(z.int()),
  weekStart: z.int(),
  variations: z
    .array(z.object({ weekday: z.int(), startLocal: z.string(), weeksLater: z.int() }))
    .describe('Weekdays that were moved to a time, or a week of the period, of their own.'),
  lastDate: z.iso.date().describe('An extension continues after it.'),
  lastStartsAt: z.iso.datetime(),
  length: z.int().describe('How many have been made, cancelled ones too.'),
  ended: z.boolean().describe('It was let go, or its rest was cancelled.'),
  version: z.int(),
});
export type Series = z.infer<typeof seriesRecord>;
