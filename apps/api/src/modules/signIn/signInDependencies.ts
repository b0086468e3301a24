import type { Clock } from "../../lib/clock";
import type { Signer } from "../../lib/signer";
import type { Accounts } from "../accounts/accountsUseCases";
import type { SignInRepository } from "./signInRepository";

export interface SignInDependencies {
  repository: SignInRepository;
  accounts: Accounts;
  signer: Signer;
  clock: Clock;
}
