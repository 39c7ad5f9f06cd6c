import { accountHandlers } from './accounts/handlers';
import { appointmentHandlers } from './appointments/handlers';
import { availabilityHandlers } from './availability/handlers';
import { clientHandlers } from './clients/handlers';
import type { Handlers } from './http/handler';
import { practitionerHandlers } from './practitioner/handlers';
import { serviceHandlers } from './services/handlers';
import { syncHandlers } from './sync/handlers';

export const handlers: Handlers = {
  health: async () => ({ status: 'ok' }),
  ...accountHandlers,
  ...practitionerHandlers,
  ...availabilityHandlers,
  ...serviceHandlers,
  ...clientHandlers,
  ...appointmentHandlers,
  ...syncHandlers,
};
