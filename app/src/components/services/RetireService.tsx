import type { Service } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectAppointmentsInOrder } from '../../redux/appointments/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import type { ApiFailure } from '../../types/api';
import { OnlineButton } from '../editing/OnlineButton';
import { RemoveButton } from '../editing/RemoveButton';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  service: Service;
  /** Saves the editor's changes too, so that none is dropped unasked. */
  saveAs: (archived: boolean) => void;
}

/** Delete for a service that was never booked, archive for one that was, and restore. */
export function RetireService({ service: { id, name, archived, capacity }, saveAs }: Props): ReactNode {
  const api = useApi();
  const bookedLately = useAppSelector(
    (state) =>
      selectAppointmentsInOrder(state).some(({ serviceId }) => serviceId === id) ||
      Object.values(state.records.classes).some(({ serviceId }) => serviceId === id),
  );
  // Only the server knows of bookings older than the cache.
  const [bookedLongAgo, setBookedLongAgo] = useState(false);

  const remove = () =>
    api('deleteService', { id }).catch((failure: ApiFailure) => {
      setBookedLongAgo(failure.code === 'has_appointments');
      throw failure;
    });

  if (archived)
    return (
      <OnlineButton label="Restore service" icon="rotate-ccw" variant="soft" onPress={() => saveAs(false)} />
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
      <OnlineButton label="Archive service" icon="archive" variant="soft" onPress={() => saveAs(true)} />
      <Text variant="small" color="muted">
        It has {capacity ? 'classes' : 'appointments'}, so it cannot be deleted. Archived, it can no longer be
        booked and keeps its history.
      </Text>
    </Column>
  );
}
