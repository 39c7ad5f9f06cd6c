import {
  DAY_MS,
  MAX_SERIES_VISITS,
  MAX_UPCOMING_IN_SERIES,
  occurrencesOn,
  repeatDates,
  repeatRuleOf,
  sameFaceValue,
  type Occurrence,
  type Parsed,
  type Repeat,
  type RepeatEnd,
  type RepeatRule,
  type SeriesExceptions,
  type WorkingHours,
} from '@wellness/core';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { isClass, services } from '../practice/services';
import { workingHoursOf } from '../practice/weeklyHours';
import { upcomingAppointments } from './appointments';
import { bookerOf, type BookingRequest } from './booking';
import { onEveryDate } from './claims';
import { upcomingClasses, type ClassRow } from './classes';
import { classMakerOf, type ClassRequest } from './classMaker';
import { ruleOf, series, type Membership, type SeriesRow } from './series';

const LAST_DATE = '2199-12-31';

interface Plan {
  occurrences: (Occurrence & { usual: number })[];
  lastDate: string;
  lastStartsAt: number;
  hours: WorkingHours;
}

async function planOf(
  write: Write,
  rule: RepeatRule,
  { skip = [], moves = [], ...end }: RepeatEnd & SeriesExceptions,
  { after, first, field }: { after?: string; first?: number; field: string },
): Promise<Plan> {
  const dates = repeatDates(rule, end, after);
  const lastDate = dates.at(-1);
  if (!lastDate) throw invalid({ [field]: 'The last date comes before the first visit.' });
  if (dates.length > MAX_SERIES_VISITS)
    throw invalid({
      [field]: `This makes more than ${MAX_SERIES_VISITS} visits. Choose an earlier last date.`,
    });
  if (lastDate > LAST_DATE) throw invalid({ [field]: 'This runs past the year 2199.' });
  for (const [name, named] of Object.entries({ skip, moves: moves.map(({ date }) => date) })) {
    const stray = named.find((date) => !dates.includes(date));
    if (stray) throw invalid({ [name]: `${stray} is not one of this series’ dates.` });
  }
  const movedTo = new Map(moves.map(({ date, startsAt }) => [date, Date.parse(startsAt)]));
  const occurrences = occurrencesOn(dates, rule, write.practitioner.timeZone, first)
    .filter(({ date }) => !skip.includes(date))
    .map(({ date, start }) => ({ date, usual: start, start: movedTo.get(date) ?? start }))
    .sort((a, b) => a.start - b.start);
  const [earliest, latest] = [occurrences[0], occurrences.at(-1)];
  if (!earliest || !latest) throw invalid({ skip: 'Every date is skipped.' });
  const span = { start: earliest.start, end: latest.start + DAY_MS };
  return {
    occurrences,
    lastDate,
    lastStartsAt: latest.start,
    hours: await workingHoursOf(write.db, write.practitioner, span),
  };
}

type Maker<Row> = (
  start: number,
  made: { id?: string; membership: Membership; isLaterInBatch: boolean },
) => Promise<Row>;

function makeAll<Row>(
  plan: Plan,
  seriesId: string,
  madeBefore: number,
  make: Maker<Row>,
  firstId?: string,
): Promise<Row[]> {
  return onEveryDate(plan.occurrences, ({ date, start, usual }, index) =>
    make(start, {
      id: index === 0 ? firstId : undefined,
      membership: {
        seriesId,
        seriesPosition: madeBefore + index + 1,
        seriesDate: date,
        seriesStartsAt: usual,
      },
      isLaterInBatch: index > 0,
    }),
  );
}

type Repeating = SeriesExceptions & { id?: string; startsAt: string; repeat: Repeat };

async function startSeries<Row>(
  write: Write,
  of: SeriesRow['of'],
  request: Repeating & (BookingRequest | ClassRequest),
  makerOf: (hours: WorkingHours) => Promise<Maker<Row>>,
): Promise<{ started: SeriesRow; made: Row[] }> {
  const { id, repeat, skip, moves } = request;
  const first = Date.parse(request.startsAt);
  const rule = repeatRuleOf(first, repeat, write.practitioner);
  const plan = await planOf(write, rule, { ...repeat, skip, moves }, { first, field: 'repeat.until' });
  const make = await makerOf(plan.hours);
  const { lastDate, lastStartsAt, occurrences } = plan;
  const service = await services.get(write, request.serviceId);
  const fields = {
    ...request,
    // A seat is wherever its class is.
    placeId: of === 'appointments' && isClass(service) ? null : (request.placeId ?? service.placeId),
    of,
    rule: JSON.stringify(rule),
    lastDate,
    lastStartsAt,
    length: occurrences.length,
  };
  // A create's id is that of the record that it answers with.
  const [seriesId, firstId] = of === 'classes' ? [undefined, id] : [id, undefined];
  const started = await series.insert(write, { ...fields, currency: write.practitioner.currency }, seriesId);
  return { started, made: await makeAll(plan, started.id, 0, make, firstId) };
}

export async function bookSeries(write: Write, request: Repeating & BookingRequest): Promise<SeriesRow> {
  return (await startSeries(write, 'appointments', request, (hours) => bookerOf(write, request, hours)))
    .started;
}

/** Gives the first class. */
export async function scheduleRepeatingClass(
  write: Write,
  request: Repeating & ClassRequest,
): Promise<ClassRow> {
  const { made } = await startSeries(write, 'classes', request, (hours) =>
    classMakerOf(write, request, hours),
  );
  return made[0] as ClassRow;
}

export async function extendSeries(
  write: Write,
  stored: SeriesRow,
  request: Parsed<'extendSeries', 'body'>,
): Promise<SeriesRow> {
  const { id, of, clientId, serviceId, placeId, priceMinor, currency } = stored;
  if (of === 'appointments' && !clientId)
    throw new Refusal('invalid_transition', 'This series’ client has been deleted.');
  const plan = await planOf(write, ruleOf(stored), request, { after: stored.lastDate, field: 'until' });
  const upcoming = await (of === 'classes' ? upcomingClasses : upcomingAppointments)(
    write,
    'seriesId',
    id,
    MAX_UPCOMING_IN_SERIES,
  );
  if (upcoming.length + plan.occurrences.length > MAX_UPCOMING_IN_SERIES)
    throw invalid({ count: `A series can have at most ${MAX_UPCOMING_IN_SERIES} dates ahead.` });
  const isOfSeats = of === 'appointments' && isClass(await services.get(write, serviceId));
  const terms = {
    ...request,
    serviceId,
    ...(!isOfSeats && { placeId, durationMin: stored.durationMin ?? undefined }),
    capacity: stored.capacity ?? undefined,
    priceMinor:
      priceMinor === null || !currency
        ? undefined
        : sameFaceValue(priceMinor, currency, write.practitioner.currency),
  };
  const make = await (clientId
    ? bookerOf(write, { ...terms, clientId }, plan.hours)
    : classMakerOf(write, terms, plan.hours));
  await makeAll<unknown>(plan, id, stored.length, make);
  const { lastDate, lastStartsAt, occurrences } = plan;
  return series.revise(write, stored, {
    lastDate,
    lastStartsAt,
    length: stored.length + occurrences.length,
    ended: false,
  });
}
