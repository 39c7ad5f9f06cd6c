import { contactFields, practitionerPatch, profileInput, weekStartOf } from '@wellness/core';
import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrency, selectTimeZone } from '../../redux/practice/selectors';
import { formatWeekday } from '../../utils/format/dates';
import { describeTimeZone } from '../../utils/format/regions';
import { FormScreen } from '../editing/FormScreen';
import { Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { EMAIL_INPUT, TextField } from '../ui/TextField';
import { ProfileFields, type ProfileValues } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

const schema = profileInput.extend({ ...contactFields.shape, weekStart: practitionerPatch.shape.weekStart });

// Saturday, Sunday and Monday.
const WEEK_STARTS = [6, 7, 1];

export function ProfileScreen(): ReactNode {
  const [timeZone, currency] = [useAppSelector(selectTimeZone), useAppSelector(selectCurrency)];
  const form = useProfileForm({
    schema,
    valuesOf: (profile) => ({
      ...(pick(profile, 'displayName', 'practiceType', 'timeZone', 'currency') as ProfileValues),
      weekStart: profile.weekStart,
      phone: profile.phone ?? '',
      contactEmail: profile.contactEmail ?? '',
      about: profile.about ?? '',
    }),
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
      <Field label="Weeks start on">
        <Chips
          label="Weeks start on"
          options={WEEK_STARTS.map((value) => ({ value, label: formatWeekday(value) }))}
          value={values.weekStart ?? weekStartOf(values.timeZone)}
          onChange={(weekStart) => form.set({ weekStart })}
        />
      </Field>
      <Section title="What clients see">
        <Column gap="lg">
          <TextField label="Phone" inputMode="tel" autoComplete="tel" {...form.text('phone')} />
          <TextField
            label="Contact email"
            {...EMAIL_INPUT}
            hint="Shown on your page. Without it, replies to clients’ emails go to the address that you sign in with."
            {...form.text('contactEmail')}
          />
          <TextField
            label="About your practice"
            multiline
            hint="A few lines at the top of your page."
            {...form.text('about')}
          />
        </Column>
      </Section>
    </FormScreen>
  );
}
