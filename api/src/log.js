import pino from "pino";

// An error's message can quote a query's values or an address, so only its kind and the places in our code are logged.
function describeError(error) {
  const frames = error.stack?.replace(error.message, "").split("\n") ?? [];
  return {
    type: error.name,
    code: error.code,
    at: frames.filter((line) => /^\s+at /.test(line)).map((line) => line.trim()),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** Always pass a message: without one, pino logs the error's own. */
export const createLog = (level, destination = process.stderr) => pino({ level, base: null, serializers: { err: describeError } }, destination);
