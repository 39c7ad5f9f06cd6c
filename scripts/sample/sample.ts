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
import type { ClientRow } from '../../server/src/clients/clients';
import type { ActivityRow } from '../../server/src/messages/activity';
import { serviceHoursOf, type ServiceRow } from '../../server/src/practice/services';
import type { NoteRow } from '../../server/src/records/notes';
import type { AppointmentRow } from '../../server/src/schedule/appointments';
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
  readonly dateHours: Tables['dateHours'][] = [];
  readonly series: Tables['series'][] = [];
  readonly classes: Tables['classes'][] = [];
  readonly places: Tables['places'][];
  readonly clientMails: Tables['clientMails'][] = [];
  readonly services: ServiceRow[];
  readonly clients: ClientRow[];
  readonly appointments: AppointmentRow[] = [];
  readonly progressNotes: NoteRow[] = [];
  readonly activity: ActivityRow[] = [];
  readonly hours: WorkingHours;
  /** By day, the time of classes and regulars, which other visits keep clear of. */
  private readonly reserved = new Map<number, Interval[]>();
  private readonly oneToOne: ServiceRow[];

  constructor(
    readonly random: Random,
    private readonly practitionerId: string,
    readonly now: number,
    rules: HoursRule[],
    clients: number,
  ) {
    this.hours = { rules, timeZone: TIME_ZONE, timeOff: [] };
    this.places = words.PLACES.map((place) => ({ ...this.owned(), ...place, private: 0, version: 1 }));
    this.oneToOne = words.SERVICES.map((service) => this.service(service));
    this.services = [...this.oneToOne];
    this.clients = Array.from({ length: clients }, (_, index) => this.client(index));
  }

  service(described: (typeof words.SERVICES)[number]): ServiceRow {
    return {
      placeId: this.places[0]?.id ?? null,
      ...this.owned(),
      ...described,
      capacity: null,
      hours: null,
      bookableOnline: 1,
      archived: 0,
      version: 1,
      updatedAt: this.now,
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
      fullName: `${first} ${last}`,
      // Ofcom keeps this range for drama.
      phone: `07700 900${String(index % 1000).padStart(3, '0')}`,
      // Every sixth gives only a phone.
      email: index % 6 === 5 ? null : `client${index + 1}@example.com`,
      messages: 1,
      birthDate: random.chance(60)
        ? `${1950 + random.below(55)}-0${1 + random.below(9)}-${10 + random.below(18)}`
        : null,
      preferences: random.pick(words.PREFERENCES),
      lastVisitAt: null,
      noteCount: 0,
      platformClientId: null,
      version: 1,
      createdAt: this.now - 60 * DAY_MS,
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
      appointmentId,
      clientId,
      about: status === 'requested' ? 'request' : 'confirmation',
      status: 'sent',
      reason: null,
      actor: 'practitioner',
      sequence: 1,
      known: null,
      message: null,
      startsAt,
      createdAt: at,
      sentAt: at,
      counted: 1,
      dismissed: 0,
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
      practitionerNote: null,
      placeId: service.placeId,
      movedFrom: null,
      classId: null,
      movedFromClassId: null,
      seriesId: null,
      seriesPosition: null,
      seriesDate: null,
      bookedPhone: null,
      lateCancellation: 0,
      remindedFor: null,
      clientRemindedFor: startsAt < this.now + DAY_MS ? startsAt : null,
      cancelledBy: cancelled ? 'client' : null,
      cancelReason: cancelled ? random.pick(words.CANCEL_REASONS) : null,
      version: 1,
      updatedAt: bookedAt,
      ...arranged?.fields,
    };
    this.appointments.push(appointment);
    const about = { appointmentId: appointment.id, clientId: client.id };
    const times = { startsAt, previousStartsAt: null };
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

    client.lastVisitAt = Math.max(client.lastVisitAt ?? -Infinity, startsAt);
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
    client.noteCount++;
    const body = `${random.pick(words.FINDINGS)} ${random.pick(words.PLANS)}`;
    this.progressNotes.push({ ...this.owned(), ...about, body, version: 1, createdAt: endsAt });
  }
}
