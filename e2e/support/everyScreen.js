import { newEmail, PASSWORD } from '../../server/test/support/apiClient';
import { monday } from '../../server/test/support/testServer';

export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz';

/** Fills a practice with long names, and lists each screen as [name, path, ...buttons to press]. */
export async function furnishEveryScreen({ api, book, bookOnline, client, service }) {
  await api.updateClient({
    id: client.id,
    fullName: LONG_NAME,
    email: 'maximiliana.featherstonehaugh@example.com',
    preferences: 'Firm pressure. No music.',
  });
  const place = await api.createPlace({
    name: 'The garden studio behind the old post office',
    address: '14 Alder Lane\nBristol',
    directions: 'Through the green gate.',
  });
  await api.updateService({
    id: service.id,
    placeId: place.id,
    name: 'Deep tissue massage with hot stones and aromatherapy',
    category: 'Massage',
    bookableOnline: true,
    instructions: 'Come ten minutes early.',
  });
  const note = await api.createNote({
    clientId: client.id,
    body: 'Right shoulder turns further than last time.',
  });
  const away = await api.createTimeOff({
    startsAt: '2030-06-12T12:00:00Z',
    endsAt: '2030-06-13T12:00:00Z',
    reason: 'Course',
  });
  const started = await book(monday('06:00'), { overrideAvailability: true });
  const coming = await book(monday('09:00'));
  const request = await bookOnline(monday('11:00'), { clientNote: 'Stiff neck' });
  return [
    ['dashboard', '/'],
    ['day', '/schedule'],
    ['week', '/schedule', ['Week', 'radio']],
    ['month', '/schedule', ['Month', 'radio']],
    ['started visit', `/appointments/${started.id}`],
    ['dialog', `/notes/${note.id}`, ['Delete note']],
    ['request', `/appointments/${request.id}`],
    ['cancel sheet', `/appointments/${coming.id}`, ['Cancel appointment']],
    ['new appointment', '/appointments/new', ['Save']],
    ['edit appointment', `/appointments/${coming.id}/edit`, ['Other time']],
    ['clients', '/clients'],
    ['client', `/clients/${client.id}`],
    ['edit client', `/clients/${client.id}/edit`],
    ['edit note', `/notes/${note.id}`],
    ['services', '/services'],
    ['new service', '/services/new', ['Save']],
    ['edit service', `/services/${service.id}`],
    ['settings', '/settings'],
    ...[
      'profile',
      'time-off',
      'time-off/new',
      'places/new',
      'notifications',
      'online-booking',
      'email',
      'email/change',
      'password',
      'delete-account',
    ].map((name) => [name, `/settings/${name}`]),
    ['places', '/settings/places'],
    ['edit place', `/settings/places/${place.id}`],
    ['QR code', '/settings/online-booking', ['QR code']],
    ...['online-booking/link', 'online-booking/rules', 'client-emails'].map((name) => [
      name,
      `/settings/${name}`,
    ]),
    ['hours', '/settings/hours', ['Add hours on Monday']],
    ['time zones', '/settings/profile', [/^Time zone:/]],
    ['edit time off', `/settings/time-off/${away.id}`],
    ['not found', '/clients/nobody'],
    ['reset password', '/reset-password?token=x'],
  ];
}

/** For a visitor who is signed out, and ends up signed in. */
export async function furnishFirstScreens({ anonymous }) {
  const email = newEmail();
  await anonymous.register({ email, password: PASSWORD });
  const toSecondStep = async (user) => {
    await user.type('Your name', LONG_NAME);
    await user.choose('Massage');
    await user.tap('Continue');
    await user.sees('Step 2 of 2');
  };
  return [
    ['sign in', '/sign-in', ['Sign in']],
    ['create account', '/create-account', ['Create account']],
    ['forgot password', '/forgot-password'],
    ['first step', '/sign-in', (user) => user.signIn(email), ['Continue']],
    ['second step', '/welcome', toSecondStep],
  ];
}

export async function showScreen(user, [, path, ...presses]) {
  await user.page.goto(path);
  await user.page.getByRole('heading').first().waitFor();
  for (const press of presses) await (Array.isArray(press) ? user.tap(...press) : press(user));
}
