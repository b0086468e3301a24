import { createHash, createHmac, createSecretKey, randomBytes } from "node:crypto";

import jwt from "jsonwebtoken";

import { type Clock, MINUTE } from "./clock";

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

export const randomSecret = (): string => randomBytes(32).toString("base64url");
export const sha256 = (text: string): string => createHash("sha256").update(text).digest("base64url");

/** Everything that needs the signing key. */
export interface Signer {
  accessTokenFor(userId: string): string;
  /** Null for a token that is forged, damaged or too old. */
  userIdOf(accessToken: string): string | null;
  /** A value that only this server can derive. `purpose` keeps its uses apart. */
  derive(purpose: string, text: string): string;
}

export function createSigner(signingKey: string, clock: Clock): Signer {
  const key = createSecretKey(signingKey, "utf8");
  const seconds = (): number => Math.floor(clock() / 1000);
  return {
    accessTokenFor: (userId) =>
      jwt.sign({ sub: userId, iat: seconds() }, key, { expiresIn: ACCESS_TOKEN_LIFE / 1000 }),
    userIdOf(accessToken) {
      try {
        const claims = jwt.verify(accessToken, key, { algorithms: ["HS256"], clockTimestamp: seconds() });
        return typeof claims.sub === "string" ? claims.sub : null;
      } catch {
        return null;
      }
    },
    derive: (purpose, text) => createHmac("sha256", key).update(`${purpose}:${text}`).digest("base64url")
  };
}
