import assert from "node:assert/strict";
import { test } from "node:test";

import Fastify from "fastify";

import { sendFailure } from "../../src/http/errorEnvelope";
import { loggerOptions } from "../../src/http/logging";

test("a crash is logged by where it arose, without its message, which can quote user content", async () => {
  let log = "";
  const app = Fastify({
    logger: { ...(loggerOptions("error") as object), stream: { write: (line) => (log += line) } }
  });
  app.setErrorHandler(sendFailure);
  app.get("/crash/:id", () => Promise.reject(new TypeError("Bad value:\n    at private")));
  app.get("/reworded", async () => {
    const error = new Error("Bad value: private");
    assert.ok(error.stack);
    throw Object.assign(error, { message: "No" });
  });
  app.get("/not-an-error", () => Promise.reject({ notes: "private" }));

  for (const url of ["/reworded", "/not-an-error"])
    assert.deepEqual((await app.inject(url)).json(), { error: { code: "server_error" } });
  assert.deepEqual((await app.inject("/crash/private")).json(), { error: { code: "server_error" } });
  assert.match(log, /TypeError.*logging\.test\.ts.*\/crash\/:id/);
  assert.doesNotMatch(log, /private/);
});
