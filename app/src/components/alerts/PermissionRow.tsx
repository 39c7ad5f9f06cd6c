import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { checkPushPermission } from '../../redux/alerts/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { Button } from '../ui/Button';

/** Offers to turn pushes on, on a device that could get them but lacks permission. */
export function PermissionRow(): ReactNode {
  const dispatch = useAppDispatch();
  const canAsk = useAppSelector((state) => state.alerts.permission === 'unasked');
  return (
    <ActionRow
      leading={<IconDisc icon="bell-off" tone="warning" />}
      title="Notifications are off"
      detail="You will see new bookings only when you open the app."
    >
      <Button
        label={canAsk ? 'Turn on notifications' : 'Open system settings'}
        variant="soft"
        onPress={() => (canAsk ? dispatch(checkPushPermission({ ask: true })) : Linking.openSettings())}
      />
    </ActionRow>
  );
}
