import { LONG_NAME } from './everyScreen';

const june = (day, time) => new Date(`2030-06-${day}T${time}+01:00`).toISOString();

/**
 * Adds what the screens about messages, moves and sick days need, and lists them as `furnishEveryScreen` does. It
 * can follow that one in the same practice.
 */
export async function furnishVisitScreens({ api, anonymous, book, bookOnline, service, db, practitioner }) {
  await api.updatePractitioner({ cancelCutoffHours: 48 });
  await api.updateService({ id: service.id, bookableOnline: true });
  const place = await api.createPlace({
    name: 'The garden room behind the old post office',
    address: '14 Featherstonehaugh Crescent\nLondon N1 2AB',
    directions: 'Ring the upper bell.',
    videoUrl: 'https://calls.example.com/a-very-long-room-name-without-any-spaces-in-it-1234567890',
  });
  const mailed = await api.createClient({
    fullName: `${LONG_NAME} II`,
    email: 'maximiliana.featherstonehaugh.the.second@example.com',
    phone: '07700 900111',
  });
  await book(june('07', '10:00'));
  await book(june(11, '09:00'));
  const visit = await book(june(11, '11:00'), { clientId: mailed.id, placeId: place.id });
  const move = await bookOnline(june(14, '10:00'), {
    fullName: mailed.fullName,
    email: mailed.email,
    phone: '07700 900222',
  });
  await api.setAppointmentStatus({ id: move.id, version: move.version, status: 'confirmed' });
  await anonymous.moveBooking({ manageToken: move.manageToken, startsAt: june(14, '14:00') });
  await book(june(17, '10:00'));
  const away = await api.createTimeOff({ startsAt: june(11, '00:00'), endsAt: june(11, '10:00') });

  // No request makes a practice older than client mail, or a mail fail on a server without SMTP.
  await db
    .updateTable('practitioners')
    .set({ askAboutMessages: 1 })
    .where('id', '=', practitioner.id)
    .execute();
  const { stamp } = await api.updatePractitioner({ about: 'Massage in Islington.' });
  await db
    .updateTable('clientMails')
    .set({ status: 'failed', reason: 'address_refused', stamp })
    .where('appointmentId', '=', visit.id)
    .execute();
  await api.updatePractitioner({ about: null });
  return [
    ['needs you', '/', [/^Show more/]],
    ['visit with place and mail', `/appointments/${visit.id}`],
    ['late cancellation', `/appointments/${visit.id}`, ['Cancel appointment'], ['The client', 'radio']],
    ['editor with place', `/appointments/${visit.id}/edit`, ['14:00', 'radio']],
    ['waiting move', `/appointments/${move.id}`],
    ['reserved time', '/schedule?date=2030-06-14'],
    ['reserved time in the week', '/schedule?view=week'],
    ['time off with visits', `/settings/time-off/${away.id}`],
    ['cancel in time off', `/settings/time-off/${away.id}/cancel`],
    ['cancel a day', '/schedule/2030-06-11/cancel'],
    ['day cancelled', '/schedule/2030-06-17/cancel', ['Yes, cancel 1 appointment']],
  ];
}
