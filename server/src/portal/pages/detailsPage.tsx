import { dateAt, isoOf, spanOfDays, wordMoment, wordZone } from '@wellness/core';
import type { VNode } from 'preact';
import type { Refusal } from '../../base/refusal';
import { nextOffers } from '../nextOffers';
import type { OnlineService } from '../onlineServices';
import { Field } from './DetailsForm';
import { DetailsLayout, isLostTime } from './DetailsLayout';
import { homePage } from './homePage';
import { Fact, HiddenFields } from './Page';
import { startIn, withQuery, type Fields } from './pageRequests';
import { PlaceLines } from './practiceParts';
import type { Site } from './site';
import { When } from './When';

const MAX_ALTERNATIVES = 80;

/** From the day of the time that was lost, or from today if nothing follows it. */
async function alternativesTo(
  lost: number | undefined,
  site: Site,
  service: OnlineService,
): Promise<number[]> {
  const { db, practitioner, clock, now } = site;
  const from = lost && spanOfDays(dateAt(lost, clock.timeZone), 1, clock.timeZone).start;
  const times = (await nextOffers(db, practitioner, [service], { count: MAX_ALTERNATIVES, from }, now))(
    service,
  );
  return times.length === 0 && lost ? alternativesTo(undefined, site, service) : times;
}

/**
 * The time is not checked until the form is sent, so that Back shows the same form to someone who has just booked
 * it. If it has gone by then, the form offers the next free ones, and nothing has to be typed again.
 */
export async function detailsPage(
  site: Site,
  service: OnlineService,
  typed: Fields,
  refusal?: Refusal,
): Promise<VNode> {
  const { practitioner, clock, say } = site;
  const path = `${site.path}/${service.id}`;
  const asked = startIn(typed);
  const start = isLostTime(refusal) ? undefined : asked;
  const alternatives = start === undefined ? await alternativesTo(asked, site, service) : [];
  if (start === undefined && alternatives.length === 0)
    return homePage(site, say('details.noTimesLeft', { service: service.name }));

  const date = asked === undefined ? undefined : dateAt(asked, clock.timeZone);
  const starts = start === undefined ? [] : [start];
  return (
    <DetailsLayout
      {...{ site, service, typed, refusal, starts }}
      alert={refusal?.message}
      back={{ href: withQuery(path, { date, timeZone: clock.chosenZone }), label: say('times.title') }}
      facts={
        <>
          {start !== undefined && (
            <Fact label={say('visit.when')}>
              <When start={start} clock={clock} practiceZone={practitioner.timeZone} />
            </Fact>
          )}
          {service.place && (
            <Fact label={say('visit.where')}>
              <PlaceLines say={say} place={{ ...service.place, directions: null }} />
            </Fact>
          )}
        </>
      }
      submitLabel={practitioner.autoConfirm ? say('details.book') : say('details.request')}
    >
      <HiddenFields fields={{ startsAt: starts.map(isoOf) }} />
      {start === undefined && (
        <Field
          name="startsAt"
          label={say('details.anotherTime')}
          errors={refusal?.details.fields ?? {}}
          control={(field) => (
            <select {...field} required>
              <option value="">{say('details.chooseTime')}</option>
              <optgroup label={wordZone(clock)}>
                {alternatives.map((slot) => (
                  <option key={slot} value={isoOf(slot)}>
                    {wordMoment(slot, clock, 'shortDay')}
                  </option>
                ))}
              </optgroup>
            </select>
          )}
        />
      )}
    </DetailsLayout>
  );
}
