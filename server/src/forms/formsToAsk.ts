import { confirmedStartOf, isFormDue } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import type { ClientRow } from '../clients/clients';
import type { ServiceRow } from '../practice/services';
import type { AppointmentRow } from '../schedule/appointments';
import { issueFormLink } from './formLinks';
import { lastAnsweredAt } from './formResponses';
import { forms } from './forms';

export interface AskedForm {
  name: string;
  formToken: string;
}

/** A link to each form that is still open for the confirmed visits in a mail. The visits come earliest first. */
export async function formsToAsk(
  write: Write,
  client: ClientRow,
  visits: { booking: { appointment: AppointmentRow; service: ServiceRow } }[],
): Promise<AskedForm[]> {
  const asked = new Map<string, AskedForm>();
  const answeredAt = new Map<string, number | undefined>();
  for (const { appointment, service } of visits.map(({ booking }) => booking)) {
    const { formId, formYearly } = service;
    const startsAt = confirmedStartOf(appointment);
    if (!formId || asked.has(formId) || startsAt === null || appointment.clientId !== client.id) continue;
    if (!answeredAt.has(formId))
      answeredAt.set(formId, await lastAnsweredAt(write.db, { clientId: client.id, formId }));
    if (!isFormDue(answeredAt.get(formId), { yearly: !!formYearly, startsAt }, write.now)) continue;
    const form = await forms.get(write, formId);
    const { formToken } = await issueFormLink(write, { client, form, channel: 'mail', neededAt: startsAt });
    asked.set(formId, { name: form.name, formToken });
  }
  return [...asked.values()];
}
