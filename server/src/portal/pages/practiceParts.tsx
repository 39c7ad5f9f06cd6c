import { dialledPartsOf, type PublicPlace, type PublicProfile } from '@wellness/core';
import type { VNode } from 'preact';

export function wordHours(hours: number): string {
  if (hours > 48 && hours % 24 === 0) return `${hours / 24} days`;
  return hours === 1 ? '1 hour' : `${hours} hours`;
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
  practice: PublicProfile;
  /** Why the visitor has to get in touch. Without one, a practice that gives no details shows nothing. */
  reason?: string;
}

export function Contact({ practice, reason }: ContactProps): VNode | null {
  const { displayName, phone, contactEmail } = practice;
  if (!phone && !contactEmail && !reason) return null;
  return (
    <section className="card">
      <h2>Get in touch</h2>
      {reason && <p>{reason}</p>}
      {phone || contactEmail ? (
        <div className="links">
          {phone && <a href={phoneLinkOf(phone)}>{phone}</a>}
          {contactEmail && <a href={emailLinkOf(contactEmail)}>{contactEmail}</a>}
        </div>
      ) : (
        <p className="muted">Contact {displayName} as you usually do, or where you found this link.</p>
      )}
    </section>
  );
}

const HOW_IT_COMES = {
  onceConfirmed: {
    address: 'You get the address once your booking is confirmed.',
    video: 'By video. You get the link once your booking is confirmed.',
  },
  byEmail: {
    address:
      'The address is private, so it comes by email and is not shown here. If no email arrives, ask the practice.',
    video:
      'By video. The link is private, so it comes by email and is not shown here. If no email arrives, ask the practice.',
  },
  fromPractice: {
    address: 'The address is private, so it is not shown here. The practice will give it to you.',
    video: 'By video. The link is private, so it is not shown here. The practice will give it to you.',
  },
};

export interface PlaceProps {
  place: PublicPlace;
  /** How its address or link reaches the reader, if the page withholds it. Null if there is nothing left to give. */
  delivery?: keyof typeof HOW_IT_COMES | null;
}

export function PlaceLines({ place, delivery = 'onceConfirmed' }: PlaceProps): VNode {
  const { name, address, directions, videoUrl, isVideo, withheld } = place;
  return (
    <div className="lines">
      <p className="strong">{name}</p>
      {address && <p className="text">{address}</p>}
      {withheld && delivery && (
        <p className="muted">{HOW_IT_COMES[delivery][isVideo ? 'video' : 'address']}</p>
      )}
      {directions && <p className="muted text">{directions}</p>}
      <div className="links">
        {videoUrl && <a href={videoUrl}>Join the call</a>}
        {address && <a href={mapLinkOf(address)}>Open in maps</a>}
      </div>
    </div>
  );
}

interface PolicyProps {
  practice: PublicProfile;
  /** What applies to one booking, in place of the general rule. Null leaves the rule out. */
  rule?: string | null;
}

function generalRuleOf({ cancelCutoffHours }: PublicProfile): string {
  const limit =
    cancelCutoffHours > 0 ? `${wordHours(cancelCutoffHours)} before your visit` : 'your visit starts';
  return `You can move or cancel online until ${limit}.`;
}

export function Policy({ practice, rule = generalRuleOf(practice) }: PolicyProps): VNode | null {
  const { policy } = practice;
  if (!rule && !policy) return null;
  return (
    <section className="card">
      <h2>Changes and cancelling</h2>
      {rule && <p>{rule}</p>}
      {policy && <p className="muted text">{policy}</p>}
    </section>
  );
}
