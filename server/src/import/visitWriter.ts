import {
  intersects,
  isOpen,
  LONGEST_HOLD_MS,
  MAX_CAPACITY,
  syncWindowStart,
  whyNotBookable,
  type Interval,
} from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { clients } from '../clients/clients';
import { appointments } from '../schedule/appointments';
import { classes } from '../schedule/classes';
import { lengthOf, timesAt, type Times } from '../schedule/visitTimes';
import type { Additions } from './additions';
import type { Catalogue, Service } from './catalogue';
import type { ClientMatches } from './clientMatches';
import type { ClientWriter } from './clientWriter';
import { DELETED_SINCE } from './deletedClients';
import type { VisitEntry } from './entries';
import { groupBy } from './groupBy';
import { hasRoom, heldBy, type HeldTime, type StoredClass } from './heldTime';
import type { ImportRun } from './importRun';
import type { VisitOutcomes } from './visitOutcomes';
import { sourceOfRow } from './visitSources';
import type { Slot, VisitUpdater } from './visitUpdater';

const CLASH = 'It clashes with another appointment.';
const FULL = 'Its class is full.';

/** Beyond this, devices are sent a snapshot, so that they need not download years of history. */
const MOST_ROWS_IN_A_DELTA = 2000;
export const needsSnapshot = ({ reading }: ImportRun): boolean => reading.rows > MOST_ROWS_IN_A_DELTA;

const isCancelled = ({ status }: { status: string }): boolean => status === 'cancelled';

/** What the practice already has in the time that one batch covers. */
interface StoredDiary {
  classes: Map<number, StoredClass[]>;
  held: Interval[];
}

/** The earliest held time that touches a span. */
function firstHeldIn({ held }: StoredDiary, span: Interval): Interval | undefined {
  for (const interval of held) {
    if (interval.start >= span.end) break;
    if (intersects(interval, span)) return interval;
  }
  return undefined;
}

interface Batch {
  diary: StoredDiary;
  additions: Additions;
  /** The ids of the clients who get an upcoming visit. */
  expected: Set<string>;
}

interface Parts {
  matches: ClientMatches;
  clientWriter: ClientWriter;
  catalogue: Catalogue;
  outcomes: VisitOutcomes;
  updater: VisitUpdater;
  held: HeldTime;
}

/** Adds a file's new visits, which come in order of start. Of two that clash, the earlier stands. */
export class VisitWriter {
  /** Rows come in order of start, so of those added only the last can be in the way. */
  private lastHeld?: Interval;

  constructor(
    private readonly run: ImportRun,
    private readonly parts: Parts,
  ) {}

  async plan(scope: Scope, all: VisitEntry[], additions: Additions): Promise<void> {
    const { clientWriter, catalogue, held } = this.parts;
    await clientWriter.updateFrom(scope, all, additions);
    const entries = await this.rowsToPlace(scope, all);
    if (entries.length === 0) return;
    const [first, last] = [entries[0]!.start, entries.at(-1)!.start];
    const diary = {
      classes: groupBy(await held.classesFrom(scope, first, last), ({ startsAt }) => startsAt),
      held: await held.during(scope, { start: first, end: last + LONGEST_HOLD_MS }),
    };
    const batch: Batch = { diary, additions, expected: new Set() };

    for (const rows of groupBy(entries, (entry) => entry.start).values()) {
      const sessions = groupBy(rows, (entry) => {
        const service = catalogue.serviceOf(entry);
        return service.capacity === null ? entry : `${service.id} ${entry.staff}`;
      });
      for (const session of sessions.values()) {
        const service = catalogue.serviceOf(session[0]!);
        if (service.capacity === null) this.addAlone(session[0]!, service, batch);
        else this.addClass(session, service, batch);
      }
    }
    await this.bringBack(scope, batch);
  }

  /** Leaves out those that are here already, and settles those of deleted clients. */
  private async rowsToPlace(scope: Scope, entries: VisitEntry[]): Promise<VisitEntry[]> {
    const { matches, outcomes, updater } = this.parts;
    const left = [];
    for (const entry of entries) {
      if (outcomes.existing.has(entry.row)) continue;
      const seat = updater.seatOf(entry.row);
      if (entry.person && matches.of(entry.person)?.id === null)
        outcomes.settle(entry, outcomes.remark(entry, DELETED_SINCE));
      else if (!seat || (await updater.isStillThere(scope, seat))) left.push(entry);
    }
    return left;
  }

  private refuse(entry: VisitEntry, reason: string, { additions }: Batch): void {
    const { outcomes, updater } = this.parts;
    const seat = updater.seatOf(entry.row);
    if (seat) updater.reseat(seat, undefined, additions);
    else outcomes.settle(entry, outcomes.remark(entry, reason));
  }

  /** The old product had its own buffers, so the service's gives way to whatever comes next. */
  private timesOf(entry: VisitEntry, service: Service, diary?: StoredDiary): Times {
    const { start, nextStart, durationMin = service.durationMin, bufferMin = service.bufferMin } = entry;
    if (bufferMin === 0 || entry.bufferMin !== undefined) return timesAt(start, { durationMin, bufferMin });
    const { endsAt, heldUntil } = timesAt(start, { durationMin, bufferMin });
    const next = (diary && firstHeldIn(diary, { start: endsAt, end: heldUntil })?.start) ?? Infinity;
    return { startsAt: start, endsAt, heldUntil: Math.max(endsAt, Math.min(heldUntil, nextStart, next)) };
  }

  /** A seat that leaves its class is still open, whatever its row presumes. */
  private isHolding({ row, status }: VisitEntry): boolean {
    return isOpen(status) || !!this.parts.updater.seatOf(row);
  }

  /** Says whether the time was free. */
  private hold(times: Times, { diary }: Batch): boolean {
    const held = [this.lastHeld, firstHeldIn(diary, heldBy(times))].filter((each) => !!each);
    if (whyNotBookable(times.startsAt, lengthOf(times), { held })) return false;
    this.lastHeld = heldBy(times);
    return true;
  }

  /** What is over or cancelled may overlap anything. */
  private addAlone(entry: VisitEntry, service: Service, batch: Batch): void {
    const times = this.timesOf(entry, service, batch.diary);
    if (this.isHolding(entry) && !this.hold(times, batch)) this.refuse(entry, CLASH, batch);
    else this.add(entry, service, times, batch);
  }

  private addClass(rows: VisitEntry[], service: Service, batch: Batch): void {
    const live = rows.filter((entry) => !isCancelled(entry));
    const lead = live[0] ?? rows[0]!;
    const stored = batch.diary.classes.get(lead.start)?.find(({ serviceId }) => serviceId === service.id);
    const found = stored ?? this.newClass(lead, live.length, service, batch);
    for (const entry of rows) {
      if (found && (isCancelled(entry) || hasRoom(found, entry.start))) {
        const { id: classId, startsAt, endsAt, heldUntil, placeId } = found;
        this.add(entry, service, { classId, startsAt, endsAt, heldUntil, placeId }, batch);
        if (!isCancelled(entry)) found.taken++;
      } else if (this.isHolding(entry)) this.refuse(entry, found ? FULL : CLASH, batch);
      // History that fits no class is still history.
      else this.add(entry, service, this.timesOf(entry, service), batch);
    }
  }

  /** Undefined if its time is taken. One that nobody is coming to holds no time. */
  private newClass(lead: VisitEntry, seats: number, service: Service, batch: Batch) {
    const times = this.timesOf(lead, service, batch.diary);
    if (seats > 0 && !this.hold(times, batch)) return undefined;
    const said = this.run.reading.isOwnExport ? lead.capacity : undefined;
    const made = {
      ...times,
      id: this.run.ids.ofVisit(lead.start, lead.row),
      serviceId: service.id,
      serviceName: this.parts.catalogue.nameOf(lead, service),
      capacity: Math.min(
        MAX_CAPACITY,
        Math.max(seats, said ?? Math.max(lead.capacity ?? 0, service.capacity ?? 1)),
      ),
      placeId: this.parts.catalogue.placeOf(lead, service, batch.additions),
      status: seats > 0 ? ('scheduled' as const) : ('cancelled' as const),
    };
    batch.additions.add(classes, made.id, made, this.stampAt(lead.start));
    this.run.counts.classesAdded++;
    return { ...made, taken: 0 };
  }

  private add(entry: VisitEntry, service: Service, slot: Slot, batch: Batch): void {
    const { run } = this;
    const { matches, clientWriter, catalogue, outcomes, updater } = this.parts;
    const { additions } = batch;
    const seat = updater.seatOf(entry.row);
    if (seat) return updater.reseat(seat, slot, additions);
    const { row, start, person, status, overflow } = entry;
    const id = run.ids.ofVisit(start, row);
    const clientId = person && (matches.of(person)?.id ?? clientWriter.add(person, additions));
    const isUpcoming = isOpen(status) && start > run.now;
    // Marked as sent, until the practitioner agrees to reminders.
    const remindedFor = isUpcoming ? start : null;
    catalogue.use(service, additions);
    additions.add(
      appointments,
      id,
      {
        // Named one by one, since a spread here would take a fifth of an import's time.
        startsAt: slot.startsAt,
        endsAt: slot.endsAt,
        heldUntil: slot.heldUntil,
        classId: slot.classId,
        clientId,
        serviceId: service.id,
        serviceName: catalogue.nameOf(entry, service),
        placeId: slot.classId ? slot.placeId : catalogue.placeOf(entry, service, additions),
        status,
        priceMinor: entry.priceMinor ?? service.priceMinor,
        currency: entry.priceMinor === undefined ? run.practitioner.currency : entry.currency,
        source: 'practitioner',
        practitionerNote: person && entry.note,
        clientNote: person && entry.clientNote,
        cancelledBy: entry.cancelledBy,
        cancelReason: person && entry.cancelReason,
        lateCancellation: entry.lateCancellation,
        remindedFor,
        clientRemindedFor: remindedFor,
        updatedAt: run.now,
      },
      this.stampAt(start),
    );
    if (clientId) {
      additions.addVisitSource(sourceOfRow(run, entry, id, clientId));
      run.toRecount.add(clientId);
    }
    if (clientId && overflow)
      run.addNotes(additions, row, overflow, {
        clientId,
        kind: 'imported',
        appointmentId: id,
        visitAt: start,
      });
    if (isUpcoming) {
      run.counts.upcoming++;
      run.lastStartsAt = start;
      if (clientId) batch.expected.add(clientId);
    }
    if (entry.warnings) run.warn(...entry.warnings);
    outcomes.settle(entry, 'added', slot);
  }

  /** As any booking does, an upcoming visit brings a client back from the archive. */
  private async bringBack({ db }: Scope, { expected, additions }: Batch): Promise<void> {
    if (expected.size === 0 || this.run.reading.isOwnExport) return;
    const archived = db.selectFrom('clients').select('id').where('archived', '=', 1);
    for (const client of await archived.where('id', 'in', [...expected]).execute())
      additions.update((write) => clients.update(write, client, { archived: false }));
  }

  private stampAt(start: number): 0 | undefined {
    return needsSnapshot(this.run) && start < syncWindowStart(this.run.now) ? 0 : undefined;
  }
}
