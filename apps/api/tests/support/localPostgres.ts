import { execFile, execFileSync } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";
const PATIENTLY = ["--wait", "--timeout=3600"];

async function programFolder() {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const versions = (await readdir(DEBIAN_VERSIONS)).map(Number);
  return path.join(DEBIAN_VERSIONS, String(Math.max(...versions)), "bin");
}

/** Below the ports that the system hands out, so that no other test's connection takes it while it is not in use. */
export async function freePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  const probe = createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch {
    return freePort();
  }
  await once(probe.close(), "close");
  return port;
}

/** A throwaway PostgreSQL server on a loopback port, from the programs in POSTGRES_BIN or Debian's. */
export async function startLocalPostgres() {
  const programs = await programFolder();
  const folder = await mkdtemp(path.join(tmpdir(), "trainer-postgres-"));
  const port = await freePort();

  // PostgreSQL will not run as root.
  const asRoot = process.getuid?.() === 0;
  if (asRoot) execFileSync("chown", ["postgres", folder]);
  function run(program: string, ...flags: string[]) {
    const command = [...(asRoot ? ["runuser", "-u", "postgres", "--"] : []), path.join(programs, program)];
    return promisify(execFile)(command[0], [...command.slice(1), "-D", "data", ...flags], { cwd: folder });
  }

  // A time zone far from UTC shows up any SQL that leans on the server's.
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c timezone=Pacific/Kiritimati`;
  const start = () => run("pg_ctl", "start", ...PATIENTLY, "-l", "log", "-o", options);
  const halt = (mode: "fast" | "immediate") => run("pg_ctl", "stop", ...PATIENTLY, "-m", mode);

  await run("initdb", "-U", "trainer", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync");
  await start();
  return {
    url: `postgresql://trainer@127.0.0.1:${port}/postgres`,
    start,
    halt,
    remove: () => halt("immediate").finally(() => rm(folder, { recursive: true }))
  };
}
