import {
  articleSchema,
  assessmentDefSchema,
  boardSchema,
  chatGroupSchema,
  journeySchema,
  meditationSchema,
  slugSchema,
  toolSchema,
} from "@wellness/core";
import { z } from "zod";
import { attachRecording } from "./recordings.js";
import { EVIDENCE } from "./evidence.js";

const FOLDERS = new Map([
  ["tools", { kind: "content", schema: toolSchema }],
  ["meditations", { kind: "content", schema: meditationSchema }],
  ["articles", { kind: "content", schema: articleSchema }],
  ["journeys", { kind: "journeys", schema: journeySchema }],
  ["assessments", { kind: "assessments", schema: assessmentDefSchema }],
  ["boards", { kind: "boards", schema: boardSchema }],
  ["chat-groups", { kind: "chatGroups", schema: chatGroupSchema }],
]);

const withdrawalSchema = z.object({ id: slugSchema });

function readJson(bytes) {
  let text;
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    return { value: JSON.parse(text) };
  } catch (error) {
    if (text === undefined) return { problem: "Not UTF-8 text. Save it again as UTF-8" };
    const lineAt = (position) => text.slice(0, Number(position)).split("\n").length;
    return { problem: `Not valid JSON (${error.message.replace(/at position (\d+).*/, (_, at) => `on line ${lineAt(at)}`).replace(/\s+/g, " ")})` };
  }
}

function readDraft(entry, { kind, schema }, fault) {
  if (typeof entry !== "object" || entry === null || Array.isArray(entry)) return void fault("", "Must be an object, in curly brackets");
  const { withdrawn = false, ...fields } = entry;
  if (typeof withdrawn !== "boolean") return void fault("withdrawn", "Must be true or false");
  const { data, error } = (withdrawn ? withdrawalSchema : schema).safeParse(fields);
  for (const { path, message, keys } of error?.issues ?? []) {
    if (keys) for (const key of keys) fault([...path, key].join("."), "Not a known field");
    else fault(path.join("."), message);
  }
  if (data?.technique) data.evidence ??= EVIDENCE[data.technique];
  return { kind, id: fields.id, withdrawn, item: data, fault };
}

/**
 * Checks each file on its own. Gives `faults`, as lines of text, and `drafts`: `{ kind, id, withdrawn, item, recording?, fault }`.
 * A draft that failed has no `item`. Its `fault(field, message)` adds a line that names its file.
 */
export async function readDrafts(files) {
  const drafts = [];
  const faults = [];
  for (const { path, bytes } of files.filter((file) => /\.json$/i.test(file.path))) {
    const faultAt = (place) => (field, message) => faults.push([path, place, field, message].filter(Boolean).join(": "));
    const folder = FOLDERS.get(path.split("/")[0]);
    const { value, problem } = folder ? readJson(bytes) : { problem: `Must be inside one of the folders ${[...FOLDERS.keys()].join(", ")}` };
    if (problem) {
      faultAt("")("", problem);
      continue;
    }
    for (const [index, entry] of [value].flat().entries()) {
      const draft = readDraft(entry, folder, faultAt(Array.isArray(value) ? `item ${index + 1}` : ""));
      if (draft) drafts.push(draft.item?.audioFile ? await attachRecording(draft, path, files) : draft);
    }
  }
  return { drafts, faults };
}
