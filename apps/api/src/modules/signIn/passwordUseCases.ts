import { hash, verify } from "@node-rs/argon2";
import type { Credentials, SignUpRequest } from "@trainer/shared/schemas";

import { MINUTE } from "../../lib/clock";
import { RequestFailure } from "../../lib/failures";
import type { SignInDependencies } from "./signInDependencies";

const THROTTLE_WINDOW = 15 * MINUTE;

/** Returns the new user's id. */
export async function openAccount(
  { repository, clock }: SignInDependencies,
  request: SignUpRequest
): Promise<string> {
  const userId = await repository.addUser({
    email: request.email,
    passwordHash: await hash(request.password),
    locale: request.locale ?? "en",
    createdAt: new Date(clock())
  });
  if (!userId) throw new RequestFailure("email_taken", { fields: { email: "email_taken" } });
  return userId;
}

/** Returns the user's id. */
export async function checkPassword(
  { repository, signer, clock }: SignInDependencies,
  { email, password }: Credentials,
  address: string
): Promise<string> {
  // The pair's limit is the low one, so that a stranger's guesses do not lock the owner out.
  const throttles = [
    { key: signer.derive("failures by pair", `${email} ${address}`), limit: 10 },
    { key: signer.derive("failures by account", email), limit: 100 },
    { key: signer.derive("failures by address", address), limit: 300 }
  ];
  const keys = throttles.map(({ key }) => key);
  async function refuseIfThrottled(): Promise<Map<string, number>> {
    const failures = await repository.failuresOf(keys, clock());
    if (throttles.some(({ key, limit }) => (failures.get(key) ?? 0) >= limit))
      throw new RequestFailure("too_many_attempts");
    return failures;
  }

  await refuseIfThrottled();
  const user = await repository.findByEmail(email);
  const matches = user !== null && (await verify(user.passwordHash, password));
  // Guesses sent together all pass the first check. Asking again keeps their results from the sender.
  const failures = await refuseIfThrottled();
  if (!matches) {
    await repository.countFailure(keys, clock(), clock() + THROTTLE_WINDOW);
    throw new RequestFailure("wrong_credentials", { fields: { password: "wrong_credentials" } });
  }
  const [pairKey] = keys;
  if (failures.has(pairKey)) await repository.clearFailures(pairKey);
  return user.id;
}
