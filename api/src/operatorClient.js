import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { OperatorError } from "./errors.js";
import { OPERATOR_TOKEN_FILE } from "./secrets.js";
import { localAddress, readSettings } from "./settings.js";

async function findOperatorToken({ OPERATOR_TOKEN, DATA_DIR }) {
  try {
    return OPERATOR_TOKEN ?? (await readFile(join(DATA_DIR, OPERATOR_TOKEN_FILE), "utf8")).trim();
  } catch {
    throw new OperatorError(`No operator token in ${DATA_DIR}. Use the running server's DATA_DIR, or set OPERATOR_TOKEN.`);
  }
}

/**
 * Calls the running server as its operator, and gives the Response. Commands work this way because only one process
 * may open the embedded database. Send `json`, or any `body` that fetch takes.
 */
export async function callAsOperator(method, path, { json, body = JSON.stringify(json) } = {}) {
  const settings = readSettings(process.env);
  const address = localAddress(settings);
  const headers = { authorization: `Bearer ${await findOperatorToken(settings)}` };
  const response = await fetch(address + path, { method, headers, body, duplex: "half" }).catch(() => {
    throw new OperatorError(`No server answers at ${address}. Start it with "wellness serve", or set its PORT.`);
  });
  if (response.ok) return response;
  const reply = await response.json().catch(() => null);
  throw new OperatorError(reply?.error?.message ?? `The server at ${address} answered ${response.status}.`);
}
