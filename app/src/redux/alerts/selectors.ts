import { createSelector } from '@reduxjs/toolkit';
import type { NotificationPrefs } from '@wellness/core';
import { selectActivityNewestFirst } from '../activity/selectors';
import type { RootState } from '../state';

export function selectNotificationPrefs({ records, session }: RootState): NotificationPrefs | undefined {
  return records.notificationPrefs[session.practitionerId ?? ''];
}

export function selectLacksPermission({ alerts: { permission } }: RootState): boolean {
  return !!permission && permission !== 'granted';
}

/** What clients did to their bookings, newest first. */
export const selectAlerts = createSelector([selectActivityNewestFirst], (activity) =>
  activity.filter(({ actor, appointmentId }) => actor === 'client' && appointmentId),
);

export const selectUnreadAlerts = createSelector([selectAlerts], (alerts) =>
  alerts.filter(({ read }) => !read),
);
