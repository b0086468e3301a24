import type { ErrorCode, ErrorEnvelope } from "@trainer/shared/schemas";

/** A refusal that the caller is told about, in the error envelope. */
export class RequestFailure extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Omit<ErrorEnvelope["error"], "code"> = {}
  ) {
    super(code);
  }
}

/** A reason not to start that the operator can mend. Its message is printed as one line, with no stack. */
export class StartupFailure extends Error {}
