import { data as currencyTable } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** Digits of the minor unit in ISO 4217. Intl's differ for HUF, IDR, IQD and others. */
  digits: number;
}

// Metals, funds and test codes: nobody prices a visit in these.
const NOT_MONEY = /^(X(A[GU]|B.|DR|P[DT]|SU|TS|UA|XX)|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

// Issued after the table's last publication.
const CARIBBEAN_GUILDER: Currency = { code: 'XCG', name: 'Caribbean Guilder', digits: 2 };

export const CURRENCIES: readonly Currency[] = [
  ...currencyTable
    .filter(({ code }) => !NOT_MONEY.test(code))
    .map(({ code, currency, digits }) => ({ code, name: currency, digits })),
  CARIBBEAN_GUILDER,
];

const digitsByCode = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return digitsByCode.has(code);
}

export function minorDigits(currency: string): number {
  // A newer server may allow a currency that this app's table lacks.
  return (
    digitsByCode.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ??
    2
  );
}
