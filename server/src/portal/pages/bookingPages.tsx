import { bookingInput, isoOf, recordId, slugParams } from '@wellness/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { visitorOf } from '../../base/limits/visitorOf';
import { Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { isClass } from '../../practice/services';
import { bookOnline } from '../bookOnline';
import { findOnlineService, type OnlineService } from '../onlineServices';
import { classDetailsPage } from './classDetailsPage';
import { detailsPage } from './detailsPage';
import { homePage } from './homePage';
import { parseForm, refusalIn } from './pageRefusals';
import { dateIn, paramsOf, sendPage, startIn, startsIn, textFields, withQuery } from './pageRequests';
import { pathOfSeveral } from './severalBookings';
import { openSite, type Site } from './site';
import { timesPage } from './timesPage';
import { faultOfTicks, timetablePage } from './timetablePage';
import { localeOf } from './visitorClock';
import { ZonePage } from './zoneChoice';

const serviceParams = slugParams.extend({ serviceId: recordId() });

type ServicePage = (
  site: Site,
  service: OnlineService,
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<FastifyReply>;

export function addBookingPages(pages: FastifyInstance, context: Context): void {
  /** A service that is no longer online leads to the others. */
  const ofService =
    (send: ServicePage) =>
    async (request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> => {
      const { serviceId } = paramsOf(serviceParams, request);
      const site = await openSite(context, request);
      const service = await findOnlineService(site, serviceId);
      if (service) return send(site, service, request, reply);
      const gone = new Refusal('not_found', site.say('refusal.serviceGone'));
      return sendPage(reply, await homePage(site, gone.message), gone);
    };

  pages.get('/:slug', async (request, reply) =>
    sendPage(reply, await homePage(await openSite(context, request))),
  );

  pages.get('/:slug/zone', async (request, reply) => {
    const { path, clock, practitioner } = await openSite(context, request);
    return sendPage(reply, <ZonePage path={path} clock={clock} practice={practitioner} />);
  });

  pages.get(
    '/:slug/:serviceId',
    ofService(async (site, service, request, reply) => {
      const wanted = dateIn(request);
      const page = isClass(service)
        ? timetablePage(site, service, { wanted, ticked: startsIn(request.query) })
        : timesPage(site, service, wanted);
      return sendPage(reply, await page);
    }),
  );

  pages.get(
    '/:slug/:serviceId/zone',
    ofService(async ({ path, clock, practitioner }, { id }, request, reply) =>
      sendPage(
        reply,
        <ZonePage path={`${path}/${id}`} date={dateIn(request)} clock={clock} practice={practitioner} />,
      ),
    ),
  );

  pages.get(
    '/:slug/:serviceId/details',
    ofService(async (site, service, request, reply) => {
      const { startsAt, requestId } = textFields(request.query);
      const ticked = startsIn(request.query);
      const alert = faultOfTicks(site.say, ticked);
      if (isClass(service) && alert)
        return sendPage(reply, await timetablePage(site, service, { ticked, alert }));
      if (!isClass(service) && startIn({ startsAt }) === undefined)
        return reply.redirect(
          withQuery(`${site.path}/${service.id}`, { timeZone: site.clock.chosenZone }),
          303,
        );
      const page = await (isClass(service)
        ? classDetailsPage(site, service, { requestId }, ticked)
        : detailsPage(site, service, { startsAt, requestId }));
      // The empty form holds nothing private, and only a stored page comes back as it was left.
      return sendPage(reply.header('cache-control', 'private, no-cache'), page);
    }),
  );

  // The service is left to bookOnline, which knows a form sent again even if its service has gone since.
  pages.post('/:slug/:serviceId/details', async (request, reply) => {
    const { slug, serviceId } = paramsOf(serviceParams, request);
    const typed = textFields(request.body);
    const starts = startsIn(request.body);
    const [startsAt = typed.startsAt, ...alsoAt] = starts.map(isoOf);
    try {
      const body = parseForm(bookingInput, {
        ...typed,
        serviceId,
        startsAt,
        alsoAt,
        locale: typed.locale ?? localeOf(request),
        priceMinor: typed.priceMinor === undefined ? undefined : Number(typed.priceMinor),
      });
      const {
        manageToken,
        others = [],
        otherPlaces = [],
      } = await bookOnline(context, slug, body, visitorOf(request.ip));
      const tokens = [manageToken, ...[...others, ...otherPlaces].map((other) => other.manageToken)];
      return reply.redirect(tokens.length > 1 ? pathOfSeveral(tokens) : `/book/manage/${manageToken}`, 303);
    } catch (error) {
      return ofService(async (site, service) => {
        const refusal = refusalIn(site.say, error, request);
        const page = isClass(service)
          ? classDetailsPage(site, service, typed, starts, refusal)
          : detailsPage(site, service, typed, refusal);
        return sendPage(reply, await page, refusal);
      })(request, reply);
    }
  });
}
