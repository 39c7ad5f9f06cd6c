import type { Handlers } from '../base/http/handler';

export const intakeHandlers = {} satisfies Partial<Handlers>;
