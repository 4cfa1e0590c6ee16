// Runs a command with TEST_DATABASE_URL set: node scripts/with-postgres.js npm test --prefix api
import { spawnSync } from "node:child_process";
import { withPostgres } from "./postgres.js";

const [command, ...words] = process.argv.slice(2);
if (!command) throw new Error("Name a command to run.");

const { status, error } = await withPostgres((env) => spawnSync(command, words, { env, stdio: "inherit" }));
if (error) throw error;
process.exitCode = status ?? 1;
