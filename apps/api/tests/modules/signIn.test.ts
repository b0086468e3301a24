import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { APP_REDIRECT_URI, ENDPOINTS, HOSTED_SIGN_IN_PATH } from "@trainer/shared/schemas";

import { DAY, MINUTE } from "../../src/lib/clock";
import { PASSWORD, newEmail } from "../support/client";
import { openTestApi } from "../support/testApi";

const api = await openTestApi({ TRUST_PROXY: "loopback" });

const signIn = (email: string, password = PASSWORD, address = "192.0.2.1") =>
  api.call(ENDPOINTS.signIn, { email, password }, { headers: { "x-forwarded-for": address } });
const refresh = (refreshToken: string) => api.call(ENDPOINTS.refresh, { refreshToken });

describe("passwords", () => {
  test("an email matches whatever its case, spaces or width", async () => {
    const { signedIn } = await api.signUp("Ana@Example.com");
    for (const typed of ["  ANA@example.COM ", "ａｎａ＠example.com"]) {
      assert.equal((await signIn(typed)).body.account.id, signedIn.account.id);
    }
    const again = await api.call(ENDPOINTS.signUp, { email: "ana@example.com ", password: PASSWORD });
    assert.deepEqual(again, {
      status: 409,
      body: { error: { code: "email_taken", fields: { email: "email_taken" } } }
    });
  });

  test("faults are named by field", async () => {
    const { body } = await api.call(ENDPOINTS.signUp, { email: "ana@", password: "short" });
    assert.deepEqual(body.error.fields, { email: "email_invalid", password: "password_too_short" });
    const empty = await api.call(ENDPOINTS.signUp, { email: " ", password: "" });
    assert.deepEqual(empty.body.error.fields, { email: "required", password: "required" });
  });

  test("a wrong password and an unknown email get the same answer", async () => {
    const { signedIn } = await api.signUp();
    const wrong = await signIn(signedIn.account.email, "not the password");
    assert.deepEqual(wrong.body.error.fields, { password: "wrong_credentials" });
    assert.deepEqual(await signIn(newEmail()), wrong);
  });

  test("an accent matches however it was composed", async () => {
    const email = newEmail();
    await api.call(ENDPOINTS.signUp, { email, password: "contrase\u00f1a" });
    assert.equal((await signIn(email, "contrasen\u0303a")).status, 200);
  });

  test("of sign-ups that race for one email, one wins", async () => {
    const body = { email: newEmail(), password: PASSWORD };
    const replies = await Promise.all([1, 2, 3].map(() => api.call(ENDPOINTS.signUp, body)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  });

  test("the database holds only hashes", async () => {
    const { account, refreshToken } = (await api.signUp()).signedIn;
    const user = await api.database.user.findUniqueOrThrow({
      where: { id: account.id },
      include: { devices: true }
    });
    assert.match(user.passwordHash, /^\$argon2id\$/);
    assert.equal(user.devices.length, 1);
    assert.ok(!JSON.stringify(user.devices).includes(refreshToken.split(".")[1]));
  });

  test("ten failures lock one address out of one account for 15 minutes, on every server", async () => {
    const { email } = (await api.signUp()).signedIn.account;
    for (let attempt = 0; attempt < 10; attempt++) assert.equal((await signIn(email, "guess")).status, 401);

    const otherServer = await api.serve({ TRUST_PROXY: "loopback" });
    const headers = { "x-forwarded-for": "192.0.2.1" };
    const locked = await otherServer.call(ENDPOINTS.signIn, { email, password: PASSWORD }, { headers });
    assert.deepEqual(locked, { status: 429, body: { error: { code: "too_many_attempts" } } });
    assert.equal((await signIn(email, PASSWORD, "192.0.2.2")).status, 200);

    api.time.now += 15 * MINUTE;
    assert.equal((await signIn(email, "guess")).status, 401);
    assert.equal((await signIn(email)).status, 200);
  });

  test("failures from many addresses add up on the account", async () => {
    const email = newEmail();
    for (let host = 0; host < 100; host++) await signIn(email, "guess", `198.51.100.${host}`);
    assert.equal((await signIn(email, "guess", "198.51.100.200")).status, 429);
  });
});

describe("tokens", () => {
  test("an access token lasts 15 minutes, and a refresh replaces it", async () => {
    const user = await api.signUp();
    api.time.now += 15 * MINUTE;
    assert.equal((await user.call(ENDPOINTS.account)).body.error.code, "unauthorized");
    await user.refresh();
    assert.equal((await user.call(ENDPOINTS.account)).status, 200);
  });

  test("a lost reply can be asked for again, and parallel refreshes agree", async () => {
    const first = (await api.signUp()).signedIn.refreshToken;
    const replies = await Promise.all([refresh(first), refresh(first), refresh(first)]);
    api.time.now += MINUTE;
    replies.push(await refresh(first));
    const [next, ...others] = new Set(replies.map(({ body }) => body.refreshToken));
    assert.deepEqual(others, []);
    assert.notEqual(next, first);
    assert.equal((await refresh(next)).status, 200);
    assert.equal((await refresh(first)).body.error.code, "refresh_refused");
  });

  test("a replaced token used after the grace signs that device out", async () => {
    const first = (await api.signUp()).signedIn.refreshToken;
    const second = (await refresh(first)).body.refreshToken;
    api.time.now += 6 * MINUTE;
    assert.equal((await refresh(first)).body.error.code, "refresh_refused");
    assert.equal((await refresh(second)).body.error.code, "refresh_refused");
  });

  test("a refresh token lasts 90 days from its last use", async () => {
    const user = await api.signUp();
    for (let turn = 0; turn < 2; turn++) {
      api.time.now += 89 * DAY;
      await user.refresh();
    }
    api.time.now += 90 * DAY;
    assert.equal((await refresh(user.signedIn.refreshToken)).body.error.code, "refresh_refused");
  });

  test("signing out revokes one device, even with a token whose refresh reply was lost", async () => {
    const { account, refreshToken } = (await api.signUp()).signedIn;
    const otherDevice = (await signIn(account.email)).body.refreshToken;
    const lost = (await refresh(refreshToken)).body.refreshToken;
    await api.call(ENDPOINTS.signOut, { refreshToken });
    assert.equal((await refresh(refreshToken)).status, 401);
    assert.equal((await refresh(lost)).status, 401);
    assert.equal((await refresh(otherDevice)).status, 200);
  });

  test("a made-up refresh token is refused and harms nobody", async () => {
    const { account, refreshToken } = (await api.signUp()).signedIn;
    for (const token of ["nonsense", "\0", `${account.id}.guess`]) {
      assert.equal((await refresh(token)).body.error.code, "refresh_refused");
    }
    assert.equal((await refresh(refreshToken)).status, 200);
  });
});

describe("the hosted page", () => {
  // The example in RFC 7636.
  const VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
  const LINK = {
    redirect_uri: APP_REDIRECT_URI,
    code_challenge: "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    code_challenge_method: "S256",
    state: "a b&c"
  };
  const open = (query = {}, init: RequestInit = {}) =>
    fetch(`${api.url}${HOSTED_SIGN_IN_PATH}?${new URLSearchParams({ ...LINK, ...query })}`, {
      redirect: "manual",
      ...init
    });
  const submit = (form = {}, query = {}) =>
    open(query, {
      method: "POST",
      body: new URLSearchParams({ email: newEmail(), password: PASSWORD, intent: "signUp", ...form })
    });
  const codeOf = (response: Response) => new URL(response.headers.get("location")!).searchParams.get("code");
  const exchange = (code: string | null, changes = {}) =>
    api.call(ENDPOINTS.exchangeCode, {
      code,
      codeVerifier: VERIFIER,
      redirectUri: APP_REDIRECT_URI,
      ...changes
    });

  test("speaks the app's language, else the browser's", async () => {
    assert.match(await (await open({ ui_locales: "zh-Hans" })).text(), /lang="zh-Hans"[^]*登录/);
    const browser = await open({}, { headers: { "accept-language": "fr-FR,es-MX;q=0.8,en;q=0.5" } });
    assert.match(await browser.text(), /Iniciar sesión/);
    assert.match(browser.headers.get("content-security-policy")!, /form-action 'self' pokertrainer:/);
  });

  test("redirects with the state and a code that works once", async () => {
    const response = await submit({}, { ui_locales: "es" });
    assert.match(response.headers.get("location")!, /^pokertrainer:\/\/auth\?code=[\w-]+&state=a\+b%26c$/);
    const { account } = (await exchange(codeOf(response))).body;
    assert.equal(account.locale, "es");
    assert.equal((await exchange(codeOf(response))).body.error.code, "sign_in_expired");

    const redirectUri = `${api.url}/auth`;
    const onWeb = await submit({ email: account.email, intent: "signIn" }, { redirect_uri: redirectUri });
    assert.equal((await exchange(codeOf(onWeb), { redirectUri })).body.account.id, account.id);
  });

  test("a listed redirect keeps its own query", async () => {
    const listed = "https://app.example.com/auth?from=phone";
    const { url } = await api.serve({ SIGN_IN_REDIRECTS: listed });
    const response = await fetch(
      `${url}${HOSTED_SIGN_IN_PATH}?${new URLSearchParams({ ...LINK, redirect_uri: listed })}`,
      {
        method: "POST",
        redirect: "manual",
        body: new URLSearchParams({ email: newEmail(), password: PASSWORD, intent: "signUp" })
      }
    );
    assert.match(response.headers.get("location")!, /\/auth\?from=phone&code=/);
  });

  test("a code needs its verifier and its redirect, and soon expires", async () => {
    assert.equal((await exchange(codeOf(await submit()), { codeVerifier: "another" })).status, 400);
    assert.equal((await exchange(codeOf(await submit()), { redirectUri: `${api.url}/auth` })).status, 400);
    const late = codeOf(await submit());
    api.time.now += 2 * MINUTE;
    assert.equal((await exchange(late)).status, 400);
  });

  test("an unlisted redirect or a weak challenge gets an error page", async () => {
    const links = [
      { redirect_uri: "https://example.com/auth" },
      { redirect_uri: `${APP_REDIRECT_URI}.example.com` },
      { code_challenge_method: "plain" },
      { code_challenge: "" }
    ];
    for (const link of links) {
      for (const response of [await open(link), await submit({}, link)]) {
        assert.equal(response.status, 400);
        assert.match(await response.text(), /link is not valid/);
      }
    }
    assert.equal((await fetch(`${api.url}${HOSTED_SIGN_IN_PATH}?ui_locales=es&ui_locales=en`)).status, 400);
  });

  test("a fault shows beside its field, and what was typed stays text", async () => {
    const page = await (await submit({ email: '"><b>ana' })).text();
    assert.match(page, /id="email-fault" role="alert">Enter an email/);
    assert.match(page, /value="&quot;&gt;&lt;b&gt;ana"/);
    const wrong = await (await submit({ intent: "signIn" })).text();
    assert.match(wrong, /id="password-fault" role="alert">The email or password is wrong/);
    assert.ok(!wrong.includes(PASSWORD));
  });
});
