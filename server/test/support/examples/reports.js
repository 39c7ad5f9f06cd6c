export async function furnish({ api, mark }) {
  const client = await api.createClient({ fullName: `${mark} payer` });
  const pack = await api.createPack({
    clientId: client.id,
    name: `${mark} five`,
    visits: 5,
    priceMinor: 30000,
  });
  await api.createPayment({ packId: pack.id, amountMinor: 30000, method: 'card' });

  const june = { from: '2030-06-01', to: '2030-06-30' };
  const file = { ...june, separator: 'comma' };
  const payments = { part: 'received', currency: 'GBP', method: 'card', pack: pack.name };
  return {
    examples: {
      getIncome: june,
      listReportPayments: { ...june, ...payments },
      listReportVisits: { ...june, status: 'booked' },
      exportClients: file,
      exportAppointments: { ...file, status: 'booked' },
      exportNotes: file,
      exportBalances: { separator: 'semicolon' },
      exportPayments: { ...file, ...payments },
    },
  };
}
