import { cutoffOf, recordId, wordPrice } from '@wellness/core';
import type { ComponentChildren, VNode } from 'preact';
import type { Refusal } from '../../base/refusal';
import type { OnlineService } from '../onlineServices';
import { DetailsForm } from './DetailsForm';
import { HiddenFields, Page } from './Page';
import type { Fields } from './pageRequests';
import { Contact, Policy, spanOf } from './practiceParts';
import { wordTerms, type Site } from './site';

const requestIdField = recordId();

export const isLostTime = (refusal: Refusal | undefined): boolean =>
  refusal?.code === 'overlap' || refusal?.code === 'outside_availability';

interface Props {
  site: Site;
  service: OnlineService;
  typed: Fields;
  refusal: Refusal | undefined;
  alert: string | undefined;
  back: { href: string; label: string };
  /** In order. There are none while the form asks for another. */
  starts: number[];
  /** Entries of a `dl`. */
  facts: ComponentChildren;
  submitLabel: string;
  /** What else to know before sending. */
  terms?: ComponentChildren;
  /** The controls that hold `startsAt`. */
  children: ComponentChildren;
}

/** The page on which a visitor gives their details, for a visit or for classes. */
export function DetailsLayout(props: Props): VNode {
  const { site, service, typed, refusal, alert, back, starts, facts, submitLabel, terms, children } = props;
  const { practitioner, clock, now, say } = site;
  const { displayName, cancelCutoffHours } = practitioner;
  const hidden = {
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
  const isCapped = refusal?.code === 'rate_limited';
  const isSoon = cancelCutoffHours > 0 && starts.some((start) => cutoffOf(start, practitioner) <= now);
  return (
    <Page
      title={say('details.title')}
      site={displayName}
      back={back}
      below={<p>{say('details.with', { practice: displayName })}</p>}
      alert={alert}
      aside={
        <>
          <Policy say={say} practice={practitioner} />
          {!isCapped && <Contact say={say} practice={practitioner} />}
        </>
      }
    >
      {isCapped && <Contact say={say} practice={practitioner} reason={say('details.nothingYet')} />}
      <section className="card">
        <div className="service">
          <h2>{service.name}</h2>
          <p className="price">{wordTerms(service, site)}</p>
        </div>
        <dl>{facts}</dl>
      </section>
      <DetailsForm
        say={say}
        action={`${site.path}/${service.id}/details`}
        typed={typed}
        errors={refusal?.details.fields ?? {}}
        submitLabel={submitLabel}
        terms={
          <>
            {hasNewPrice && (
              <p className="notice">
                {say('details.newPrice', {
                  price: wordPrice(service.priceMinor, practitioner.currency, clock.locale),
                })}
              </p>
            )}
            {isSoon && (
              <p className="notice">
                {say(
                  starts.length > 1 ? 'details.classIsSoon' : 'details.visitIsSoon',
                  spanOf(cancelCutoffHours),
                )}{' '}
              </p>
            )}
            {terms}
          </>
        }
      >
        <HiddenFields fields={hidden} />
        {children}
      </DetailsForm>
    </Page>
  );
}
