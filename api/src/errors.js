/** Ends a request with `{ error: { code, message } }`. The message is fit to show to a member. */
export class HttpError extends Error {
  name = "HttpError";

  constructor(status, code, message, headers = {}) {
    super(message);
    Object.assign(this, { status, code, headers });
  }
}

/** A fault that the operator can mend. The command prints the message as one line, with no stack. */
export class OperatorError extends Error {
  name = "OperatorError";
}
