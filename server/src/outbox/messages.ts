import { DAY_MS, HOUR_MS, type PushData } from '@wellness/core';

export const CHANNELS = ['mail', 'push'] as const;
export type Channel = (typeof CHANNELS)[number];

/** What is to be sent. Secret links are made only when sending, so the database never holds one. */
export type Message =
  | { kind: 'passwordReset'; email: string }
  | { kind: 'accountErased'; email: string }
  | { kind: 'bookingMail'; appointmentId: string; about: 'moved' | 'cancelled' | 'status' }
  | { kind: 'push'; practitionerId: string; sessionId: string; data: PushData };

export type MessageOf<Kind extends Message['kind']> = Extract<Message, { kind: Kind }>;

/** A message that is still unsent after its lifetime is dropped. */
export const MESSAGE_KINDS: Record<Message['kind'], { channel: Channel; lifetimeMs: number }> = {
  passwordReset: { channel: 'mail', lifetimeMs: HOUR_MS },
  bookingMail: { channel: 'mail', lifetimeMs: 3 * DAY_MS },
  push: { channel: 'push', lifetimeMs: DAY_MS },
  accountErased: { channel: 'mail', lifetimeMs: 3 * DAY_MS },
};
