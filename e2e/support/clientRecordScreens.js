import { monday } from '../../server/test/support/testServer';
import { LONG_NAME } from './everyScreen';

/** Adds a client with every detail and their likely duplicate, and lists the screens as `furnishEveryScreen` does. */
export async function furnishClientRecordScreens({ api, book, bookOnline, client, service }) {
  const { id } = await api.updateClient({
    id: client.id,
    fullName: LONG_NAME,
    email: 'maximiliana.featherstonehaugh@example.com',
    birthDate: '1984-11-02',
    preferences: 'Firm pressure. No music.',
    alert: 'Severe nut allergy: no almond oil. Carries an adrenaline pen in her bag.',
    address: '14 Alder Lane\nBristol BS6 5TF',
    emergencyContact: 'Sam (partner), 07700 900456',
  });
  await api.updateService({ id: service.id, bookableOnline: true });
  const past = await book('2030-06-03T09:00:00Z');
  await api.setAppointmentStatus({ id: past.id, version: 1, status: 'completed', chargeMinor: 6500 });
  await api.createPayment({ appointmentId: past.id, amountMinor: 1500, method: 'cash' });
  await api.createNote({ clientId: id, appointmentId: past.id, body: 'Right shoulder turns further.' });
  await book(monday('09:00'));
  const typed = { fullName: 'Max de la Cruz', email: 'max@example.com', phone: client.phone };
  const { clientId: twinId } = await api.getAppointment(await bookOnline(monday('11:00'), typed));
  const archived = await api.createClient({ fullName: 'Wendy Archer', archived: true });
  return [
    ['next visit and duplicate', '/'],
    ['clients with alerts', '/clients'],
    ['archived clients', '/clients', ['Archived', 'radio']],
    ['whole client', `/clients/${id}`],
    ['client actions', `/clients/${id}`, ['Print, merge or archive']],
    ['archived client', `/clients/${archived.id}`],
    ['new client', '/clients/new'],
    ['new client in full', '/clients/new', ['Alert, address, emergency contact']],
    ['delete client', `/clients/${id}/edit`, ['Delete client']],
    ['choose whom to merge', `/clients/${id}/merge`],
    ['merge preview', `/clients/${twinId}/merge?intoId=${id}`],
    ['merged already', `/clients/${id}/merge?intoId=${id}`],
  ];
}
