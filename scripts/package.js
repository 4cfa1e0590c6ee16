// Lays out dist/, which is what npm packs, both for `npm pack` and for an install from a git URL.
// With --sync it copies the server's dependencies to the root package.json, the only list that npm reads for either.
import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { ROOT } from "./freshness.js";

const PLACES = {
  "api/src": "api/src",
  "api/content": "api/content",
  "app/dist": "app/dist",
  "core/src": "node_modules/@wellness/core/src",
  "core/package.json": "node_modules/@wellness/core/package.json",
};

const manifestOf = (folder) => JSON.parse(readFileSync(join(ROOT, folder, "package.json"), "utf8"));

function serverDependencies() {
  const all = Object.entries({ ...manifestOf("core").dependencies, ...manifestOf("api").dependencies });
  return Object.fromEntries(all.filter(([, range]) => !range.startsWith("workspace:")).sort(([a], [b]) => a.localeCompare(b, "en")));
}

function layOut() {
  if (!isDeepStrictEqual(manifestOf(".").dependencies, serverDependencies())) {
    console.error('The dependencies of api or core have changed. Run "npm run package:sync", and commit the result.');
    process.exit(1);
  }
  // Flags of the install that runs us, such as --global and --omit=dev, are not meant for the build's own install.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^npm_config_(global|location|omit|production|dry_run)$/.test(name)),
  );
  // The build's output goes to stderr, so that `npm pack` prints only the tarball's name.
  execFileSync("npm", ["run", "-s", "build"], { cwd: ROOT, env, stdio: ["ignore", 2, 2], shell: process.platform === "win32" });
  rmSync(join(ROOT, "dist"), { recursive: true, force: true });
  for (const [from, to] of Object.entries(PLACES)) cpSync(join(ROOT, from), join(ROOT, "dist", to), { recursive: true });
}

if (process.argv.includes("--sync")) {
  writeFileSync(join(ROOT, "package.json"), `${JSON.stringify({ ...manifestOf("."), dependencies: serverDependencies() }, null, 2)}\n`);
} else if (!process.env.npm_execpath?.includes("pnpm")) {
  // pnpm runs this after each install in the workspace, where no package is wanted.
  layOut();
}
