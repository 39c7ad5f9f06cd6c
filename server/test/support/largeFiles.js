import { DAY_MS, isoOf, MINUTE_MS } from '@wellness/core';

const FIRST_NAMES = ['Zoë', 'Mara', 'Theo', 'Ravi', 'Chloé', 'Omar', 'Inês', 'Hugo', 'Nina', 'Jörg'];
const SERVICES = ['Deep tissue', 'Sports massage', 'Hot stones', 'Back and shoulders'];
const YEARS = 10;
const DAYS_AHEAD = 60;
export const VISIT_MIN = 20;

const lastNameOf = (number) =>
  `L${[...number.toString(20)].map((digit) => 'aeioubdfgklmnprstvwz'[parseInt(digit, 20)]).join('')}`;

/** A practice's clients, and ten years of their visits up to two months from `now`, in UTC. None clashes. */
export function practiceToMove({ clients: clientCount, appointments: visitCount }, now) {
  const clients = Array.from({ length: clientCount }, (_, index) => ({
    fullName: `${FIRST_NAMES[index % 10]} ${lastNameOf(Math.floor(index / 10))}`,
    phone: `+1 202 ${2_000_000 + index}`,
    email: `client${index}@example.com`,
    birthDate: isoOf(-3000 * DAY_MS + (index % 15_000) * DAY_MS).slice(0, 10),
  }));
  const stepMin = Math.floor((YEARS * 365 * 24 * 60) / visitCount);
  const last = (Math.floor(now / DAY_MS) + DAYS_AHEAD) * DAY_MS;
  const visits = Array.from({ length: visitCount }, (_, index) => ({
    clientIndex: (index * 7919) % clientCount,
    service: SERVICES[index % SERVICES.length],
    startsAt: isoOf(last - index * stepMin * MINUTE_MS),
  }));
  return { clients, visits, services: SERVICES };
}

export function filesOf({ clients, visits }) {
  const csv = (headings, rows) =>
    Buffer.from([headings, ...rows.map((cells) => cells.join(','))].join('\r\n'));
  return {
    clients: csv('Name,Phone,Email,Date of birth', clients.map(Object.values)),
    appointments: csv(
      'Date,Time,Duration,Client,Phone,Email,Service,Price,Status',
      visits.map(({ clientIndex, service, startsAt }) => {
        const { fullName, phone, email } = clients[clientIndex];
        const [date, time] = startsAt.slice(0, 16).split('T');
        return [date, time, VISIT_MIN, fullName, phone, email, service, '65.00', 'Booked'];
      }),
    ),
  };
}
