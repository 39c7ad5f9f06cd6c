import { dateAt, isoOf, isOpen, movedRule, startOn, type LocalDate, type Parsed } from '@wellness/core';
import { invalid } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { upcomingAppointments, type AppointmentRow } from './appointments';
import { changeStatus } from './changeStatus';
import { onEveryDate, release } from './claims';
import { edit, type EditRequest } from './editing';
import { MAX_UPCOMING_IN_SERIES } from './repeating';
import { ruleOf, series, type Membership, type SeriesRow } from './series';

type Member = Membership & { id: string; startsAt: number };

/** A member and those after it that are not over, in the series' order. */
export async function withFollowing<Row extends Member>(
  write: Write,
  chosen: Row,
  upcoming: (write: Write, owner: 'seriesId', id: string, limit: number) => Promise<Row[]>,
): Promise<Row[]> {
  if (!chosen.seriesId) return [chosen];
  const positionOf = (row: Row): number => row.seriesPosition ?? 0;
  const later = (await upcoming(write, 'seriesId', chosen.seriesId, MAX_UPCOMING_IN_SERIES))
    .filter((row) => positionOf(row) > positionOf(chosen))
    .sort((a, b) => positionOf(a) - positionOf(b));
  return [chosen, ...later];
}

export interface Target<Row> {
  row: Row;
  /** The day of `start`, which a refusal names. */
  date: LocalDate;
  start: number;
  seriesDate: string | null;
}

/**
 * Where members go when the first of them moves to `startsAt`, and how their series' rule changes. Each goes by
 * its date in the rule, so one that was moved alone rejoins the others.
 */
export function planMove<Row extends Member>(
  { practitioner: { timeZone } }: Write,
  members: Row[],
  startsAt: string | undefined,
  stored: SeriesRow | undefined,
): { targets: Target<Row>[]; ruleChanges?: Pick<SeriesRow, 'rule' | 'lastDate' | 'lastStartsAt'> } {
  const [chosen] = members as [Row];
  const start = startsAt ? Date.parse(startsAt) : chosen.startsAt;
  const target = (row: Row, at: number, seriesDate: string | null): Target<Row> => ({
    row,
    date: dateAt(at, timeZone),
    start: at,
    seriesDate,
  });
  if (!stored || !chosen.seriesDate || start === chosen.startsAt)
    return {
      targets: members.map((row) => target(row, row === chosen ? start : row.startsAt, row.seriesDate)),
    };
  const { rule, moveDate } = movedRule(ruleOf(stored), chosen.seriesDate, start, timeZone);
  const targets = members.map((row) => {
    const date = moveDate(row.seriesDate ?? '');
    return target(row, row === chosen ? start : startOn(date, rule, timeZone), date);
  });
  const lastStartsAt = Math.max(...targets.map((each) => each.start));
  return {
    targets,
    ruleChanges: { rule: JSON.stringify(rule), lastDate: moveDate(stored.lastDate), lastStartsAt },
  };
}

/** Those that have gone to another client are no longer part of what this client's visit can change. */
async function ownWithFollowing(write: Write, chosen: AppointmentRow): Promise<AppointmentRow[]> {
  const members = await withFollowing(write, chosen, upcomingAppointments);
  return members.filter(({ clientId }) => clientId === chosen.clientId);
}

/** The note is the chosen visit's alone. */
export async function editFollowing(
  write: Write,
  chosen: AppointmentRow,
  request: EditRequest,
): Promise<AppointmentRow> {
  if (!chosen.seriesId || !isOpen(chosen.status)) return edit(write, chosen, request);
  const stored = await series.get(write, chosen.seriesId);
  const members = await ownWithFollowing(write, chosen);
  const { targets, ruleChanges } = planMove(write, members, request.startsAt, stored);
  await release(write, 'appointments', members);
  const [edited] = await onEveryDate(targets, ({ row, start, seriesDate }, index) => {
    const practitionerNote = index === 0 ? request.practitionerNote : undefined;
    const own = { ...request, startsAt: isoOf(start), practitionerNote };
    return edit(write, row, own, { seriesDate, followsFirst: index > 0 });
  });
  const { clientId, serviceId = stored.serviceId, placeId, durationMin, priceMinor } = request;
  const usual = serviceId === stored.serviceId ? undefined : null;
  if (stored.clientId === chosen.clientId)
    await series.revise(write, stored, {
      ...ruleChanges,
      clientId,
      serviceId,
      placeId: placeId === undefined ? usual : placeId,
      durationMin: durationMin ?? usual,
      priceMinor: priceMinor ?? usual,
      currency: priceMinor === undefined ? undefined : chosen.currency,
    });
  return edited as AppointmentRow;
}

export async function endSeries(write: Write, { seriesId }: Membership): Promise<void> {
  if (seriesId) await series.revise(write, await series.get(write, seriesId), { ended: true });
}

const ONLY_FOR_THE_FIRST = { lateCancellation: false, chargeMinor: undefined, packId: undefined };

export async function cancelFollowing(
  write: Write,
  chosen: AppointmentRow,
  request: Parsed<'setAppointmentStatus', 'body'>,
): Promise<AppointmentRow> {
  if (request.status !== 'cancelled')
    throw invalid({ scope: 'Only a cancellation can apply to the following visits.' });
  const [, ...later] = await ownWithFollowing(write, chosen);
  const cancelled = await changeStatus(write, chosen, request);
  for (const row of later)
    await changeStatus(write, row, { ...request, ...ONLY_FOR_THE_FIRST, followsFirst: true });
  await endSeries(write, chosen);
  return cancelled;
}
