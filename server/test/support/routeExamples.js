import { newEmail, newPractice, ONLINE, PASSWORD } from './apiClient';
import * as calendars from './examples/calendars';
import * as clients from './examples/clients';
import * as documents from './examples/documents';
import * as imports from './examples/imports';
import * as intake from './examples/intake';
import * as money from './examples/money';
import * as notes from './examples/notes';
import * as reports from './examples/reports';
import { monday } from './testServer';

const FEATURES = [money, documents, reports, notes, clients, intake, imports, calendars];

// These get as far as the secret from a mail, or the mail server, that the example lacks.
export const NEED_MAIL = {
  checkResetLink: 'invalid',
  resetPassword: 'invalid',
  confirmEmail: 'invalid',
  requestEmailCode: 'invalid_transition',
};

/** A client who can be deleted, with `mark` in each of their texts and a row in each table that can hold one. */
export async function addFormerClient({ api, anonymous, bookOnline }, mark) {
  const typed = {
    fullName: `${mark} name`,
    email: `${mark}@example.com`,
    phone: '07700 900777',
    clientNote: `${mark} asks`,
  };
  const { id, manageToken } = await bookOnline(monday('12:00'), typed);
  const { clientId, version } = await api.updateAppointment({
    id,
    version: 1,
    practitionerNote: `${mark} remark`,
  });
  await api.setAppointmentStatus({ id, version, status: 'cancelled', cancelReason: `${mark} reason` });
  await api.updateClient({
    id: clientId,
    preferences: `${mark} likes`,
    birthDate: '1961-07-23',
    phone: typed.phone,
  });
  const { serviceId } = await api.getAppointment({ id });
  const past = { startsAt: '2030-05-06T09:00:00Z', repeat: { unit: 'week', every: 1, count: 1 } };
  await api.createSeries({ clientId, serviceId, ...past, overrideAvailability: true });
  await api.createNote({ clientId, appointmentId: id, body: `${mark} finding` });
  for (const { addToFormerClient } of FEATURES)
    await addToFormerClient?.({ api, anonymous, mark, clientId, appointmentId: id, serviceId });
  const traces = new RegExp(
    [mark, clientId, '7700 ?900777', '900777(?![\\w-])', '1961-07-23'].join('|'),
    'i',
  );
  return { clientId, appointmentId: id, manageToken, traces };
}

/** A practice with one of everything, whose text all holds `mark`, and a valid request for every route. */
export async function furnishPractice(anonymous, mark) {
  const { api, email, practitioner, service, slug, bookOnline } = await newPractice(anonymous, ONLINE);
  const client = await api.createClient({ fullName: `${mark} client` });
  const former = await addFormerClient({ api, anonymous, bookOnline }, 'Former');
  const idleService = await api.createService({ name: `${mark} service`, durationMin: 30, priceMinor: 0 });
  const booking = {
    clientId: client.id,
    serviceId: service.id,
    practitionerNote: mark,
    overrideAvailability: false,
  };
  const appointment = await api.createAppointment({ ...booking, startsAt: monday('09:00') });
  const note = await api.createNote({ clientId: client.id, body: mark });
  const away = { startsAt: '2030-07-01T00:00:00Z', endsAt: '2030-07-02T00:00:00Z', reason: mark };
  const timeOff = await api.createTimeOff(away);
  const { manageToken } = await bookOnline(monday('11:00'), { fullName: `${mark} visitor` });
  await api.saveDeviceToken({ token: `${mark}-phone`, platform: 'ios' });
  const alert = (await api.listActivity()).items.find(({ read }) => !read);

  const idlePlace = await api.createPlace({ name: `${mark} place` });
  const place = await api.createPlace({ name: `${mark} studio`, address: `${mark} Street` });
  const moving = await bookOnline('2030-06-12T09:00:00Z', { fullName: `${mark} mover` });
  await api.setAppointmentStatus({ id: moving.id, version: 1, status: 'confirmed' });
  await anonymous.moveBooking({ manageToken: moving.manageToken, startsAt: '2030-06-12T12:00:00Z' });
  const mail = await api.mailAppointment({ id: moving.id });
  const placeFields = {
    name: 'Home',
    address: '1 Lane',
    directions: 'Ring',
    videoUrl: 'https://meet.example.com/a',
    private: true,
  };

  const yoga = await api.createService({ name: `${mark} yoga`, durationMin: 60, priceMinor: 0, capacity: 3 });
  const classAt = (startsAt) => api.createClass({ serviceId: yoga.id, startsAt });
  const [heldClass, nextClass] = [
    await classAt('2030-06-07T09:00:00Z'),
    await classAt('2030-06-14T09:00:00Z'),
  ];
  const seatIn = ({ startsAt }) =>
    api.createAppointment({ clientId: client.id, serviceId: yoga.id, startsAt });
  const [heldSeat] = [await seatIn(heldClass), await seatIn(nextClass)];
  const repeat = { unit: 'week', every: 1, count: 3 };
  const series = await api.createSeries({ ...booking, startsAt: '2030-06-13T09:00:00Z', repeat });
  const ranges = [{ startLocal: '10:00', endLocal: '12:00' }];
  await api.setDateHours({ date: '2030-06-15', ranges });

  const day = { date: '2030-06-10', days: 2 };
  const serviceFields = {
    name: 'Yoga',
    durationMin: 60,
    priceMinor: 100,
    bufferMin: 5,
    category: 'Class',
    instructions: 'Bring a mat',
    placeId: place.id,
    capacity: null,
    hours: [{ weekday: 1, startLocal: '09:00', endLocal: '17:00' }],
    bookableOnline: true,
    archived: false,
  };
  const clientFields = {
    fullName: 'Ada',
    phone: '07700 900123',
    email: 'ada@example.com',
    birthDate: '1990-03-01',
    preferences: 'Quiet',
    messages: false,
  };
  const { refreshToken } = api.tokens;
  const examples = {
    health: {},
    backupHealth: {},
    sync: { cursor: 'none', wait: 0 },
    describeServer: {},
    checkResetLink: { token: 'unknown' },
    changeEmail: { email: newEmail(), password: PASSWORD },
    cancelEmailChange: {},
    requestEmailCode: {},
    confirmEmail: { code: '000000' },
    register: { email: newEmail(), password: PASSWORD },
    login: { email, password: PASSWORD },
    refresh: { refreshToken },
    logout: { refreshToken },
    requestPasswordReset: { email },
    resetPassword: { token: 'unknown', password: PASSWORD },
    changePassword: { currentPassword: PASSWORD, password: PASSWORD },
    exportAccount: {},
    deleteAccount: { email },
    getPractitioner: {},
    updatePractitioner: {
      displayName: 'Maya',
      practiceType: 'yoga',
      timeZone: 'Europe/London',
      currency: 'JPY',
      autoConfirm: true,
      phone: '07700 900100',
      contactEmail: 'hello@example.com',
      about: 'Calm hands',
      bookingSlug: `own-${practitioner.id}`,
      weekStart: 7,
      messageClients: true,
      clientReminderHours: 48,
      noticeHours: 1,
      horizonDays: 90,
      slotStepMin: 30,
      cancelCutoffHours: 1,
      policy: 'Be kind',
    },
    getAvailability: {},
    replaceAvailability: { rules: [{ weekday: 1, startLocal: '09:00', endLocal: '17:00' }] },
    listDateHours: { cursor: '' },
    setDateHours: { date: '2030-06-16', ranges, version: 0 },
    deleteDateHours: { date: '2030-06-15' },
    createSeries: {
      ...booking,
      placeId: place.id,
      durationMin: 45,
      priceMinor: 100,
      startsAt: '2030-08-05T09:00:00Z',
      repeat: { ...repeat, weekdays: [1, 3] },
      skip: ['2030-08-07'],
      moves: [{ date: '2030-08-12', startsAt: '2030-08-13T09:00:00Z' }],
    },
    getSeries: { id: series.id },
    planFollowing: {
      id: series.id,
      fromId: series.changes.appointments[0].id,
      startsAt: '2030-08-20T09:30:00Z',
      skip: [],
    },
    extendSeries: { id: series.id, version: 1, count: 2, skip: [], overrideAvailability: false },
    updateSeries: { id: series.id, version: 1, ended: true },
    listClasses: { from: monday('00:00'), to: '2030-07-01T00:00:00Z', cursor: '' },
    getClass: { id: nextClass.id },
    createClass: {
      serviceId: yoga.id,
      placeId: place.id,
      startsAt: '2030-08-09T09:00:00Z',
      capacity: 4,
      repeat,
    },
    updateClass: {
      id: nextClass.id,
      version: 1,
      startsAt: '2030-06-14T09:30:00Z',
      placeId: place.id,
      capacity: 2,
      scope: 'following',
    },
    cancelClass: { id: nextClass.id, version: 1, scope: 'this', message: 'I am ill' },
    markAttendance: { id: heldClass.id, attended: [heldSeat.id], absent: [] },
    listTimeOff: { cursor: '' },
    createTimeOff: { ...away, reason: 'Away' },
    updateTimeOff: { id: timeOff.id, ...away, reason: 'Away' },
    deleteTimeOff: { id: timeOff.id },
    listPlaces: {},
    createPlace: placeFields,
    updatePlace: { id: place.id, version: 1, ...placeFields },
    deletePlace: { id: idlePlace.id },
    listServices: {},
    createService: serviceFields,
    updateService: { id: service.id, ...serviceFields },
    deleteService: { id: idleService.id },
    listClients: { cursor: '' },
    createClient: clientFields,
    getClient: { id: client.id },
    updateClient: { id: client.id, version: 1, ...clientFields },
    deleteClient: { id: former.clientId },
    listNotes: { clientId: client.id, cursor: '' },
    getNote: { id: note.id },
    createNote: {
      clientId: client.id,
      appointmentId: appointment.id,
      body: 'Better',
      createdAt: monday('06:00'),
    },
    updateNote: { id: note.id, version: 1, body: 'Better' },
    deleteNote: { id: note.id },
    listSlots: { serviceId: service.id, excludeAppointmentId: appointment.id, ...day },
    listAppointments: { clientId: client.id, from: monday('00:00'), to: monday('23:00'), cursor: '' },
    getAppointment: { id: appointment.id },
    createAppointment: { ...booking, placeId: place.id, notifyClient: true, startsAt: monday('14:00') },
    updateAppointment: {
      id: appointment.id,
      version: 1,
      ...booking,
      placeId: place.id,
      startsAt: monday('09:30'),
    },
    setAppointmentStatus: {
      id: appointment.id,
      version: 1,
      status: 'cancelled',
      cancelReason: 'Ill',
      cancelledBy: 'client',
    },
    keepOldTime: { id: moving.id, version: 3, notifyClient: true },
    cancelAppointments: {
      items: [{ id: appointment.id, version: 1 }],
      classes: [{ id: nextClass.id, version: 1 }],
      message: 'I am ill',
      notifyClient: true,
    },
    mailAppointment: { id: moving.id },
    dismissClientMail: { id: mail.id },
    listActivity: { cursor: '' },
    markActivityRead: { ids: [alert.id] },
    saveDeviceToken: { token: 'new-phone', platform: 'android' },
    deleteDeviceToken: { token: `${mark}-phone` },
    getNotificationPrefs: {},
    updateNotificationPrefs: { newBooking: false, change: false, cancellation: false, reminderMinutes: 15 },
    getPublicPractice: { slug },
    listPublicSlots: { slug, serviceId: service.id, ...day },
    createBooking: {
      slug,
      serviceId: service.id,
      startsAt: monday('15:00'),
      fullName: 'Bo',
      email: 'bo@example.com',
      phone: '07700 900124',
      clientNote: 'Hi',
      timeZone: 'America/New_York',
      locale: 'en-US',
      priceMinor: 6500,
    },
    getBooking: { manageToken },
    listMoveSlots: { manageToken, ...day },
    moveBooking: { manageToken, startsAt: monday('16:00') },
    cancelBooking: { manageToken },
  };
  const takenIds = {
    createTimeOff: timeOff.id,
    createPlace: place.id,
    createService: service.id,
    createClient: client.id,
    createNote: note.id,
    createAppointment: appointment.id,
    createSeries: series.id,
    createClass: nextClass.id,
  };
  const practice = {
    api,
    anonymous,
    mark,
    practitioner,
    slug,
    bookOnline,
    service,
    client,
    appointment,
    note,
  };
  for (const { furnish } of FEATURES) {
    const added = await furnish(practice);
    Object.assign(examples, added.examples);
    Object.assign(takenIds, added.takenIds);
  }
  return { api, email, practitioner, slug, service, manageToken, former, examples, takenIds };
}
