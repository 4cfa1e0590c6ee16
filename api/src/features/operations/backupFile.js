// A backup is gzipped text that either database can load: a line of JSON about the backup, lines of "table rows-as-JSON", and an end mark.
import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { OperatorError } from "../../errors.js";

const FORMAT = "wellness-backup-1";
export const END_MARK = "end\n";

export const headerLine = (facts) => `${JSON.stringify({ format: FORMAT, ...facts })}\n`;

// Raw line breaks can only be spacing in JSON. The other two can be in its strings, and some readers end a line at them.
const onOneLine = (json) => json.replace(/[\r\n]/g, " ").replace(/[\u2028\u2029]/g, (mark) => `\\u${mark.charCodeAt(0).toString(16)}`);

export const rowsLine = (table, jsonRows) => `${table} [${onOneLine(jsonRows.join(","))}]\n`;

async function* linesOf(path) {
  const input = pipeline(createReadStream(path), createGunzip(), () => {});
  try {
    yield* createInterface({ input, crlfDelay: Infinity });
  } catch (error) {
    if (error.syscall) throw new OperatorError(`Can't read ${path} (${error.code}).`);
    throw new OperatorError(`${path} is damaged, or is not a file made by "wellness backup" (${error.message}).`);
  } finally {
    input.destroy();
  }
}

/** Reads a backup through to its end, so that a damaged one is refused before anything is touched. Gives its header. */
export async function checkBackup(path) {
  let header, lastLine;
  for await (const line of linesOf(path)) {
    if (!header && !line.startsWith(`{"format":"${FORMAT}"`)) break;
    header ??= JSON.parse(line);
    lastLine = line;
  }
  if (!header) throw new OperatorError(`${path} is not a file made by "wellness backup", or is from a newer version.`);
  if (`${lastLine}\n` !== END_MARK) throw new OperatorError(`${path} is incomplete: the backup did not finish.`);
  return header;
}

/** Each `{ table, json }` in a backup. */
export async function* rowsIn(path) {
  for await (const line of linesOf(path)) {
    const table = /^\w+(?= \[)/.exec(line)?.[0];
    if (table) yield { table, json: line.slice(table.length) };
  }
}
