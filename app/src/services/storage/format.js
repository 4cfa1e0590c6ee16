const FORMAT = 1;

export const accountPrefix = (userId) => `account/${userId}/`;

export const pack = (value) => JSON.stringify({ format: FORMAT, value });

export function unpack(text) {
  if (text === null) return null;
  const { format, value } = JSON.parse(text);
  if (format !== FORMAT) throw new Error(`Stored in format ${format}, which this version can't read`);
  return value;
}

/** The device couldn't read or write. The message is fit to show. */
export class StorageError extends Error {
  name = "StorageError";
}

const failingWith = (message) => async (work) => {
  try {
    return await work();
  } catch (cause) {
    throw new StorageError(message, { cause });
  }
};

export const reading = failingWith("We couldn't read what's stored on this device. Nothing has been changed.");
export const writing = failingWith("We couldn't save this on your device. Its storage may be full: free some space and try again.");
