// The JSON export. Files of every version ever written must keep opening: add a version rather than change one.
import { InputError } from "../input.js";
import { RECORD_TYPES } from "../records/types.js";
import { momentOf, versionOf } from "../records/versions.js";
import { requireImportRows } from "./limits.js";

const FORMAT = "wellness-export";
const VERSION = 1;

/** `records` holds a list for each record type. `complete` is false when the server's part is missing. */
export const createArchive = ({ now, complete = true, records, ...parts }) => ({
  format: FORMAT,
  version: VERSION,
  exportedAt: new Date(now).toISOString(),
  complete,
  ...parts,
  records,
});

function latestVersions(type, fromServer, diary) {
  const byId = new Map(diary.list(type).map((record) => [record.id, record]));
  for (const record of fromServer) {
    const here = diary.find(type, record.id);
    if (!here || versionOf(type, record) >= versionOf(type, here)) byId.set(record.id, record);
  }
  return [...byId.values()].sort((a, b) => Date.parse(momentOf(b)) - Date.parse(momentOf(a)));
}

/** The archive with a device's diary laid over it, so that saves and deletes not yet sent count. */
export function withDeviceRecords(archive, diary) {
  const merged = Object.keys(RECORD_TYPES).map((type) => [type, latestVersions(type, archive.records[type] ?? [], diary)]);
  return { ...archive, records: { ...archive.records, ...Object.fromEntries(merged) } };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new InputError("This JSON file is damaged or cut short. Export it again.");
  }
}

/** The archive's records, unchecked, as `{ type, record, place }`. */
export function readArchive(text) {
  const { format, version, records } = parseJson(text);
  if (format !== FORMAT) throw new InputError("This JSON file wasn't exported by this app. From Daylio, choose the CSV export.");
  if (version > VERSION) throw new InputError("This file comes from a newer version of the app. Update the app, then try again.");
  const lists = Object.entries(records ?? {});
  if (version !== VERSION || lists.length === 0 || !lists.every(([, list]) => Array.isArray(list))) {
    throw new InputError("This export has been changed, and its records can't be found. Export it again.");
  }
  requireImportRows(lists.reduce((count, [, list]) => count + list.length, 0));
  return lists.flatMap(([type, list]) => list.map((record, index) => ({ type, record, place: index + 1 })));
}
