import { useNavigation } from '@react-navigation/native';
import {
  parsePrice,
  priceText,
  serviceFields,
  toAsciiDigits,
  type FieldErrors,
  type Service,
} from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCurrency } from '../../redux/practice/selectors';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../forms/FormScreen';
import { useForm } from '../forms/useForm';
import { useNewId } from '../forms/useNewId';
import { MissingScreen } from '../navigation/screens';
import { Column } from '../ui/Layout';
import { TextField } from '../ui/TextField';

const minutesIn = (typed: string): number => Number(toAsciiDigits(typed).replace(/min\w*\.?/i, ''));

function ServiceEditor({ service }: { service?: Service }): ReactNode {
  const navigation = useNavigation();
  const api = useApi();
  const currency = useAppSelector(selectCurrency);
  const [newServiceId] = useNewId();
  const form = useForm({
    initial: {
      name: service?.name ?? '',
      durationMin: String(service?.durationMin ?? 60),
      priceMinor: service ? priceText(service.priceMinor, currency) : '',
      bufferMin: String(service?.bufferMin ?? 0),
    },
    schema: serviceFields,
    toRequest(values) {
      const price = parsePrice(values.priceMinor, currency);
      const priceMinor = 'minor' in price ? price.minor : undefined;
      return {
        ...values,
        priceMinor,
        durationMin: minutesIn(values.durationMin),
        bufferMin: minutesIn(values.bufferMin),
      };
    },
    check(values): FieldErrors {
      const price = parsePrice(values.priceMinor, currency);
      return 'error' in price ? { priceMinor: price.error } : {};
    },
    async submit(fields) {
      await (service
        ? api('updateService', { id: service.id, ...fields })
        : api('createService', { id: newServiceId, ...fields }));
      navigation.goBack();
    },
  });
  return (
    <FormScreen title={service ? 'Edit service' : 'New service'} form={form} submitLabel="Save">
      <Column gap="lg">
        <TextField label="Name" required {...form.text('name')} />
        <TextField label="Duration (minutes)" required inputMode="numeric" {...form.text('durationMin')} />
        <TextField
          label={`Price (${currency})`}
          required
          inputMode="decimal"
          hint={service && 'Booked appointments keep their price and length.'}
          {...form.text('priceMinor')}
        />
        <TextField
          label="Buffer (minutes)"
          inputMode="numeric"
          hint="Kept free after each visit, to reset the room or travel."
          {...form.text('bufferMin')}
        />
      </Column>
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
