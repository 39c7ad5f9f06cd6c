import {
  DAY_MS,
  dayNumberAt,
  heldInterval,
  HOUR_MS,
  MINUTE_MS,
  visitInterval,
  workingRanges,
  type AppointmentStatus,
  type HoursRule,
} from '@wellness/core';
import { insertPractitioner } from '../../server/src/accounts/practitioners';
import type { Database, Tables } from '../../server/src/base/database/tables';
import { hashPassword } from '../../server/src/base/secrets';
import type { ClientRow } from '../../server/src/clients/clients';
import type { ActivityRow } from '../../server/src/messages/activity';
import type { ServiceRow } from '../../server/src/practice/services';
import { newSlug } from '../../server/src/practice/slug';
import type { NoteRow } from '../../server/src/records/notes';
import type { AppointmentRow } from '../../server/src/schedule/appointments';
import { Random } from './random';
import * as words from './words';

export interface SampleSize {
  clients: number;
  /** Visits are laid out from `daysAhead` backwards until there are this many. */
  appointments: number;
  daysAhead: number;
}

export const SAMPLE_PASSWORD = 'lavender and oak';
const TIME_ZONE = 'Europe/London';
const ROWS_PER_INSERT = 200;
const YEAR_MS = 365 * DAY_MS;

const RULES: HoursRule[] = [
  ...[1, 2, 3, 4, 5].flatMap((weekday) => [
    { weekday, startLocal: '08:00', endLocal: '13:00' },
    { weekday, startLocal: '14:00', endLocal: '19:00' },
  ]),
  { weekday: 6, startLocal: '09:00', endLocal: '13:00' },
];

class Sample {
  readonly places: Tables['places'][];
  readonly clientMails: Tables['clientMails'][] = [];
  readonly services: ServiceRow[];
  readonly clients: ClientRow[];
  readonly appointments: AppointmentRow[] = [];
  readonly progressNotes: NoteRow[] = [];
  readonly activity: ActivityRow[] = [];

  constructor(
    private readonly random: Random,
    private readonly practitionerId: string,
    private readonly now: number,
    size: SampleSize,
  ) {
    this.places = words.PLACES.map((place) => ({ ...this.owned(), ...place, private: 0, version: 1 }));
    this.services = words.SERVICES.map((service) => ({
      placeId: this.places[0]?.id ?? null,
      ...this.owned(),
      ...service,
      capacity: null,
      hours: null,
      bookableOnline: 1,
      archived: 0,
      version: 1,
      updatedAt: now,
    }));
    this.clients = Array.from({ length: size.clients }, (_, index) => this.client(index));
    for (
      let day = dayNumberAt(now, TIME_ZONE) + size.daysAhead;
      this.appointments.length < size.appointments;
      day--
    )
      this.fillDay(day);
  }

  private owned(): { id: string; practitionerId: string; stamp: number } {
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

  private fillDay(day: number): void {
    const daysAway = day - dayNumberAt(this.now, TIME_ZONE);
    const busyness = daysAway > 0 ? Math.max(15, 60 - daysAway * 3) : 75;
    for (const range of workingRanges({ rules: RULES, timeZone: TIME_ZONE }, day, 1)) {
      for (let start = range.start; start < range.end;) {
        const service = this.random.pick(this.services);
        const fits = visitInterval(start, service).end <= range.end && this.random.chance(busyness);
        if (fits) this.book(start, service);
        start = fits ? heldInterval(start, service).end : start + 45 * MINUTE_MS;
      }
    }
  }

  private statusOf(end: number): AppointmentStatus {
    if (this.random.chance(6)) return 'cancelled';
    if (end < this.now) return this.random.chance(4) ? 'no_show' : 'completed';
    return end > this.now + DAY_MS && end < this.now + 7 * DAY_MS && this.random.chance(12)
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

  private book(startsAt: number, service: ServiceRow): void {
    const { random } = this;
    const client = random.pick(this.clients);
    const endsAt = visitInterval(startsAt, service).end;
    const status = this.statusOf(endsAt);
    const [requested, cancelled] = [status === 'requested', status === 'cancelled'];
    const bookedAt =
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
    };
    this.appointments.push(appointment);
    const about = { appointmentId: appointment.id, clientId: client.id };
    const times = { startsAt, previousStartsAt: null };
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
    if (!random.chance(56)) return;
    client.noteCount++;
    const body = `${random.pick(words.FINDINGS)} ${random.pick(words.PLANS)}`;
    this.progressNotes.push({ ...this.owned(), ...about, body, version: 1, createdAt: endsAt });
  }
}

/** Adds a made-up practice straight to the database, and gives its practitioner's id. */
export async function addSamplePractice(
  db: Database,
  email: string,
  seed: string,
  now: number,
  size: SampleSize,
): Promise<string> {
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  return db.transaction().execute(async (transaction) => {
    const practitioner = await insertPractitioner(transaction, {
      email,
      emailConfirmed: true,
      passwordHash,
      createdAt: now,
      displayName: 'Maya Okafor',
      practiceType: 'massage',
      timeZone: TIME_ZONE,
      currency: 'GBP',
      ...words.PROFILE,
      weeklyHours: JSON.stringify(RULES),
      changeCounter: 1,
      bookingSlug: newSlug('Maya Okafor'),
    });
    if (!practitioner) throw new Error(`${email} already has an account.`);

    const sample = new Sample(new Random(`${seed} ${email}`), practitioner.id, now, size);
    for (const table of [
      'places',
      'services',
      'clients',
      'appointments',
      'progressNotes',
      'activity',
      'clientMails',
    ] as const) {
      for (let first = 0; first < sample[table].length; first += ROWS_PER_INSERT) {
        await transaction
          .insertInto(table)
          .values(sample[table].slice(first, first + ROWS_PER_INSERT))
          .execute();
      }
    }
    return practitioner.id;
  });
}
