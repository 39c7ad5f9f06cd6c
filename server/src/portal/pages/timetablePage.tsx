import { MAX_DATES_AT_ONCE, type LocalDate } from '@wellness/core';
import type { Words } from '@wellness/core/words';
import type { VNode } from 'preact';
import type { OnlineService } from '../onlineServices';
import { asScheduled, hasRoom, loadTimetable } from '../timetable';
import { HiddenFields } from './Page';
import { ServicePage } from './ServicePage';
import type { Site } from './site';
import { OtherDates, partOf, Timetable, wordNoRoom } from './Timetable';
import { ZoneNote } from './zoneChoice';

/** What is wrong with the number of dates ticked, if anything. */
export function faultOfTicks(say: Words, { length }: number[]): string | undefined {
  if (length === 0) return say('classes.noneTicked');
  if (length <= MAX_DATES_AT_ONCE) return undefined;
  return say('classes.tooManyTicked', { most: MAX_DATES_AT_ONCE, count: length });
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
  const { clock, say } = site;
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
      whyNothing={timetable.some(hasRoom) ? undefined : wordNoRoom(say, timetable)}
    >
      {listed.length > 0 && (
        <form className="timetable" action={`${path}/details`}>
          <div className="lines">
            <h2>{canBook ? say('classes.choose') : say('classes.theseFull')}</h2>
            <ZoneNote path={path} date={wanted} clock={clock} times={listed.map(({ start }) => start)} />
          </div>
          <HiddenFields fields={{ requestId: crypto.randomUUID(), timeZone: clock.chosenZone }} />
          <Timetable listed={listed} clock={clock} ticked={ticked} />
          <OtherDates {...part} path={path} clock={clock} />
          {canBook && (
            <div className="onward">
              <button className="button">{say('classes.onward')}</button>
            </div>
          )}
        </form>
      )}
    </ServicePage>
  );
}
