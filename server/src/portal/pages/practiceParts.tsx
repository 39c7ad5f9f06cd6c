import { dialledPartsOf, type PublicPlace, type PublicProfile } from '@wellness/core';
import type { Words } from '@wellness/core/words';
import type { VNode } from 'preact';

/** A cut-off for a message, which gives it in days unless they are 0. */
export function spanOf(hours: number): { days: number; hours: number } {
  return { days: hours > 48 && hours % 24 === 0 ? hours / 24 : 0, hours };
}

export function phoneLinkOf(phone: string): string {
  const { number, extension } = dialledPartsOf(phone);
  return `tel:${number}${extension ? `,${extension}` : ''}`;
}

export const emailLinkOf = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

const mapLinkOf = (address: string): string =>
  `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(address.replace(/\n+/g, ', '))}`;

interface ContactProps {
  say: Words;
  practice: PublicProfile;
  /** Why the visitor has to get in touch. Without one, a practice that gives no details shows nothing. */
  reason?: string;
}

export function Contact({ say, practice, reason }: ContactProps): VNode | null {
  const { displayName, phone, contactEmail } = practice;
  if (!phone && !contactEmail && !reason) return null;
  return (
    <section className="card">
      <h2>{say('practice.contact')}</h2>
      {reason && <p>{reason}</p>}
      {phone || contactEmail ? (
        <div className="links">
          {phone && <a href={phoneLinkOf(phone)}>{phone}</a>}
          {contactEmail && <a href={emailLinkOf(contactEmail)}>{contactEmail}</a>}
        </div>
      ) : (
        <p className="muted">{say('practice.noDetails', { practice: displayName })}</p>
      )}
    </section>
  );
}

export interface PlaceProps {
  say: Words;
  place: PublicPlace;
  /** How its address or link reaches the reader, if the page withholds it. Null if there is nothing left to give. */
  delivery?: 'onceConfirmed' | 'byEmail' | 'fromPractice' | null;
}

export function PlaceLines({ say, place, delivery = 'onceConfirmed' }: PlaceProps): VNode {
  const { name, address, directions, videoUrl, isVideo, withheld } = place;
  return (
    <div className="lines">
      <p className="strong">{name}</p>
      {address && <p className="text">{address}</p>}
      {withheld && delivery && (
        <p className="muted">{say(`place.${isVideo ? 'video' : 'address'}.${delivery}`)}</p>
      )}
      {directions && <p className="muted text">{directions}</p>}
      <div className="links">
        {videoUrl && <a href={videoUrl}>{say('visit.join')}</a>}
        {address && <a href={mapLinkOf(address)}>{say('place.map')}</a>}
      </div>
    </div>
  );
}

interface PolicyProps {
  say: Words;
  practice: PublicProfile;
  /** What applies to one booking, in place of the general rule. Null leaves the rule out. */
  rule?: string | null;
}

function generalRuleOf(say: Words, { cancelCutoffHours }: PublicProfile): string {
  return cancelCutoffHours > 0
    ? say('policy.untilCutoff', spanOf(cancelCutoffHours))
    : say('policy.untilStart');
}

export function Policy({ say, practice, rule = generalRuleOf(say, practice) }: PolicyProps): VNode | null {
  const { policy } = practice;
  if (!rule && !policy) return null;
  return (
    <section className="card">
      <h2>{say('practice.policy')}</h2>
      {rule && <p>{rule}</p>}
      {policy && <p className="muted text">{policy}</p>}
    </section>
  );
}
