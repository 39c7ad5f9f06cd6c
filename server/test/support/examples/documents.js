export async function furnish({ api, mark, service }) {
  const { id: clientId } = await api.createClient({ fullName: `${mark} payer`, email: 'payer@example.com' });
  const visit = await api.createAppointment({
    clientId,
    serviceId: service.id,
    startsAt: '2030-04-08T09:00:00Z',
  });
  const pay = () => api.createPayment({ appointmentId: visit.id, amountMinor: 1500, method: 'cash' });
  const [payment, mailed] = [await pay(), await pay()];
  const mail = await api.mailReceipt({ paymentId: mailed.id });
  const questions = [{ id: 'reason', kind: 'text', label: 'Why?' }];
  const form = await api.createForm({ name: 'Mailed', questions });
  const period = { from: '2030-01-01', to: '2030-12-31' };
  return {
    examples: {
      getReceipt: { id: payment.id },
      mailReceipt: { paymentId: payment.id, despiteOptOut: false },
      getStatement: { id: clientId, ...period },
      mailStatement: { clientId, ...period, despiteOptOut: false },
      mailForm: { formId: form.id, clientId, despiteOptOut: false },
    },
    takenIds: { mailForm: mail.id, mailReceipt: mail.id, mailStatement: mail.id },
  };
}

export async function addToFormerClient({ api, clientId }) {
  const [payment] = (await api.listPayments({ clientId })).items;
  await api.mailReceipt({ paymentId: payment.id });
  await api.mailStatement({ clientId });
}
