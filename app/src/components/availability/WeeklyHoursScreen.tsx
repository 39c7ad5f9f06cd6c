import { availabilityInput } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectWeeklyHours } from '../../redux/practice/selectors';
import type { ScreenProps } from '../../types/navigation';
import { FormScreen } from '../forms/FormScreen';
import { useForm } from '../forms/useForm';
import { Text } from '../ui/Text';
import { HoursFields } from './HoursFields';

export function WeeklyHoursScreen({ navigation }: ScreenProps<'WeeklyHours'>): ReactNode {
  const api = useApi();
  const form = useForm({
    initial: { rules: useAppSelector(selectWeeklyHours) },
    schema: availabilityInput,
    submit: (availability) => api('replaceAvailability', availability).then(() => navigation.goBack()),
  });
  return (
    <FormScreen title="Weekly hours" form={form} submitLabel="Save">
      <Text color="muted">
        Free times are offered within these hours. Appointments already booked stay as they are.
      </Text>
      <HoursFields form={form} />
    </FormScreen>
  );
}
