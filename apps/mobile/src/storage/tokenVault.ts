import type { SignedIn } from "@trainer/shared/schemas";
import { z } from "zod";

import { parseStored } from "./keyValueStore";

export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

const TOKENS_KEY = "tokens.v1";

const tokensSchema = z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export function tokensOf({ account, accessToken, refreshToken }: SignedIn): Tokens {
  return { userId: account.id, accessToken, refreshToken };
}

/** The tokens of whoever is signed in on this device. */
export interface TokenVault {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export function tokenVaultOf(secrets: SecretStore): TokenVault {
  return {
    read: async () => parseStored(await secrets.read(TOKENS_KEY), tokensSchema),
    write: (tokens) => secrets.write(TOKENS_KEY, JSON.stringify(tokens)),
    clear: () => secrets.remove(TOKENS_KEY)
  };
}
