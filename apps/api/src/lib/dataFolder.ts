import { existsSync } from "node:fs";
import { mkdir, open, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";

import { StartupFailure } from "./failures";
import { randomSecret } from "./signer";

/**
 * Makes the folder and keeps other servers out of it. Returns what releases it. The system holds the lock, so it
 * lasts while the server is busy or suspended, and ends the moment that it is killed.
 */
export async function lockDataFolder(folder: string): Promise<() => Promise<void>> {
  // Native code that is not built for musl, where a server on PostgreSQL must still start.
  const { tryLock } = await import("fs-native-extensions");
  const lockFile = await mkdir(folder, { recursive: true, mode: 0o700 })
    .then(() => open(path.join(folder, "server.lock"), "a+"))
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw new StartupFailure(
        `The data folder ${folder} cannot be written (${code}). Set DATA_DIR to another folder.`
      );
    });
  if (!tryLock(lockFile.fd)) {
    throw new StartupFailure(
      `The data folder ${folder} is locked by another running server. Stop it, or set DATA_DIR to another folder.`
    );
  }
  return () => lockFile.close();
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
