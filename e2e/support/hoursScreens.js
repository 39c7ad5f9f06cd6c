const june = (day, time) => new Date(`2030-06-${day}T${time}+01:00`).toISOString();

/** Adds what the screens about own hours and regulars need, and lists them as `furnishEveryScreen` does. */
export async function furnishHoursScreens({ api, service }) {
  const regular = await api.createClient({ fullName: 'Bartholomew Okonkwo-Lindqvist' });
  const series = await api.createSeries({
    clientId: regular.id,
    serviceId: service.id,
    startsAt: june(22, '18:00'),
    repeat: { unit: 'week', every: 1, count: 52 },
    overrideAvailability: true,
  });
  const { items } = await api.listAppointments({ clientId: series.clientId });
  const ranges = [{ startLocal: '10:00', endLocal: '13:00' }];
  await api.setDateHours({ date: '2030-06-22', ranges });
  const terms = { durationMin: 60, priceMinor: 1400 };
  const group = await api.createService({ ...terms, name: 'Restorative yoga', capacity: 12 });
  const narrowed = await api.createService({
    ...terms,
    name: 'Home visit',
    hours: [{ weekday: 2, ...ranges[0] }],
  });
  const visit = `/appointments/${items[2].id}`;
  return [
    ['services with a class', '/services'],
    ['class service', `/services/${group.id}`],
    ['service with own hours', `/services/${narrowed.id}`],
    ['dates with own hours', '/settings/hours/dates'],
    ['hours of one date', '/settings/hours/dates?date=2030-06-22'],
    ['visit of a series', visit],
    ['cancel following', visit, ['Cancel appointment'], [/This and following/, 'radio']],
    ['book again', `/appointments/${items[49].id}`, ['Book again']],
    ['regular client', `/clients/${regular.id}`],
  ];
}
