import { callAsOperator } from "../../operatorClient.js";
import { readContentFolder } from "./folder.js";

async function publishFolder(folder) {
  const files = (await readContentFolder(folder)).map(({ path, bytes }) => ({ path, base64: bytes.toString("base64") }));
  const counts = await callAsOperator("POST", "/operator/content", { files });
  console.log(`Published: ${counts.added} added, ${counts.changed} changed, ${counts.withdrawn} withdrawn, ${counts.unchanged} unchanged.`);
}

export function addContentCommands(program) {
  program
    .command("content")
    .description("manage the library")
    .command("publish <dir>")
    .description("check a folder of tools, meditations, articles, journeys, assessments, boards and chat groups, then publish all of it")
    .action(publishFolder);
}
