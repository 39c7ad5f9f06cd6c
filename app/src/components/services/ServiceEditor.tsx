import { useNavigation } from '@react-navigation/native';
import { parsePrice, serviceFields, type FieldErrors, type Service } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCurrency } from '../../redux/practice/selectors';
import { selectUsualPlaceId } from '../../redux/services/selectors';
import type { ScreenProps } from '../../types/navigation';
import { MINUTES, typedNumber } from '../../utils/format/typedNumber';
import { amountText } from '../../utils/money/typedAmount';
import { FormScreen } from '../editing/FormScreen';
import { useRecordForm } from '../editing/useRecordForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen } from '../frame/screens';
import { PlaceChooser } from '../places/PlaceChooser';
import { Column } from '../ui/Layout';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { RetireService } from './RetireService';
import { ServiceColorField } from './ServiceColorField';
import { ServiceFormFields } from './ServiceFormFields';
import { ServiceKindFields } from './ServiceKindFields';

const PLACES = /places?|people|persons?/i;

function ServiceEditor({ service }: { service?: Service }): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const { leave } = useLeaveGuard();
  const [wasClass] = useState(!!service?.capacity);
  const currency = useAppSelector(selectCurrency);
  const taxName = useAppSelector(({ records }) => {
    const [settings] = Object.values(records.paymentSettings);
    return settings?.taxRate ? (settings.taxName ?? 'tax') : undefined;
  });
  const usualPlaceId = useAppSelector(selectUsualPlaceId);
  const form = useRecordForm({
    resource: 'services',
    subject: 'This service',
    record: service,
    valuesOf: (stored) => ({
      name: stored?.name ?? '',
      category: stored?.category ?? '',
      color: String(stored?.color ?? ''),
      durationMin: String(stored?.durationMin ?? 60),
      priceMinor: stored ? amountText(stored.priceMinor, currency) : '',
      bufferMin: String(stored?.bufferMin ?? 0),
      instructions: stored?.instructions ?? '',
      placeId: stored ? (stored.placeId ?? '') : usualPlaceId,
      bookableOnline: stored?.bookableOnline ?? false,
      taxed: stored?.taxed ?? true,
      formId: stored?.formId ?? '',
      formYearly: stored?.formYearly ?? false,
      capacity: stored?.capacity ? String(stored.capacity) : null,
      hours: stored?.hours ?? null,
    }),
    schema: serviceFields,
    toRequest(values) {
      const price = parsePrice(values.priceMinor, currency);
      const priceMinor = 'minor' in price ? price.minor : undefined;
      return {
        ...values,
        priceMinor,
        durationMin: typedNumber(values.durationMin, MINUTES),
        bufferMin: typedNumber(values.bufferMin, MINUTES),
        color: values.color || null,
        placeId: values.placeId || null,
        formId: values.formId || null,
        capacity: values.capacity === null ? null : typedNumber(values.capacity, PLACES),
        hours: values.capacity === null ? values.hours : null,
      };
    },
    check(values): FieldErrors {
      const price = parsePrice(values.priceMinor, currency);
      const never = values.capacity === null && values.hours?.length === 0;
      return {
        ...('error' in price && { priceMinor: price.error }),
        ...(never && { hours: 'Choose at least one day, or turn its own hours off.' }),
      };
    },
    create: (fields) => api('createService', fields),
    update: ({ id, version }, changes) => api('updateService', { id, version, ...changes }),
    // A class cannot be booked until it is scheduled, which the list of services offers next.
    onSaved: ({ capacity }) =>
      leave(
        capacity && !wasClass
          ? () => navigation.navigate('Tabs', { screen: 'Services' }, { pop: true })
          : undefined,
      ),
  });
  return (
    <FormScreen title={service ? 'Edit service' : 'New service'} form={form} submitLabel="Save">
      <Column gap="lg">
        <TextField label="Name" required {...form.text('name')} />
        <TextField
          label="Category"
          hint="Groups your services, such as Massage or Classes."
          {...form.text('category')}
        />
        <TextField label="Duration (minutes)" required inputMode="numeric" {...form.text('durationMin')} />
        <TextField
          label={`Price (${currency})`}
          required
          inputMode="decimal"
          hint={service && 'Booked appointments keep their price and length.'}
          {...form.text('priceMinor')}
        />
        {!!taxName && (
          <Toggle
            label={`Price includes ${taxName}`}
            hint="Turn it off for a service that is exempt."
            value={form.values.taxed}
            onChange={(taxed) => form.set({ taxed })}
          />
        )}
        <TextField
          label="Buffer (minutes)"
          inputMode="numeric"
          hint="Kept free after each visit, to reset the room or travel."
          {...form.text('bufferMin')}
        />
        <TextField
          label="Special instructions"
          multiline
          hint="What a client should bring or know."
          {...form.text('instructions')}
        />
        <PlaceChooser
          optional
          hint={service && 'Booked appointments keep their place.'}
          error={form.errorOf('placeId')}
          placeId={form.values.placeId}
          onChange={(placeId) => form.set({ placeId })}
        />
        <ServiceFormFields form={form} />
        <Toggle
          label="Bookable online"
          hint="Clients can see and book it on your booking page."
          value={form.values.bookableOnline}
          onChange={(bookableOnline) => form.set({ bookableOnline })}
        />
        <ServiceKindFields form={form} wasClass={wasClass} />
        <ServiceColorField form={form} />
      </Column>
      {service && <RetireService service={service} saveAs={(archived) => form.submitWith({ archived })} />}
    </FormScreen>
  );
}

export function NewServiceScreen(): ReactNode {
  return <ServiceEditor />;
}

export function EditServiceScreen({ route }: ScreenProps<'EditService'>): ReactNode {
  const service = useAppSelector((state) => state.records.services[route.params.id]);
  return service ? <ServiceEditor service={service} /> : <MissingScreen noun="service" />;
}
