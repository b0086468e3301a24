import type { ServerContext } from "../lib/context";
import type { Accounts } from "./accounts/accountsUseCases";

/** What each module's routes are given. */
export interface ModuleContext extends ServerContext {
  accounts: Accounts;
}
