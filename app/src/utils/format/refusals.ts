import type { ApiFailure } from '../../types/api';
import { formatDate } from './dates';

const withOwnDates = (text: string): string =>
  text.replace(/\b\d{4}-\d\d-\d\d\b/g, (date) => formatDate(date));

/** The server names dates as YYYY-MM-DD, since it does not know the device's language. */
export function inOwnFormat({ message, fields, dates }: ApiFailure): Pick<ApiFailure, 'message' | 'fields'> {
  return {
    message: dates ? withOwnDates(message) : message,
    fields: fields && { ...fields, ...(fields.capacity && { capacity: withOwnDates(fields.capacity) }) },
  };
}
