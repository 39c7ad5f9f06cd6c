// A browser gets no push. Its open tab learns of bookings through sync.

export function handlePushInBackground(): void {}

export function createPush(): undefined {
  return undefined;
}
