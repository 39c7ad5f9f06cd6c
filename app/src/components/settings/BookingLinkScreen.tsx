import { bookingLinkFields } from '@wellness/core';
import type { ReactNode } from 'react';
import { bookingLinkOf } from '../../utils/bookingLink';
import { FormScreen } from '../editing/FormScreen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useProfileForm } from './useProfileForm';

export function BookingLinkScreen(): ReactNode {
  const form = useProfileForm({
    schema: bookingLinkFields,
    valuesOf: ({ bookingSlug }) => ({ bookingSlug: bookingSlug ?? '' }),
  });
  const slug = bookingLinkFields.safeParse(form.values).data?.bookingSlug;
  return (
    <FormScreen title="Link name" form={form} submitLabel="Save">
      <TextField
        label="Link name"
        required
        autoCapitalize="none"
        autoCorrect={false}
        hint={slug && bookingLinkOf(slug)}
        {...form.text('bookingSlug')}
      />
      <Text color="muted">
        Links and QR codes that you have already shared keep working. A short name is easier to say, and also
        easier for a stranger to guess.
      </Text>
    </FormScreen>
  );
}
