export async function furnish({ api, mark, client, service }) {
  const visitOn = (date) =>
    api.createAppointment({ clientId: client.id, serviceId: service.id, startsAt: `${date}T09:00:00Z` });
  const [paid, unpaid] = [await visitOn('2030-04-01'), await visitOn('2030-04-02')];
  const packFields = { name: `${mark} pack`, visits: 5, priceMinor: 30_000 };
  const sell = () => api.createPack({ clientId: client.id, ...packFields });
  const [pack, idlePack] = [await sell(), await sell()];
  const payment = await api.createPayment({ appointmentId: paid.id, amountMinor: 1500, method: 'cash' });
  const terms = { ...packFields, name: 'Five', serviceIds: [service.id], expiresOn: '2031-01-31' };
  return {
    examples: {
      setCharge: { id: unpaid.id, version: 1, packId: pack.id },
      createPayment: {
        appointmentId: unpaid.id,
        amountMinor: 6000,
        tipMinor: 500,
        method: 'card',
        paidOn: '2030-06-09',
      },
      listPayments: {
        from: '2030-01-01',
        to: '2030-12-31',
        clientId: client.id,
        appointmentId: paid.id,
        cursor: '',
      },
      getPayment: { id: payment.id },
      voidPayment: { id: payment.id },
      createPack: { clientId: client.id, ...terms, opening: false, taxed: true },
      listPacks: { clientId: client.id, cursor: '' },
      updatePack: { id: pack.id, version: 1, ...terms, priceMinor: 25_000 },
      deletePack: { id: idlePack.id },
      getBalance: { id: client.id },
      listUnsettledVisits: { id: client.id, cursor: '' },
      getPaymentSettings: {},
      updatePaymentSettings: {
        businessName: 'Calm Hands',
        address: '1 Lane',
        registration: 'CNHC 1',
        taxName: 'VAT',
        taxRate: 20,
        taxNumber: 'GB 1',
        instructions: 'By transfer',
        taxYearStart: '04-06',
      },
    },
    takenIds: { createPayment: payment.id, createPack: pack.id },
  };
}

export async function addToFormerClient({ api, mark, clientId, appointmentId }) {
  await api.createPack({ clientId, name: `${mark} pack`, visits: 5, priceMinor: 100 });
  await api.createPayment({ appointmentId, amountMinor: 2000, method: 'cash' });
}
