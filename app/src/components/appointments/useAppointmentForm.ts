import { appointmentFields, isOpen, type Appointment } from '@wellness/core';
import { useApi, useAppSelector } from '../../redux/hooks';
import type { ApiFailure } from '../../types/api';
import { useRecordForm, type RecordForm } from '../forms/useRecordForm';
import { useConfirm } from '../ui/Confirm';
import { useDescribeAppointment } from './useDescribeAppointment';

export interface AppointmentValues extends Record<
  'clientId' | 'serviceId' | 'startsAt' | 'practitionerNote',
  string
> {
  /** Null until the user chooses one, and blank for none. */
  placeId: string | null;
}

export interface AppointmentForm extends RecordForm<AppointmentValues> {
  /** The place that a visit for a service gets, unless the user chooses one. */
  usualPlaceId: (serviceId: string) => string | null;
}

interface Options {
  appointment?: Appointment;
  preset?: Partial<AppointmentValues>;
  /** The service that counts as chosen until the user chooses one. */
  suggestService: (clientId: string) => string | undefined;
  notifyClient: boolean;
  onSaved?: (appointment: Appointment) => void;
}

const BLANK = { clientId: '', serviceId: '', startsAt: '', placeId: null, practitionerNote: '' };

function valuesOf({ clientId, serviceId, startsAt, practitionerNote }: Appointment): AppointmentValues {
  return {
    clientId: clientId ?? '',
    serviceId,
    startsAt,
    placeId: null,
    practitionerNote: practitionerNote ?? '',
  };
}

export function useAppointmentForm({
  appointment,
  preset,
  suggestService,
  notifyClient,
  onSaved,
}: Options): AppointmentForm {
  const api = useApi();
  const describe = useDescribeAppointment();
  const confirm = useConfirm();
  const askingToOverride = (
    save: (overrideAvailability: boolean) => Promise<Appointment>,
  ): Promise<Appointment> =>
    save(false).catch(async (failure: ApiFailure) => {
      const overridden =
        failure.code === 'outside_availability' &&
        (await confirm({ title: 'Book this time anyway?', message: failure.message, yes: 'Book anyway' }));
      if (!overridden) throw failure;
      return save(true);
    });

  const services = useAppSelector((state) => state.records.services);
  const usualPlaceId = (serviceId: string): string | null =>
    (serviceId === appointment?.serviceId ? appointment.placeId : services[serviceId]?.placeId) ?? null;

  const form = useRecordForm({
    resource: 'appointments',
    subject: 'This appointment',
    record: appointment,
    valuesOf: (stored) => (stored ? valuesOf(stored) : { ...BLANK, ...preset }),
    schema: appointmentFields,
    toRequest(values) {
      // Once it is over, a time that was chosen before that must not keep the note from being saved.
      if (appointment && !isOpen(appointment.status))
        return { ...valuesOf(appointment), placeId: undefined, practitionerNote: values.practitionerNote };
      const serviceId = values.serviceId || suggestService(values.clientId);
      return { ...values, serviceId, placeId: (values.placeId ?? usualPlaceId(serviceId ?? '')) || null };
    },
    describe,
    create: (fields) =>
      askingToOverride((overrideAvailability) =>
        api('createAppointment', { ...fields, overrideAvailability, notifyClient }),
      ),
    update: ({ id, version, placeId }, changes) =>
      askingToOverride((overrideAvailability) =>
        api('updateAppointment', {
          // A new service brings its own place, unless the one that stays is named.
          ...(changes.serviceId && { placeId }),
          ...changes,
          id,
          version,
          overrideAvailability,
          notifyClient,
        }),
      ),
    onSaved,
  });
  return { ...form, usualPlaceId };
}
