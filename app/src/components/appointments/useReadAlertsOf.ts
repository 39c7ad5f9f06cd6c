import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { selectUnreadAlerts } from '../../redux/alerts/selectors';
import { callApi } from '../../redux/api';
import { useAppDispatch, useAppSelector, useOffline } from '../../redux/hooks';

/** Marks an appointment's alerts as read while its screen is in front. */
export function useReadAlertsOf(appointmentId: string): void {
  const dispatch = useAppDispatch();
  const looking = useIsFocused();
  const offline = useOffline();
  const unread = useAppSelector(selectUnreadAlerts);
  useEffect(() => {
    const ids = unread.filter((alert) => alert.appointmentId === appointmentId).map(({ id }) => id);
    if (ids.length > 0 && looking && !offline) dispatch(callApi('markActivityRead', { ids })).catch(noop);
  }, [unread, appointmentId, looking, offline, dispatch]);
}
