import { appointmentFields, type Appointment } from '@wellness/core';
import { useApi } from '../../redux/hooks';
import type { ApiFailure } from '../../types/api';
import type { Form } from '../forms/useForm';
import { useRecordForm } from '../forms/useRecordForm';
import { useConfirm } from '../ui/Confirm';

export type AppointmentValues = Record<'clientId' | 'serviceId' | 'startsAt' | 'practitionerNote', string>;

interface Options {
  appointment?: Appointment;
  preset?: Partial<AppointmentValues>;
  /** The service that counts as chosen until the user chooses one. */
  suggestService: (clientId: string) => string | undefined;
  onSaved: (appointment: Appointment) => void;
}

const BLANK = { clientId: '', serviceId: '', startsAt: '', practitionerNote: '' };

export function useAppointmentForm({
  appointment,
  preset,
  suggestService,
  onSaved,
}: Options): Form<AppointmentValues> & { id: string } {
  const api = useApi();
  const confirm = useConfirm();
  const askingToOverride = (
    save: (overrideAvailability: boolean) => Promise<Appointment>,
  ): Promise<Appointment> =>
    save(false).catch(async (failure: ApiFailure) => {
      const overridden =
        failure.code === 'outside_availability' &&
        (await confirm({ title: 'Book outside your hours?', message: failure.message, yes: 'Book anyway' }));
      if (!overridden) throw failure;
      return save(true);
    });

  return useRecordForm({
    record: appointment,
    valuesOf: (stored): AppointmentValues =>
      stored
        ? {
            clientId: stored.clientId ?? '',
            serviceId: stored.serviceId,
            startsAt: stored.startsAt,
            practitionerNote: stored.practitionerNote ?? '',
          }
        : { ...BLANK, ...preset },
    schema: appointmentFields,
    toRequest: (values) => ({ ...values, serviceId: values.serviceId || suggestService(values.clientId) }),
    create: (fields) =>
      askingToOverride((overrideAvailability) =>
        api('createAppointment', { ...fields, overrideAvailability }),
      ),
    update: ({ id, version }, changes) =>
      askingToOverride((overrideAvailability) =>
        api('updateAppointment', { ...changes, id, version, overrideAvailability }),
      ),
    reload: (id) => api('getAppointment', { id }),
    onSaved,
  });
}
