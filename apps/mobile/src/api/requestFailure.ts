import type { ErrorCode, FieldCodes, Reason } from "@trainer/shared/schemas";

/** What can go wrong on the device's side of a call; the server's own codes are `ErrorCode`. */
type DeviceFailureCode = "unreachable" | "bad_reply" | "storage_failed";
export type FailureCode = ErrorCode | DeviceFailureCode;

export class RequestFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly fields: FieldCodes = {},
    readonly reasons: Reason[] = []
  ) {
    super(code);
  }
}

/** Around a call, only the device's storage throws anything else. */
export function failureCodeOf(error: unknown): FailureCode {
  return error instanceof RequestFailure ? error.code : "storage_failed";
}
