import { profileInput } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import type { ScreenProps } from '../../types/navigation';
import { describeTimeZone } from '../../utils/format/regions';
import { FormScreen } from '../forms/FormScreen';
import { useForm } from '../forms/useForm';
import { differences } from '../forms/useRecordForm';
import { Notice } from '../ui/Notice';
import { ProfileFields, type ProfileValues } from './ProfileFields';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const api = useApi();
  const {
    displayName = '',
    practiceType,
    timeZone = '',
    currency = '',
  } = useAppSelector(selectPractitioner) ?? {};
  const [initial] = useState<ProfileValues>({ displayName, practiceType, timeZone, currency });
  const form = useForm({
    initial,
    schema: profileInput,
    submit: (profile) =>
      api('updatePractitioner', differences(profile, initial)).then(() => navigation.goBack()),
  });
  const { values } = form;
  const consequences = [
    values.timeZone !== initial.timeZone &&
      `Booked appointments keep their moment, and will show in ${describeTimeZone(values.timeZone)} time. Your weekly hours keep their clock times.`,
    values.currency !== initial.currency &&
      `Prices are not converted: ${initial.currency} 65 becomes ${values.currency} 65. Booked appointments keep their price and currency.`,
  ];
  return (
    <FormScreen
      title="Profile"
      form={form}
      submitLabel="Save"
      summary={<Notice tone="warning" icon="info" message={consequences.filter(Boolean).join(' ')} />}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
