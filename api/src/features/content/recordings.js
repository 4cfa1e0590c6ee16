import { createHash } from "node:crypto";
import { posix } from "node:path";

const MIME_TYPES = { ".mp3": "audio/mpeg", ".m4a": "audio/mp4" };
const RECORDING_BYTES = 30_000_000;

async function measure(bytes, mimeType, steps) {
  const { parseBuffer } = await import("music-metadata");
  const { format } = await parseBuffer(bytes, { mimeType }, { duration: true, skipCovers: true }).catch(() => ({ format: {} }));
  if (!(format.duration >= 1)) return { problem: "is not MP3 or M4A audio of a second or more" };
  const pausesSec = steps.reduce((sum, { pauseSec }) => sum + pauseSec, 0);
  if (format.duration < pausesSec) return { problem: "ends early: it is shorter than the pauses in its script" };
  return { durationSec: Math.round(format.duration) };
}

/** Finds and checks a meditation's `audioFile`. The item gains `durationSec` and `audio`, and the draft its `recording`. */
export async function attachRecording(draft, jsonPath, files) {
  const { audioFile, ...item } = draft.item;
  const refuse = (problem) => (draft.fault("audioFile", `${audioFile} ${problem}`), { ...draft, item: undefined });
  const extension = posix.extname(audioFile).toLowerCase();
  const mimeType = MIME_TYPES[extension];
  if (!mimeType) return refuse("must be an .mp3 or .m4a file");
  const wanted = posix.join(posix.dirname(jsonPath), audioFile).normalize();
  const bytes = files.find(({ path }) => path.normalize() === wanted)?.bytes;
  if (!bytes) return refuse("is not in the folder");
  if (bytes.length > RECORDING_BYTES) return refuse(`is over ${RECORDING_BYTES / 1e6} MB`);
  const { durationSec, problem } = await measure(bytes, mimeType, item.steps);
  if (problem) return refuse(problem);
  const hash = createHash("sha256").update(bytes).digest("hex");
  // An iPhone tells a file's format by its extension.
  const audio = { hash, name: hash + extension, bytes: bytes.length, mimeType };
  return { ...draft, item: { ...item, durationSec, audio }, recording: bytes };
}
