import {
  alertTitle,
  DAY_MS,
  HOUR_MS,
  isOpen,
  practiceClock,
  wordMoment,
  type ALERT_TOGGLES,
} from '@wellness/core';
import { inEnglish } from '@wellness/core/words';
import { getPractitioner, mayUseEmail } from '../accounts/practitioners';
import { waitAfterAttempt } from '../base/limits/rateLimits';
import { Deferral } from '../base/outbox/deferral';
import type { MessageKind } from '../base/outbox/messageKind';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import type { VisitActivity } from './activityOfEvent';
import { renderMail } from './MailLayout';

/** What a client did, as it was then. */
export interface Alert extends Omit<VisitActivity, 'kind' | 'clientId'> {
  type: keyof typeof ALERT_TOGGLES;
}

/** Mail can wait for hours, and one about a request that has been answered, or a time given up, would mislead. */
function isStillNews({ type, detail, startsAt }: Alert, visit: AppointmentRow): boolean {
  if (type === 'cancelled') return visit.status === 'cancelled';
  if (detail === 'requested' || detail === 'move_requested') return visit.status === 'requested';
  if (detail === 'moved' || detail === 'move_withdrawn')
    return isOpen(visit.status) && visit.startsAt === startsAt;
  return isOpen(visit.status);
}

function wordStanding({ detail }: Alert, { status }: AppointmentRow): string {
  if (status === 'cancelled') return 'The client cancelled online. The time is free again.';
  if (detail === 'details_added') return 'Open it to read the note or the phone number that they gave.';
  return status === 'requested' ? 'It is waiting for your answer.' : 'It is confirmed, and needs no answer.';
}

/** For a practitioner whom no push can reach. Like a push, it names no client: a visitor typed that. */
export const alertMail: MessageKind<Alert & { practitionerId: string }> = {
  name: 'alertMail',
  channel: 'mail',
  lifetimeMs: 3 * DAY_MS,
  async send(context, { practitionerId, ...alert }) {
    const scope = { db: context.db, practitionerId };
    const { appointmentId, previousStartsAt } = alert;
    const practitioner = await getPractitioner(scope);
    const visit = await appointments.get(scope, appointmentId);
    const { status, startsAt, serviceName } = visit;
    if (!isStillNews(alert, visit) || startsAt <= context.now() || practitioner.deletionRequestedAt !== null)
      return;
    if (!mayUseEmail(context.settings, practitioner)) throw new Deferral(HOUR_MS);
    // Alerts about confirmed bookings are counted apart, so that a class that fills holds up no request and no cancellation.
    const counted = status === 'confirmed' ? `${practitionerId} confirmed` : practitionerId;
    const waitMs = await waitAfterAttempt(context, 'alertMailByPractice', counted);
    if (waitMs > 0) throw new Deferral(waitMs);

    const clock = practiceClock(practitioner.timeZone);
    const headline = alertTitle(alert.type, alert.detail);
    const details = [
      { label: 'What', text: serviceName },
      { label: 'When', text: wordMoment(startsAt, clock) },
      ...(previousStartsAt ? [{ label: 'Instead of', text: wordMoment(previousStartsAt, clock) }] : []),
    ];
    await context.mailer({
      to: practitioner.email,
      erasedWith: [practitionerId],
      ...renderMail({
        say: inEnglish,
        sender: practitioner.displayName,
        words: {
          headline,
          subject: `${headline}: ${wordMoment(startsAt, clock, 'shortDay')}`,
          paragraphs: [wordStanding(alert, visit)],
          details,
        },
        action: { label: 'Open it', href: `${context.publicUrl()}/appointments/${appointmentId}` },
        footer: [
          {
            text: 'You get this email because no phone of yours gets push alerts. Choose what you hear about in Settings, under Notifications.',
          },
        ],
      }),
    });
  },
};
