import { englishLocaleFor, type Parsed } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import type { OnlineBookingRow } from '../bookingLinks/onlineBookings';
import { addClient, type ClientRow } from '../clients/clients';
import { findLikelyDuplicate } from '../clients/duplicates';
import { findClient } from '../clients/findClient';
import type { AppointmentRow } from '../schedule/appointments';

/** What a visitor sends to book. */
export type TypedRequest = Parsed<'createBooking', 'body'>;

export const localeIn = ({ locale }: TypedRequest): string | null =>
  locale ? englishLocaleFor(locale) : null;

export async function clientFor(
  write: Write,
  { fullName, email, phone = null }: TypedRequest,
): Promise<ClientRow> {
  const known = await findClient(write, fullName, email);
  if (known) return known;
  const typed = { fullName, email, phone };
  return addClient(write, { ...typed, duplicateOfId: (await findLikelyDuplicate(write, typed))?.id });
}

/** What is kept of who booked. `client` is from `clientFor`, in the same write. */
export function bookerIn(
  { stamp }: Write,
  request: TypedRequest,
  client: ClientRow,
  { status }: AppointmentRow,
): Pick<OnlineBookingRow, 'fullName' | 'email' | 'timeZone' | 'locale' | 'setsClientClock'> {
  const { fullName, email, timeZone = null } = request;
  const isNewClient = client.stamp === stamp;
  const setsClientClock = isNewClient || status === 'requested' ? 1 : 0;
  return { fullName, email, timeZone, locale: localeIn(request), setsClientClock };
}
