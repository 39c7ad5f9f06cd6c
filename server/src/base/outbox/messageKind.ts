import type { Context } from '../runtime/context';
import type { Advice } from '../transports/deliveryFailure';

export const CHANNELS = ['mail', 'push'] as const;
export type Channel = (typeof CHANNELS)[number];

/** One kind of thing to send. `Details` are stored until then, so they hold no secret: `send` makes any link. */
export interface MessageKind<Details = never> {
  /** Stored with each message. */
  name: string;
  channel: Channel;
  /** A message that is still unsent after this long is dropped. */
  lifetimeMs: number;
  send: (context: Context, details: Details) => Promise<void>;
  /** Hears of each failed try. After a permanent one there is no other. */
  onFailure?: (context: Context, details: Details, advice: Advice) => Promise<void>;
}
