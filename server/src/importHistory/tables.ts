import { integer, text, type RowOf } from '../base/database/columns';
import { declareTable, type Table } from '../base/database/tables';

const remarkColumns = {
  importId: text(),
  practitionerId: text(),
  /** JSON: row numbers by reason. A reason is a fixed sentence, and never quotes the file. */
  remarks: text(),
};

const detailColumns = {
  id: text(),
  practitionerId: text(),
  clientId: text(),
  /** The names of the columns that were filled, between commas. */
  fields: text(),
};
export type FilledDetailsRow = RowOf<typeof detailColumns>;

const stampColumns = { practitionerId: text(), stamp: integer() };

declare module '../base/database/tables' {
  interface Tables {
    importRemarks: RowOf<typeof remarkColumns>;
    filledDetails: FilledDetailsRow;
    undoStamps: RowOf<typeof stampColumns>;
  }
}

const importRemarks = declareTable({
  name: 'importRemarks',
  columns: remarkColumns,
  whenClientIsErased: 'holds nothing of a client',
});

/** What an import added to a client whom an earlier one had brought, so that undoing it can take that back. */
export const filledDetails = declareTable({
  name: 'filledDetails',
  columns: detailColumns,
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
});

/** The writes that undid imports. What they deleted was not erased at anyone's wish, so no restore repeats it. */
const undoStamps = declareTable({
  name: 'undoStamps',
  columns: stampColumns,
  whenClientIsErased: 'holds nothing of a client',
});

export const IMPORT_TABLES: Table[] = [importRemarks, filledDetails, undoStamps];
