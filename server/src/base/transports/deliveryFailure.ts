/** Why a message was not sent. Its text goes to the log, so it names nobody. */
export class DeliveryFailure extends Error {
  constructor(
    message: string,
    readonly advice: { permanent?: boolean; retryAfterMs?: number } = {},
  ) {
    super(message);
  }
}
