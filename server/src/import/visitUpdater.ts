import { isOpen, type FieldChange } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { lengthOf, timesAt, type Times } from '../schedule/visitTimes';
import type { Additions } from './additions';
import type { Catalogue } from './catalogue';
import type { ClientMatches } from './clientMatches';
import type { HeldTime } from './heldTime';
import type { ImportRun } from './importRun';
import { beginMoves, fitMoves } from './moves';
import { pick } from './pick';
import { remarkOn } from './remarks';
import { reviseVisit } from './reviseVisit';
import { baseOf, changedFields, describeChanges, hasMoved, type VisitField } from './visitChanges';
import type { VisitMatch } from './visitMatches';
import type { VisitOutcomes } from './visitOutcomes';
import { isUntouched, sourceOfRow, type Source } from './visitSources';

const NOT_APPLIED = {
  stillBooked: 'The file has it as cancelled. Here it is still booked, and was left so.',
  edited:
    'The file has changed this appointment, but you have booked, changed or charged it here. It was left as it is.',
  final: 'The file has changed this appointment, but here it is over or cancelled, which is final.',
  client: 'The file gives this appointment to another client. It was left as it is.',
  seat: 'The file changes this appointment’s service to or from a class. It was left as it is.',
  clash: 'The file has moved this appointment to a time that is taken. It was left where it is.',
};

const ZONE_CHANGED =
  'Your time zone has changed since these were imported, and they keep their time. To read the file in the new zone, undo the earlier import first.';

/** A row that changes a visit. */
export interface VisitUpdate extends VisitMatch {
  base: Source;
  said: Source;
  fields: VisitField[];
}

export type Slot = Times & { classId?: string; placeId?: string | null };

/** Brings the visits that are here already up to date with a file. A row's changes are applied all together or not at all. */
export class VisitUpdater {
  /** They wait until every cancellation is known, and are then made together. */
  private readonly moves: VisitUpdate[] = [];
  /** The seats that leave their class, by row. They are placed as new rows are. */
  private readonly leaving = new Map<number, VisitUpdate>();
  private hasToldOfZone = false;

  constructor(
    private readonly run: ImportRun,
    private readonly clients: ClientMatches,
    private readonly catalogue: Catalogue,
    private readonly outcomes: VisitOutcomes,
    private readonly held: HeldTime,
  ) {}

  plan(match: VisitMatch, additions: Additions): void {
    const { entry, visit, differs } = match;
    if (!entry.person || !visit.clientId) return this.outcomes.settle(entry, 'existing', visit);
    const said = sourceOfRow(this.run, entry, visit.id, this.clients.of(entry.person)?.id ?? visit.clientId);
    const base = baseOf(match, said);
    if (base.fileStamp > said.fileStamp) return this.outcomes.settle(entry, 'existing', visit);
    if (!hasMoved(base, said) && base.startsAt !== said.startsAt) this.tellOfZone(entry.row);

    const fields = changedFields(this.catalogue, visit, base, said);
    const update = { ...match, base, said, fields };
    if (differs === 'client') return this.refuse(update, 'client', additions);
    if (fields.length === 0) {
      this.keepSource(update, this.nextSource(update), additions);
      return this.outcomes.settle(entry, 'existing', visit);
    }
    const fault = this.faultOf(update);
    const staysOpen = isOpen(fields.includes('status') ? entry.status : visit.status);
    const isRetimed = fields.includes('startsAt') || fields.includes('durationMin');
    if (fault) this.refuse(update, fault, additions);
    else if (staysOpen && isRetimed) this.moves.push(update);
    else {
      if (isOpen(visit.status) && !staysOpen && (!visit.classId || entry.status === 'cancelled'))
        this.held.free(visit);
      this.apply(update, isRetimed && !visit.classId ? this.timesOf(update) : undefined, additions);
    }
  }

  async planMoves(scope: Scope, additions: Additions): Promise<void> {
    const moves = [];
    for (const update of this.moves)
      if (await this.isStillThere(scope, update)) moves.push({ ...update, to: this.timesOf(update) });
    const groups = await fitMoves(scope, this.held, moves);
    additions.update((write) => beginMoves(write, groups));
    for (const { moves: together, whole, to } of groups) {
      const { visit } = together[0]!;
      this.held.move(visit, to, whole?.id);
      this.run.movedIds.add(whole?.id ?? visit.id);
      for (const update of together) this.apply(update, to, additions);
    }
    for (const update of moves.filter(({ entry }) => !this.outcomes.existing.has(entry.row)))
      if (update.visit.classId) this.leaving.set(update.entry.row, update);
      else this.refuse(update, 'clash', additions);
  }

  /** The seat that a row takes out of its class, if it does. */
  seatOf(row: number): VisitUpdate | undefined {
    return this.leaving.get(row);
  }

  /** The practice goes on working between two steps, so a visit that has waited is looked at again. */
  async isStillThere(scope: Scope, update: VisitUpdate): Promise<boolean> {
    const visit = await appointments.find(scope, update.visit.id);
    if (visit && visit.clientId === update.visit.clientId && isUntouched(visit, update.base)) return true;
    this.list(update, 'edited');
    return false;
  }

  reseat(update: VisitUpdate, slot: Slot | undefined, additions: Additions): void {
    if (!slot) return this.refuse(update, 'clash', additions);
    const { startsAt, endsAt, heldUntil, classId = null, placeId = update.visit.placeId } = slot;
    this.held.free(update.visit);
    this.run.movedIds.add(update.visit.id);
    const values = { startsAt, endsAt, heldUntil, classId, placeId, ...this.serviceOf(update, additions) };
    this.apply(update, values, additions);
  }

  private faultOf({ entry, visit, base, fields }: VisitUpdate): keyof typeof NOT_APPLIED | undefined {
    if (!isUntouched(visit, base))
      return fields.includes('status') && entry.status === 'cancelled' && isOpen(visit.status)
        ? 'stillBooked'
        : 'edited';
    const isMoved = fields.includes('startsAt');
    if (
      !isOpen(visit.status) &&
      (fields.includes('status') || (isMoved && (visit.classId || isOpen(entry.status))))
    )
      return 'final';
    const isOfClass = (): boolean => !!visit.classId || this.catalogue.serviceOf(entry).capacity !== null;
    return fields.includes('serviceName') && isOfClass() ? 'seat' : undefined;
  }

  private timesOf({ entry, visit, fields }: VisitUpdate): Times {
    const { durationMin, bufferMin } = lengthOf(visit);
    const times = timesAt(fields.includes('startsAt') ? entry.start : visit.startsAt, {
      durationMin: fields.includes('durationMin') ? entry.durationMin! : durationMin,
      bufferMin,
    });
    return { ...times, heldUntil: Math.max(times.endsAt, Math.min(times.heldUntil, entry.nextStart)) };
  }

  private serviceOf({ entry }: VisitUpdate, additions: Additions): Partial<AppointmentRow> {
    const service = this.catalogue.serviceOf(entry);
    this.catalogue.use(service, additions);
    return { serviceId: service.id, serviceName: this.catalogue.nameOf(entry, service) };
  }

  private apply(
    update: VisitUpdate,
    placed: Partial<AppointmentRow> | undefined,
    additions: Additions,
  ): void {
    const { run } = this;
    const { entry, visit, source, fields } = update;
    const { row, status, cancelledBy, cancelReason, lateCancellation, priceMinor, currency, overflow } =
      entry;
    const clientId = visit.clientId!;
    const has = (field: VisitField): boolean => fields.includes(field);
    const after: Partial<AppointmentRow> = {
      ...placed,
      ...(has('serviceName') && this.serviceOf(update, additions)),
      ...(has('status') && { status, cancelledBy, cancelReason, lateCancellation: lateCancellation ? 1 : 0 }),
      ...(has('priceMinor') && { priceMinor, currency }),
      ...(has('note') && { practitionerNote: entry.note }),
      ...(has('clientNote') && { clientNote: entry.clientNote }),
    };
    const { startsAt = visit.startsAt, endsAt = visit.endsAt } = after;
    additions.update((write) => reviseVisit(write, visit, after));
    additions.addChange({
      id: run.ids.ofChange(row, placed && isOpen(after.status ?? visit.status) ? 'move' : 'visit'),
      clientId,
      appointmentId: visit.id,
      sourceId: null,
      before: JSON.stringify(pick(visit, after)),
      after: JSON.stringify(after),
      sourceBefore: JSON.stringify(update.base),
    });
    additions.addVisitSource({ ...this.nextSource(update), version: visit.version + 1 }, !!source);
    if (overflow && (has('note') || has('clientNote')))
      run.addNotes(additions, row, overflow, {
        clientId,
        kind: 'imported',
        appointmentId: visit.id,
        visitAt: startsAt,
      });
    run.toRecount.add(clientId);
    const times = { startsAt, endsAt, heldUntil: endsAt };
    this.outcomes.settle(entry, 'existing', times, describeChanges(update, fields, true));
  }

  /** The source stays as it was, so that the next file lists the change again. */
  private refuse(update: VisitUpdate, fault: keyof typeof NOT_APPLIED, additions: Additions): void {
    this.keepSource(update, { ...update.base, ref: update.said.ref ?? update.base.ref }, additions);
    this.list(update, fault);
  }

  private list(update: VisitUpdate, fault: keyof typeof NOT_APPLIED): void {
    const { entry, visit, fields } = update;
    const changes: FieldChange[] = describeChanges(update, fields, false);
    if (fault === 'client')
      changes.push({ field: 'client', from: null, to: entry.person!.fullName, applied: false });
    this.run.warn(this.outcomes.remark(entry, NOT_APPLIED[fault]));
    this.outcomes.settle(entry, 'existing', visit, changes);
  }

  /** What the row says, and what earlier ones said of the rest. */
  private nextSource({ base, said }: VisitUpdate): Source {
    const given = Object.fromEntries(Object.entries(said).filter(([, value]) => value !== null));
    return {
      ...base,
      ...given,
      startsAt: (hasMoved(base, said) ? said : base).startsAt,
      version: base.version,
    };
  }

  private keepSource({ source }: VisitUpdate, next: Source, additions: Additions): void {
    const isNews = (column: string): boolean =>
      column !== 'fileStamp' && next[column as keyof Source] !== source?.[column as keyof Source];
    if (Object.keys(next).some(isNews)) additions.addVisitSource(next, !!source);
  }

  private tellOfZone(row: number): void {
    if (!this.hasToldOfZone) this.run.warn(remarkOn(row, ZONE_CHANGED));
    this.hasToldOfZone = true;
  }
}
