import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";

import lockfile from "proper-lockfile";

import { StartupFailure } from "./failures";
import { randomSecret } from "./signer";

/** A running server touches its lock every second, so one left by a killed server is taken over after this. */
const STALE_LOCK_MS = 5_000;
const RETRY_MS = 250;

/** Makes the folder and keeps other servers out of it. Returns what releases it. */
export async function lockDataFolder(folder: string): Promise<() => Promise<void>> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    return await lockfile.lock(folder, {
      lockfilePath: path.join(folder, "lock"),
      stale: STALE_LOCK_MS,
      update: 1_000,
      retries: { retries: (1.4 * STALE_LOCK_MS) / RETRY_MS, factor: 1, minTimeout: RETRY_MS }
    });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupFailure(
      code === "ELOCKED"
        ? `The data folder ${folder} is locked by another running server. Stop it, or set DATA_DIR to another folder.`
        : `The data folder ${folder} cannot be written (${code}). Set DATA_DIR to another folder.`
    );
  }
}

/** The folder's own signing key, made on first use. */
export async function folderSigningKey(folder: string): Promise<string> {
  const file = path.join(folder, "signing-key");
  if (!existsSync(file)) {
    await writeFile(`${file}.new`, randomSecret(), { mode: 0o600, flush: true });
    await rename(`${file}.new`, file);
  }
  return readFile(file, "utf8");
}
