import { deviceValue } from "./values";

// A browser has no keychain.
export const storedSecret = (name) => deviceValue(`secret/${name}`);
