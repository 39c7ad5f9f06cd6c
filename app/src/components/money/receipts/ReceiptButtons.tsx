import type { Payment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../../redux/hooks';
import { selectMailsWith } from '../../../redux/messages/selectors';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { DocumentActions } from './DocumentActions';

export function ReceiptButtons({ payment }: { payment: Payment }): ReactNode {
  const api = useApi();
  const { id, clientId, receiptNumber, voidedAt } = payment;
  const document = { clientId: clientId ?? '', paymentId: id, period: null };
  const mails = useAppSelector((state) => selectMailsWith(state, document));
  const lastSent = mails.findLast(({ status }) => status === 'sent');
  const wasSentBeforeVoid = !!voidedAt && !!lastSent && lastSent.createdAt < voidedAt;
  return (
    <Section title="Receipt">
      <Notice
        tone="warning"
        icon="info"
        message={
          wasSentBeforeVoid &&
          'The client was emailed this receipt before it was voided. Sent again, it says that it is void.'
        }
      />
      <DocumentActions
        key={id}
        fileName={`Receipt ${receiptNumber}`}
        fetchPage={() => api('getReceipt', { id })}
        document={clientId ? document : null}
        mails={mails}
      />
    </Section>
  );
}
