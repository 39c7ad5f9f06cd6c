import { dayNumberAt } from '@wellness/core';
import { insertPractitioner } from '../../server/src/accounts/practitioners';
import { untyped, type Database, type Tables } from '../../server/src/base/database/tables';
import { hashPassword } from '../../server/src/base/secrets';
import { CLIENT_TOTALS } from '../../server/src/clients/totals';
import { newSlug } from '../../server/src/practice/slug';
import { SYNCED_TABLES } from '../../server/src/sync/syncedRecords';
import { addCalendars } from './calendars';
import { addClientDetails } from './clientDetails';
import { addForms } from './forms';
import { addMoney } from './money';
import { addProgress } from './progress';
import { Random } from './random';
import { addRegulars, addSpecialHours, WeeklyClass } from './regulars';
import { LAST_STAMP, Sample, TIME_ZONE } from './sample';
import * as words from './words';

export interface SampleSize {
  clients: number;
  /** Visits are laid out from `daysAhead` backwards until there are this many. Seats in a class count. */
  appointments: number;
  daysAhead: number;
  /** Adds regulars, a term of a class, a service with its own hours and an open Saturday. */
  showcase?: boolean;
}

export const SAMPLE_PASSWORD = 'lavender and oak';
const ROWS_PER_INSERT = 200;
/** A practice this large has had a weekly class all along. */
const APPOINTMENTS_WITH_CLASS = 10_000;
const TERM_DAYS = 42;

function fill(sample: Sample, { appointments, daysAhead, showcase }: SampleSize): void {
  const today = dayNumberAt(sample.now, TIME_ZONE);
  if (showcase) {
    addSpecialHours(sample, today);
    const term = new WeeklyClass(sample);
    for (let day = today - TERM_DAYS; day <= today + TERM_DAYS; day++) term.meetOn(day);
    term.finish();
    addRegulars(sample, today);
  }
  const weekly = !showcase && appointments >= APPOINTMENTS_WITH_CLASS ? new WeeklyClass(sample) : undefined;
  for (let day = today + daysAhead; sample.appointments.length < appointments; day--) {
    weekly?.meetOn(day);
    sample.fillDay(day);
  }
  weekly?.finish();
  for (const add of [addClientDetails, addProgress, addForms, addMoney, addCalendars])
    add(sample, !!showcase);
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
  const rules = size.showcase ? words.WEEKDAY_HOURS : [...words.WEEKDAY_HOURS, words.SATURDAY_HOURS];
  const practitioner = await insertPractitioner(db, {
    email,
    emailConfirmed: true,
    passwordHash,
    createdAt: now,
    displayName: 'Maya Okafor',
    practiceType: 'massage',
    timeZone: TIME_ZONE,
    currency: 'GBP',
    ...words.PROFILE,
    weeklyHours: JSON.stringify(rules),
    changeCounter: LAST_STAMP,
    bookingSlug: newSlug('Maya Okafor'),
  });
  if (!practitioner) throw new Error(`${email} already has an account.`);

  // Outside the transaction, which PostgreSQL would end if it stood idle while the largest practice is made up.
  const sample = new Sample(new Random(`${seed} ${email}`), practitioner.id, now, rules, size.clients);
  fill(sample, size);
  return db.transaction().execute(async (transaction) => {
    const counts: Record<string, number> = {};
    for (const { name } of SYNCED_TABLES) {
      const rows = sample.rowsOf(name as keyof Tables) as Record<string, unknown>[];
      for (let first = 0; first < rows.length; first += ROWS_PER_INSERT)
        await untyped(transaction)
          .insertInto(name)
          .values(rows.slice(first, first + ROWS_PER_INSERT))
          .execute();
      counts[name] = rows.length;
    }
    await transaction
      .updateTable('clients')
      .set(CLIENT_TOTALS)
      .where('practitionerId', '=', practitioner.id)
      .execute();
    await transaction
      .updateTable('practitioners')
      .set({ ...sample.profile, recordCounts: JSON.stringify(counts) })
      .where('id', '=', practitioner.id)
      .execute();
    return practitioner.id;
  });
}
