import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { checkPushPermission } from '../../redux/alerts/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function PermissionNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.alerts.permission);
  if (!permission || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off"
      message="Notifications are off. You will see new bookings only when you open the app."
    >
      {permission === 'unasked' ? (
        <Button
          label="Turn on notifications"
          variant="plain"
          onPress={() => dispatch(checkPushPermission({ ask: true }))}
        />
      ) : (
        <Button label="Open system settings" variant="plain" onPress={() => Linking.openSettings()} />
      )}
    </Notice>
  );
}
