import * as z from 'zod';
import { APPOINTMENT_STATUSES } from '../scheduling/status';
import { flag, line, recordId, stamped, wholeNumber } from './fields';

export const MAX_IMPORT_MB = 80;
export const MAX_IMPORT_ROWS = { clients: 100_000, appointments: 300_000 };
export const MAX_IMPORT_COLUMNS = 500;
/** A reply lists no more skipped rows than this, and no more warnings. Its counts are always whole. */
export const MAX_ROWS_LISTED = 10_000;

const importKind = z.enum(['clients', 'appointments'], 'Choose clients or appointments.');
export type ImportKind = z.infer<typeof importKind>;

/** The columns that say whom a row is about. */
export const PERSON_MEANINGS = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'company',
  'mobile',
  'phone',
  'email',
  'birthDate',
  'clientRef',
  'detail',
] as const;

/** What a column can hold, in each kind of file. */
export const COLUMN_MEANINGS = {
  clients: [
    'ignore',
    ...PERSON_MEANINGS,
    'note',
    'address',
    'emergencyContact',
    'alert',
    'preferences',
    'messages',
    'noMessages',
    'archived',
    'active',
  ],
  appointments: [
    'ignore',
    ...PERSON_MEANINGS,
    'start',
    'end',
    'duration',
    'service',
    'status',
    'attended',
    'price',
    'note',
    'staff',
    'place',
    'timeZone',
    'currency',
    'buffer',
    'capacity',
    'clientNote',
    'cancelled',
    'noShow',
    'cancelledBy',
    'cancelReason',
    'visitRef',
  ],
} as const;

const columnMeaning = z.enum([...new Set([...COLUMN_MEANINGS.clients, ...COLUMN_MEANINGS.appointments])]);
export type ColumnMeaning = z.infer<typeof columnMeaning>;

export const dateOrder = z.enum(['dmy', 'mdy'], 'Choose dmy or mdy.');
export type DateOrder = z.infer<typeof dateOrder>;

export const ALL_STAFF = '*';

/** What a file's word for a status can be made to mean. */
export const STATUS_CHOICES = [...APPOINTMENT_STATUSES, 'skip'] as const;
const statusChoice = z.enum(STATUS_CHOICES);
export type StatusChoice = z.infer<typeof statusChoice>;

export const importChoices = z.object({
  kind: importKind,
  dateOrder: dateOrder.optional().describe('Needed if no date in the file shows whether days come first.'),
  staff: line(200)
    .optional()
    .describe('Whose rows to take, or `*` for all. Needed if the file names several staff members.'),
  columns: line(10_000)
    .optional()
    .describe(
      `What each column holds, in order and between commas. A blank keeps what was found. Of: ${columnMeaning.options.join(', ')}.`,
    ),
  statuses: line(5000)
    .optional()
    .describe(
      `What the file’s words become, as in \`Not completed:cancelled,FTA:no_show\`. Leave out a word’s own commas. Of: ${STATUS_CHOICES.join(', ')}.`,
    ),
  headerRow: z.coerce
    .number()
    .pipe(wholeNumber(0, 1000, 'rows'))
    .optional()
    .describe('The row with the headings, or 0 if there is none.'),
  classes: line(5000)
    .optional()
    .describe('The `sharedServices` that are classes, by `key` and between commas.'),
  oneToOne: line(5000).optional().describe('Those that are not. Their shared visits get a second service.'),
  sheet: line(100).optional().describe('Of a workbook.'),
  encoding: line(40).optional().describe('Such as windows-1250, if names come out garbled.'),
});
export type ImportChoices = z.output<typeof importChoices>;

export const importQuery = importChoices.extend({
  id: recordId().optional(),
  dryRun: z
    .stringbool({ truthy: ['true', '1', ''], error: 'Give true or false.' })
    .optional()
    .describe('Gives the same reply and stores nothing.'),
});

export const importPatch = z.object({
  reminders: flag.describe('Whether its upcoming visits get reminders.'),
});

const counts = {
  added: z.int(),
  existing: z.int().describe('Rows that were already there.'),
  changed: z.int().describe('Of those, the rows that changed their record.'),
  notApplied: z.int().describe('Records for which the file has a change that was only listed.'),
  skippedCount: z.int(),
  warningCount: z.int(),
  clientsAdded: z.int(),
  clientsFilled: z.int().describe('Clients of an earlier import who got new or changed details.'),
  servicesAdded: z.int(),
  classesAdded: z.int(),
  upcoming: z.int().describe('Visits added that are still to come.'),
};

/** It holds no name, not even the file's, so that nothing in it outlives a client. */
export const importRecord = stamped.extend({
  kind: importKind,
  state: z
    .enum(['running', 'done', 'undoing', 'undone', 'failed'])
    .describe('One that has failed has been undone too.'),
  percent: z.int().describe('How far it is, while running or undoing.'),
  ...counts,
  kept: z.int().describe('Clients and appointments that its undoing spared, since they had been used.'),
  lastStartsAt: z.iso.datetime().nullable().describe('Of its upcoming visits.'),
  reminders: z.boolean().nullable().describe('Null until the practitioner has answered. None is sent then.'),
  createdAt: z.iso.datetime(),
});
export type Import = z.infer<typeof importRecord>;

const rowRemark = z.object({
  row: z.int().describe('As a spreadsheet numbers it. In a vCard file, the card.'),
  reason: z.string(),
  about: z.string().optional().describe('The name or cell. Only in the reply to the upload itself.'),
});
export type RowRemark = z.infer<typeof rowRemark>;

const remarks = { skipped: z.array(rowRemark), warnings: z.array(rowRemark) };

export const importReport = importRecord.extend(remarks);
export type ImportReport = z.infer<typeof importReport>;

export const IMPORTED_CLIENT_FIELDS = [
  'fullName',
  'phone',
  'email',
  'birthDate',
  'address',
  'emergencyContact',
  'alert',
  'preferences',
  'messages',
  'archived',
] as const;

const fieldChange = z.object({
  field: z.enum([
    ...IMPORTED_CLIENT_FIELDS,
    'note',
    'client',
    'startsAt',
    'durationMin',
    'serviceName',
    'status',
    'priceMinor',
    'clientNote',
  ]),
  from: z.string().nullable().describe('What is stored. A long text is cut.'),
  to: z.string().nullable().describe('What the file says.'),
  applied: z.boolean(),
});
export type FieldChange = z.infer<typeof fieldChange>;

const previewRow = z.object({
  row: z.int(),
  outcome: z.enum(['added', 'existing', 'skipped']),
  fullName: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  birthDate: z.iso.date().nullable(),
  alert: z.string().nullable(),
  address: z.string().nullable(),
  note: z.string().nullable(),
  changes: z.array(fieldChange),
  visit: z
    .object({
      serviceName: z.string(),
      startsAt: z.iso.datetime(),
      durationMin: z.int(),
      priceMinor: z.int(),
      currency: z.string(),
      status: z.enum(APPOINTMENT_STATUSES),
    })
    .nullable(),
});
export type PreviewRow = z.infer<typeof previewRow>;

/** How a file was read, and what else it could be read as. */
const fileLayout = z.object({
  question: z
    .object({ field: z.enum(['columns', 'staff', 'dateOrder']), message: z.string() })
    .nullable()
    .describe('What must be chosen next. Until then no row is read.'),
  encoding: z.string().nullable().describe('Null for a workbook.'),
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  headerRow: z.int(),
  firstRow: z.int().describe('The one that would hold the headings, if `headerRow` is 0.'),
  columns: z.array(z.object({ heading: z.string(), example: z.string(), meaning: columnMeaning })),
  staff: z.array(z.object({ name: z.string(), rows: z.int() })),
  statuses: z.array(
    z.object({
      word: z.string().describe('Blank for the rows that have none.'),
      isKnown: z.boolean(),
      rows: z.int(),
      becomes: z
        .partialRecord(statusChoice, z.int())
        .describe('Rows by what they become, which depends on their time too.'),
      chosen: statusChoice.nullable(),
    }),
  ),
  ambiguousDate: z.string().nullable().describe('A date that can be read in two ways, if the order is open.'),
});
export type FileLayout = z.infer<typeof fileLayout>;

const sharedService = z.object({
  key: z.string(),
  name: z.string(),
  mostAtOnce: z.int(),
  isClass: z.boolean(),
  isUnsure: z.boolean().describe('The file does not show which it is, and no choice has said.'),
});
export type SharedService = z.infer<typeof sharedService>;

export const importPreview = fileLayout.extend({
  ...counts,
  ...remarks,
  rows: z.array(previewRow).describe('Those that change a record come first, then those that add one.'),
  sharedServices: z.array(sharedService).describe('The new services that have several clients at one time.'),
});
export type ImportPreview = z.infer<typeof importPreview>;
