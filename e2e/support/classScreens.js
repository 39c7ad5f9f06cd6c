import { LONG_NAME } from './everyScreen';

const june = (day, time) => new Date(`2030-06-${day}T${time}+01:00`).toISOString();

/** Adds a weekly class, and lists its screens as `furnishEveryScreen` does. It can follow that one. */
export async function furnishClassScreens({ api, client }) {
  const { id: serviceId } = await api.createService({
    name: 'Slow flow and breathwork',
    durationMin: 60,
    priceMinor: 1400,
    capacity: 12,
  });
  const other = await api.createClient({ fullName: `${LONG_NAME} III`, email: 'third@example.com' });
  const schedule = async (startsAt, fields) => {
    const made = await api.createClass({ serviceId, startsAt, overrideAvailability: true, ...fields });
    for (const { id } of [client, other]) await api.createAppointment({ clientId: id, serviceId, startsAt });
    return `/classes/${made.id}`;
  };
  const past = await schedule(june('05', '18:00'));
  const coming = await schedule(june(12, '18:00'), { repeat: { unit: 'week', every: 1, count: 4 } });
  return [
    ['class', coming],
    ['register to mark', past, [`No-show: ${client.fullName}`, 'checkbox']],
    ['add to a class', coming, ['Add client']],
    ['walk-in', coming, ['Walk-in']],
    ['remove from a class', coming, [`Remove ${other.fullName}`]],
    ['cancel a class', coming, ['Cancel class'], ['This and following', 'radio']],
    ['day with a class', '/schedule?date=2030-06-12'],
    ['week with a class', '/schedule?view=week&date=2030-06-12'],
    ['cancel a day with a class', '/schedule/2030-06-12/cancel'],
  ];
}
