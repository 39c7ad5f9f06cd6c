import type { ClientMail } from '@wellness/core';
import type { ReactNode } from 'react';
import type { MailedDocument } from '../../../redux/messages/selectors';
import { PrintButton, SharePdfButton } from '../../editing/PrintButton';
import { SendDocumentButton, WhereDocumentGoes } from '../../messages/DocumentMail';
import { MailLog } from '../../messages/MailLog';
import { Column } from '../../ui/Layout';

interface Props {
  fileName: string;
  fetchPage: () => Promise<string>;
  /** Null once its client has been deleted. */
  document: MailedDocument | null;
  mails: ClientMail[];
}

/** The ways to hand a document to its client, and what became of the mails. */
export function DocumentActions({ fileName, fetchPage, document, mails }: Props): ReactNode {
  return (
    <Column gap="sm">
      <PrintButton label="Print or save as PDF" fetchPage={fetchPage} />
      <SharePdfButton label="Share as PDF" name={fileName} fetchPage={fetchPage} />
      {document && (
        <>
          <SendDocumentButton document={document} />
          <WhereDocumentGoes clientId={document.clientId} />
          <MailLog mails={mails} clientId={document.clientId} />
        </>
      )}
    </Column>
  );
}
