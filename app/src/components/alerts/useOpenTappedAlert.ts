import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { appointmentOpened } from '../../redux/alerts/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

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
