import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import {
  ENDPOINTS,
  type Endpoint,
  type PushAnswer,
  type RecordEdit,
  type SignedIn
} from "@trainer/shared/schemas";

export const PASSWORD = "correct horse";
export const newEmail = () => `${randomUUID()}@example.com`;

interface CallOptions {
  token?: string;
  headers?: Record<string, string>;
}

/** A string is sent as it is. A successful reply is checked against the endpoint's schema. */
export async function callApi(
  url: string,
  endpoint: Endpoint,
  body?: unknown,
  { token, headers }: CallOptions = {}
) {
  const response = await fetch(url + endpoint.path, {
    method: endpoint.method,
    body: typeof body === "string" ? body : JSON.stringify(body),
    headers: {
      ...(body !== undefined && { "content-type": "application/json" }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers
    }
  });
  const reply = JSON.parse(await response.text());
  if (response.ok) endpoint.reply.parse(reply);
  return { status: response.status, body: reply };
}

/** One signed-in device, talking to the server at `url`. */
export function deviceAt(url: string, signedIn: SignedIn) {
  const call = (endpoint: Endpoint, body?: unknown) =>
    callApi(url, endpoint, body, { token: signedIn.accessToken });

  async function succeed(endpoint: Endpoint, body?: unknown) {
    const reply = await call(endpoint, body);
    assert.equal(reply.status, 200, JSON.stringify(reply.body));
    return reply.body;
  }

  async function pullAll(cursor = 0) {
    const edits: RecordEdit[] = [];
    for (let more = true; more;) {
      const page = await succeed(ENDPOINTS.pull, { cursor });
      edits.push(...page.edits);
      ({ cursor, more } = page);
    }
    return { edits, cursor };
  }

  return {
    signedIn,
    call,
    succeed,
    pullAll,
    deal: (dealId: string = randomUUID()) => succeed(ENDPOINTS.deal, { dealId }),
    push: async (edits: unknown[]): Promise<PushAnswer[]> =>
      (await succeed(ENDPOINTS.push, { edits })).answers,
    goPro: () => succeed(ENDPOINTS.purchase, { plan: "Pro" }),
    expirePlan: () => succeed(ENDPOINTS.grantPlan, { plan: "Pro", expiresAt: "2020-01-01T00:00:00.000Z" }),
    download: (path: string) =>
      fetch(url + path, { headers: { authorization: `Bearer ${signedIn.accessToken}` } }),
    async refresh() {
      Object.assign(signedIn, await succeed(ENDPOINTS.refresh, { refreshToken: signedIn.refreshToken }));
    }
  };
}

export type Device = ReturnType<typeof deviceAt>;

export async function signUpAt(url: string, email = newEmail()) {
  const reply = await callApi(url, ENDPOINTS.signUp, { email, password: PASSWORD });
  assert.equal(reply.status, 200, JSON.stringify(reply.body));
  return deviceAt(url, reply.body);
}

/** "stored", "superseded" or the refusal's code, for each answer. */
export const outcomes = (answers: PushAnswer[]) =>
  answers.map((answer) => (answer.status === "refused" ? answer.code : answer.status));
