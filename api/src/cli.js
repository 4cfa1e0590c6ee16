#!/usr/bin/env node
import { program } from "commander";
import { OperatorError } from "./errors.js";
import { addCommunityCommands } from "./features/community/commands.js";
import { addContentCommands } from "./features/content/commands.js";
import { addHealthPlanCommands } from "./features/healthPlan/commands.js";
import { addOperationsCommands } from "./features/operations/commands.js";

async function serve({ demo }) {
  const { startServer } = await import("./server.js");
  const server = await startServer({ demo });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => server.stop().then(() => process.exit(0)));
  console.log(`Wellness is running at ${server.url}${demo ? " (demo: any e-mail and password make an account)" : ""}`);
}

program.name("wellness").description("Runs and operates the Wellness server.");
program
  .command("serve")
  .description("serve the API, live chat and the web app on one port")
  .option("--demo", "use stand-ins for mail, sign-up, purchases and the health plan", false)
  .action(serve);
for (const addCommands of [addContentCommands, addCommunityCommands, addHealthPlanCommands, addOperationsCommands]) addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
