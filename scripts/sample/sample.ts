import {
  DAY_MS,
  dayNumberAt,
  heldInterval,
  HOUR_MS,
  intersects,
  isWithinHours,
  MINUTE_MS,
  visitInterval,
  workingRanges,
  type AppointmentStatus,
  type HoursRule,
  type Interval,
  type WorkingHours,
} from '@wellness/core';
import type { Tables } from '../../server/src/base/database/tables';
import { clients, type ClientRow } from '../../server/src/clients/clients';
import { clientMails } from '../../server/src/messages/clientMails';
import { notes } from '../../server/src/notes/notes';
import { serviceHoursOf, services, type ServiceRow } from '../../server/src/practice/services';
import { appointments, type AppointmentRow } from '../../server/src/schedule/appointments';
import type { Random } from './random';
import * as words from './words';

export const TIME_ZONE = 'Europe/London';
export const LAST_STAMP = 2;
const YEAR_MS = 365 * DAY_MS;

/** What is settled about a visit that is not left to chance. */
interface Arranged {
  client?: ClientRow;
  bookedAt?: number;
  fields?: Partial<AppointmentRow>;
}

/** The rows of one made-up practice. */
export class Sample {
  private readonly tables = new Map<keyof Tables, unknown[]>();
  readonly dateHours = this.rowsOf('dateHours');
  readonly series = this.rowsOf('series');
  readonly classes = this.rowsOf('classes');
  readonly places = this.rowsOf('places');
  readonly clientMails = this.rowsOf('clientMails');
  readonly services = this.rowsOf('services');
  readonly clients = this.rowsOf('clients');
  readonly appointments = this.rowsOf('appointments');
  readonly progressNotes = this.rowsOf('progressNotes');
  readonly activity = this.rowsOf('activity');
  /** Changes to the practitioner's own row. */
  readonly profile: Partial<Tables['practitioners']> = {};
  readonly hours: WorkingHours;
  /** By day, the time of classes and regulars, which other visits keep clear of. */
  private readonly reserved = new Map<number, Interval[]>();
  private readonly oneToOne: ServiceRow[];

  constructor(
    readonly random: Random,
    private readonly practitionerId: string,
    readonly now: number,
    rules: HoursRule[],
    clientCount: number,
  ) {
    this.hours = { rules, timeZone: TIME_ZONE, timeOff: [] };
    for (const place of words.PLACES) this.places.push({ ...this.owned(), ...place, private: 0, version: 1 });
    this.oneToOne = words.SERVICES.map((service) => this.service(service));
    this.services.push(...this.oneToOne);
    for (let index = 0; index < clientCount; index++) this.clients.push(this.client(index));
  }

  /** The rows to be stored in a synced table, to read or to add to. */
  rowsOf<Name extends keyof Tables>(name: Name): Tables[Name][] {
    if (!this.tables.has(name)) this.tables.set(name, []);
    return this.tables.get(name) as Tables[Name][];
  }

  service(described: (typeof words.SERVICES)[number] | typeof words.CLASS_SERVICE): ServiceRow {
    return {
      ...this.owned(),
      ...services.wholeRow({
        placeId: this.places[0]?.id ?? null,
        ...described,
        bookableOnline: true,
        updatedAt: this.now,
      }),
    };
  }

  owned(): { id: string; practitionerId: string; stamp: number } {
    return { id: this.random.id(), practitionerId: this.practitionerId, stamp: 1 };
  }

  private client(index: number): ClientRow {
    const { random } = this;
    const [first, last] = [words.FIRST_NAMES, words.LAST_NAMES].map((names) => names[index % names.length]);
    return {
      ...this.owned(),
      ...clients.wholeRow({
        fullName: `${first} ${last}`,
        // Ofcom keeps this range for drama.
        phone: `07700 900${String(index % 1000).padStart(3, '0')}`,
        // Every sixth gives only a phone.
        email: index % 6 === 5 ? null : `client${index + 1}@example.com`,
        birthDate: random.chance(60)
          ? `${1950 + random.below(55)}-0${1 + random.below(9)}-${10 + random.below(18)}`
          : null,
        preferences: random.pick(words.PREFERENCES),
        createdAt: this.now - 60 * DAY_MS,
      }),
    };
  }

  reserve(held: Interval): void {
    const day = dayNumberAt(held.start, TIME_ZONE);
    this.reserved.set(day, [...(this.reserved.get(day) ?? []), held]);
  }

  private isFree(day: number, start: number, service: ServiceRow): boolean {
    if (this.reserved.get(day)?.some((held) => intersects(held, heldInterval(start, service)))) return false;
    const serviceHours = serviceHoursOf(service);
    return !serviceHours || isWithinHours(visitInterval(start, service), { ...this.hours, serviceHours });
  }

  fillDay(day: number): void {
    const daysAway = day - dayNumberAt(this.now, TIME_ZONE);
    const busyness = daysAway > 0 ? Math.max(15, 60 - daysAway * 3) : 75;
    for (const range of workingRanges(this.hours, day, 1)) {
      for (let start = range.start; start < range.end;) {
        const service = this.random.pick(this.oneToOne);
        const fits =
          visitInterval(start, service).end <= range.end &&
          this.isFree(day, start, service) &&
          this.random.chance(busyness);
        if (fits) this.book(start, service);
        start = fits ? heldInterval(start, service).end : start + 45 * MINUTE_MS;
      }
    }
  }

  private statusOf(end: number, isArranged: boolean): AppointmentStatus {
    if (!isArranged && this.random.chance(6)) return 'cancelled';
    if (end < this.now) return this.random.chance(4) ? 'no_show' : 'completed';
    return !isArranged && end > this.now + DAY_MS && end < this.now + 7 * DAY_MS && this.random.chance(12)
      ? 'requested'
      : 'confirmed';
  }

  private logMail(
    { id: appointmentId, startsAt, status }: AppointmentRow,
    { id: clientId }: ClientRow,
    at: number,
  ): void {
    this.clientMails.push({
      ...this.owned(),
      ...clientMails.wholeRow({
        appointmentId,
        clientId,
        about: status === 'requested' ? 'request' : 'confirmation',
        status: 'sent',
        actor: 'practitioner',
        sequence: 1,
        startsAt,
        createdAt: at,
        sentAt: at,
        counted: true,
      }),
    });
  }

  book(startsAt: number, service: ServiceRow, arranged?: Arranged): void {
    const { random } = this;
    const client = arranged?.client ?? random.pick(this.clients);
    const endsAt = visitInterval(startsAt, service).end;
    const status = this.statusOf(endsAt, !!arranged);
    const [requested, cancelled] = [status === 'requested', status === 'cancelled'];
    const bookedAt =
      arranged?.bookedAt ??
      Math.min(startsAt, this.now) -
        (1 + random.below(requested ? 12 : 240)) * HOUR_MS -
        random.below(60) * MINUTE_MS;
    const appointment: AppointmentRow = {
      ...this.owned(),
      ...appointments.wholeRow({
        clientId: client.id,
        serviceId: service.id,
        serviceName: service.name,
        startsAt,
        endsAt,
        heldUntil: heldInterval(startsAt, service).end,
        status,
        priceMinor: service.priceMinor,
        currency: 'GBP',
        source: requested ? 'platform' : 'practitioner',
        clientNote: requested ? random.pick(words.CLIENT_NOTES) : null,
        placeId: service.placeId,
        clientRemindedFor: startsAt < this.now + DAY_MS ? startsAt : null,
        cancelledBy: cancelled ? 'client' : null,
        cancelReason: cancelled ? random.pick(words.CANCEL_REASONS) : null,
        updatedAt: bookedAt,
      }),
      ...arranged?.fields,
    };
    this.appointments.push(appointment);
    const about = { appointmentId: appointment.id, clientId: client.id };
    const times = { startsAt, previousStartsAt: null, visits: null };
    // A series is news once.
    if ((appointment.seriesPosition ?? 1) === 1)
      this.activity.push({
        ...this.owned(),
        ...about,
        ...times,
        kind: 'booked',
        detail: requested ? 'requested' : null,
        at: bookedAt,
        actor: requested ? 'client' : 'practitioner',
        read: requested ? 0 : 1,
      });
    if (client.email && startsAt > this.now - YEAR_MS) this.logMail(appointment, client, bookedAt);
    if (status !== 'completed') return;

    this.activity.push({
      ...this.owned(),
      ...about,
      ...times,
      kind: 'completed',
      detail: null,
      at: endsAt,
      actor: 'practitioner',
      read: 1,
    });
    if (appointment.classId || !random.chance(56)) return;
    const body = `${random.pick(words.FINDINGS)} ${random.pick(words.PLANS)}`;
    this.progressNotes.push({ ...this.owned(), ...notes.wholeRow({ ...about, body, createdAt: endsAt }) });
  }
}
