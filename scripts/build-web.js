import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { runExpo } from "./expo.js";
import { ROOT, filesIn, unlessFresh } from "./freshness.js";

const APP_FILES = ["src", "public", "index.js", "app.config.cjs", "assets", "babel.config.cjs", "metro.config.cjs", "tailwind.config.js"];
const inputs = [...APP_FILES.map((name) => `app/${name}`), "core/src", "pnpm-lock.yaml", "scripts/build-web.js"];

await unlessFresh({ inputs, stamp: "app/dist/built-from" }, () => {
  runExpo(["export", "--platform", "web"]);
  for (const file of filesIn(join(ROOT, "app/dist")).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
});
