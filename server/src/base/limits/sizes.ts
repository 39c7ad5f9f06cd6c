export const MAX_BODY_KB = 64;
export const MAX_REQUESTS_PER_MINUTE = 1200;
export const MAX_POLLS_PER_PRACTICE = 20;
export const MAX_POLLS = 10_000;

/** Syncs, lists and exports that are waiting their turn or still being sent. */
export const MAX_HEAVY_CALLS_PER_PRACTICE = 100;
export const MAX_HEAVY_CALLS = 2000;
