export interface Advice {
  /** Retrying cannot help. */
  permanent?: boolean;
  /** The recipient's address itself was refused, so other mail to it would fail too. */
  recipientRefused?: boolean;
  retryAfterMs?: number;
}

/** Why a message was not sent. Its text goes to the log, so it names nobody. */
export class DeliveryFailure extends Error {
  constructor(
    message: string,
    readonly advice: Advice = {},
  ) {
    super(message);
  }
}
