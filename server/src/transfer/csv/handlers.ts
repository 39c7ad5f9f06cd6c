import type { Handlers } from '../../base/http/handler';

export const csvHandlers = {} satisfies Partial<Handlers>;
