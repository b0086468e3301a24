import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import { gzipSync } from "node:zlib";

import { ENDPOINTS, EXPORT_PATHS, HOSTED_SIGN_IN_PATH, RECORD_KINDS } from "@trainer/shared/schemas";
import jwt from "jsonwebtoken";

import { deletionOf, laterEdit, sampleEdit } from "../../../../packages/shared/tests/support/records";
import { DAY } from "../../src/lib/clock";
import { PASSWORD } from "../support/client";
import { scratchFolder } from "../support/serverProcess";
import { openTestApi } from "../support/testApi";

const api = await openTestApi();

const OPEN_PATHS = [
  "/health",
  "/ready",
  HOSTED_SIGN_IN_PATH,
  ...["sign-up", "sign-in", "exchange", "refresh", "sign-out"].map((name) => `/api/auth/${name}`)
];
const guardedRoutes = api.routes
  .map(({ method, url }) => ({ method: String(method), url }))
  .filter(({ method, url }) => method !== "HEAD" && !OPEN_PATHS.includes(url))
  // Deleting the account ends what the other routes can show.
  .sort(
    (a, b) => Number(a.url === ENDPOINTS.deleteAccount.path) - Number(b.url === ENDPOINTS.deleteAccount.path)
  );

/** An account with one of everything, and a body that suits every route and names all of it. */
async function furnishedAccount() {
  const user = await api.signUp();
  const dealId = randomUUID();
  const edits = [
    ...RECORD_KINDS.map((kind) => sampleEdit(kind)),
    sampleEdit("session", { name: "Owner's secret" })
  ];
  await user.deal(dealId);
  await user.goPro();
  await user.push(edits);
  const { id } = user.signedIn.account;
  const body = {
    id,
    userId: id,
    dealId,
    edits: [laterEdit(edits[0]), ...edits.slice(1).map(deletionOf)],
    cursor: 0,
    locale: "es",
    plan: "AI",
    expiresAt: "2099-01-01T00:00:00.000Z",
    reportId: randomUUID(),
    kind: "Summary",
    text: "BTN, 20bb",
    language: "en",
    confirmation: "DELETE"
  };
  return { user, body };
}

async function request({ method, url }: { method: string; url: string }, token?: string, body = {}) {
  const response = await fetch(api.url + url, {
    method,
    headers: { "content-type": "application/json", ...(token && { authorization: `Bearer ${token}` }) },
    body: method === "GET" ? undefined : JSON.stringify(body)
  });
  return { status: response.status, text: await response.text() };
}

const refusal = (code: string) => ({ status: 401, text: JSON.stringify({ error: { code } }) });

describe("every registered route", () => {
  test("refuses a missing, forged, unsigned or expired token, unless it is listed as open", async () => {
    assert.ok(guardedRoutes.length >= 13);
    const { account, accessToken: expired } = (await api.signUp()).signedIn;
    api.time.now += DAY;
    const claims = { sub: account.id };
    const tokens = [
      undefined,
      expired,
      jwt.sign(claims, "another key"),
      jwt.sign(claims, "", { algorithm: "none" })
    ];
    for (const route of guardedRoutes) {
      for (const token of tokens)
        assert.deepEqual(await request(route, token), refusal("unauthorized"), route.url);
    }
  });

  test("keeps one account from reading or changing another's data", async () => {
    const { user: owner, body } = await furnishedAccount();
    const ownersData = async () => (await owner.download(EXPORT_PATHS.json)).text();
    const before = await ownersData();
    const stranger = await api.signUp();
    for (const route of guardedRoutes) {
      const { status, text } = await request(route, stranger.signedIn.accessToken, body);
      assert.equal(status, 200, `${route.url} needs a suitable body in this test`);
      for (const secret of ["Owner's secret", owner.signedIn.account.email, body.id])
        assert.ok(!text.includes(secret), route.url);
    }
    assert.equal(await ownersData(), before);
  });

  test("answers account_deleted after a deletion, but not for a user it has merely never heard of", async () => {
    const [deleted, lost] = [await furnishedAccount(), await furnishedAccount()];
    await deleted.user.succeed(ENDPOINTS.deleteAccount, { confirmation: "DELETE" });
    await api.database.user.delete({ where: { id: lost.body.id } });
    for (const route of guardedRoutes) {
      assert.deepEqual(
        await request(route, deleted.user.signedIn.accessToken, deleted.body),
        refusal("account_deleted"),
        route.url
      );
      assert.deepEqual(
        await request(route, lost.user.signedIn.accessToken, lost.body),
        refusal("unauthorized"),
        route.url
      );
    }
    assert.equal(
      (await api.call(ENDPOINTS.refresh, deleted.user.signedIn)).body.error.code,
      "account_deleted"
    );
    assert.equal((await api.call(ENDPOINTS.refresh, lost.user.signedIn)).body.error.code, "refresh_refused");
  });
});

describe("the account", () => {
  test("keeps its language", async () => {
    const user = await api.signUp();
    await user.succeed(ENDPOINTS.changeAccount, { locale: "zh-Hans" });
    assert.equal((await user.succeed(ENDPOINTS.account)).account.locale, "zh-Hans");
  });

  test("is deleted only with the word DELETE, and leaves nothing but its id", async () => {
    const { user, body } = await furnishedAccount();
    await user.succeed(ENDPOINTS.purchase, body);
    await user.succeed(ENDPOINTS.askCoach, body);
    const { id, email } = user.signedIn.account;
    const unconfirmed = await user.call(ENDPOINTS.deleteAccount, { confirmation: "yes" });
    assert.deepEqual(unconfirmed.body.error.fields, { confirmation: "type_delete" });
    await user.succeed(ENDPOINTS.deleteAccount, { confirmation: " DELETE " });

    const tables = await api.database.$queryRaw<{ name: string }[]>`
      SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public'`;
    for (const { name } of tables) {
      const rows = await api.database.$queryRawUnsafe<unknown[]>(
        `SELECT 1 FROM "${name}" AS row WHERE row::text LIKE $1`,
        `%${id}%`
      );
      assert.equal(rows.length, name === "DeletedUser" ? 1 : 0, name);
    }
    assert.equal(
      (await api.call(ENDPOINTS.signIn, { email, password: PASSWORD })).body.error.code,
      "wrong_credentials"
    );
    assert.deepEqual((await (await api.signUp(email)).pullAll()).edits, []);
  });
});

describe("the web app", () => {
  const BUNDLE = "/_expo/entry-0123456789abcdef0123456789abcdef.js";
  const webDir = scratchFolder();
  mkdirSync(path.join(webDir, "_expo"));
  writeFileSync(path.join(webDir, "index.html"), "the app");
  writeFileSync(path.join(webDir, BUNDLE), "the bundle");
  writeFileSync(path.join(webDir, `${BUNDLE}.gz`), gzipSync("the bundle"));

  test("is served for every screen, with only hashed files cached", async () => {
    const { url } = await api.serve({ WEB_DIR: webDir });
    for (const screen of ["/", "/hand/12?note=a.b", "/auth?code=1"]) {
      const response = await fetch(url + screen);
      assert.deepEqual(
        [await response.text(), response.headers.get("cache-control")],
        ["the app", "no-cache"]
      );
    }
    assert.match((await fetch(url + BUNDLE)).headers.get("cache-control")!, /immutable/);
    for (const missing of ["/api/nothing", "/_expo/old.js"]) {
      assert.deepEqual(await (await fetch(url + missing)).json(), { error: { code: "not_found" } });
    }
    for (const malformed of ["/%zz", "/%00"]) assert.equal((await fetch(url + malformed)).status, 400);
  });

  test("is sent compressed to a browser that accepts it", async () => {
    const { url } = await api.serve({ WEB_DIR: webDir });
    for (const [accepted, sent] of [
      ["gzip, deflate, br", "gzip"],
      ["identity", null]
    ]) {
      const response = await fetch(url + BUNDLE, { headers: { "accept-encoding": accepted! } });
      assert.deepEqual(
        [await response.text(), response.headers.get("content-encoding")],
        ["the bundle", sent]
      );
      assert.match(response.headers.get("content-type")!, /javascript/);
      assert.match(response.headers.get("vary")!, /accept-encoding/i);
    }
  });

  test("may run over plain http and reach the Sentry host", async () => {
    const { url } = await api.serve({ WEB_DIR: webDir, EXPO_PUBLIC_SENTRY_DSN: "http://key@127.0.0.1:9/1" });
    const policy = (await fetch(url)).headers.get("content-security-policy")!;
    assert.match(policy, /connect-src 'self' http:\/\/127\.0\.0\.1:9(;|$)/);
    assert.doesNotMatch(policy, /upgrade-insecure-requests/);
  });
});
