import { toAsciiDigits } from '@wellness/core';
import { Linking } from 'react-native';

// The 0 in "+44 (0)20" is not dialled.
const dialled = (phone: string): string =>
  toAsciiDigits(phone)
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');

const LINKS = {
  call: (phone: string) => `tel:${dialled(phone)}`,
  text: (phone: string) => `sms:${dialled(phone)}`,
  // An address may hold ? and &, which would otherwise start headers.
  email: (email: string) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
};

export type ContactWay = keyof typeof LINKS;

export async function contact(way: ContactWay, address: string): Promise<void> {
  await Linking.openURL(LINKS[way](address)).catch(() => {
    throw new Error(`This device has no app to ${way} with.`);
  });
}
