import { monday } from '../../server/test/support/testServer';

/** Adds a regular and a weekly class to a practice, and lists their editors as [name, path, ...buttons to press]. */
export async function furnishRepeatScreens({ api, client, service }) {
  const yoga = await api.createService({
    name: 'Evening yoga',
    durationMin: 60,
    priceMinor: 1200,
    capacity: 12,
  });
  const weekly = { repeat: { unit: 'week', every: 1, count: 3 }, overrideAvailability: true };
  const first = await api.createClass({ serviceId: yoga.id, startsAt: monday('20:00'), ...weekly });
  const series = await api.createSeries({
    clientId: client.id,
    serviceId: service.id,
    startsAt: monday('22:00'),
    ...weekly,
  });
  return [
    ['new class', '/classes/new'],
    ['edit class', `/classes/${first.id}/edit`],
    ['new seat', `/appointments/new?serviceId=${yoga.id}`, ['Change price']],
    ['extend series', `/series/${series.id}/extend`],
    ['move one date', `/series/${series.id}/extend`, [/^Move Mon/]],
  ];
}
