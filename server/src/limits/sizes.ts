export const MAX_BODY_KB = 64;
export const MAX_REQUESTS_PER_MINUTE = 1200;
export const MAX_POLLS_PER_PRACTICE = 20;
export const MAX_POLLS = 10_000;

// These lists are sent whole, not in pages.
export const MAX_SERVICES = 200;
export const MAX_TIME_OFF = 2000;
