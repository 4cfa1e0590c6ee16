import { Directory, File, Paths } from "expo-file-system";
import { recordingName, requireWhole, serverSource } from "./transfer";

const UNFINISHED = ".part";

const discard = (entry) => entry.exists && entry.delete();

/** One account's downloaded meditations, by name. */
export function recordingsOf(userId) {
  const folder = new Directory(Paths.document, "recordings", userId);
  return {
    async list() {
      const files = folder.exists ? folder.list() : [];
      // Left by a download during which the app was killed.
      files.filter(({ name }) => name.endsWith(UNFINISHED)).forEach(discard);
      return files.map(({ name }) => name).filter((name) => !name.endsWith(UNFINISHED));
    },

    /** Android leaves half a file when a download breaks, so it gets its real name only once it is whole. */
    async download(item, { signal, onBytes }) {
      const { uri, headers } = serverSource(item);
      const draftName = recordingName(item) + UNFINISHED;
      folder.create({ intermediates: true, idempotent: true });
      try {
        const onProgress = ({ bytesWritten }) => onBytes(bytesWritten);
        const draft = await File.downloadFileAsync(uri, new File(folder, draftName), { headers, signal, onProgress, idempotent: true });
        requireWhole(item, draft.size);
        draft.rename(recordingName(item));
      } finally {
        discard(new File(folder, draftName));
      }
    },

    /** `{ source, release }`, with a source for expo-audio: the download if there is one, or else the stream. */
    async open(item) {
      const file = new File(folder, recordingName(item));
      return { source: file.exists ? { uri: file.uri } : serverSource(item), release() {} };
    },

    remove: async (name) => void discard(new File(folder, name)),
    removeAll: async () => void discard(folder),
  };
}
