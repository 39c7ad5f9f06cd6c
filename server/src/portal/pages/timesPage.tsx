import type { LocalDate } from '@wellness/core';
import type { VNode } from 'preact';
import { findSlots } from '../../schedule/findSlots';
import { offered, type Days } from '../offers';
import type { OnlineService } from '../onlineServices';
import { freeDayNear, loadMonth } from './monthOfSlots';
import { ServicePage } from './ServicePage';
import type { Site } from './site';
import { TimeChooser } from './TimeChooser';

export async function timesPage(site: Site, service: OnlineService, wanted?: LocalDate): Promise<VNode> {
  const { db, practitioner, clock, now, say } = site;
  const path = `${site.path}/${service.id}`;
  const listSlots = (days: Days): Promise<number[]> =>
    findSlots(db, practitioner, offered({ ...days, service }, practitioner, now));
  const month = await loadMonth({ listSlots, practitioner, timeZone: clock.timeZone, now }, wanted);
  return (
    <ServicePage site={site} service={service} whyNothing={month ? undefined : say('times.none')}>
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
    </ServicePage>
  );
}
