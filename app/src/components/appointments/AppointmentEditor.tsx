import { appointmentFields, dateAt, isoOf, localDate, visitInterval } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCurrency } from '../../redux/practice/selectors';
import { selectServices } from '../../redux/services/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatShortDay, formatTimeRange } from '../../utils/format/dates';
import { FormScreen } from '../forms/FormScreen';
import { useForm } from '../forms/useForm';
import { useNewId } from '../forms/useNewId';
import { usePracticeClock } from '../schedule/usePracticeClock';
import { describeService } from '../services/describeService';
import { FirstServicePrompt } from '../services/FirstServicePrompt';
import { Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FieldError } from '../ui/Field';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ClientChooser } from './ClientChooser';
import { SlotChooser } from './SlotChooser';

export function NewAppointmentScreen({ navigation, route }: ScreenProps<'NewAppointment'>): ReactNode {
  const api = useApi();
  const { today, timeZone } = usePracticeClock();
  const services = useAppSelector(selectServices);
  const currency = useAppSelector(selectCurrency);
  const [id] = useNewId();
  const [date, setDate] = useState(localDate.safeParse(route.params?.date).data ?? today);
  const serviceFor = (serviceId: string) =>
    services.find((service) => service.id === serviceId) ?? services[0];
  const form = useForm({
    initial: { clientId: '', serviceId: '', startsAt: '', practitionerNote: '' },
    schema: appointmentFields,
    toRequest: (values) => ({ ...values, serviceId: serviceFor(values.serviceId)?.id }),
    submit: (fields) =>
      api('createAppointment', { id, ...fields }).then(() => navigation.replace('Appointment', { id })),
  });
  const { clientId, serviceId, startsAt } = form.values;
  const service = serviceFor(serviceId);
  const start = Date.parse(startsAt);
  const summary = service && startsAt !== '' && (
    <Text variant="label" centered>
      {formatShortDay(dateAt(start, timeZone))} ·{' '}
      {formatTimeRange({ startsAt, endsAt: isoOf(visitInterval(start, service).end) }, timeZone)}
    </Text>
  );

  return (
    <FormScreen title="New appointment" form={form} submitLabel="Save" summary={summary}>
      <ClientChooser
        clientId={clientId}
        error={form.errorOf('clientId')}
        onChange={(chosen) => form.set({ clientId: chosen })}
      />
      {service ? (
        <>
          <Section title="Service">
            <Chips
              label="Service"
              options={services.map((each) => ({
                value: each.id,
                label: each.name,
                detail: describeService(each, currency),
              }))}
              value={service.id}
              onChange={(chosen) => form.set({ serviceId: chosen, startsAt: '' })}
            />
          </Section>
          <Section title="Time">
            <FieldError error={form.errorOf('startsAt')} />
            <SlotChooser
              length={service}
              date={date}
              startsAt={startsAt}
              onDate={(chosen) => {
                setDate(chosen);
                form.set({ startsAt: '' });
              }}
              onTime={(chosen) => form.set({ startsAt: chosen })}
            />
          </Section>
        </>
      ) : (
        <FirstServicePrompt />
      )}
      <TextField label="Note" multiline hint="Only you see this." {...form.text('practitionerNote')} />
    </FormScreen>
  );
}
