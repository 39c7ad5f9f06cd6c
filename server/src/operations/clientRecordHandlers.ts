import type { Handlers } from '../base/http/handler';

export const clientRecordHandlers = {} satisfies Partial<Handlers>;
