import { profileInput } from '@wellness/core';
import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrency, selectTimeZone } from '../../redux/practice/selectors';
import { describeTimeZone } from '../../utils/format/regions';
import { FormScreen } from '../forms/FormScreen';
import { Notice } from '../ui/Notice';
import { ProfileFields, type ProfileValues } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileScreen(): ReactNode {
  const [timeZone, currency] = [useAppSelector(selectTimeZone), useAppSelector(selectCurrency)];
  const form = useProfileForm({
    schema: profileInput,
    valuesOf: (profile): ProfileValues =>
      pick(profile, 'displayName', 'practiceType', 'timeZone', 'currency'),
  });
  const { values } = form;
  const consequences = [
    values.timeZone !== timeZone &&
      `Booked appointments keep their moment, and will show in ${describeTimeZone(values.timeZone)} time. Your weekly hours keep their clock times, and whole days off their dates.`,
    values.currency !== currency &&
      `Prices are not converted: ${currency} 65 becomes ${values.currency} 65. Booked appointments keep their price and currency.`,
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
