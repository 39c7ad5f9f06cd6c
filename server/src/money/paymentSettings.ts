import type { Issuer, Parsed, PaymentSettings } from '@wellness/core';
import { updatePractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import { invalid, requireVersion } from '../base/refusal';
import type { Write } from '../base/runtime/write';

type Stored = Omit<PaymentSettings, 'id' | 'stamp'>;

const DEFAULTS: Stored = {
  businessName: null,
  address: null,
  registration: null,
  taxName: null,
  taxRate: null,
  taxNumber: null,
  instructions: null,
  taxYearStart: '01-01',
  version: 1,
};

const storedIn = (row: PractitionerRow): Stored => ({ ...DEFAULTS, ...JSON.parse(row.paymentSettings) });

export function paymentSettingsOf(row: PractitionerRow): PaymentSettings {
  return { id: row.id, stamp: row.paymentsStamp, ...storedIn(row) };
}

export function updatePaymentSettings(
  write: Write,
  changes: Parsed<'updatePaymentSettings', 'body'>,
): Promise<PractitionerRow> {
  const stored = storedIn(write.practitioner);
  requireVersion(changes.version, stored.version, 'Your payment settings');
  const settings = { ...stored, ...changes, version: stored.version + 1 };
  if (settings.taxRate && !settings.taxName) throw invalid({ taxName: 'Name the tax, such as VAT or GST.' });
  return updatePractitioner(write, { paymentSettings: JSON.stringify(settings), paymentsStamp: write.stamp });
}

export function issuerOf(row: PractitionerRow): Issuer {
  const { businessName, address, registration, taxNumber } = storedIn(row);
  const { displayName, phone, contactEmail } = row;
  return {
    name: businessName ?? displayName,
    practitionerName: displayName,
    address,
    phone,
    email: contactEmail,
    registration,
    taxNumber,
  };
}
