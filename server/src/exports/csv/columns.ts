import {
  dateAt,
  dateOfDayNumber,
  MINUTE_MS,
  offsetAt,
  stateMeasures,
  timeOfMinutes,
  writtenText,
  type AppointmentStatus,
  type Balance,
  type PaymentMethod,
} from '@wellness/core';
import { wantsMail, type ClientRow } from '../../clients/clients';
import { UNNAMED_PACK, type PackRow } from '../../money/packs';
import type { PaymentRow } from '../../money/payments';
import type { NoteRow } from '../../notes/notes';
import { measuresOf } from '../../notes/storedMeasures';
import type { AppointmentRow } from '../../schedule/appointments';
import type { ClassRow } from '../../schedule/classes';
import { lengthOf } from '../../schedule/visitTimes';
import { amount, clockAt, dateOrNull, type Columns } from './csvFile';

const DELETED_CLIENT = 'Deleted client';

const STATUSES: Record<AppointmentStatus, string> = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  completed: 'Completed',
  no_show: 'No-show',
  cancelled: 'Cancelled',
};

const METHODS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  other: 'Other',
};

/** It tells the two readings of a repeated hour apart. Without the letters, Excel would take it for a formula. */
function offsetText(instant: number, timeZone: string): string {
  const minutes = Math.round(offsetAt(instant, timeZone) / MINUTE_MS);
  return `UTC${minutes < 0 ? '-' : '+'}${timeOfMinutes(Math.abs(minutes))}`;
}

export const clientColumns = (timeZone: string): Columns<ClientRow> => ({
  Name: (client) => client.fullName,
  Phone: (client) => client.phone,
  Email: (client) => client.email,
  'Date of birth': (client) => client.birthDate,
  Address: (client) => client.address,
  'Emergency contact': (client) => client.emergencyContact,
  Alert: (client) => client.alert,
  Preferences: (client) => client.preferences,
  'Gets emails': wantsMail,
  Archived: (client) => !!client.archived,
  'Last visit': (client) => dateOrNull(client.lastVisitAt, timeZone),
  Added: (client) => dateAt(client.createdAt, timeZone),
  'Client ID': (client) => client.id,
});

export interface VisitLine {
  visit: AppointmentRow;
  client?: ClientRow;
  groupClass?: ClassRow;
  pack?: PackRow;
  place?: { name: string };
}

export const appointmentColumns = (timeZone: string): Columns<VisitLine> => ({
  Date: ({ visit }) => dateAt(visit.startsAt, timeZone),
  Start: ({ visit }) => clockAt(visit.startsAt, timeZone),
  End: ({ visit }) => clockAt(visit.endsAt, timeZone),
  'Time zone': () => timeZone,
  'UTC offset': ({ visit }) => offsetText(visit.startsAt, timeZone),
  Client: ({ client }) => client?.fullName ?? DELETED_CLIENT,
  Phone: ({ client }) => client?.phone,
  Email: ({ client }) => client?.email,
  Service: ({ visit }) => visit.serviceName,
  'Duration (min)': ({ visit }) => lengthOf(visit).durationMin,
  'Buffer (min)': ({ visit }) => lengthOf(visit).bufferMin,
  'Class capacity': ({ groupClass }) => groupClass?.capacity,
  Status: ({ visit }) => (visit.lateCancellation ? 'Cancelled late' : STATUSES[visit.status]),
  Price: ({ visit }) => amount(visit.priceMinor, visit),
  Currency: ({ visit }) => visit.currency,
  Charged: ({ visit }) => amount(visit.chargeMinor, visit),
  Paid: ({ visit }) => amount(visit.paidMinor || null, visit),
  Pack: ({ pack }) => pack && (pack.name ?? UNNAMED_PACK),
  Place: ({ place }) => place?.name,
  Notes: ({ visit }) => visit.practitionerNote,
  "Client's message": ({ visit }) => visit.clientNote,
  'Cancelled by': ({ visit }) => visit.cancelledBy,
  'Cancel reason': ({ visit }) => visit.cancelReason,
  'Client ID': ({ client }) => client?.id,
});

export interface NoteLine {
  note: NoteRow;
  client?: ClientRow;
  visit?: AppointmentRow;
}

export const noteColumns = (timeZone: string): Columns<NoteLine> => ({
  Date: ({ note }) => dateAt(note.createdAt, timeZone),
  Time: ({ note }) => clockAt(note.createdAt, timeZone),
  'UTC offset': ({ note }) => offsetText(note.createdAt, timeZone),
  Client: ({ client }) => client?.fullName ?? DELETED_CLIENT,
  Note: ({ note }) => writtenText({ body: note.body, measures: measuresOf(note) }),
  Measures: ({ note }) => stateMeasures(measuresOf(note)),
  'Visit date': ({ visit }) => visit && dateAt(visit.startsAt, timeZone),
  Service: ({ visit }) => visit?.serviceName,
  Corrected: ({ note }) => dateOrNull(note.editedAt, timeZone),
  'Client ID': ({ note }) => note.clientId,
});

export interface BalanceLine {
  client: ClientRow;
  balance: Balance;
}

export const balanceColumns: Columns<BalanceLine> = {
  Client: ({ client }) => client.fullName,
  Phone: ({ client }) => client.phone,
  Email: ({ client }) => client.email,
  Currency: ({ balance }) => balance.currency,
  Owes: ({ balance }) => amount(Math.max(0, balance.owedMinor), balance),
  'In credit': ({ balance }) => amount(Math.max(0, -balance.owedMinor), balance),
  'Client ID': ({ client }) => client.id,
};

function kindOf({ voidedAt, amountMinor, tipMinor }: PaymentRow): string {
  if (voidedAt !== null) return 'Void';
  return amountMinor + tipMinor < 0 ? 'Refund' : 'Payment';
}

/** A void keeps its row, so that no receipt number is missing, but adds nothing to a column's sum. */
const standing = (field: 'amountMinor' | 'tipMinor' | 'taxMinor') => (payment: PaymentRow) =>
  amount(payment.voidedAt === null ? payment[field] : 0, payment);

export const paymentColumns = (timeZone: string): Columns<PaymentRow> => ({
  Date: (payment) => dateOfDayNumber(payment.paidDay),
  Receipt: (payment) => payment.receiptNumber,
  Type: kindOf,
  Client: (payment) => payment.clientName ?? DELETED_CLIENT,
  Service: (payment) => (payment.packId ? null : payment.item),
  Pack: (payment) => payment.packId && payment.item,
  'Visit date': (payment) => payment.visitOn,
  'Fee for': ({ feeFor }) => feeFor && STATUSES[feeFor],
  Method: (payment) => METHODS[payment.method],
  Currency: (payment) => payment.currency,
  Amount: standing('amountMinor'),
  Tip: standing('tipMinor'),
  'Tax included': standing('taxMinor'),
  'Tax name': (payment) => payment.taxName,
  'Tax rate (%)': (payment) => payment.taxThousandths && payment.taxThousandths / 1000,
  'Voided on': (payment) => dateOrNull(payment.voidedAt, timeZone),
  'Voided amount': (payment) => amount(payment.voidedAt && payment.amountMinor + payment.tipMinor, payment),
  'Client ID': (payment) => payment.clientId,
});
