import { fillMay, takingsOf } from '../../server/test/support/takings';
import { LONG_NAME } from './everyScreen';

const MAY = 'from=2030-05-01&to=2030-05-31';

export async function furnishIncomeScreens(practice) {
  const { api, service } = practice;
  const { visit, pay } = takingsOf(practice);
  await api.updateService({ id: service.id, name: 'Deep tissue massage with hot stones and aromatherapy' });
  await fillMay(practice, LONG_NAME);
  await api.updatePractitioner({ currency: 'IDR' });
  await pay(await visit('2030-05-28T09:00:00Z'), '2030-05-28', 12_500_000_000, { tipMinor: 5_000_000 });
  return [
    ['dashboard with money', '/'],
    ['money without income', '/money?period=week'],
    ['money of a month', '/money?date=2030-05-31', [/^GBP/, 'radio']],
    ['money of a tax year', '/money?period=year', [/^Received/], ['Back']],
    ['money listed by day', '/money?date=2030-05-31', [/^GBP/, 'radio'], ['List every day']],
    ['money of a wrong range', '/money?period=range&from=2030-05-31&to=2030-05-01'],
    ['all receipts', `/money/payments?${MAY}`],
    ['tips', `/money/payments?${MAY}&part=tips`],
    ['time booked', `/money/visits?${MAY}&status=booked`],
    ['who owes what', '/money/balances'],
    ['export', '/settings/export', ['Between dates', 'radio']],
  ];
}
