import { dialledPartsOf } from '@wellness/core';
import { Linking, Platform } from 'react-native';

// iOS and Android differ on what comes before a text's body. Both accept the browser's form.
const BEFORE_BODY = Platform.select({ ios: '&', android: '?', default: '?&' });

const LINKS = {
  call(phone: string) {
    const { number, extension } = dialledPartsOf(phone);
    // At a comma the phone waits for the call to connect, and then keys in the rest.
    return `tel:${number}${extension ? `,${extension}` : ''}`;
  },
  text: (phone: string, body?: string) =>
    `sms:${dialledPartsOf(phone).number}${body ? `${BEFORE_BODY}body=${encodeURIComponent(body)}` : ''}`,
  // An address may hold ? and &, which would otherwise start headers.
  email: (email: string) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
};

/** Safari blocks a link to another app unless the tap itself opens it, with nothing awaited in between. */
export const OPENS_ONLY_ON_A_TAP = Platform.OS === 'web';

export type ContactWay = keyof typeof LINKS;

/** Opens the device's own app, with `body` typed into a text. Whether anything is then sent, it never says. */
export async function contact(way: ContactWay, address: string, body?: string): Promise<void> {
  await Linking.openURL(LINKS[way](address, body)).catch(() => {
    throw new Error(`This device has no app to ${way} with.`);
  });
}
