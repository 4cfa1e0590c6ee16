import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = (name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name));
const executablePath = process.env.CHROMIUM_PATH ?? ["chromium", "chromium-browser", "google-chrome"].flatMap(onPath).find(existsSync);
if (!executablePath) throw new Error("No Chromium found on PATH. Install it, or set CHROMIUM_PATH.");

// Nothing but loopback resolves, so that neither the app nor the browser can reach another host.
export const launchOptions = { executablePath, args: ["--disable-quic", "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"] };

export const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-US", timezoneId: "America/New_York", hasTouch: true };
