import { mayUseEmail, updatePractitioner } from '../accounts/practitioners';
import { endAllSessions } from '../accounts/sessions';
import type { Handlers } from '../base/http/handler';
import { invalid } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { eraseClient } from '../clientRecord/eraseClient';
import { alreadyMerged } from '../clientRecord/merge/mergeClients';
import { findMerge, mergesInto } from '../clients/merges';
import { deleteNote } from '../notes/notes';
import { reserveSlug } from '../practice/slug';
import { markClosedAccounts } from './backups/erasedAccounts';
import { settleErasure } from './backups/erasedRecords';
import { cancelUpcomingOfClosed } from './eraseAccounts';
import { removeFactsOfClosed } from './lasting/factFiles';

export const erasureHandlers = {
  async deleteClient(call) {
    const { context, practitionerId, params } = call;
    // "Not found" would pass for erased, while all of it lives on under the other name.
    const merge = await findMerge(call, params.id);
    if (merge) throw await alreadyMerged(call, merge);
    const formerIds = (await mergesInto(call, params.id)).map(({ formerId }) => formerId);
    await eraseClient(context, practitionerId, params.id, { sendsLastMail: true });
    // An older backup holds those who were merged into them as clients of their own. They are listed first, since
    // a list with only the one who remained would say that the others were not deleted.
    await settleErasure(
      context,
      ...[...formerIds, params.id].map((id) => ({ resource: 'clients', id, practitionerId }) as const),
    );
  },

  // Here and not with the notes, whose floor knows nothing of backups.
  async deleteNote(call) {
    const { context, practitionerId, params } = call;
    const at = context.now();
    await writePractice(call, (write) => deleteNote(write, params.id, at));
    await settleErasure(context, { resource: 'progressNotes', id: params.id, practitionerId, at });
  },

  async deleteAccount(call) {
    await writePractice(call, async (write) => {
      const { practitioner } = write;
      if (call.body.email !== practitioner.email.normalize())
        throw invalid({ email: 'This is not the email of this account.' });
      await updatePractitioner(write, {
        deletionRequestedAt: write.now,
        email: practitioner.id,
        erasureNoticeTo: mayUseEmail(write.settings, practitioner) ? practitioner.email : null,
      });
      await endAllSessions(write, 'account_deleted');
      // The link's name is reserved, so that no other practice can take over the link that this one's clients still have.
      await reserveSlug(write, practitioner.bookingSlug);
    });
    // The account is closed. If either of these fails, the erasure job does it before any row goes.
    await Promise.allSettled([
      markClosedAccounts(call.context).then(() => removeFactsOfClosed(call.context.settings)),
      cancelUpcomingOfClosed(call.context, call.practitionerId),
    ]);
  },
} satisfies Partial<Handlers>;
