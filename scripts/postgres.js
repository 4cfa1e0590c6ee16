import { execFile, execFileSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const outputOf = (command, ...words) => execFileSync(command, words, { encoding: "utf8" }).trim();

/** The path of one of PostgreSQL's own programs. */
export function postgresProgram(name) {
  try {
    return join(outputOf("pg_config", "--bindir"), name);
  } catch {
    throw new Error("PostgreSQL is not installed (pg_config was not found). On Debian: apt-get install postgresql");
  }
}

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** A throwaway PostgreSQL on loopback, with its usual durability. `crash` stops it as a power cut would, and `start` brings it back. */
export async function startPostgres() {
  const [folder, port] = [mkdtempSync(join(tmpdir(), "wellness-postgres-")), await freePort()];
  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 ? { uid: Number(outputOf("id", "-u", "nobody")), gid: Number(outputOf("id", "-g", "nobody")) } : {};
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const run = (name, ...words) => promisify(execFile)(postgresProgram(name), ["-D", folder, ...words], { ...owner, cwd: folder });

  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  const start = () => run("pg_ctl", "start", "--wait", "-l", join(folder, "log"), "-o", options);
  const crash = () => run("pg_ctl", "stop", "--wait", "-m", "immediate");
  await run("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync");
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    stop: () => crash().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}

/** Runs `work(environment)` with TEST_DATABASE_URL set: to a throwaway PostgreSQL, unless it already names one. */
export async function withPostgres(work) {
  if (process.env.TEST_DATABASE_URL) return work(process.env);
  const postgres = await startPostgres();
  // Ctrl-C also reaches the child, and its end leads to the clean-up below.
  process.on("SIGINT", () => {});
  try {
    return await work({ ...process.env, TEST_DATABASE_URL: postgres.url });
  } finally {
    await postgres.stop();
  }
}
