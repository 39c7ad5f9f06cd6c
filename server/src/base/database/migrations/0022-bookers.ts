import type { Kysely } from 'kysely';
import { runStatements } from './statements';

const TYPED = `"appointmentId", "practitionerId", "fullName", email, "timeZone", locale, "visitorHash", "requestHash", "createdAt"`;

// One form can now book several places in a class, so its hash is no longer unique. SQLite cannot drop a constraint.
const ONLINE_BOOKINGS = [
  `create table "typedBookings" (
    "appointmentId" text not null primary key references appointments (id) on delete cascade,
    "practitionerId" text not null references practitioners (id) on delete cascade,
    "fullName" text not null, email text not null, "timeZone" text, locale text,
    "visitorHash" text not null, "requestHash" text, "createdAt" bigint not null,
    "setsClientClock" integer not null default 1)`,
  `insert into "typedBookings" (${TYPED}) select ${TYPED} from "onlineBookings"`,
  `drop table "onlineBookings"`,
  `alter table "typedBookings" rename to "onlineBookings"`,
  `create index online_bookings_by_visitor on "onlineBookings" ("practitionerId", "visitorHash")`,
  `create index online_bookings_by_age on "onlineBookings" ("practitionerId", "createdAt")`,
  `create index online_bookings_by_request on "onlineBookings" ("requestHash") where "requestHash" is not null`,
];

// A client's move that was refused was recorded as if it had been made.
const UNGRANTED_REQUESTS = [
  `alter table appointments add column "refusedStart" bigint`,
  `create index activity_of_visit on activity ("appointmentId", at)`,
  `update activity set detail = 'move_requested'
    where detail = 'moved' and actor = 'client' and 'changed declined' = (
      select answer.kind || ' ' || answer.detail from activity answer
      where answer."appointmentId" = activity."appointmentId" and answer.at >= activity.at
        and answer.actor = 'practitioner' and answer.detail is not null
      order by answer.at limit 1)`,
  `update appointments set "refusedStart" = "startsAt"
    where status = 'cancelled'
      and id in (select "appointmentId" from activity where kind = 'cancelled' and detail = 'declined')`,
  `update appointments set "refusedStart" = (
      select case when detail = 'move_requested' then "startsAt" end from activity
      where "appointmentId" = appointments.id and detail in ('moved', 'move_requested', 'accepted')
      order by at desc limit 1)
    where status = 'confirmed'
      and id in (select "appointmentId" from activity where kind = 'changed' and detail = 'declined')`,
  `drop index activity_of_visit`,
];

// An alert now says what happened. A mail that still waits about a booking or a move was always about a request.
const describeWaitingAlerts = (type: string, detail: string): string =>
  `update outbox set message = replace(message, '"type":"${type}"', '"type":"${type}","detail":"${detail}"')
    where message like '{"kind":"alertMail"%'`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await runStatements(db, [
    ...ONLINE_BOOKINGS,
    ...UNGRANTED_REQUESTS,
    describeWaitingAlerts('booked', 'requested'),
    describeWaitingAlerts('changed', 'move_requested'),
    `alter table practitioners add column "pendingEmail" text`,
    `alter table sessions add column "passwordChangeHash" text`,
  ]);
}
