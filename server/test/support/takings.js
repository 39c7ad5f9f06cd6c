import Papa from 'papaparse';

/** Ways to fill a practice with visits and payments, at any past time. */
export function takingsOf({ api, book }) {
  const visit = async (startsAt, status = 'completed', fields) => {
    const booked = await book(startsAt, { overrideAvailability: true, notifyClient: false, ...fields });
    return status === 'confirmed'
      ? booked
      : api.setAppointmentStatus({ id: booked.id, version: booked.version, status });
  };
  const pay = ({ id }, paidOn, amountMinor, fields) =>
    api.createPayment({ appointmentId: id, paidOn, amountMinor, method: 'cash', ...fields });
  return { visit, pay };
}

/** A file's rows by their headings, as an independent parser reads them. */
export function rowsOfCsv(text, delimiter = ',') {
  const { data, errors } = Papa.parse(text, {
    header: true,
    delimiter,
    newline: '\r\n',
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(errors[0].message);
  return data;
}

/**
 * May 2030 in pounds, with VAT: 400.00 received, 5.00 of tips and 20.00 refunded, a void, a no-show, a debt of
 * 65.00 and a credit of 10.00.
 */
export async function fillMay(practice, otherName = 'Theo Lind') {
  const { api, client } = practice;
  const { visit, pay } = takingsOf(practice);
  await api.updatePaymentSettings({ taxName: 'VAT', taxRate: 25, taxYearStart: '04-06' });
  const other = await api.createClient({ fullName: otherName });
  const stones = await api.createService({ name: 'Hot stones', durationMin: 90, priceMinor: 4500 });

  await pay(await visit('2030-05-06T09:00:00Z'), '2030-05-06', 6500, { tipMinor: 500 });
  const unhappy = await visit('2030-05-07T09:00:00Z');
  await pay(unhappy, '2030-05-07', 0, { tipMinor: 100 }).then(({ id }) => api.voidPayment({ id }));
  await pay(unhappy, '2030-05-07', 6500, { method: 'card' });
  await pay(unhappy, '2030-05-09', -2000, { method: 'card' });
  await pay(
    await visit('2030-05-08T09:00:00Z', 'completed', { clientId: other.id, serviceId: stones.id }),
    '2030-05-08',
    5500,
  );
  const pack = await api.createPack({
    clientId: client.id,
    name: 'Five visits',
    visits: 5,
    priceMinor: 23_500,
  });
  await api.createPayment({ packId: pack.id, amountMinor: 23_500, method: 'transfer', paidOn: '2030-05-31' });

  const owed = await visit('2030-05-20T09:00:00Z');
  await api.setCharge({ id: owed.id, version: owed.version, chargeMinor: 6500 });
  await api.voidPayment({ id: (await pay(owed, '2030-05-20', 6500)).id });
  await visit('2030-05-21T09:00:00Z', 'no_show');
  await visit('2030-05-22T09:00:00Z', 'cancelled');
  return { other, owed };
}
