import { type CodeExchange, type SignedIn, idSchema } from "@trainer/shared/schemas";

import { DAY, MINUTE } from "../../lib/clock";
import { RequestFailure } from "../../lib/failures";
import { randomSecret, sha256 } from "../../lib/signer";
import type { SignInDependencies } from "./signInDependencies";

const REFRESH_TOKEN_LIFE = 90 * DAY;
const LOST_REPLY_GRACE = 5 * MINUTE;
const CODE_LIFE = 2 * MINUTE;

async function signedIn(
  { accounts, signer }: SignInDependencies,
  userId: string,
  refreshToken: string
): Promise<SignedIn> {
  return { accessToken: signer.accessTokenFor(userId), refreshToken, ...(await accounts.status(userId)) };
}

export async function signInDevice(dependencies: SignInDependencies, userId: string): Promise<SignedIn> {
  // The token names its user, so that a device can still learn of a deletion once the token's row has gone.
  const refreshToken = `${userId}.${randomSecret()}`;
  await dependencies.repository.addDevice(userId, sha256(refreshToken), dependencies.clock());
  return signedIn(dependencies, userId, refreshToken);
}

/** The next token is derived from this one, so a retry within the grace gets the very token that was lost. */
export async function refreshDevice(
  dependencies: SignInDependencies,
  refreshToken: string
): Promise<SignedIn> {
  const { repository, accounts, signer, clock } = dependencies;
  const { data: userId } = idSchema.safeParse(refreshToken.split(".")[0]);
  if (!userId) throw new RequestFailure("refresh_refused");

  const now = clock();
  const next = `${userId}.${signer.derive("next refresh token", refreshToken)}`;
  await repository.rotateDevice(sha256(refreshToken), sha256(next), now, now - REFRESH_TOKEN_LIFE);
  const device = await repository.findDevice(sha256(next));
  if (device && now - device.issuedAt.getTime() <= LOST_REPLY_GRACE)
    return signedIn(dependencies, userId, next);

  // A replaced token that turns up this late may have been stolen, so its successor goes too.
  await signOutDevice(dependencies, refreshToken);
  throw await accounts.missing(userId, "refresh_refused");
}

export function signOutDevice({ repository }: SignInDependencies, refreshToken: string): Promise<void> {
  return repository.removeDevice(sha256(refreshToken));
}

export async function issueCode(
  { repository, clock }: SignInDependencies,
  grant: { userId: string; challenge: string; redirectUri: string }
): Promise<string> {
  const code = randomSecret();
  await repository.addCode({ ...grant, codeHash: sha256(code), expiresAt: new Date(clock() + CODE_LIFE) });
  return code;
}

export async function redeemCode(
  dependencies: SignInDependencies,
  exchange: CodeExchange
): Promise<SignedIn> {
  const grant = await dependencies.repository.takeCode(sha256(exchange.code));
  if (
    !grant ||
    grant.expiresAt.getTime() <= dependencies.clock() ||
    grant.challenge !== sha256(exchange.codeVerifier) ||
    grant.redirectUri !== exchange.redirectUri
  ) {
    throw new RequestFailure("sign_in_expired");
  }
  return signInDevice(dependencies, grant.userId);
}

export function forgetExpired({ repository, clock }: SignInDependencies): Promise<void> {
  return repository.removeExpired(clock(), clock() - REFRESH_TOKEN_LIFE);
}
