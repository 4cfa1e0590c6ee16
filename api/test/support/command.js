import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const CLI = fileURLToPath(new URL("../../src/cli.js", import.meta.url));

function launch(words, environment, cli = CLI) {
  const child = spawn(process.execPath, [cli, ...words], { env: { PATH: process.env.PATH, ...environment } });
  const output = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"]) child[name].setEncoding("utf8").on("data", (text) => (output[name] += text));
  return { child, output, ended: once(child, "close").then(([code]) => ({ code, ...output })) };
}

/** Runs `wellness` to its end, and gives `{ code, stdout, stderr }`. */
export function runCommand(words, environment, input = "") {
  const { child, ended } = launch(words, environment);
  child.stdin.end(input);
  return ended;
}

/** Starts `wellness serve` as a process of its own, and gives `{ url, output, kill(signal) }` once it listens. */
export async function spawnServer(environment, { demo = true, cli } = {}) {
  const { child, output, ended } = launch(["serve", ...(demo ? ["--demo"] : [])], { PORT: "0", ...environment }, cli);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", () => {
      const address = /running at (http\S+)/.exec(output.stdout);
      if (address) resolve(address[1]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
  return { url, output, pid: child.pid, kill: (signal = "SIGTERM") => (child.kill(signal), ended) };
}
