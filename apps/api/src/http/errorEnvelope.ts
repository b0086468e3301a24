import { type ErrorCode, type ErrorEnvelope, fieldCodesOf } from "@trainer/shared/schemas";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { RequestFailure } from "../lib/failures";

export const ERROR_STATUS: Record<ErrorCode, number> = {
  invalid_request: 400,
  sign_in_expired: 400,
  unauthorized: 401,
  refresh_refused: 401,
  account_deleted: 401,
  wrong_credentials: 401,
  billing_unavailable: 403,
  plan_required: 403,
  not_found: 404,
  email_taken: 409,
  history_lost: 409,
  too_large: 413,
  rate_limited: 429,
  too_many_attempts: 429,
  server_error: 500,
  unavailable: 503
};

function describe(error: FastifyError | RequestFailure): ErrorEnvelope["error"] {
  if (error instanceof RequestFailure) return { code: error.code, ...error.details };
  if (error.validation) {
    const issues = error.validation.map(({ instancePath, message }) => ({
      path: instancePath.split("/").slice(1),
      message
    }));
    return { code: "invalid_request", fields: fieldCodesOf(issues) };
  }
  const status = error.statusCode ?? 500;
  if (status === ERROR_STATUS.too_large) return { code: "too_large" };
  if (status === ERROR_STATUS.rate_limited) return { code: "rate_limited" };
  return { code: status < 500 ? "invalid_request" : "server_error" };
}

export function sendFailure(
  error: FastifyError | RequestFailure,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const described = describe(error);
  if (described.code === "server_error") request.log.error({ err: error, req: request }, "request failed");
  void reply.code(ERROR_STATUS[described.code]).type("application/json").send({ error: described });
}
