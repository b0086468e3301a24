import { PrismaPg } from "@prisma/adapter-pg";
import pg from "pg";

import { type OpenDatabase, QUEUE_WAIT_MS, connectPrisma } from "./database";
import { StartupFailure } from "./failures";
import { applyMigrations } from "./migrations";

async function migrate(settings: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(settings);
  await client.connect();
  await applyMigrations({
    exec: (script) => client.query(script),
    query: (sql, values) => client.query(sql, values)
  }).finally(() => client.end());
}

export async function openPostgres(url: string): Promise<OpenDatabase> {
  const settings = { connectionString: url, connectionTimeoutMillis: QUEUE_WAIT_MS, keepAlive: true };
  await migrate(settings).catch((error: NodeJS.ErrnoException) => {
    throw new StartupFailure(`Cannot use DATABASE_URL: ${error.message || error.code}.`);
  });

  const database = connectPrisma(new PrismaPg(settings));
  return { database, close: () => database.$disconnect() };
}
