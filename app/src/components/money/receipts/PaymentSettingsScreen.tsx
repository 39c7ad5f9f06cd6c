import { daysFrom, paymentSettingsFields, type FieldErrors, type PaymentSettings } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../../redux/hooks';
import { selectPractitioner } from '../../../redux/practice/selectors';
import { formatDayOfYear, percentText, typedPercent } from '../../../utils/format/tax';
import { FormScreen } from '../../editing/FormScreen';
import { useRecordForm } from '../../editing/useRecordForm';
import { StackScreen } from '../../frame/screens';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { SearchSelect } from '../../ui/SearchSelect';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const valuesOf = (settings?: PaymentSettings) => ({
  businessName: settings?.businessName ?? '',
  address: settings?.address ?? '',
  registration: settings?.registration ?? '',
  instructions: settings?.instructions ?? '',
  taxName: settings?.taxName ?? '',
  taxRate: percentText(settings?.taxRate),
  taxNumber: settings?.taxNumber ?? '',
  taxYearStart: settings?.taxYearStart ?? '',
});

// The days of a year without 29 February, on which no tax year can start.
const daysOfYear = () =>
  daysFrom('2001-01-01', 365).map((date) => ({
    value: date.slice(5),
    label: formatDayOfYear(date.slice(5)),
  }));

function SettingsForm({ settings, ownName }: { settings: PaymentSettings; ownName: string }): ReactNode {
  const api = useApi();
  const form = useRecordForm({
    resource: 'paymentSettings',
    subject: 'Your payment settings',
    record: settings,
    schema: paymentSettingsFields,
    valuesOf,
    toRequest: (values) => ({ ...values, taxRate: typedPercent(values.taxRate) }),
    check: ({ taxName, taxRate }): FieldErrors =>
      taxName.trim() && !taxRate.trim()
        ? { taxRate: 'Enter the rate, or clear the name to charge no tax.' }
        : {},
    update: ({ version }, changes) => api('updatePaymentSettings', { ...changes, version }),
  });
  return (
    <FormScreen title="Receipts and tax" form={form} submitLabel="Save">
      <Section title="On receipts">
        <Text variant="small" color="muted">
          Receipts also show your profile’s phone and contact email. Those already issued do not change.
        </Text>
        <Column gap="lg">
          <TextField
            label="Business name"
            autoCapitalize="words"
            hint={`Without one, receipts are from ${ownName}.`}
            {...form.text('businessName')}
          />
          <TextField label="Address" multiline {...form.text('address')} />
          <TextField
            label="Registration number"
            autoCorrect={false}
            hint="With the name of your professional body. Insurers ask for it."
            {...form.text('registration')}
          />
        </Column>
      </Section>
      <Section title="How clients can pay">
        <TextField
          label="Payment instructions"
          multiline
          autoCorrect={false}
          hint="Bank details, or a link that starts with https://. Clients see this only when they owe something."
          {...form.text('instructions')}
        />
      </Section>
      <Section title="Tax">
        <Text variant="small" color="muted">
          Your prices include it, and each service can be exempt. Leave the name and rate empty if you charge
          none.
        </Text>
        <Column gap="lg">
          <TextField
            label="Tax name"
            autoCapitalize="characters"
            hint="Such as VAT or GST."
            {...form.text('taxName')}
          />
          <TextField label="Tax rate (%)" inputMode="decimal" {...form.text('taxRate')} />
          <TextField
            label="Tax number"
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.text('taxNumber')}
          />
          <SearchSelect
            label="Tax year starts on"
            error={form.errorOf('taxYearStart')}
            value={form.values.taxYearStart}
            describe={formatDayOfYear}
            listOptions={daysOfYear}
            onChange={(taxYearStart) => form.set({ taxYearStart })}
          />
        </Column>
      </Section>
    </FormScreen>
  );
}

export function PaymentSettingsScreen(): ReactNode {
  const practitioner = useAppSelector(selectPractitioner);
  const settings = useAppSelector((state) => state.records.paymentSettings[practitioner?.id ?? '']);
  if (settings && practitioner)
    return <SettingsForm settings={settings} ownName={practitioner.displayName} />;
  // Records that an earlier release saved on this device lack them until the next sync.
  return (
    <StackScreen title="Receipts and tax">
      <EmptyState
        icon="download-cloud"
        title="Not loaded yet"
        message="These settings appear once you are online."
      />
    </StackScreen>
  );
}
