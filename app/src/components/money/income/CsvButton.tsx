import { BYTE_ORDER_MARK, routes, type CsvQuery, type RouteArguments } from '@wellness/core';
import { useEffect, type ReactNode } from 'react';
import { useApi } from '../../../redux/hooks';
import { forgetSavedFile, saveFile } from '../../../utils/device/saveFile';
import { hasDecimalComma } from '../../../utils/money/decimalMark';
import { ActionButton } from '../../editing/ActionButton';

export type CsvRoute = `export${'Clients' | 'Appointments' | 'Notes' | 'Payments' | 'Balances'}`;

interface Props<Route extends CsvRoute> {
  route: Route;
  query: RouteArguments<Route> & CsvQuery;
  label?: string;
  fullLabel?: string;
  disabled?: boolean;
}

/** Where numbers have a decimal comma, Excel splits a file's rows at semicolons. */
const localSeparator = (): CsvQuery['separator'] => (hasDecimalComma() ? 'semicolon' : 'comma');

export function CsvButton<Route extends CsvRoute>({
  route,
  query,
  disabled,
  ...labels
}: Props<Route>): ReactNode {
  const api = useApi();
  useEffect(() => forgetSavedFile, []);
  const download = async (): Promise<void> => {
    const text = await api<CsvRoute>(route, { ...query, separator: localSeparator() });
    const hasOnlyHeadings = !text.trim().includes('\n');
    if (hasOnlyHeadings)
      throw new Error(
        query.from
          ? 'There is nothing on these days, so no file was saved.'
          : 'There is nothing to list yet, so no file was saved.',
      );
    const { name, type } = routes[route].givesFile;
    const dated = query.from ? name.replace('.', `-${query.from}-to-${query.to}.`) : name;
    // An HTTP client may drop the mark, and so may a phone's conversion of text, which bytes avoid.
    const content = text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
    await saveFile(dated, type, new TextEncoder().encode(content));
  };
  return (
    <ActionButton
      onlyReads
      label="Download as CSV"
      icon="download"
      variant="soft"
      action={download}
      {...labels}
      {...(disabled && { disabled })}
    />
  );
}
