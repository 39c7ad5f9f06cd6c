import { inhabitedTimeZones, MINUTE_MS, offsetAt, wordZone, type Clock } from '@wellness/core';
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
  const offsets = [Math.min(...times), Math.max(...times)].map((at) => [
    at,
    offsetAt(at, timeZone) / MINUTE_MS,
  ]);
  return (
    <div className="zone">
      <p className="hint">
        Times are in {wordZone(timeZone)}.{' '}
        <a href={withQuery(`${path}/zone`, { date, timeZone })}>Change time zone</a>
      </p>
      <a
        className="button soft"
        hidden
        href={withQuery(path, { date })}
        data-zone={timeZone}
        data-offsets={JSON.stringify(offsets)}
      >
        Show times in my time zone
      </a>
      <script dangerouslySetInnerHTML={{ __html: ZONE_SCRIPT }} />
    </div>
  );
}

// The city comes first, so that typing its name finds it in the list.
function labelOf(zone: string): string {
  const [city, ...regions] = zone.replace(/_/g, ' ').split('/').reverse();
  return regions.length > 0 ? `${city} (${regions.join(', ')})` : zone;
}

let zonesByCity: string[] | undefined;

interface PageProps extends Listing {
  practice: { displayName: string; timeZone: string };
}

/** A page of its own, since the list is larger than any page that links to it. */
export function ZonePage({ path, date, clock, practice }: PageProps): VNode {
  zonesByCity ??= inhabitedTimeZones().sort((a, b) => labelOf(a).localeCompare(labelOf(b)));
  const zones = new Set([practice.timeZone, clock.timeZone, ...zonesByCity]);
  return (
    <Page
      title="Choose a time zone"
      site={practice.displayName}
      back={{ href: withQuery(path, { date, timeZone: clock.timeZone }), label: 'Times' }}
    >
      <form action={path}>
        <HiddenFields fields={{ date }} />
        <div className="field">
          <label htmlFor="timeZone">Time zone</label>
          <select id="timeZone" name="timeZone">
            {[...zones].map((zone) => (
              <option key={zone} value={zone} selected={zone === clock.timeZone}>
                {labelOf(zone)}
              </option>
            ))}
          </select>
          <p className="hint">The practice keeps {wordZone(practice.timeZone)}.</p>
        </div>
        <button className="button">Show times</button>
      </form>
    </Page>
  );
}
