import { endAllSessions } from '../accounts/sessions';
import { changeStatus } from '../appointments/changeStatus';
import { upcomingAppointments } from '../appointments/store';
import { markDepartedAccounts } from '../backups/erasedAccounts';
import type { Handlers } from '../http/handler';
import { invalid } from '../http/refusal';
import { countAttempt } from '../limits/rateLimits';
import { updatePractitioner } from '../practitioner/store';
import { readEverything } from '../sync/readChanges';
import { writePractice } from '../sync/writePractice';

export const departureHandlers = {
  async exportAccount({ context, practitionerId }) {
    await countAttempt(context, 'exportByAccount', practitionerId);
    return readEverything(context, practitionerId);
  },

  async deleteAccount(call) {
    await writePractice(call, async (write) => {
      if (call.body.email !== write.practitioner.email)
        throw invalid({ email: 'This is not the email of this account.' });
      for (const appointment of await upcomingAppointments(write))
        await changeStatus(write, appointment, { status: 'cancelled' });
      await updatePractitioner(write, { deletionRequestedAt: write.now });
      await endAllSessions(write);
    });
    // If this fails, the erasure job does it before any row goes.
    await markDepartedAccounts(call.context).catch(() => {});
  },
} satisfies Partial<Handlers>;
