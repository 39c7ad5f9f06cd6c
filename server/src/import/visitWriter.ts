import {
  dateAt,
  heldInterval,
  isOpen,
  isoOf,
  MAX_CAPACITY,
  MINUTE_MS,
  minutesAt,
  syncWindowStart,
  timeOfMinutes,
  type RowRemark,
} from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { appointments } from '../schedule/appointments';
import { classes } from '../schedule/classes';
import { lengthOf, timesAt, type Times } from '../schedule/visitTimes';
import type { Additions } from './additions';
import type { Catalogue, Service } from './catalogue';
import { DELETED_SINCE, type ClientWriter } from './clientWriter';
import type { Person, VisitEntry } from './entries';
import { groupBy } from './groupBy';
import type { ImportRun } from './importRun';
import type { KnownClients } from './knownClients';
import { identityOf } from './namesakes';
import { remarkOn } from './remarks';
import { firstHeldIn, readDiary, type StoredDiary, type StoredVisit } from './storedDiary';

const CLASH = 'It clashes with another appointment.';
const FULL = 'Its class is full.';

/** Beyond this, devices are sent a snapshot, so that they need not download years of history. */
const MOST_ROWS_IN_A_DELTA = 2000;
export const needsSnapshot = ({ reading }: ImportRun): boolean => reading.rows > MOST_ROWS_IN_A_DELTA;

const isCancelled = ({ status }: { status: string }): boolean => status === 'cancelled';

type Slot = Times & { classId?: string; placeId?: string | null };

interface Batch {
  diary: StoredDiary;
  additions: Additions;
  /** The clients who were here already, and get their first visit of this file. */
  returning: Map<Person, string>;
  /** Those who get an upcoming visit. */
  expected: Set<string>;
}

/** Adds a file's visits, which come in order of start. Of two that clash, the earlier stands. */
export class VisitWriter {
  /** Up to when the visits and classes added so far hold time. */
  private heldUntil = -Infinity;

  constructor(
    private readonly run: ImportRun,
    private readonly known: KnownClients,
    private readonly clientWriter: ClientWriter,
    private readonly catalogue: Catalogue,
  ) {}

  async plan(scope: Scope, entries: VisitEntry[], additions: Additions): Promise<void> {
    const diary = await readDiary(scope, this.run, entries);
    const batch: Batch = { diary, additions, returning: new Map(), expected: new Set() };
    for (const person of new Set(entries.map((entry) => entry.person)))
      if (person) await this.known.find(scope, person);

    for (const [start, rows] of groupBy(entries, (entry) => entry.start)) {
      const fresh = this.withoutStored(rows, diary.visits.get(start) ?? []);
      const sessions = groupBy(fresh, (entry) => {
        const service = this.catalogue.serviceOf(entry);
        return service.capacity === null ? entry : `${service.id} ${entry.staff}`;
      });
      for (const session of sessions.values()) {
        const service = this.catalogue.serviceOf(session[0]!);
        if (service.capacity === null) this.addAlone(session[0]!, service, batch);
        else this.addClass(session, service, batch);
      }
    }
    await this.clientWriter.complete(scope, batch.returning, additions);
    await this.bringBack(scope, batch);
  }

  /** Settles the rows that are there already. Each stored visit stands for one row, the likeliest. */
  private withoutStored(rows: VisitEntry[], stored: StoredVisit[]): VisitEntry[] {
    const { run, known, catalogue } = this;
    const isTheirs = ({ person }: VisitEntry, { clientId }: StoredVisit): boolean =>
      !person || !clientId
        ? !person && !clientId
        : clientId === known.found(person) ||
          (!person.hasNamesake && known.nameOf(clientId) === identityOf(person).name);
    const signs: ((entry: VisitEntry, visit: StoredVisit) => boolean)[] = [
      ({ start, row }, { id }) => run.ofSameFile.some(({ ids }) => ids.ofVisit(start, row) === id),
      (entry, visit) =>
        isTheirs(entry, visit) &&
        isCancelled(entry) === isCancelled(visit) &&
        catalogue.keyOf(entry.serviceName) === catalogue.keyOf(visit.serviceName),
      isTheirs,
    ];
    let left = rows;
    for (const sign of stored.length > 0 ? signs : [])
      left = left.filter((entry) => {
        const index = stored.findIndex((visit) => sign(entry, visit));
        if (index === -1) return true;
        const [visit] = stored.splice(index, 1);
        if (isCancelled(entry) && isOpen(visit!.status))
          run.warn(
            this.remark(entry, 'The file has it as cancelled. Here it is still booked, and was left so.'),
          );
        this.settle(entry, 'existing');
        return false;
      });
    return left.filter((entry) => {
      const isOfDeleted = entry.person && known.found(entry.person) === null;
      if (isOfDeleted) this.settle(entry, this.remark(entry, DELETED_SINCE));
      return !isOfDeleted;
    });
  }

  /** The old product had its own buffers, so the service's gives way to whatever comes next. */
  private timesOf(entry: VisitEntry, service: Service, diary?: StoredDiary): Times {
    const { start, nextStart, durationMin = service.durationMin, bufferMin = service.bufferMin } = entry;
    if (bufferMin === 0 || entry.bufferMin !== undefined) return timesAt(start, { durationMin, bufferMin });
    const { endsAt, heldUntil } = timesAt(start, { durationMin, bufferMin });
    const next = (diary && firstHeldIn(diary, { start: endsAt, end: heldUntil })?.start) ?? Infinity;
    return { startsAt: start, endsAt, heldUntil: Math.max(endsAt, Math.min(heldUntil, nextStart, next)) };
  }

  /** Says whether the time was free. */
  private hold(times: Times, { diary }: Batch): boolean {
    if (times.startsAt < this.heldUntil || firstHeldIn(diary, heldInterval(times.startsAt, lengthOf(times))))
      return false;
    this.heldUntil = times.heldUntil;
    return true;
  }

  /** What is over or cancelled may overlap anything. */
  private addAlone(entry: VisitEntry, service: Service, batch: Batch): void {
    const times = this.timesOf(entry, service, batch.diary);
    if (isOpen(entry.status) && !this.hold(times, batch)) this.settle(entry, this.remark(entry, CLASH));
    else this.add(entry, service, times, batch);
  }

  private addClass(rows: VisitEntry[], service: Service, batch: Batch): void {
    const live = rows.filter((entry) => !isCancelled(entry));
    const lead = live[0] ?? rows[0]!;
    const stored = batch.diary.classes.get(lead.start)?.find(({ serviceId }) => serviceId === service.id);
    const held = stored ?? this.newClass(lead, live.length, service, batch);
    let placesLeft = held ? held.capacity - (stored?.taken ?? 0) : 0;
    for (const entry of rows) {
      if (held && (isCancelled(entry) || placesLeft-- > 0)) {
        const { id: classId, startsAt, endsAt, heldUntil, placeId } = held;
        this.add(entry, service, { classId, startsAt, endsAt, heldUntil, placeId }, batch);
        if (stored && !isCancelled(entry)) stored.taken++;
      } else if (isOpen(entry.status)) this.settle(entry, this.remark(entry, held ? FULL : CLASH));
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
      serviceName: this.nameOf(lead, service),
      capacity: Math.min(
        MAX_CAPACITY,
        Math.max(seats, said ?? Math.max(lead.capacity ?? 0, service.capacity ?? 1)),
      ),
      placeId: this.catalogue.placeOf(lead, service, batch.additions),
      status: seats > 0 ? ('scheduled' as const) : ('cancelled' as const),
    };
    batch.additions.add(classes, made.id, made, this.stampAt(lead.start));
    this.run.counts.classesAdded++;
    return made;
  }

  private add(entry: VisitEntry, service: Service, slot: Slot, batch: Batch): void {
    const { run } = this;
    const { additions } = batch;
    const { row, start, person, status, overflow } = entry;
    const id = run.ids.ofVisit(start, row);
    const clientId = person && this.clientIdOf(person, batch);
    const isUpcoming = isOpen(status) && start > run.now;
    // Marked as sent, until the practitioner agrees to reminders.
    const remindedFor = isUpcoming ? start : null;
    this.catalogue.use(service, additions);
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
        serviceName: this.nameOf(entry, service),
        placeId: slot.classId ? slot.placeId : this.catalogue.placeOf(entry, service, additions),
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
    if (clientId && overflow)
      run.addNotes(additions, row, overflow, { clientId, appointmentId: id, visitAt: start });
    if (isUpcoming) {
      run.counts.upcoming++;
      run.lastStartsAt = start;
      if (clientId) batch.expected.add(clientId);
    }
    if (entry.warnings) run.warn(...entry.warnings);
    this.settle(entry, 'added', slot);
  }

  private clientIdOf(person: Person, { additions, returning }: Batch): string {
    const found = this.known.found(person);
    const id = found ?? this.clientWriter.add(person, additions);
    if (found && !this.run.toRecount.has(id)) returning.set(person, id);
    this.run.toRecount.add(id);
    return id;
  }

  /** As any booking does, an upcoming visit brings a client back from the archive. */
  private async bringBack({ db }: Scope, { expected, additions }: Batch): Promise<void> {
    if (expected.size === 0 || this.run.reading.isOwnExport) return;
    const archived = db.selectFrom('clients').select('id').where('archived', '=', 1);
    for (const client of await archived.where('id', 'in', [...expected]).execute())
      additions.change(client, { archived: false });
  }

  /** The practice's own spelling, where the two are one name. */
  private nameOf({ serviceName }: VisitEntry, { name }: Service): string {
    const isSame = this.catalogue.keyOf(name) === this.catalogue.keyOf(serviceName);
    return isSame && !this.run.reading.isOwnExport ? name : serviceName;
  }

  private stampAt(start: number): 0 | undefined {
    return needsSnapshot(this.run) && start < syncWindowStart(this.run.now) ? 0 : undefined;
  }

  private remark({ row, person, start }: VisitEntry, reason: string): RowRemark {
    const { timeZone } = this.run.practitioner;
    const when = `${dateAt(start, timeZone)} ${timeOfMinutes(minutesAt(start, timeZone))}`;
    return remarkOn(row, reason, person?.fullName, when);
  }

  private settle(entry: VisitEntry, outcome: 'added' | 'existing' | RowRemark, slot?: Slot): void {
    this.run.settle(entry.row, outcome, () => {
      const service = this.catalogue.serviceOf(entry);
      const { startsAt, endsAt } = slot ?? this.timesOf(entry, service);
      const { fullName = null, phone = null, email = null, birthDate = null } = entry.person ?? {};
      const visit = {
        serviceName: this.nameOf(entry, service),
        startsAt: isoOf(startsAt),
        durationMin: (endsAt - startsAt) / MINUTE_MS,
        priceMinor: entry.priceMinor ?? service.priceMinor,
        currency: entry.currency,
        status: entry.status,
      };
      return { fullName, phone, email, birthDate, note: entry.note?.slice(0, 200) ?? null, visit };
    });
  }
}
