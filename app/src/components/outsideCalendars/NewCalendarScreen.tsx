import { calendarFields } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import type { ScreenProps } from '../../types/navigation';
import { newId } from '../../utils/device/newId';
import { FormScreen } from '../editing/FormScreen';
import { useForm } from '../editing/useForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { Column } from '../ui/Layout';
import { TextField } from '../ui/TextField';
import { FINDING_THE_ADDRESS } from './calendarWords';
import { ProviderSteps } from './ProviderSteps';

export function NewCalendarScreen({ navigation }: ScreenProps<'NewCalendar'>): ReactNode {
  const api = useApi();
  const { leave } = useLeaveGuard();
  // A retry carries the same id, so a lost reply cannot double the calendar. Another address is another calendar.
  const [ids] = useState(() => new Map<string, string>());
  const form = useForm({
    initial: { url: '', name: '' },
    schema: calendarFields,
    async submit(fields) {
      const id = ids.get(fields.url) ?? newId();
      ids.set(fields.url, id);
      await api('createCalendar', { ...fields, id });
      leave(() => navigation.replace('Calendar', { id }));
    },
  });
  return (
    <FormScreen title="Add a calendar" form={form} submitLabel="Add">
      <Column gap="lg">
        <TextField
          label="Calendar address"
          required
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          hint="It is kept secret, and not shown again."
          {...form.text('url')}
        />
        <TextField label="Name" hint="Such as “Family”. Only you see it." {...form.text('name')} />
      </Column>
      <ProviderSteps title="Where to find the address" steps={FINDING_THE_ADDRESS} />
    </FormScreen>
  );
}
