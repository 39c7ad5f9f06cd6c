import { bookingRuleFields } from '@wellness/core';
import union from 'lodash/union';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { formatDuration } from '../../utils/format/amounts';
import { DAYS, HOURS, typedNumber } from '../../utils/format/typedNumber';
import { FormScreen } from '../editing/FormScreen';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useProfileForm } from './useProfileForm';

const USUAL_STEPS_MIN = [10, 15, 20, 30, 60];

export function BookingRulesScreen(): ReactNode {
  const form = useProfileForm({
    schema: bookingRuleFields,
    valuesOf: (profile) => ({
      noticeHours: String(profile.noticeHours),
      horizonDays: String(profile.horizonDays),
      slotStepMin: profile.slotStepMin,
      cancelCutoffHours: String(profile.cancelCutoffHours),
      policy: profile.policy ?? '',
    }),
    toRequest: (values) => ({
      ...values,
      noticeHours: typedNumber(values.noticeHours, HOURS),
      horizonDays: typedNumber(values.horizonDays, DAYS),
      cancelCutoffHours: typedNumber(values.cancelCutoffHours, HOURS),
    }),
  });
  const isReachable = useAppSelector((state) => {
    const profile = selectPractitioner(state);
    return !!(profile?.phone ?? profile?.contactEmail);
  });
  const steps = union(USUAL_STEPS_MIN, [form.values.slotStepMin]);
  return (
    <FormScreen title="Booking rules" form={form} submitLabel="Save">
      <Text color="muted">
        These are for clients who book online. You can always book, move and cancel any time yourself.
      </Text>
      <Column gap="lg">
        <TextField
          label="Notice (hours)"
          required
          inputMode="numeric"
          hint="The soonest that a client can book."
          {...form.text('noticeHours')}
        />
        <TextField
          label="Book ahead (days)"
          required
          inputMode="numeric"
          hint="The furthest that a client can book."
          {...form.text('horizonDays')}
        />
        <Field label="Offer a time every">
          <Chips
            label="Offer a time every"
            options={steps.map((value) => ({ value, label: formatDuration(value) }))}
            value={form.values.slotStepMin}
            onChange={(slotStepMin) => form.set({ slotStepMin })}
          />
        </Field>
        <TextField
          label="Cancellation cut-off (hours)"
          required
          inputMode="numeric"
          hint="This close to a visit, a client must contact you to move or cancel. 0 allows it until the start."
          {...form.text('cancelCutoffHours')}
        />
        {!isReachable && !!typedNumber(form.values.cancelCutoffHours, HOURS) && (
          <Text color="muted">
            Your page has no way to reach you yet. Add a phone or contact email to your profile.
          </Text>
        )}
        <TextField
          label="Cancellation policy"
          multiline
          hint="Shown before booking, and in emails."
          {...form.text('policy')}
        />
      </Column>
    </FormScreen>
  );
}
