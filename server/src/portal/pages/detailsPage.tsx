import {
  cutoffOf,
  dateAt,
  isoOf,
  recordId,
  spanOfDays,
  wordMoment,
  wordPrice,
  wordZone,
} from '@wellness/core';
import type { VNode } from 'preact';
import type { Refusal } from '../../base/refusal';
import { nextOffers } from '../nextOffers';
import type { OnlineService } from '../onlineServices';
import { DetailsForm, Field } from './DetailsForm';
import { homePage } from './homePage';
import { Fact, HiddenFields, Page } from './Page';
import { startIn, withQuery, type Fields } from './pageRequests';
import { Contact, PlaceLines, Policy, wordHours } from './practiceParts';
import { wordTerms, type Site } from './site';
import { When } from './When';

const MAX_ALTERNATIVES = 80;
const requestIdField = recordId();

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
  const { practitioner, clock, now } = site;
  const { displayName, autoConfirm, cancelCutoffHours } = practitioner;
  const path = `${site.path}/${service.id}`;
  const asked = startIn(typed);
  const start = refusal?.code === 'overlap' || refusal?.code === 'outside_availability' ? undefined : asked;
  const alternatives = start === undefined ? await alternativesTo(asked, site, service) : [];
  if (start === undefined && alternatives.length === 0)
    return homePage(site, `Nothing is booked: ${service.name} has no free times left.`);

  const errors = refusal?.details.fields ?? {};
  const hidden = {
    startsAt: start === undefined ? undefined : isoOf(start),
    requestId: requestIdField.safeParse(typed.requestId).data ?? crypto.randomUUID(),
    priceMinor: String(service.priceMinor),
    currency: practitioner.currency,
    timeZone: clock.chosenZone,
    locale: clock.locale,
  };
  // Whatever else was refused, the form now carries the new price, so it has to be pointed out.
  const hasNewPrice = (['priceMinor', 'currency'] as const).some(
    (field) => (typed[field] ?? hidden[field]) !== hidden[field],
  );
  const date = asked === undefined ? undefined : dateAt(asked, clock.timeZone);
  const isCapped = refusal?.code === 'rate_limited';
  return (
    <Page
      title="Your details"
      site={displayName}
      back={{ href: withQuery(path, { date, timeZone: clock.chosenZone }), label: 'Times' }}
      below={<p>Booking with {displayName}</p>}
      alert={refusal?.message}
      aside={
        <>
          <Policy practice={practitioner} />
          {!isCapped && <Contact practice={practitioner} />}
        </>
      }
    >
      {isCapped && <Contact practice={practitioner} reason="Nothing is booked yet." />}
      <section className="card">
        <div className="service">
          <h2>{service.name}</h2>
          <p className="price">{wordTerms(service, site)}</p>
        </div>
        <dl>
          {start !== undefined && (
            <Fact label="When">
              <When start={start} clock={clock} practiceZone={practitioner.timeZone} />
            </Fact>
          )}
          {service.place && (
            <Fact label="Where">
              <PlaceLines place={{ ...service.place, directions: null }} />
            </Fact>
          )}
        </dl>
      </section>
      <DetailsForm
        action={`${path}/details`}
        typed={typed}
        errors={errors}
        submitLabel={autoConfirm ? 'Book' : 'Request booking'}
        terms={
          <>
            {hasNewPrice && (
              <p className="notice">
                The price is now {wordPrice(service.priceMinor, practitioner.currency, clock.locale)}.
              </p>
            )}
            {start !== undefined && cancelCutoffHours > 0 && cutoffOf(start, practitioner) <= now && (
              <p className="notice">
                This visit starts within {wordHours(cancelCutoffHours)}, so you will not be able to move or
                cancel it online.
              </p>
            )}
          </>
        }
      >
        <HiddenFields fields={hidden} />
        {start === undefined && (
          <Field
            name="startsAt"
            label="Another time"
            errors={errors}
            control={(field) => (
              <select {...field} required>
                <option value="">Choose a time</option>
                <optgroup label={wordZone(clock.timeZone)}>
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
      </DetailsForm>
    </Page>
  );
}
