import { DAY_MS, HOUR_MS } from '@wellness/core';
import { clients, type ClientRow } from '../../server/src/clients/clients';
import type { Sample } from './sample';

const ALERTS = [
  'Allergic to almond oil',
  'Pregnant: side-lying only',
  'On warfarin: light pressure',
  'Latex allergy',
];
const STREETS = ['Alder Lane', 'Cotham Hill', 'Orchard Row', 'Mill Street'];
const RELATIVES = ['Sam (partner)', 'Alex (sister)', 'Robin (son)'];

/** The first client who asks for a visit online has booked under a shortened name, and so is on file twice. */
function addLikelyDuplicate(sample: Sample): void {
  const known = new Map<string | null, ClientRow>(sample.clients.map((client) => [client.id, client]));
  const request = sample.appointments.find(
    ({ status, clientId }) => status === 'requested' && known.get(clientId)?.email,
  );
  const older = request && known.get(request.clientId);
  if (!request || !older) return;
  const { id, ...twin } = sample.owned();
  const typed = { fullName: older.fullName.replace(/(?<=^.)\S+/, '.'), email: older.email };
  const marks = { duplicateOfId: older.id, platformClientId: sample.random.id() };
  sample.clients.push({
    id,
    ...twin,
    ...clients.wholeRow({ ...typed, ...marks, createdAt: sample.now - HOUR_MS }),
  });
  request.clientId = id;
  for (const row of [...sample.activity, ...sample.clientMails])
    if (row.appointmentId === request.id) row.clientId = id;
}

export function addClientDetails(sample: Sample, showcase: boolean): void {
  const { random } = sample;
  for (const [index, client] of sample.clients.entries()) {
    if (index % 7 === 1) client.alert = random.pick(ALERTS);
    if (random.chance(40)) client.address = `${1 + random.below(90)} ${random.pick(STREETS)}\nBristol`;
    if (random.chance(30))
      client.emergencyContact = `${random.pick(RELATIVES)}, 07700 900${900 + random.below(100)}`;
  }
  for (const visit of sample.appointments)
    if (visit.status === 'cancelled' && visit.startsAt < sample.now && random.chance(30))
      visit.lateCancellation = 1;
  if (!showcase) return;
  addLikelyDuplicate(sample);
  const movedAway = { fullName: 'Wendy Archer', phone: '07700 900888', archived: true };
  sample.clients.push({
    ...sample.owned(),
    ...clients.wholeRow({ ...movedAway, createdAt: sample.now - 400 * DAY_MS }),
  });
}
