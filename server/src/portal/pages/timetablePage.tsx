import { MAX_DATES_AT_ONCE, type LocalDate } from '@wellness/core';
import type { VNode } from 'preact';
import type { OnlineService } from '../onlineServices';
import { asScheduled, hasRoom, loadTimetable } from '../timetable';
import { HiddenFields } from './Page';
import { ServicePage } from './ServicePage';
import type { Site } from './site';
import { OtherDates, partOf, Timetable, wordNoRoom } from './Timetable';
import { ZoneNote } from './zoneChoice';

/** What is wrong with the number of dates ticked, if anything. */
export function faultOfTicks({ length }: number[]): string | undefined {
  if (length === 0) return 'Tick at least one date.';
  if (length <= MAX_DATES_AT_ONCE) return undefined;
  return `Book at most ${MAX_DATES_AT_ONCE} dates at once. You have ticked ${length}.`;
}

interface Choice {
  wanted?: LocalDate;
  ticked: number[];
  alert?: string;
}

export async function timetablePage(
  site: Site,
  service: OnlineService,
  { wanted, ticked, alert }: Choice,
): Promise<VNode> {
  const { clock } = site;
  const path = `${site.path}/${service.id}`;
  const timetable = await loadTimetable(site, service);
  const part = partOf(timetable, clock, wanted, ticked);
  const { listed } = part;
  const canBook = listed.some(hasRoom);
  return (
    <ServicePage
      site={site}
      service={asScheduled(service, timetable)}
      alert={alert}
      whyNothing={timetable.some(hasRoom) ? undefined : wordNoRoom(timetable)}
    >
      {listed.length > 0 && (
        <form className="timetable" action={`${path}/details`}>
          <div className="lines">
            <h2>{canBook ? 'Choose one date or several' : 'These classes are full'}</h2>
            <ZoneNote path={path} date={wanted} clock={clock} times={listed.map(({ start }) => start)} />
          </div>
          <HiddenFields fields={{ requestId: crypto.randomUUID(), timeZone: clock.chosenZone }} />
          <Timetable listed={listed} clock={clock} ticked={ticked} />
          <OtherDates {...part} path={path} clock={clock} />
          {canBook && (
            <div className="onward">
              <button className="button">Continue</button>
            </div>
          )}
        </form>
      )}
    </ServicePage>
  );
}
