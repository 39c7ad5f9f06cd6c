import { DAY_MS, HOUR_MS } from '@wellness/core';

export const CHANNELS = ['mail'] as const;
export type Channel = (typeof CHANNELS)[number];

/** What is to be sent. Secret links are made only when sending, so the database never holds one. */
export type Message = { kind: 'passwordReset'; email: string } | { kind: 'accountErased'; email: string };

export type MessageOf<Kind extends Message['kind']> = Extract<Message, { kind: Kind }>;

/** A message that is still unsent after its lifetime is dropped. */
export const MESSAGE_KINDS: Record<Message['kind'], { channel: Channel; lifetimeMs: number }> = {
  passwordReset: { channel: 'mail', lifetimeMs: HOUR_MS },
  accountErased: { channel: 'mail', lifetimeMs: 3 * DAY_MS },
};
