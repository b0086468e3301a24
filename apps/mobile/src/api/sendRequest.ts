import { type Endpoint, errorEnvelopeSchema } from "@trainer/shared/schemas";
import type { z } from "zod";

import { RequestFailure } from "./requestFailure";

const USUAL_TIMEOUT_MS = 15_000;

export type BodyOf<Call extends Endpoint> = Call extends { body: z.ZodType }
  ? z.input<Call["body"]>
  : undefined;

interface RequestOptions {
  timeoutMs?: number;
  accessToken?: string;
}

/** Resolves to the checked reply, or rejects with a `RequestFailure`. */
export type SendRequest = <Call extends Endpoint>(
  endpoint: Call,
  body?: BodyOf<Call>,
  options?: RequestOptions
) => Promise<z.output<Call["reply"]>>;

type Fetch = (url: string, init: RequestInit) => Promise<Response>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function failureOf(reply: unknown): RequestFailure {
  const refusal = errorEnvelopeSchema.safeParse(reply).data?.error;
  // Without our envelope it was a proxy or a hotel's Wi-Fi page that answered.
  return refusal
    ? new RequestFailure(refusal.code, refusal.fields, refusal.reasons)
    : new RequestFailure("unreachable");
}

export function requestSender(serverUrl: string, fetchUrl: Fetch): SendRequest {
  async function exchange(endpoint: Endpoint, body: unknown, options: RequestOptions) {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), options.timeoutMs ?? USUAL_TIMEOUT_MS);
    try {
      const response = await fetchUrl(serverUrl + endpoint.path, {
        method: endpoint.method,
        headers: {
          ...(body !== undefined && { "content-type": "application/json" }),
          ...(options.accessToken && { authorization: `Bearer ${options.accessToken}` })
        },
        body: JSON.stringify(body),
        signal: timeout.signal
      });
      return { ok: response.ok, reply: parseJson(await response.text()) };
    } catch {
      throw new RequestFailure("unreachable");
    } finally {
      clearTimeout(timer);
    }
  }

  return async <Call extends Endpoint>(endpoint: Call, body?: BodyOf<Call>, options = {}) => {
    const { ok, reply } = await exchange(endpoint, body, options);
    if (!ok || reply === null) throw failureOf(reply);
    const checked = endpoint.reply.safeParse(reply);
    if (!checked.success) throw new RequestFailure("bad_reply");
    return checked.data as z.output<Call["reply"]>;
  };
}
