import { enqueue } from '../base/outbox/store';
import type { Write } from '../base/runtime/write';
import { wantsMail, type ClientRow } from '../clients/clients';
import { appointments } from '../schedule/appointments';
import { clientMails, waitingMailsTo, type ClientMailRow } from './clientMails';
import { foldWaitingMails } from './currentNews';
import { laneOf } from './queueClientMail';
import { clientMail } from './sendClientMail';

/**
 * For a client who is about to be deleted, and would otherwise come to a visit that is off. The entries of their
 * waiting cancellations stay, without a name. Their address waits in the outbox alone, and goes with the mail.
 */
export async function queueLastMail(write: Write, client: ClientRow): Promise<void> {
  if (!write.settings.smtpUrl || !client.email || !wantsMail(client)) return;
  const cancellations: ClientMailRow[] = [];
  for (const mail of await waitingMailsTo(write, client.id)) {
    if (mail.about !== 'cancellation' || !mail.mustBeTold || mail.dismissed || !mail.appointmentId) continue;
    const visit = appointments.recordOf(await appointments.get(write, mail.appointmentId));
    const last = await foldWaitingMails(write, mail, visit);
    if (last?.id === mail.id) cancellations.push(last);
  }
  if (cancellations.length === 0) return;
  const mailIds = cancellations.map(({ id }) => id);
  await clientMails.updateAll(write, mailIds, { clientId: null, message: null });
  const deleted = {
    to: client.email,
    message: cancellations.find(({ message }) => message)?.message ?? null,
  };
  await enqueue(
    write,
    clientMail,
    { practitionerId: write.practitionerId, mailIds, deleted },
    laneOf(client.id),
  );
}
