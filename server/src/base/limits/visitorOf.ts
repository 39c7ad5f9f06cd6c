import ipaddr from 'ipaddr.js';

/** The address that limits count by. One IPv6 customer holds a whole /64, so that counts as one. */
export function visitorOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.toByteArray().slice(0, 8).join('.') : address.toString();
}
