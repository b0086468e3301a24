import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { setFlagsFromString } from "node:v8";

import { PGlite } from "@electric-sql/pglite";
import pg from "pg";

import workspace from "../../package.json";
import { adoptPglite } from "../../src/lib/embedded";
import { openPostgres } from "../../src/lib/postgres";

const CACHE = fileURLToPath(new URL("../../../../node_modules/.cache/", import.meta.url));
const TEMPLATE = `${CACHE}pglite-${workspace.dependencies["@electric-sql/pglite"]}.tar`;

/** Loading an empty cluster is several times quicker than making one. */
async function openInMemory() {
  // A test file ends before optimising PostgreSQL's WebAssembly would pay.
  setFlagsFromString("--liftoff-only");
  if (existsSync(TEMPLATE)) return PGlite.create({ loadDataDir: new Blob([await readFile(TEMPLATE)]) });
  const pglite = await PGlite.create();
  const unfinished = `${TEMPLATE}.${process.pid}`;
  await mkdir(CACHE, { recursive: true });
  await writeFile(unfinished, Buffer.from(await (await pglite.dumpDataDir("none")).arrayBuffer()));
  await rename(unfinished, TEMPLATE);
  return pglite;
}

async function runOn(serverUrl: string, sql: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** An empty database of its own on a PostgreSQL server. */
export async function createScratchDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runOn(serverUrl, `CREATE DATABASE ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runOn(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** On PostgreSQL when TEST_DATABASE_URL is set, and in memory otherwise. `dump` is loaded before migrating. */
export async function openTestDatabase(dump = "") {
  if (!process.env.TEST_DATABASE_URL) {
    const pglite = await openInMemory();
    await pglite.exec(`${dump}; RESET ALL`);
    return adoptPglite(pglite);
  }
  const scratch = await createScratchDatabase(process.env.TEST_DATABASE_URL);
  await runOn(scratch.url, dump);
  const { database, close } = await openPostgres(scratch.url);
  return { database, close: () => close().then(scratch.drop) };
}
