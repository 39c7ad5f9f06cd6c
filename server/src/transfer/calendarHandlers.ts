import type { Handlers } from '../base/http/handler';

export const calendarHandlers = {} satisfies Partial<Handlers>;
