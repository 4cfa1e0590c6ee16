import { createReadStream } from "node:fs";
import { Readable } from "node:stream";
import { InputError } from "@wellness/core/src/input.js";
import Papa from "papaparse";
import { OperatorError } from "../../../errors.js";
import { readHeader, readMember } from "./columns.js";

const DELIMITERS = [",", "|", "\t", ";"];
const HEADER_WITHIN_ROWS = 50;
const LONGEST_ROW = 1_000_000;

/** The header may sit under a title, so the delimiter is the one that makes some early row into a header. */
function findLayout(head) {
  if (head.includes("\0")) throw new OperatorError("The file is not UTF-8 text: it may be a workbook, an archive or UTF-16. Save it as CSV UTF-8.");
  const newline = head.includes("\n") ? "\n" : "\r";
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(head, { delimiter, newline, preview: HEADER_WITHIN_ROWS }).data.map((cells, row) => ({ delimiter, row, header: readHeader(cells) })),
  );
  const [best] = candidates.sort((a, b) => a.header.missing.length - b.header.missing.length);
  if (!best) throw new OperatorError("The file is empty.");
  const { missing, doubled } = best.header;
  if (missing.length > 0)
    throw new OperatorError(`The file has no column for: ${missing.join(", ")}. It needs a header like member_id,date_of_birth,zip.`);
  if (doubled.length > 0) throw new OperatorError(`The file has two columns for: ${doubled.join(", ")}.`);
  return { ...best, newline };
}

/** Papa Parse's results for each piece of the text, read no faster than they are taken. */
function parseInPieces(source, { delimiter, newline }) {
  const pieces = new Readable({ objectMode: true, highWaterMark: 2, read: () => source.resume() });
  let characters = 0;
  source.on("data", (text) => (characters += text.length));
  Papa.parse(source, {
    delimiter,
    newline,
    chunk: ({ data, errors, meta }) => pieces.push({ rows: data, errors, unparsed: characters - meta.cursor }) || source.pause(),
    complete: () => pieces.push(null),
    error: (error) => pieces.destroy(error),
  });
  return pieces;
}

const linesIn = (cells) => cells.reduce((lines, cell) => (cell.includes("\n") ? lines + cell.split("\n").length - 1 : lines), 1);

async function* readMembers(source, layout, options) {
  let [row, line] = [0, 1];
  const badQuote = () => new InputError("a quotation mark is out of place or never closed");
  try {
    for await (const { rows, errors, unparsed } of parseInPieces(source, layout)) {
      const members = [];
      for (const [index, cells] of rows.entries()) {
        if (errors.some((error) => error.row === index)) throw badQuote();
        const isMember = row++ > layout.row && cells.some((cell) => cell.trim()) && !layout.header.isRepeatedBy(cells);
        if (isMember) members.push(readMember(layout.header, cells, options));
        line += linesIn(cells);
      }
      if (unparsed > LONGEST_ROW) throw badQuote();
      yield members;
    }
  } catch (error) {
    throw error instanceof InputError ? new OperatorError(`The file is refused at line ${line}: ${error.message}.`) : error;
  } finally {
    source.destroy();
  }
}

/**
 * Opens a roster file. Gives its `header`, `bytesRead()`, and `members(options)`, which yields arrays of members as it
 * reads, and throws an OperatorError at the first line that is wrong.
 */
export async function openRoster(path) {
  const input = createReadStream(path, "utf8");
  const texts = input[Symbol.asyncIterator]();
  const first = await texts.next().catch((error) => {
    throw new OperatorError(`Can't read ${path} (${error.code}).`);
  });
  const head = (first.value ?? "").replace(/^\ufeff/, "");
  const layout = findLayout(head);
  async function* wholeText() {
    yield head;
    yield* texts;
  }
  return {
    header: layout.header,
    bytesRead: () => input.bytesRead,
    members: (options = {}) => readMembers(Readable.from(wholeText(), { highWaterMark: 1 }), layout, options),
  };
}
