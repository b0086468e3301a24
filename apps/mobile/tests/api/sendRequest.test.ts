import assert from "node:assert/strict";
import { test } from "node:test";

import { ENDPOINTS } from "@trainer/shared/schemas";

import { requestSender } from "../../src/api/sendRequest";

const answering = (status: number, text: string) =>
  requestSender("", async () => new Response(text, { status }));

test("a refusal carries the server's code and fields", async () => {
  const error = { code: "email_taken", fields: { email: "email_taken" } };
  await assert.rejects(answering(409, JSON.stringify({ error }))(ENDPOINTS.offers), error);
});

test("a page from a proxy or a Wi-Fi portal counts as no connection, and never as a refused sign-in", async () => {
  for (const status of [200, 401, 502]) {
    await assert.rejects(answering(status, "<h1>Welcome</h1>")(ENDPOINTS.offers), { code: "unreachable" });
  }
});

test("a reply of the wrong shape is refused", async () => {
  await assert.rejects(answering(200, '{"offers":7}')(ENDPOINTS.offers), { code: "bad_reply" });
});

test("a call that hangs is given up", async () => {
  const hanging = requestSender(
    "",
    (_url, { signal }) => new Promise((_, reject) => signal!.addEventListener("abort", reject))
  );
  await assert.rejects(hanging(ENDPOINTS.offers, undefined, { timeoutMs: 1 }), { code: "unreachable" });
});
