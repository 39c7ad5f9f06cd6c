import type { Handlers } from '../base/http/handler';

export const documentHandlers = {} satisfies Partial<Handlers>;
