import { STARTER_FORMS } from '@wellness/core';
import { everyDay, newPractice } from '../../server/test/support/apiClient';
import { LONG_CONSENT } from '../../server/test/support/forms';
import { monday } from '../../server/test/support/testServer';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz';

async function furnishFormPages(api, anonymous, slug) {
  const { id: clientId } = await api.createClient({ fullName: LONG_NAME });
  const consent = { id: 'long', kind: 'consent', label: LONG_CONSENT };
  const linkTo = async (...questions) => {
    const { id: formId } = await api.createForm({ ...STARTER_FORMS.massage, questions });
    return (await api.createFormLink({ clientId, formId })).formToken;
  };
  const [open, sent] = [await linkTo(...STARTER_FORMS.massage.questions, consent), await linkTo(consent)];
  await anonymous.answerForm({ formToken: sent, version: 1, answers: {} });
  const physio = await api.createForm(STARTER_FORMS.physiotherapy);
  return [
    ['form preview', `/book/${slug}/forms/${physio.id}`],
    ['form', `/book/f/${open}`],
    ['form with faults', `/book/f/${open}`, ['Send']],
    ['form sent', `/book/f/${sent}`],
  ];
}

/** Adds a full practice with long names and an empty one, and lists the clients' pages as [name, path, ...buttons to press]. */
export async function furnishEveryPage({ anonymous, newMail }) {
  const empty = await newPractice(anonymous);
  const { api, slug, service, bookOnline } = await newPractice(anonymous, {
    rules: everyDay('09:00', '20:00'),
    profile: {
      displayName: `${LONG_NAME} Bodywork`,
      about: 'Sports and remedial massage in a quiet garden room.\nQualified since 2016, and fully insured.',
      phone: '+44 7700 900100',
      contactEmail: 'maximiliana.featherstonehaugh@bodywork.example.com',
      cancelCutoffHours: 24,
      policy: 'A visit that is cancelled later than that is charged in full.',
      slotStepMin: 30,
    },
  });
  const studio = await api.createPlace({
    name: 'The garden room at Llanfairpwllgwyngyllgogerychwyrndrobwll',
    address: '14 Orchard Lane\nBristol BS6 5QT',
    directions: 'Through the side gate, and ring the lower bell.',
  });
  const call = await api.createPlace({ name: 'Online', videoUrl: 'https://meet.example.com/abc-defg-hij' });
  await api.updateService({
    id: service.id,
    name: 'Deep tissue massage with hot stones and aromatherapy',
    category: 'Massage',
    bookableOnline: true,
    instructions: 'Come ten minutes early.',
    placeId: studio.id,
  });
  const chat = await api.createService({
    name: 'First chat',
    durationMin: 15,
    priceMinor: 0,
    bookableOnline: true,
    placeId: call.id,
  });

  const friday = (time) => `2030-06-14T${time}:00+01:00`;
  const booked = async (startsAt, status, fields) => {
    const { id, manageToken } = await bookOnline(startsAt, { fullName: LONG_NAME, ...fields });
    if (status) await api.setAppointmentStatus({ id, version: 1, status });
    return manageToken;
  };
  const [request, confirmed, soon, moving, cancelled] = [
    await booked(friday('09:00')),
    await booked(friday('11:00'), 'confirmed'),
    await booked(monday('11:00'), 'confirmed', { serviceId: chat.id, timeZone: 'America/New_York' }),
    await booked(friday('13:00'), 'confirmed'),
    await booked(friday('17:00'), 'cancelled'),
  ];
  await anonymous.moveBooking({ manageToken: moving, startsAt: friday('15:00') });
  const mail = (await newMail()).find(({ text }) => text.includes('Bodywork') && text.includes('/emails'));
  const emails = /\/book\/manage\/[\w-]+\/emails/.exec(mail.text)[0];

  const yoga = await api.createService({
    name: 'Slow flow yoga for stiff shoulders and busy minds',
    durationMin: 60,
    priceMinor: 1200,
    capacity: 12,
    bookableOnline: true,
    placeId: call.id,
  });
  const thursday = (day) => `2030-${day}T18:00:00+01:00`;
  const term = ['06-13', '06-20', '06-27', '07-04'].map(thursday);
  for (const [index, startsAt] of term.entries())
    await api.createClass({
      serviceId: yoga.id,
      startsAt,
      ...(index === 1 && { capacity: 2, placeId: studio.id }),
    });
  const seats = await bookOnline(term[0], {
    serviceId: yoga.id,
    alsoAt: term.slice(1, 3),
    fullName: LONG_NAME,
  });
  await bookOnline(term[1], { serviceId: yoga.id });
  const links = [seats, ...seats.others].map(({ manageToken }) => manageToken);
  const timetable = `/book/${slug}/${yoga.id}`;

  const times = `/book/${slug}/${service.id}`;
  const manage = (token) => `/book/manage/${token}`;
  const at = (time) => new URLSearchParams({ startsAt: time });
  return [
    ['services', `/book/${slug}`],
    ['no services', `/book/${empty.slug}`],
    ['service gone', `/book/${slug}/${empty.service.id}`],
    ['times', times],
    ['times in another zone', `${times}?timeZone=America/Los_Angeles`],
    ['time zones', `${times}/zone`],
    ['time zones for the services', `/book/${slug}/zone`],
    ['time zones for a move', `${manage(confirmed)}/move/zone`],
    ['details', `${times}/details?${at(monday('14:00'))}`],
    ['timetable', timetable],
    ['timetable with nothing ticked', `${timetable}/details`],
    ['details of several dates', `${timetable}/details?${term.map(at).join('&')}`],
    ['several dates', `/book/manage/dates?links=${links.join('.')}`],
    ['move to another class', `${manage(links[0])}/move`],
    ['confirm another class', `${manage(links[0])}/move/confirm?${at(term[3])}`],
    ['request', manage(request)],
    ['confirmed', manage(confirmed)],
    ['inside the cut-off', manage(soon)],
    ['waiting move', manage(moving)],
    ['cancelled', manage(cancelled)],
    ['move', `${manage(confirmed)}/move`],
    ['confirm a move', `${manage(confirmed)}/move/confirm?${at(friday('18:00'))}`],
    ['cancel', `${manage(confirmed)}/cancel`],
    ['stop emails', emails],
    ['emails stopped', emails, ['Stop these emails']],
    ...(await furnishFormPages(api, anonymous, slug)),
    ['no such practice', '/book/nobody'],
    ['no such page', `${times}/nothing/here`],
  ].map(([name, ...rest]) => [`page: ${name}`, ...rest]);
}
