import {
  dateAt,
  foldText,
  isoOf,
  spanOfDays,
  wallClockAt,
  wordTime,
  wordWallClock,
  type PublicPlace,
} from '@wellness/core';
import type { Words } from '@wellness/core/words';
import { Fragment, type VNode } from 'preact';
import { isClass } from '../../practice/services';
import { nextOffers } from '../nextOffers';
import { listOnlineServices, type OnlineService } from '../onlineServices';
import { asScheduled, hasRoom, loadTimetable } from '../timetable';
import { HiddenFields, Page } from './Page';
import { withQuery } from './pageRequests';
import { Contact, emailLinkOf, phoneLinkOf, PlaceLines, Policy } from './practiceParts';
import { wordTerms, type Site } from './site';
import { wordNoRoom } from './Timetable';
import { ZoneNote } from './zoneChoice';

const NEXT_TIMES = 3;

// These keep the page light. A service's own page has its whole text and its place.
const EXCERPT_LENGTH = 160;
const MOST_SERVICES_WITH_TEXT = 30;
const MOST_PLACES = 6;
const MOST_PLACES_WITH_DIRECTIONS = 3;

function excerpt(text: string): string {
  const letters = [...text];
  return letters.length > EXCERPT_LENGTH ? `${letters.slice(0, EXCERPT_LENGTH).join('')}…` : text;
}

interface NextTimes {
  times: { start: number; placesLeft?: number }[];
  /** What to say if there are none. */
  none: string;
}

/** Gives each class its next dates with room, and any other service the first free time of its next few days. */
async function withNextTimes(
  site: Site,
  services: OnlineService[],
): Promise<(NextTimes & { service: OnlineService })[]> {
  const { db, practitioner, clock, now, say } = site;
  const nextFrom = (start: number): number =>
    spanOfDays(dateAt(start, clock.timeZone), 1, clock.timeZone).end;
  const oneToOne = services.filter((service) => !isClass(service));
  const startsOf = await nextOffers(db, practitioner, oneToOne, { count: NEXT_TIMES, nextFrom }, now);
  return Promise.all(
    services.map(async (service) => {
      if (!isClass(service))
        return {
          service,
          times: startsOf(service).map((start) => ({ start })),
          none: say('home.noTimes'),
        };
      const classes = await loadTimetable(site, service);
      const times = classes.filter(hasRoom).slice(0, NEXT_TIMES);
      return { service: asScheduled(service, classes), times, none: wordNoRoom(say, classes) };
    }),
  );
}

interface CardProps extends NextTimes {
  site: Site;
  service: OnlineService;
  requestId: string;
  withPlace: boolean;
  withText: boolean;
}

function ServiceCard({ site, service, times, none, requestId, withPlace, withText }: CardProps): VNode {
  const { clock, say } = site;
  const path = `${site.path}/${service.id}`;
  const timesPage = withQuery(path, { timeZone: clock.chosenZone });
  return (
    <form className="card" action={`${path}/details`}>
      <div className="service">
        <h3>
          <a href={timesPage}>{service.name}</a>
        </h3>
        <p className="price">{wordTerms(service, site)}</p>
      </div>
      {withPlace && service.place && <p className="hint">{service.place.name}</p>}
      {withText && service.instructions && <p className="muted">{excerpt(service.instructions)}</p>}
      {times.length > 0 ? (
        <div className="times next">
          <HiddenFields fields={{ requestId, timeZone: clock.chosenZone }} />
          {times.map(({ start, placesLeft }) => (
            <button key={start} name="startsAt" value={isoOf(start)}>
              <small>{wordWallClock(wallClockAt(start, clock.timeZone), 'shortDay', clock.locale)} </small>
              {wordTime(start, clock)}
              {placesLeft && <small> {say('classes.placesLeft', { count: placesLeft })}</small>}
            </button>
          ))}
          <a href={timesPage}>{isClass(service) ? say('classes.timetable') : say('home.allTimes')}</a>
        </div>
      ) : (
        <p className="hint">{none}</p>
      )}
    </form>
  );
}

function Places({ say, places }: { say: Words; places: PublicPlace[] }): VNode | null {
  if (places.length === 0) return null;
  const brief = places.length > MOST_PLACES_WITH_DIRECTIONS;
  return (
    <section id="where" className="card">
      <h2>{say('visit.where')}</h2>
      {places.slice(0, MOST_PLACES).map((place, index) => (
        <PlaceLines say={say} key={index} place={brief ? { ...place, directions: null } : place} />
      ))}
      {places.length > MOST_PLACES && <p className="hint">{say('home.morePlaces')}</p>}
    </section>
  );
}

/** Who, where, and each service with its next times. */
export async function homePage(site: Site, alert?: string): Promise<VNode> {
  const { practitioner, clock, say } = site;
  const { displayName, practiceType, about, phone, contactEmail } = practitioner;
  const services = await listOnlineServices(site);
  const offers = await withNextTimes(site, services);
  const allTimes = offers.flatMap(({ times }) => times.map(({ start }) => start));
  const byPlaceId = new Map(offers.map(({ service }) => [service.placeId, service.place]));
  const places = [...byPlaceId.values()].filter((place) => place !== null);
  const headings = services.map(({ category }) => foldText(category ?? ''));
  const card = {
    site,
    requestId: crypto.randomUUID(),
    withPlace: places.length > 1 && places.length <= MOST_SERVICES_WITH_TEXT,
    withText: services.length <= MOST_SERVICES_WITH_TEXT,
  };
  return (
    <Page
      above={say(`practice.kind.${practiceType}`)}
      title={displayName}
      below={
        <>
          {about && <p className="text about">{about}</p>}
          {(phone || contactEmail) && (
            <p className="pills">
              {phone && <a href={phoneLinkOf(phone)}>{say('home.call')}</a>}
              {contactEmail && <a href={emailLinkOf(contactEmail)}>{say('home.email')}</a>}
              {places.length > 0 && <a href="#where">{say('visit.where')}</a>}
            </p>
          )}
        </>
      }
      alert={alert}
      aside={
        services.length > 0 ? (
          <>
            <Places say={say} places={places} />
            {allTimes.length > 0 && <Contact say={say} practice={practitioner} />}
            <Policy say={say} practice={practitioner} />
          </>
        ) : undefined
      }
    >
      {allTimes.length > 0 ? (
        <ZoneNote path={site.path} clock={clock} times={allTimes} />
      ) : (
        <Contact say={say} practice={practitioner} reason={say('home.nothingOnline')} />
      )}
      {offers.map(({ service, ...next }, index) => (
        <Fragment key={service.id}>
          {headings[index] !== headings[index - 1] && (
            <h2>{service.category ?? say('home.chooseService')}</h2>
          )}
          <ServiceCard {...card} service={service} {...next} />
        </Fragment>
      ))}
    </Page>
  );
}
