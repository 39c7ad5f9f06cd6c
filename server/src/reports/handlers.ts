import type { Handlers } from '../base/http/handler';

export const reportHandlers = {} satisfies Partial<Handlers>;
