import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { describeSeveralPlaces } from '../../utils/schedule/severalPlaces';
import { Notice } from '../ui/Notice';

/** Points out anyone who holds more than one of a class's `seats`. It draws nothing if nobody does. */
export function SeveralPlacesNotice({ seats }: { seats: readonly Appointment[] }): ReactNode {
  const message = useAppSelector((state) => describeSeveralPlaces(seats, state.records.clients).join('\n'));
  return <Notice tone="info" icon="users" message={message} />;
}
