import { escapeIdentifier, Pool, type QueryResultRow } from 'pg';

/** SQL access to the run's database, for arranging what no route creates. */
export class TestDatabase {
  private readonly pool: Pool;

  constructor(databaseUrl: string) {
    this.pool = new Pool({ connectionString: databaseUrl, max: 1 });
  }

  async query<Row extends QueryResultRow>(sql: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.pool.query<Row>(sql, values)).rows;
  }

  /** Inserts `row`, whose camelCase keys name the snake_case columns of `table`. */
  async insertRow(table: string, row: object): Promise<void> {
    const columns = Object.keys(row).map((key) =>
      escapeIdentifier(key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)),
    );
    const placeholders = columns.map((_, index) => `$${index + 1}`);
    await this.query(
      `INSERT INTO ${escapeIdentifier(table)} (${columns.join()}) VALUES (${placeholders.join()})`,
      Object.values(row),
    );
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
