import type { Handlers } from '../../base/http/handler';

export const importHandlers = {} satisfies Partial<Handlers>;
