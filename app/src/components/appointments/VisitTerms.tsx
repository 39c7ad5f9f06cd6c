import { useState, type ReactNode } from 'react';
import { amountText } from '../../utils/money/typedAmount';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { TextField } from '../ui/TextField';
import type { AppointmentForm, Offer } from './useAppointmentForm';

/** A price and length in place of the service's. A seat is always as long as its class. */
export function VisitTerms({ form, offer }: { form: AppointmentForm; offer: Offer }): ReactNode {
  const [open, setOpen] = useState(form.values.priceMinor !== null || form.values.durationMin !== null);
  if (!open)
    return (
      <Button
        label={offer.isClass ? 'Change price' : 'Change price or length'}
        icon="sliders"
        variant="plain"
        onPress={() => setOpen(true)}
      />
    );
  return (
    <Column gap="lg">
      <TextField
        label={`Price (${offer.currency})`}
        inputMode="decimal"
        hint="The service itself stays as it is."
        {...form.text('priceMinor')}
        value={form.values.priceMinor ?? amountText(offer.priceMinor, offer.currency)}
      />
      {!offer.isClass && (
        <TextField
          label="Duration (minutes)"
          inputMode="numeric"
          {...form.text('durationMin')}
          value={form.values.durationMin ?? String(offer.durationMin)}
        />
      )}
    </Column>
  );
}
