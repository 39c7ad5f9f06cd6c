import { useNavigation } from '@react-navigation/native';
import type { Service } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectAppointmentsInOrder } from '../../redux/appointments/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import type { ApiFailure } from '../../types/api';
import { ActionButton } from '../forms/ActionButton';
import { RemoveButton } from '../forms/RemoveButton';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Delete for a service that was never booked, archive for one that was, and restore. */
export function RetireService({ service: { id, name, archived } }: { service: Service }): ReactNode {
  const navigation = useNavigation();
  const api = useApi();
  const bookedLately = useAppSelector((state) =>
    selectAppointmentsInOrder(state).some(({ serviceId }) => serviceId === id),
  );
  // Only the server knows of bookings older than the cache.
  const [bookedLongAgo, setBookedLongAgo] = useState(false);
  const setArchived = (value: boolean) => () =>
    api('updateService', { id, archived: value }).then(() => navigation.goBack());
  const remove = () =>
    api('deleteService', { id }).catch((failure: ApiFailure) => {
      setBookedLongAgo(failure.code === 'has_appointments');
      throw failure;
    });

  if (archived)
    return (
      <ActionButton label="Restore service" icon="rotate-ccw" variant="soft" action={setArchived(false)} />
    );
  if (!bookedLately && !bookedLongAgo) {
    return (
      <RemoveButton
        label="Delete service"
        question={{ title: `Delete ${name}?`, message: 'This cannot be undone.' }}
        remove={remove}
      />
    );
  }
  return (
    <Column gap="sm">
      <ActionButton label="Archive service" icon="archive" variant="soft" action={setArchived(true)} />
      <Text variant="small" color="muted">
        It has appointments, so it cannot be deleted. Archived, it can no longer be booked and keeps its
        history.
      </Text>
    </Column>
  );
}
