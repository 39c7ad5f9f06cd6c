import { getPractitioner, updatePractitioner } from '../accounts/practitioners';
import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { deleteDeviceToken, saveDeviceToken } from './deviceTokens';
import { prefsOf } from './notificationPrefs';
import { restartReminders } from './reminders';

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
      const changed = await updatePractitioner(write, { ...call.body, prefsStamp: write.stamp });
      if (changed.reminderMinutes !== write.practitioner.reminderMinutes) await restartReminders(write);
      return prefsOf(changed);
    }),
} satisfies Partial<Handlers>;
