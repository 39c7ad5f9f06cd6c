import type { LocalDate } from '@wellness/core';
import type { VNode } from 'preact';
import { offeredSlots, type Days } from '../offers';
import type { OnlineService } from '../onlineServices';
import { freeDayNear, loadMonth } from './monthOfSlots';
import { Page } from './Page';
import { withQuery } from './pageRequests';
import { Contact, PlaceLines } from './practiceParts';
import { wordTerms, type Site } from './site';
import { TimeChooser } from './TimeChooser';

export async function timesPage(site: Site, service: OnlineService, wanted?: LocalDate): Promise<VNode> {
  const { db, practitioner, clock, now } = site;
  const { displayName } = practitioner;
  const path = `${site.path}/${service.id}`;
  const listSlots = (days: Days): Promise<number[]> =>
    offeredSlots(db, practitioner, { ...days, service }, now);
  const month = await loadMonth({ listSlots, practitioner, timeZone: clock.timeZone, now }, wanted);
  return (
    <Page
      title={service.name}
      site={displayName}
      back={{ href: withQuery(site.path, { timeZone: clock.chosenZone }), label: displayName }}
      below={<p>{wordTerms(service, site)}</p>}
      wide
    >
      {service.instructions && <p className="muted text about">{service.instructions}</p>}
      {month && (
        <TimeChooser
          {...month}
          date={freeDayNear(month, wanted)}
          clock={clock}
          path={path}
          // In the form's address, the id is still the same after Back.
          next={{ path: `${path}/details`, fields: { requestId: crypto.randomUUID() } }}
        />
      )}
      <div className="pair">
        <Contact practice={practitioner} reason={month ? undefined : 'There are no free times just now.'} />
        {service.place && (
          <section className="card">
            <h2>Where</h2>
            <PlaceLines place={service.place} />
          </section>
        )}
      </div>
    </Page>
  );
}
