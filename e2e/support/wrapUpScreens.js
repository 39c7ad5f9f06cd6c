import { LONG_NAME } from './everyScreen';

const june = (day, time) => new Date(`2030-06-${day}T${time}+01:00`).toISOString();

/** Adds visits, packs and a class with money, and lists their screens as `furnishEveryScreen` does. */
export async function furnishWrapUpScreens({ api, book }) {
  const add = async (fullName, fields) => (await api.createClient({ fullName, ...fields })).id;
  const payer = await add(`${LONG_NAME} IV`, {
    email: 'maximiliana.featherstonehaugh.the.fourth@example.com',
    alert: 'Second trimester: no lying on the front, and no deep twists.',
  });
  const holder = await add('Ben Ode');
  const sell = (clientId, name, fields) =>
    api.createPack({ clientId, name, visits: 3, priceMinor: 30000, opening: true, ...fields });
  await sell(payer, 'Spring offer', { expiresOn: '2030-05-31' });
  const pack = await sell(holder, 'Ten deep tissue massages with hot stones', { expiresOn: '2030-12-31' });
  await sell(holder, 'Gift from Ana');

  const earlier = await book(june('03', '13:00'), { clientId: payer });
  await api.setAppointmentStatus({
    id: earlier.id,
    version: earlier.version,
    status: 'completed',
    chargeMinor: 6000,
  });
  const pay = (fields) => api.createPayment({ appointmentId: earlier.id, method: 'cash', ...fields });
  await api.voidPayment(await pay({ amountMinor: 6000 }));
  await pay({ amountMinor: 1500, tipMinor: 500, paidOn: '2030-06-03' });
  const unmarked = await book(june('06', '13:00'), { clientId: payer });
  const byPack = await book(june('06', '15:00'), { clientId: holder });
  await book(june(20, '13:00'));
  const coming = await book(june(21, '13:00'), { clientId: holder });
  await api.setCharge({ id: coming.id, version: coming.version, packId: pack.id });

  const { id: serviceId } = await api.createService({
    name: 'Flow',
    durationMin: 60,
    priceMinor: 1400,
    capacity: 12,
  });
  const startsAt = june('04', '11:00');
  const register = await api.createClass({ serviceId, startsAt });
  for (const clientId of [payer, holder, await add('Ana Reis')])
    await book(startsAt, { serviceId, clientId });

  const at = ({ id }) => `/appointments/${id}`;
  const complete = ['Mark completed'];
  return [
    ['wrap-up', at(unmarked), complete, ['Nothing', 'radio']],
    ['wrap-up with cash', at(unmarked), complete, ['Cash', 'radio'], [/^1 week/, 'radio']],
    ['wrap-up with a time taken', at(unmarked), complete, [/^2 weeks/, 'radio']],
    ['wrap-up in full', at(unmarked), complete, ['Add a tip'], ['Add a second method'], ['Complete visit']],
    ['wrap-up with packs', at(byPack), complete],
    ['no-show fee', at(unmarked), ['Mark no-show'], ['A fee', 'radio']],
    ['visit with a debt before it', at(unmarked)],
    ['visit with payments', at(earlier)],
    ['payment for a visit', at(earlier), ['Record payment']],
    ['refund of a visit', at(earlier), ['Refund']],
    ['charge', at(earlier), ['Change charge']],
    ['visit from a pack', at(coming)],
    ['cancelling a visit from a pack', at(coming), ['Cancel appointment']],
    ['register with payments', `/classes/${register.id}`, ['Take payments'], ['Cash: Ana Reis']],
  ];
}
