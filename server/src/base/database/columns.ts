/** A column of a table. Instants are integer milliseconds. */
export interface Column<Value = unknown> {
  type: 'text' | 'integer';
  nullable: boolean;
  /** What a new row gets if it leaves the column out. */
  initial?: Value;
}

export type Columns = Record<string, Column>;
type WithInitial<Value> = Column<Value> & { initial: Value };
type Flag = 0 | 1;

export function text<Value extends string = string>(): Column<Value> {
  return { type: 'text', nullable: false };
}

export function integer<Value extends number = number>(): Column<Value> {
  return { type: 'integer', nullable: false };
}

export function nullable<Value>(column: Column<Value>): WithInitial<Value | null> {
  return { ...column, nullable: true, initial: null };
}

export function initially<Value>(initial: NoInfer<Value>, column: Column<Value>): WithInitial<Value> {
  return { ...column, initial };
}

/** Given as a boolean, and stored as 0 or 1. */
export function flagColumn(initial: boolean): WithInitial<Flag> {
  return initially(initial ? 1 : 0, integer<Flag>());
}

export type RowOf<Of extends Columns> = {
  [Name in keyof Of]: Of[Name] extends Column<infer Value> ? Value : never;
};

type Given<Of extends Columns> = {
  [Name in keyof Of]: [RowOf<Of>[Name]] extends [Flag] ? boolean : RowOf<Of>[Name];
};

/** A column that is left out or undefined keeps its value. */
export type RowChanges<Of extends Columns> = Partial<Given<Of>>;

export type NewRow<Of extends Columns> = RowChanges<Of> &
  Pick<Given<Of>, { [Name in keyof Of]: Of[Name] extends { initial: unknown } ? never : Name }[keyof Of]>;

function store(row: Record<string, unknown>, columns: Columns, given: Record<string, unknown>): object {
  for (const name in given) {
    const value = given[name];
    if (value !== undefined && name in columns)
      row[name] = typeof value === 'boolean' ? Number(value) : value;
  }
  return row;
}

/** The given values as they are stored. Anything that is not a declared column is left out. */
export function storedValues<Of extends Columns>(columns: Of, given: RowChanges<Of>): Partial<RowOf<Of>> {
  return store({}, columns, given);
}

const initialRows = new WeakMap<Columns, object>();

/** A row with every declared column. */
export function wholeRow<Of extends Columns>(columns: Of, given: NewRow<Of>): RowOf<Of> {
  let initialRow = initialRows.get(columns);
  if (!initialRow) {
    initialRow = Object.fromEntries(
      Object.entries(columns).map(([name, { initial = null }]) => [name, initial]),
    );
    initialRows.set(columns, initialRow);
  }
  return store({ ...initialRow }, columns, given) as RowOf<Of>;
}
