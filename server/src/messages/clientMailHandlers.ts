import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { appointments } from '../schedule/appointments';
import { clientMails } from './clientMails';
import { mailAgain } from './queueClientMail';

export const clientMailHandlers = {
  mailAppointment: (call) =>
    writePractice(call, async (write) =>
      clientMails.recordOf(await mailAgain(write, await appointments.get(write, call.params.id))),
    ),

  dismissClientMail: (call) =>
    writePractice(call, async (write) =>
      clientMails.recordOf(await clientMails.update(write, call.params, { dismissed: true })),
    ),
} satisfies Partial<Handlers>;
