import { readInput } from '../schemas/activity';
import { deviceTokenInput, deviceTokenKey, notificationPrefsInput } from '../schemas/alerts';
import { givesRecord, givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const alertRoutes = {
  markActivityRead: {
    method: 'POST',
    path: '/activity/read',
    summary: 'Mark alerts as read',
    body: readInput,
    status: 204,
  },
  saveDeviceToken: {
    method: 'PUT',
    path: '/device-tokens',
    summary: 'Send pushes to a device, until this sign-in ends',
    body: deviceTokenInput,
    status: 204,
  },
  deleteDeviceToken: {
    method: 'DELETE',
    path: '/device-tokens',
    summary: 'Stop pushes to a device',
    body: deviceTokenKey,
    status: 204,
  },
  getNotificationPrefs: {
    method: 'GET',
    path: '/notification-prefs',
    summary: 'Fetch the alert settings',
    status: 200,
    ...givesRecord('notificationPrefs'),
  },
  updateNotificationPrefs: {
    method: 'PUT',
    path: '/notification-prefs',
    summary: 'Change the alert settings',
    body: notificationPrefsInput,
    status: 200,
    ...givesWritten('notificationPrefs'),
  },
} as const satisfies RouteTable;
