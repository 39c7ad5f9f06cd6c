import { storedFlag } from '../database/flags';
import type { Handlers } from '../http/handler';
import { getPractitioner, updatePractitioner } from '../practitioner/store';
import { writePractice } from '../sync/writePractice';
import { restartReminders } from './reminders';
import { deleteDeviceToken, prefsOf, saveDeviceToken } from './store';

export const alertHandlers = {
  saveDeviceToken: (call) =>
    writePractice(call, (write) =>
      saveDeviceToken(write, {
        ...call.body,
        practitionerId: call.practitionerId,
        sessionId: call.sessionId,
        updatedAt: write.now,
      }),
    ),

  deleteDeviceToken: (call) => deleteDeviceToken(call, call.body.token),

  getNotificationPrefs: async (call) => prefsOf(await getPractitioner(call)),

  updateNotificationPrefs: (call) =>
    writePractice(call, async (write) => {
      const {
        newBooking,
        change,
        cancellation,
        reminderMinutes = write.practitioner.reminderMinutes,
      } = call.body;
      if (reminderMinutes !== write.practitioner.reminderMinutes)
        await restartReminders(write, reminderMinutes);
      const toggles = {
        newBooking: storedFlag(newBooking),
        change: storedFlag(change),
        cancellation: storedFlag(cancellation),
      };
      return prefsOf(
        await updatePractitioner(write, { ...toggles, reminderMinutes, prefsStamp: write.stamp }),
      );
    }),
} satisfies Partial<Handlers>;
