import type { Clock } from "./clock";
import type { ServerConfig } from "./config";
import type { Database } from "./database";
import type { Signer } from "./signer";

/** What every module is built from. */
export interface ServerContext {
  config: ServerConfig;
  database: Database;
  signer: Signer;
  clock: Clock;
}
