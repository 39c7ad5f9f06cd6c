import type { ComponentChildren, VNode } from 'preact';
import type { OnlineService } from '../onlineServices';
import { Page } from './Page';
import { withQuery } from './pageRequests';
import { Contact, PlaceLines } from './practiceParts';
import { wordTerms, type Site } from './site';

interface Props {
  site: Site;
  service: OnlineService;
  alert?: string;
  /** Set if nothing can be booked. */
  whyNothing: string | undefined;
  children: ComponentChildren;
}

/** What surrounds a service's free times or its timetable. */
export function ServicePage({ site, service, alert, whyNothing, children }: Props): VNode {
  const { practitioner, clock, say } = site;
  const { displayName } = practitioner;
  return (
    <Page
      title={service.name}
      site={displayName}
      back={{ href: withQuery(site.path, { timeZone: clock.chosenZone }), label: displayName }}
      below={<p>{wordTerms(service, site)}</p>}
      alert={alert}
      wide
    >
      {service.instructions && <p className="muted text about">{service.instructions}</p>}
      {children}
      <div className="pair">
        <Contact say={say} practice={practitioner} reason={whyNothing} />
        {service.place && (
          <section className="card">
            <h2>{say('visit.where')}</h2>
            <PlaceLines say={say} place={service.place} />
          </section>
        )}
      </div>
    </Page>
  );
}
