import { apiUrl } from './device/apiUrl';

/** The address of a practice's page for clients. */
export const bookingLinkOf = (slug: string | null | undefined): string =>
  apiUrl.replace(/\/api\/?$/, `/book/${slug ?? ''}`);
