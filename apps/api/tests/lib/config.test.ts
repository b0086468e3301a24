import assert from "node:assert/strict";
import { test } from "node:test";

import { readConfig } from "../../src/lib/config";

const DATABASE_URL = "postgresql://trainer@127.0.0.1/trainer";

test("the server listens on loopback unless told otherwise, and an empty setting is no setting", () => {
  const { host, port, databaseUrl } = readConfig({ HOST: "", PORT: " ", DATABASE_URL: "" });
  assert.deepEqual([host, port, databaseUrl], ["127.0.0.1", 3000, undefined]);
});

test("local billing is on for the embedded database and off for PostgreSQL, unless set", () => {
  const environments = [{}, { DATABASE_URL }, { DATABASE_URL, BILLING: "local" }, { BILLING: "off" }];
  assert.deepEqual(
    environments.map((environment) => readConfig(environment).localBilling),
    [true, false, true, false]
  );
});

test("settings read the same with spaces, a Windows line end or a closing slash", () => {
  assert.deepEqual(
    readConfig({
      HOST: "0.0.0.0\r",
      BILLING: " off",
      CORS_ORIGINS: "https://Poker.example.com/, http://a.test:81"
    }),
    readConfig({
      HOST: "0.0.0.0",
      BILLING: "off",
      CORS_ORIGINS: "https://poker.example.com,http://a.test:81"
    })
  );
});

test("a bad setting is named", () => {
  const bad = {
    PORT: "eighty",
    SIGNING_KEY: "short",
    BILLING: "yes",
    DATABASE_URL: "mysql://x",
    TRUST_PROXY: "true",
    CORS_ORIGINS: "localhost:8081"
  };
  for (const [name, value] of Object.entries(bad)) {
    assert.throws(() => readConfig({ [name]: value }), new RegExp(`The setting ${name} is not valid`));
  }
});
