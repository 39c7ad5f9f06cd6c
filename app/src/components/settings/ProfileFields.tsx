import { PRACTICE_TYPES, type PracticeType } from '@wellness/core';
import type { ReactNode } from 'react';
import {
  currencyChoices,
  describeCurrency,
  describeTimeZone,
  loadTimeZoneSearch,
  timeZoneChoices,
} from '../../utils/format/regions';
import type { Form } from '../editing/useForm';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { Column } from '../ui/Layout';
import { SearchSelect } from '../ui/SearchSelect';
import { TextField } from '../ui/TextField';

export interface ProfileValues {
  displayName: string;
  practiceType: PracticeType | undefined;
  timeZone: string;
  currency: string;
}

export const PRACTICE_NAMES: Record<PracticeType, string> = {
  massage: 'Massage',
  yoga: 'Yoga',
  nutrition: 'Nutrition',
  physiotherapy: 'Physiotherapy',
  alternative: 'Alternative healing',
  other: 'Other',
};

const PRACTICE_OPTIONS = PRACTICE_TYPES.map((value) => ({ value, label: PRACTICE_NAMES[value] }));

export function ProfileFields({ form }: { form: Form<ProfileValues> }): ReactNode {
  const { values, set, errorOf } = form;
  return (
    <Column gap="lg">
      <TextField
        label="Your name"
        required
        autoComplete="name"
        autoCapitalize="words"
        {...form.text('displayName')}
      />
      <Field label="Type of practice" required error={errorOf('practiceType')}>
        <Chips
          label="Type of practice"
          options={PRACTICE_OPTIONS}
          value={values.practiceType}
          onChange={(practiceType) => set({ practiceType })}
        />
      </Field>
      <SearchSelect
        label="Time zone"
        required
        hint="All times are shown in this zone, wherever you are."
        error={errorOf('timeZone')}
        value={values.timeZone}
        describe={describeTimeZone}
        listOptions={timeZoneChoices}
        loadSearch={loadTimeZoneSearch}
        onChange={(timeZone) => set({ timeZone })}
      />
      <SearchSelect
        label="Currency"
        required
        error={errorOf('currency')}
        value={values.currency}
        describe={describeCurrency}
        listOptions={currencyChoices}
        onChange={(currency) => set({ currency })}
      />
    </Column>
  );
}
