import { CLIENT_LABELS, type Client, type ClientDetail, type MergedDetails } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatDate } from '../../utils/format/dates';
import { Card, Section } from '../ui/Card';
import { Detail } from '../ui/Detail';

const CONTACT = ['phone', 'email', 'birthDate', 'address', 'emergencyContact'] as const;

export function FieldDetail({ field, value }: { field: ClientDetail; value: string | null }): ReactNode {
  return (
    <Detail label={CLIENT_LABELS[field]} value={value && field === 'birthDate' ? formatDate(value) : value} />
  );
}

export function ContactLines({ details }: { details: MergedDetails }): ReactNode {
  return CONTACT.map((field) =>
    field === 'email' && !details.messages ? (
      <Detail key={field} label="Email (gets no emails about appointments)" value={details.email} />
    ) : (
      <FieldDetail key={field} field={field} value={details[field]} />
    ),
  );
}

export function ContactDetails({ client }: { client: Client }): ReactNode {
  if (!CONTACT.some((field) => client[field])) return null;
  return (
    <Section title="Details">
      <Card>
        <ContactLines details={client} />
      </Card>
    </Section>
  );
}
