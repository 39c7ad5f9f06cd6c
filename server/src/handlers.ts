import { accountHandlers } from './accounts/handlers';
import { activityHandlers } from './activity/handlers';
import { alertHandlers } from './alerts/handlers';
import { appointmentHandlers } from './appointments/handlers';
import { availabilityHandlers } from './availability/handlers';
import { clientHandlers } from './clients/handlers';
import { departureHandlers } from './departure/handlers';
import type { Handlers } from './http/handler';
import { noteHandlers } from './notes/handlers';
import { passwordHandlers } from './passwords/handlers';
import { platformHandlers } from './platform/handlers';
import { practitionerHandlers } from './practitioner/handlers';
import { serviceHandlers } from './services/handlers';
import { syncHandlers } from './sync/handlers';
import { timeOffHandlers } from './timeOff/handlers';

export const handlers: Handlers = {
  health: async () => ({ status: 'ok' }),
  ...accountHandlers,
  ...practitionerHandlers,
  ...availabilityHandlers,
  ...serviceHandlers,
  ...clientHandlers,
  ...appointmentHandlers,
  ...timeOffHandlers,
  ...noteHandlers,
  ...activityHandlers,
  ...passwordHandlers,
  ...departureHandlers,
  ...alertHandlers,
  ...platformHandlers,
  ...syncHandlers,
};
