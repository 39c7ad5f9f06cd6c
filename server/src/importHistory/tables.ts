import { integer, text, type RowOf } from '../base/database/columns';
import { declareTable, type Table } from '../base/database/tables';
import { clientSources, importChanges, visitSources } from './sources';

const remarkColumns = {
  importId: text(),
  practitionerId: text(),
  /** JSON: row numbers by reason. A reason is a fixed sentence, and never quotes the file. */
  remarks: text(),
};

const stampColumns = { practitionerId: text(), stamp: integer() };

declare module '../base/database/tables' {
  interface Tables {
    importRemarks: RowOf<typeof remarkColumns>;
    undoStamps: RowOf<typeof stampColumns>;
  }
}

const importRemarks = declareTable({
  name: 'importRemarks',
  columns: remarkColumns,
  whenClientIsErased: 'holds nothing of a client',
});

/** The writes that undid imports. What they deleted was not erased at anyone's wish, so no restore repeats it. */
const undoStamps = declareTable({
  name: 'undoStamps',
  columns: stampColumns,
  whenClientIsErased: 'holds nothing of a client',
});

export const IMPORT_TABLES: Table[] = [importRemarks, clientSources, visitSources, importChanges, undoStamps];
