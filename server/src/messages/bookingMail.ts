import { DAY_MS, formatPrice, type PublicBooking } from '@wellness/core';
import { mayUseEmail } from '../accounts/practitioners';
import { waitAfterAttempt } from '../base/limits/rateLimits';
import type { MessageKind } from '../base/outbox/messageKind';
import { enqueue } from '../base/outbox/store';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/writePractice';
import { DeliveryFailure } from '../base/transports/deliveryFailure';
import type { AppointmentRow } from '../schedule/appointments';
import { calendarFileOf, loadBooking, publicBookingOf } from './bookingView';
import { findOnlineBooking, issueManageToken } from './onlineBookings';
import { describeMoment, describeZone, HEADLINES, PLAIN_LOCALE } from './wording';

type About = 'moved' | 'cancelled' | 'status';

export const bookingMail: MessageKind<{ appointmentId: string; about: About }> = {
  name: 'bookingMail',
  channel: 'mail',
  lifetimeMs: 3 * DAY_MS,
  send: mailBooking,
};

export async function queueBookingMail(
  write: Write,
  about: About,
  { id: appointmentId, endsAt }: AppointmentRow,
): Promise<void> {
  const booking = await findOnlineBooking(write.db, 'appointmentId', appointmentId);
  if (!booking || endsAt <= write.now) return;
  // Nobody may turn up for a visit that was called off, and each booking is called off only once.
  const mustArrive = about === 'cancelled' && write.actor === 'practitioner';
  // Counted by actor, so that visitors cannot use up what the practitioner needs.
  const capped =
    !mustArrive &&
    ((await waitAfterAttempt(write, 'mailByPracticeAndActor', `${write.practitionerId} ${write.actor}`)) ||
      (await waitAfterAttempt(write, 'mailByRecipient', `${booking.email} ${write.actor}`)));
  if (!capped) await enqueue(write, bookingMail, { appointmentId, about });
}

function subjectOf({ status }: PublicBooking, about: About): string {
  if (about !== 'moved') return HEADLINES[status];
  return status === 'requested' ? 'Your request has a new time' : 'Your booking has moved';
}

function nextStep(
  { status, displayName, bookingSlug }: PublicBooking,
  publicUrl: string,
): string | undefined {
  if (status === 'requested')
    return `This is not confirmed yet. You will get another email when ${displayName} answers.`;
  if (status !== 'cancelled') return undefined;
  return bookingSlug
    ? `To choose another time: ${publicUrl}/book/${bookingSlug}`
    : `${displayName} no longer takes bookings here.`;
}

/** Nothing that the visitor typed goes into the mail, so the form cannot carry a message to a stranger. */
async function mailBooking(
  { db, now, mailer, publicUrl, settings }: Context,
  { appointmentId, about }: { appointmentId: string; about: About },
): Promise<void> {
  const row = await findOnlineBooking(db, 'appointmentId', appointmentId);
  if (!row) return;
  const loaded = await loadBooking(db, row);
  if (!mayUseEmail(settings, loaded.practitioner))
    throw new DeliveryFailure('The practice’s email is not confirmed.');
  const booking = publicBookingOf(loaded, now());
  const cancelled = booking.status === 'cancelled';
  // Overtaken while it waited. The cancellation has a mail of its own.
  if (cancelled && about !== 'cancelled') return;

  const subject = subjectOf(booking, about);
  const details = [
    `${booking.serviceName} with ${booking.displayName}`,
    `${describeMoment(Date.parse(booking.startsAt), booking.timeZone)} (${describeZone(booking.timeZone)})`,
    formatPrice(booking.priceMinor, booking.currency, PLAIN_LOCALE),
  ];
  const link =
    booking.canCancel &&
    `To move or cancel it, use this private link:\n${publicUrl()}/book/manage/${await issueManageToken(db, appointmentId)}`;
  await mailer({
    to: booking.email,
    subject,
    text: [
      `${subject}.`,
      details.join('\n'),
      !cancelled && booking.instructions,
      nextStep(booking, publicUrl()),
      link,
    ]
      .filter(Boolean)
      .join('\n\n'),
    attachments: [
      {
        filename: 'booking.ics',
        contentType: 'text/calendar; charset=utf-8',
        content: calendarFileOf(booking),
      },
    ],
  });
}
