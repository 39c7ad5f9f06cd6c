import { appointmentFields, isOpen, type Appointment } from '@wellness/core';
import { useApi } from '../../redux/hooks';
import type { ApiFailure } from '../../types/api';
import { useRecordForm, type RecordForm } from '../forms/useRecordForm';
import { useConfirm } from '../ui/Confirm';
import { useDescribeAppointment } from './useDescribeAppointment';

export type AppointmentValues = Record<'clientId' | 'serviceId' | 'startsAt' | 'practitionerNote', string>;

interface Options {
  appointment?: Appointment;
  preset?: Partial<AppointmentValues>;
  /** The service that counts as chosen until the user chooses one. */
  suggestService: (clientId: string) => string | undefined;
  onSaved?: (appointment: Appointment) => void;
}

const BLANK = { clientId: '', serviceId: '', startsAt: '', practitionerNote: '' };

function valuesOf({ clientId, serviceId, startsAt, practitionerNote }: Appointment): AppointmentValues {
  return { clientId: clientId ?? '', serviceId, startsAt, practitionerNote: practitionerNote ?? '' };
}

export function useAppointmentForm({
  appointment,
  preset,
  suggestService,
  onSaved,
}: Options): RecordForm<AppointmentValues> {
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

  return useRecordForm({
    resource: 'appointments',
    subject: 'This appointment',
    record: appointment,
    valuesOf: (stored) => (stored ? valuesOf(stored) : { ...BLANK, ...preset }),
    schema: appointmentFields,
    toRequest: (values) =>
      // Once it is over, a time that was chosen before that must not keep the note from being saved.
      appointment && !isOpen(appointment.status)
        ? { ...valuesOf(appointment), practitionerNote: values.practitionerNote }
        : { ...values, serviceId: values.serviceId || suggestService(values.clientId) },
    describe,
    create: (fields) =>
      askingToOverride((overrideAvailability) =>
        api('createAppointment', { ...fields, overrideAvailability }),
      ),
    update: ({ id, version }, changes) =>
      askingToOverride((overrideAvailability) =>
        api('updateAppointment', { ...changes, id, version, overrideAvailability }),
      ),
    onSaved,
  });
}
