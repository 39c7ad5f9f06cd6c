const DISK_FAULT = /^(SQLITE_FULL|SQLITE_IOERR.*|53100)$/;
const UNREACHABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY|08...|57P0.|53300)$/;
// The pg driver gives these no code.
const UNREACHABLE_TEXT = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

export const isDiskFault = (error: unknown): boolean =>
  DISK_FAULT.test((error as { code?: string }).code ?? '');

/** What to tell the user, if an error is an outage that passes by itself and not a fault in the code. */
export function describeOutage({
  code = '',
  message,
}: {
  code?: string;
  message: string;
}): string | undefined {
  if (DISK_FAULT.test(code))
    return 'The server cannot write to its disk, which may be full. Nothing was saved.';
  if (UNREACHABLE_CODE.test(code) || UNREACHABLE_TEXT.test(message))
    return 'The server cannot reach its database. Try again in a moment.';
  return undefined;
}
