import type { SqlRow, SqlValue } from '../platform/sqlite';
import type { Reader, Transaction } from './database';

/** How a field is stored, which follows from its type. */
type ColumnKind<Field> = [Field] extends [boolean]
  ? 'boolean'
  : [Field] extends [SqlValue]
    ? 'plain'
    : 'json';
type Columns<Entity> = { [Name in keyof Entity]-?: ColumnKind<Entity[Name]> };

const CODECS = {
  plain: { encode: (field: unknown) => field as SqlValue, decode: (value: SqlValue) => value },
  boolean: {
    encode: (field: unknown) => (field ? 1 : 0),
    decode: (value: SqlValue) => value === 1,
  },
  json: {
    encode: (field: unknown) => JSON.stringify(field),
    decode: (value: SqlValue): unknown => JSON.parse(String(value)),
  },
};

/** Typed access to a table that has one column per field of `Entity` and `id` as its primary key. */
export class Table<Entity extends { id: string }> {
  private readonly columnNames: (keyof Entity & string)[];

  constructor(
    readonly name: string,
    private readonly columns: Columns<Entity>,
  ) {
    this.columnNames = Object.keys(columns) as (keyof Entity & string)[];
  }

  /** Returns every row in insertion order. */
  getAll(reader: Reader): Promise<Entity[]> {
    return this.select(reader, '', []);
  }

  /** `value` is a string because Android binds every SELECT parameter as one. */
  getAllBy(reader: Reader, columnName: keyof Entity & string, value: string): Promise<Entity[]> {
    return this.select(reader, `WHERE "${columnName}" = ?`, [value]);
  }

  async find(reader: Reader, id: string): Promise<Entity | null> {
    const [entity] = await this.getAllBy(reader, 'id', id);
    return entity ?? null;
  }

  insert(transaction: Transaction, entities: readonly Entity[]): void {
    const columnList = this.columnNames.map(columnName => `"${columnName}"`).join(', ');
    const placeholders = this.columnNames.map(() => '?').join(', ');
    const sql = `INSERT INTO ${this.name} (${columnList}) VALUES (${placeholders})`;
    transaction.write(
      this.name,
      entities.map(entity => ({ sql, parameters: this.encode(entity) })),
    );
  }

  /** Overwrites each row that still exists. */
  update(transaction: Transaction, entities: readonly Entity[]): void {
    const assignments = this.columnNames.map(columnName => `"${columnName}" = ?`).join(', ');
    const sql = `UPDATE ${this.name} SET ${assignments} WHERE id = ?`;
    transaction.write(
      this.name,
      entities.map(entity => ({ sql, parameters: [...this.encode(entity), entity.id] })),
    );
  }

  /** Inserts each row, first deleting any row with its id. */
  replace(transaction: Transaction, entities: readonly Entity[]): void {
    this.delete(
      transaction,
      entities.map(entity => entity.id),
    );
    this.insert(transaction, entities);
  }

  delete(transaction: Transaction, ids: readonly string[]): void {
    const sql = `DELETE FROM ${this.name} WHERE id = ?`;
    transaction.write(
      this.name,
      ids.map(id => ({ sql, parameters: [id] })),
    );
  }

  deleteAllBy(transaction: Transaction, columnName: keyof Entity & string, value: string): void {
    transaction.write(this.name, [
      { sql: `DELETE FROM ${this.name} WHERE "${columnName}" = ?`, parameters: [value] },
    ]);
  }

  clear(transaction: Transaction): void {
    transaction.write(this.name, [{ sql: `DELETE FROM ${this.name}` }]);
  }

  private async select(
    reader: Reader,
    whereClause: string,
    parameters: string[],
  ): Promise<Entity[]> {
    const rows = await reader.select({
      sql: `SELECT * FROM ${this.name} ${whereClause} ORDER BY rowid`,
      parameters,
    });
    return rows.map(row => this.decode(row));
  }

  private encode(entity: Entity): SqlValue[] {
    return this.columnNames.map(columnName =>
      CODECS[this.columns[columnName]].encode(entity[columnName]),
    );
  }

  private decode(row: SqlRow): Entity {
    const entity: Record<string, unknown> = {};
    for (const columnName of this.columnNames) {
      entity[columnName] = CODECS[this.columns[columnName]].decode(row[columnName] ?? null);
    }
    return entity as Entity;
  }
}
