import path from "node:path";

import type { ServerConfig } from "./config";
import type { OpenDatabase } from "./database";
import { folderSigningKey, lockDataFolder } from "./dataFolder";
import { openEmbedded } from "./embedded";
import { StartupFailure } from "./failures";
import { openPostgres } from "./postgres";

/** The migrated database that the settings name, and the signing key that goes with it. */
export async function openStorage(config: ServerConfig): Promise<OpenDatabase & { signingKey: string }> {
  const { databaseUrl, dataDir, signingKey } = config;
  if (databaseUrl) {
    if (!signingKey) {
      throw new StartupFailure(
        "With DATABASE_URL, set SIGNING_KEY too: `openssl rand -base64 48` makes one."
      );
    }
    return { ...(await openPostgres(databaseUrl)), signingKey };
  }

  const unlock = await lockDataFolder(dataDir);
  const { database, close } = await openEmbedded(path.join(dataDir, "database"));
  return {
    database,
    signingKey: signingKey ?? (await folderSigningKey(dataDir)),
    close: () => close().then(() => unlock())
  };
}
