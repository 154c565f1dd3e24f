import isEqual from 'fast-deep-equal';

/**
 * Returns `nextRows` with each unchanged row replaced by its previous object, so that memoized
 * components skip it. Rows are paired by id, since a deletion shifts every later index.
 */
export function shareUnchangedRows<Row extends { id: string }>(
  previousRows: Row[] | undefined,
  nextRows: Row[],
): Row[] {
  if (!previousRows) return nextRows;
  const previousRowsById = new Map(previousRows.map(row => [row.id, row]));
  const rows = nextRows.map(row => {
    const previousRow = previousRowsById.get(row.id);
    return previousRow && isEqual(previousRow, row) ? previousRow : row;
  });
  const isUnchanged =
    rows.length === previousRows.length && rows.every((row, index) => row === previousRows[index]);
  return isUnchanged ? previousRows : rows;
}
