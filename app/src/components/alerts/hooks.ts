import { useIsFocused, useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { selectUnreadAlerts } from '../../redux/alerts/selectors';
import { appointmentOpened } from '../../redux/alerts/slice';
import { callApi } from '../../redux/api';
import { useAppDispatch, useAppSelector, useOffline } from '../../redux/hooks';

/** For a screen that exists only once the user is signed in and navigation is ready. */
export function useOpenTappedAlert(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const id = useAppSelector((state) => state.alerts.appointmentToOpen);
  useEffect(() => {
    if (!id) return undefined;
    // On a cold start this runs before the navigator above has finished mounting.
    const timer = setTimeout(() => {
      navigation.navigate('Appointment', { id });
      dispatch(appointmentOpened());
    });
    return () => clearTimeout(timer);
  }, [id, navigation, dispatch]);
}

/** Looking at an appointment reads its alerts. */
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
