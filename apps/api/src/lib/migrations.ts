import { readFile, readdir } from "node:fs/promises";

const MIGRATIONS = new URL("../../prisma/migrations/", import.meta.url);
const MIGRATION_LOCK = 7_270_001;

/** One connection to either database. */
interface SqlConnection {
  /** Runs any number of statements. */
  exec(script: string): Promise<unknown>;
  query(sql: string, values?: string[]): Promise<{ rows: unknown[] }>;
}

/** Applies what is missing, all or nothing. The lock makes servers that start together take turns. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const entries = await readdir(MIGRATIONS, { withFileTypes: true });
  const names = entries.flatMap((entry) => (entry.isDirectory() ? entry.name : [])).sort();

  await connection.exec(`
    BEGIN;
    SELECT pg_advisory_xact_lock(${MIGRATION_LOCK});
    CREATE TABLE IF NOT EXISTS applied_migrations (name TEXT PRIMARY KEY);`);
  for (const name of names) {
    const claim = await connection.query(
      "INSERT INTO applied_migrations VALUES ($1) ON CONFLICT DO NOTHING RETURNING name",
      [name]
    );
    if (claim.rows.length === 0) continue;
    await connection.exec(await readFile(new URL(`${name}/migration.sql`, MIGRATIONS), "utf8"));
  }
  await connection.exec("COMMIT");
}
