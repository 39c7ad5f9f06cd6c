/** A row's values of the columns that a change sets. */
export function pick<Row extends object>(row: Row, change: Partial<Row>): Partial<Row> {
  return Object.fromEntries(
    Object.keys(change).map((column) => [column, row[column as keyof Row]]),
  ) as Partial<Row>;
}
