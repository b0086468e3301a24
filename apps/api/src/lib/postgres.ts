import { PrismaPg } from "@prisma/adapter-pg";
import pg from "pg";

import { type OpenDatabase, connectPrisma } from "./database";
import { StartupFailure } from "./failures";
import { applyMigrations } from "./migrations";

export async function openPostgres(url: string): Promise<OpenDatabase> {
  const settings = { connectionString: url, connectionTimeoutMillis: 15_000, keepAlive: true };
  const client = new pg.Client(settings);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupFailure(`Cannot connect to DATABASE_URL: ${error.message || error.code}.`);
  });
  try {
    await applyMigrations({
      exec: (script) => client.query(script),
      query: (sql, values) => client.query(sql, values)
    });
  } finally {
    await client.end();
  }

  const database = connectPrisma(new PrismaPg(settings));
  return { database, close: () => database.$disconnect() };
}
