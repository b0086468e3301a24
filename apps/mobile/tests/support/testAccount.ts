import assert from "node:assert/strict";

import { sampleRecord } from "../../../../packages/shared/tests/support/records";
import type { openTestApi } from "../../../api/tests/support/testApi";
import { type TestPhone, testPhone } from "./testPhone";

/** A new account, and a way to sign phones in to it. */
export async function testAccount(
  api: Awaited<ReturnType<typeof openTestApi>>,
  plan: "Free" | "Pro" = "Free"
) {
  const server = await api.signUp();
  if (plan === "Pro") await server.goPro();
  const { email } = server.signedIn.account;

  async function openPhone(skewMs?: number) {
    const phone = testPhone(api, skewMs);
    await phone.signIn(email);
    return phone;
  }
  return { server, email, openPhone };
}

export const trySession = (phone: TestPhone, name: string, id?: string) =>
  phone.workspace.writer.save("session", sampleRecord("session", { name }), id);

export async function saveSession(phone: TestPhone, name: string, id?: string) {
  const result = await trySession(phone, name, id);
  assert.ok(result.ok, JSON.stringify(result));
  return result.id;
}

export async function loseReply() {
  throw new TypeError("Network request failed");
}
