import type { Database } from "../../src/lib/database";

/** Copies every table as it is now, and gives what puts the copies back. */
export async function backUp(database: Database) {
  const tables = await database.$queryRaw<{ name: string }[]>`
    SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename <> 'User'`;
  const copies: { name: string; rows: string }[] = [];
  for (const { name } of tables) {
    const [{ rows }] = await database.$queryRawUnsafe<{ rows: string }[]>(
      `SELECT COALESCE(json_agg(kept), '[]')::text AS rows FROM "${name}" AS kept`
    );
    copies.push({ name, rows });
  }

  return async function restore() {
    for (const { name, rows } of copies) {
      await database.$executeRawUnsafe(`DELETE FROM "${name}"`);
      await database.$executeRawUnsafe(
        `INSERT INTO "${name}" SELECT * FROM json_populate_recordset(NULL::"${name}", $1::text::json)`,
        rows
      );
    }
  };
}
