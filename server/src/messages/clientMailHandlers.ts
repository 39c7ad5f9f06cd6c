import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { appointments } from '../schedule/appointments';
import { clientMails } from './clientMails';
import { dismissFailure, mailAgain } from './queueClientMail';

export const clientMailHandlers = {
  mailAppointment: (call) =>
    writePractice(call, async (write) =>
      clientMails.recordOf(await mailAgain(write, await appointments.get(write, call.params.id))),
    ),

  dismissClientMail: (call) =>
    writePractice(call, async (write) => {
      await dismissFailure(write, await clientMails.get(write, call.params.id));
      return clientMails.recordOf(await clientMails.get(write, call.params.id));
    }),
} satisfies Partial<Handlers>;
