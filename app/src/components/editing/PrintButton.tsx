import { useEffect, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectCountry } from '../../redux/practice/selectors';
import { deviceLocale } from '../../utils/device/locale';
import { forgetPrinted, printPage, sharePdf } from '../../utils/device/print';
import { paperIn, type Paper } from '../../utils/format/paper';
import { ActionButton, type ActionProps } from './ActionButton';

interface Props extends Omit<ActionProps, 'action'> {
  /** Calls a route that gives a printable page. */
  fetchPage: () => Promise<string>;
}

const usePaper = (): Paper => paperIn(useAppSelector(selectCountry) ?? deviceLocale.regionCode);

/** Opens the system's print dialog, which also saves a PDF. */
export function PrintButton({ fetchPage, ...button }: Props): ReactNode {
  useEffect(() => forgetPrinted, []);
  const paper = usePaper();
  const print = async (): Promise<void> => printPage(await fetchPage(), paper);
  return <ActionButton onlyReads icon="printer" variant="soft" {...button} action={print} />;
}

/** Absent in a browser. `name` is the file's, without its ending. */
export function SharePdfButton({ fetchPage, name, ...button }: Props & { name: string }): ReactNode {
  useEffect(() => forgetPrinted, []);
  const paper = usePaper();
  if (!sharePdf) return null;
  const share = async (): Promise<void> => sharePdf?.(name, await fetchPage(), paper);
  return <ActionButton onlyReads icon="share" variant="soft" {...button} action={share} />;
}
