import type { Practitioner } from '@wellness/core';
import type * as z from 'zod';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import type { FormOptions } from '../editing/useForm';
import { useRecordForm, type RecordForm } from '../editing/useRecordForm';

/** A form for some of the profile's fields. */
export function useProfileForm<Values extends object, Schema extends z.ZodType<object>>(
  options: Pick<FormOptions<Values, Schema>, 'schema' | 'toRequest'> & {
    valuesOf: (profile: Practitioner) => Values;
  },
): RecordForm<Values> {
  const api = useApi();
  return useRecordForm({
    ...options,
    resource: 'practitioner',
    subject: 'Your profile',
    record: useAppSelector(selectPractitioner),
    // These screens exist only once the profile has loaded.
    valuesOf: (profile) => options.valuesOf(profile as Practitioner),
    update: ({ version }, changes) => api('updatePractitioner', { ...changes, version }),
  });
}
