import { alertTitle, DAY_MS, HOUR_MS, practiceClock, wordMoment, type ALERT_TOGGLES } from '@wellness/core';
import { mayUseEmail } from '../accounts/practitioners';
import { waitAfterAttempt } from '../base/limits/rateLimits';
import { Deferral } from '../base/outbox/deferral';
import type { MessageKind } from '../base/outbox/messageKind';
import { loadBooking } from '../bookingLinks/bookingView';
import { renderMail } from './MailLayout';

interface Details {
  practitionerId: string;
  appointmentId: string;
  type: keyof typeof ALERT_TOGGLES;
}

/** For a practitioner whom no push can reach. Like a push, it names no client: a visitor typed that. */
export const alertMail: MessageKind<Details> = {
  name: 'alertMail',
  channel: 'mail',
  lifetimeMs: 3 * DAY_MS,
  async send(context, { practitionerId, appointmentId, type }) {
    const { appointment, practitioner } = await loadBooking(
      { db: context.db, practitionerId },
      appointmentId,
    );
    const { status, startsAt, movedFrom, serviceName } = appointment;
    const isStillTrue =
      status === (type === 'cancelled' ? 'cancelled' : 'requested') && startsAt > context.now();
    if (!isStillTrue || practitioner.deletionRequestedAt !== null) return;
    if (!mayUseEmail(context.settings, practitioner)) throw new Deferral(HOUR_MS);
    const waitMs = await waitAfterAttempt(context, 'alertMailByPractice', practitionerId);
    if (waitMs > 0) throw new Deferral(waitMs);

    const clock = practiceClock(practitioner.timeZone);
    const headline = alertTitle(type, status);
    const details = [
      { label: 'What', text: serviceName },
      { label: 'When', text: wordMoment(startsAt, clock) },
      ...(movedFrom === null ? [] : [{ label: 'Instead of', text: wordMoment(movedFrom, clock) }]),
    ];
    const paragraphs = [
      status === 'requested'
        ? 'It is waiting for your answer.'
        : 'The client cancelled online. The time is free again.',
    ];
    await context.mailer({
      to: practitioner.email,
      ...renderMail({
        sender: practitioner.displayName,
        words: {
          headline,
          subject: `${headline}: ${wordMoment(startsAt, clock, 'shortDay')}`,
          paragraphs,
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
