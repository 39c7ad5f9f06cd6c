import {
  bookingInput,
  dateAt,
  formatPrice,
  isoOf,
  MAX_SLOT_DAYS,
  moveInput,
  recordId,
  slugParams,
  wallClockAt,
  wordMoment,
  wordWallClock,
  wordZone,
  type PublicPractice,
  type PublicService,
} from '@wellness/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Fragment, type VNode } from 'preact';
import { refusalFor } from '../../base/http/sendError';
import { visitorOf } from '../../base/limits/visitorOf';
import { notFound, parseOrRefuse, type Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { getPractitionerBySlug } from '../../practice/slug';
import { bookOnline } from '../bookOnline';
import { getOnlineService, offeredSlots } from '../offers';
import { publicPracticeOf } from '../publicPractice';
import { DetailsForm, Field } from './DetailsForm';
import { Page } from './Page';
import { localeOf, paramsOf, sendPage, textFields } from './pageRequests';
import { loadMonth, TimeChooser, type ListSlots } from './TimeChooser';

const MAX_ALTERNATIVES = 80;
const EXCERPT_LENGTH = 160;
const serviceParams = slugParams.extend({ serviceId: recordId() });

interface Choice {
  practice: PublicPractice;
  service: PublicService;
  slug: string;
  path: string;
  locale: string;
  listSlots: ListSlots;
}

const terms = (service: PublicService, { currency }: PublicPractice, locale: string): string =>
  `${service.durationMin} min · ${formatPrice(service.priceMinor, currency, locale)}`;

/** Keeps a long list of services light. The service's own page has the whole text. */
function excerpt(text: string): string {
  const letters = [...text];
  return letters.length > EXCERPT_LENGTH ? `${letters.slice(0, EXCERPT_LENGTH).join('')}…` : text;
}

async function choiceOf(context: Context, request: FastifyRequest): Promise<Choice> {
  const { db, now } = context;
  const { slug, serviceId } = paramsOf(serviceParams, request);
  const practitioner = await getPractitionerBySlug(db, slug);
  const practice = await publicPracticeOf(db, practitioner);
  const service = practice.services.find(({ id }) => id === serviceId);
  if (!service) throw notFound('service');
  const length = await getOnlineService({ db, practitionerId: practitioner.id }, serviceId);
  const listSlots: ListSlots = (days) => offeredSlots(db, practitioner, { ...days, service: length }, now());
  return {
    practice,
    service,
    slug,
    listSlots,
    path: `/book/${slug}/${serviceId}`,
    locale: localeOf(request),
  };
}

function ServiceList({ practice, slug, locale }: Pick<Choice, 'practice' | 'slug' | 'locale'>): VNode {
  const { services, displayName } = practice;
  const heading = (index: number): string => services[index]?.category ?? 'Choose a service';
  return (
    <Page above="Book a visit with" title={displayName}>
      {services.length === 0 && (
        <p className="muted">Nothing can be booked online just now. Please contact the practice.</p>
      )}
      {services.map((service, index) => (
        <Fragment key={service.id}>
          {(index === 0 || heading(index).toLowerCase() !== heading(index - 1).toLowerCase()) && (
            <h2>{heading(index)}</h2>
          )}
          <a className="card" href={`/book/${slug}/${service.id}`}>
            <h3>{service.name}</h3>
            <p className="price">{terms(service, practice, locale)}</p>
            {service.instructions && <p className="muted">{excerpt(service.instructions)}</p>}
          </a>
        </Fragment>
      ))}
    </Page>
  );
}

/** If the time has gone, the same form offers the next free ones, so that nothing has to be typed again. */
async function detailsPage(
  choice: Choice,
  typed: Partial<Record<string, string>>,
  refusal?: Refusal,
): Promise<VNode> {
  const { practice, service, path, locale } = choice;
  const { timeZone } = practice;
  const { startsAt } = parseOrRefuse(moveInput, typed);
  const date = dateAt(Date.parse(startsAt), timeZone);
  const lost = refusal?.code === 'overlap' || refusal?.code === 'outside_availability';
  const alternatives = lost
    ? (await choice.listSlots({ date, days: MAX_SLOT_DAYS })).slice(0, MAX_ALTERNATIVES).map(isoOf)
    : [];
  const short = (iso: string): string =>
    (['shortDay', 'time'] as const)
      .map((style) => wordWallClock(wallClockAt(Date.parse(iso), timeZone), style, locale))
      .join(', ');
  const errors = refusal?.details.fields ?? {};
  return (
    <Page
      above={practice.displayName}
      title="Your details"
      back={{ href: `${path}?date=${date}`, label: 'Times' }}
      alert={refusal?.message}
    >
      <div className="card">
        <h2>{service.name}</h2>
        {!lost && <p>{wordMoment(Date.parse(startsAt), { timeZone: timeZone, locale })}</p>}
        <p className="muted">
          {terms(service, practice, locale)} · {wordZone(timeZone)}
        </p>
      </div>
      <DetailsForm
        action={`${path}/details`}
        typed={typed}
        errors={errors}
        submitLabel={practice.autoConfirm ? 'Book' : 'Request booking'}
      >
        {lost ? (
          <Field
            name="startsAt"
            label="Another time"
            errors={errors}
            control={(field) => (
              <select {...field} required>
                <option value="">Choose a time</option>
                {alternatives.map((slot) => (
                  <option key={slot} value={slot}>
                    {short(slot)}
                  </option>
                ))}
              </select>
            )}
          />
        ) : (
          <input type="hidden" name="startsAt" value={startsAt} />
        )}
      </DetailsForm>
    </Page>
  );
}

export function addBookingPages(pages: FastifyInstance, context: Context): void {
  pages.get('/:slug', async (request, reply) => {
    const params = paramsOf(slugParams, request);
    return sendPage(
      reply,
      <ServiceList
        practice={await publicPracticeOf(context.db, await getPractitionerBySlug(context.db, params.slug))}
        slug={params.slug}
        locale={localeOf(request)}
      />,
    );
  });

  pages.get('/:slug/:serviceId', async (request, reply) => {
    const { practice, service, slug, path, locale, listSlots } = await choiceOf(context, request);
    const month = await loadMonth(listSlots, textFields(request.query).date, practice, context.now());
    return sendPage(
      reply,
      <Page
        above={terms(service, practice, locale)}
        title={service.name}
        back={{ href: `/book/${slug}`, label: practice.displayName }}
      >
        {service.instructions && <p className="muted text">{service.instructions}</p>}
        <TimeChooser
          {...month}
          locale={locale}
          path={path}
          form={{ method: 'get', action: `${path}/details` }}
        />
      </Page>,
    );
  });

  pages.get('/:slug/:serviceId/details', async (request, reply) =>
    sendPage(
      reply,
      await detailsPage(await choiceOf(context, request), { startsAt: textFields(request.query).startsAt }),
    ),
  );

  pages.post('/:slug/:serviceId/details', async (request, reply) => {
    const choice = await choiceOf(context, request);
    const typed = textFields(request.body);
    try {
      const body = parseOrRefuse(bookingInput, { ...typed, serviceId: choice.service.id });
      const { manageToken } = await bookOnline(context, choice.slug, body, visitorOf(request.ip));
      return reply.redirect(`/book/manage/${manageToken}`, 303);
    } catch (error) {
      const refusal = refusalFor(error as Refusal, request);
      return sendPage(reply, await detailsPage(choice, typed, refusal), refusal);
    }
  });
}
