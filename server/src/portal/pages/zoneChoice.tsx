import { inhabitedTimeZones, MINUTE_MS, offsetAt, zoneName, type Clock } from '@wellness/core';
import { wordsIn } from '@wellness/core/words';
import type { VNode } from 'preact';
import { HiddenFields, Page } from './Page';
import { withQuery } from './pageRequests';
import { ZONE_SCRIPT } from './zoneScript';

interface Listing {
  /** A page that lists times. Its zone is chosen at `<path>/zone`. */
  path: string;
  date?: string;
  clock: Clock;
}

/** Names the zone of the times listed, and offers the visitor's own if any of them would read differently there. */
export function ZoneNote({ path, date, clock, times }: Listing & { times: number[] }): VNode {
  const { timeZone } = clock;
  const say = wordsIn(clock.locale);
  const offsets = [Math.min(...times), Math.max(...times)].map((at) => [
    at,
    offsetAt(at, timeZone) / MINUTE_MS,
  ]);
  return (
    <div className="zone">
      <p className="hint">
        {say('zone.shown', { zone: zoneName(timeZone) })}{' '}
        <a href={withQuery(`${path}/zone`, { date, timeZone })}>{say('zone.change')}</a>
      </p>
      <a
        className="button soft"
        hidden
        href={withQuery(path, { date })}
        data-zone={timeZone}
        data-offsets={JSON.stringify(offsets)}
      >
        {say('zone.useMine')}
      </a>
      <script dangerouslySetInnerHTML={{ __html: ZONE_SCRIPT }} />
    </div>
  );
}

// The city comes first, so that typing its name finds it in the list.
function labelOf(zone: string): string {
  const [city, ...regions] = zoneName(zone).split('/').reverse();
  return regions.length > 0 ? `${city} (${regions.join(', ')})` : zone;
}

let zonesByCity: string[] | undefined;

interface PageProps extends Listing {
  practice: { displayName: string; timeZone: string };
}

/** A page of its own, since the list is larger than any page that links to it. */
export function ZonePage({ path, date, clock, practice }: PageProps): VNode {
  zonesByCity ??= inhabitedTimeZones().sort((a, b) => labelOf(a).localeCompare(labelOf(b)));
  const say = wordsIn(clock.locale);
  const zones = new Set([practice.timeZone, clock.timeZone, ...zonesByCity]);
  return (
    <Page
      title={say('zone.choose')}
      site={practice.displayName}
      back={{ href: withQuery(path, { date, timeZone: clock.timeZone }), label: say('times.title') }}
    >
      <form action={path}>
        <HiddenFields fields={{ date }} />
        <div className="field">
          <label htmlFor="timeZone">{say('zone.label')}</label>
          <select id="timeZone" name="timeZone">
            {[...zones].map((zone) => (
              <option key={zone} value={zone} selected={zone === clock.timeZone}>
                {labelOf(zone)}
              </option>
            ))}
          </select>
          <p className="hint">{say('zone.ofPractice', { zone: zoneName(practice.timeZone) })}</p>
        </div>
        <button className="button">{say('zone.show')}</button>
      </form>
    </Page>
  );
}
