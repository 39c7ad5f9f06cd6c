import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { bookingLinkOf } from '../../utils/bookingLink';
import { ActionButton } from '../editing/ActionButton';

/** Opens the clients' own page for a form, which knows only what has been saved. */
export function PreviewButton({ formId, changed }: { formId: string; changed: boolean }): ReactNode {
  const slug = useAppSelector((state) => selectPractitioner(state)?.bookingSlug);
  if (!slug) return null;
  return (
    <ActionButton
      onlyReads
      label={changed ? 'Preview as last saved' : 'Preview'}
      icon="external-link"
      variant="soft"
      action={() => Linking.openURL(`${bookingLinkOf(slug)}/forms/${formId}`)}
    />
  );
}
