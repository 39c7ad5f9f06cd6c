import { useEffect, type ReactNode } from 'react';
import { forgetPrinted, printPage, sharePdf } from '../../utils/device/print';
import { ActionButton, type ActionProps } from './ActionButton';

interface Props extends Omit<ActionProps, 'action'> {
  /** Calls a route that gives a printable page. */
  fetchPage: () => Promise<string>;
}

/** Opens the system's print dialog, which also saves a PDF. */
export function PrintButton({ fetchPage, ...button }: Props): ReactNode {
  useEffect(() => forgetPrinted, []);
  const print = async (): Promise<void> => printPage(await fetchPage());
  return <ActionButton onlyReads icon="printer" variant="soft" {...button} action={print} />;
}

/** Absent in a browser. `name` is the file's, without its ending. */
export function SharePdfButton({ fetchPage, name, ...button }: Props & { name: string }): ReactNode {
  useEffect(() => forgetPrinted, []);
  if (!sharePdf) return null;
  const share = async (): Promise<void> => sharePdf?.(name, await fetchPage());
  return <ActionButton onlyReads icon="share" variant="soft" {...button} action={share} />;
}
