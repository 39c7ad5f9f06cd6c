import { dialledPartsOf } from '@wellness/core';
import { Linking } from 'react-native';

const LINKS = {
  call(phone: string) {
    const { number, extension } = dialledPartsOf(phone);
    // At a comma the phone waits for the call to connect, and then keys in the rest.
    return `tel:${number}${extension ? `,${extension}` : ''}`;
  },
  text: (phone: string) => `sms:${dialledPartsOf(phone).number}`,
  // An address may hold ? and &, which would otherwise start headers.
  email: (email: string) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
};

export type ContactWay = keyof typeof LINKS;

export async function contact(way: ContactWay, address: string): Promise<void> {
  await Linking.openURL(LINKS[way](address)).catch(() => {
    throw new Error(`This device has no app to ${way} with.`);
  });
}
