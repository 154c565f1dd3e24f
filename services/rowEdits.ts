import isEqual from 'fast-deep-equal';
import type { Transaction } from '../database';
import type { Table } from '../database/table';
import type { AppServices } from './appServices';

/** The rows that an edit changed, as they were before it and after it. */
export interface RowEdit<Entity extends { id: string }> {
  table: Table<Entity>;
  previousRows: readonly Entity[];
  nextRows: readonly Entity[];
}

/** Passes every row of `table` through `edit`, and writes only the differences. */
export async function editRows<Entity extends { id: string }>(
  transaction: Transaction,
  table: Table<Entity>,
  edit: (rows: readonly Entity[]) => readonly Entity[],
): Promise<RowEdit<Entity>> {
  const rows = await table.getAll(transaction);
  const editedRows = edit(rows);
  const previousRows = subtractRows(rows, editedRows);
  const nextRows = subtractRows(editedRows, rows);
  writeRows(transaction, { table, previousRows, nextRows });
  return { table, previousRows, nextRows };
}

export function hasChanges<Entity extends { id: string }>(edit: RowEdit<Entity>): boolean {
  return edit.previousRows.length + edit.nextRows.length > 0;
}

/** Reverses `edit`. Resolves to false, and changes nothing, if its rows have changed again. */
export function undoRowEdit<Entity extends { id: string }>(
  { database }: Pick<AppServices, 'database'>,
  { table, previousRows, nextRows }: RowEdit<Entity>,
): Promise<boolean> {
  return database.transact(async transaction => {
    if (subtractRows(nextRows, await table.getAll(transaction)).length > 0) return false;
    writeRows(transaction, { table, previousRows: nextRows, nextRows: previousRows });
    return true;
  });
}

function writeRows<Entity extends { id: string }>(
  transaction: Transaction,
  { table, previousRows, nextRows }: RowEdit<Entity>,
): void {
  const deletedRows = previousRows.filter(row => !nextRows.some(({ id }) => id === row.id));
  table.delete(
    transaction,
    deletedRows.map(({ id }) => id),
  );
  table.replace(transaction, nextRows);
}

/** Returns the `rows` that have no equal among `otherRows`. */
function subtractRows<Entity extends { id: string }>(
  rows: readonly Entity[],
  otherRows: readonly Entity[],
): Entity[] {
  const otherRowsById = new Map(otherRows.map(row => [row.id, row]));
  return rows.filter(row => !isEqual(row, otherRowsById.get(row.id)));
}
