import { execSync } from "node:child_process";
import { ROOT, unlessFresh } from "./freshness.js";

// pnpm 11 needs a newer Node than 20.
const INSTALL = "npx --yes pnpm@10.34.9 install --frozen-lockfile --prod=false --config.confirmModulesPurge=false";

await unlessFresh({ inputs: ["pnpm-lock.yaml"], stamp: "node_modules/.installed" }, () => execSync(INSTALL, { cwd: ROOT, stdio: "inherit" }));
