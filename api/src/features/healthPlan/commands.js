import { callAsOperator } from "../../operatorClient.js";

const pathOf = (id) => `/operator/carriers/${encodeURIComponent(id)}`;

function describe({ id, name, kind, url, hasRoster }) {
  const answers = {
    demo: "the demo's stand-in",
    inquiry: `answers X12 inquiries at ${url}`,
    roster: hasRoster ? "answers from its roster" : `can't answer until "wellness roster load ${id} FILE"`,
  };
  return `${id}: ${name}, ${answers[kind]}`;
}

async function addCarrier(id, options) {
  console.log(describe(await callAsOperator("PUT", pathOf(id), { ...options, password: process.env.PAYER_PASSWORD || undefined })));
}

async function listCarriers() {
  const { carriers } = await callAsOperator("GET", "/operator/carriers");
  console.log(carriers.map(describe).join("\n") || 'There are no carriers. Add one with "wellness carrier add".');
}

async function releasePerson(id, memberId, dob) {
  const { released } = await callAsOperator("POST", `${pathOf(id)}/release`, { memberId, dob });
  console.log(released > 0 ? "Released. That person can now unlock another account." : "No account holds that person's cover.");
}

export function addHealthPlanCommands(program) {
  const carrier = program.command("carrier").description("manage the health plans that members can choose");
  carrier
    .command("add <id>")
    .description("add a carrier, or change the settings given")
    .option("--name <name>", "the name that members see")
    .option("--therapy-in-network", "your contract puts therapy in network; a roster's own column overrides this")
    .option("--no-therapy-in-network", "it does not (the default)")
    .option("--id-length <digits>", "restore lost leading zeros, up to this length, in a roster's all-digit IDs")
    .option("--url <url>", "send X12 270 inquiries to this CAQH CORE endpoint; its password goes in PAYER_PASSWORD")
    .option("--no-url", "answer from a roster (the default)")
    .option("--username <name>", "your user name at the endpoint")
    .option("--sender-id <id>", "your X12 sender ID")
    .option("--receiver-id <id>", "the endpoint's X12 receiver ID")
    .option("--payer-id <id>", "the plan's payer ID, if it is not the receiver ID")
    .option("--provider-name <name>", "the provider that you ask as")
    .option("--npi <number>", "that provider's NPI")
    .option("--test-mode", "mark inquiries as tests")
    .option("--no-test-mode", "mark them as real (the default)")
    .action(addCarrier);
  carrier.command("list").description("list the carriers").action(listCarriers);
  carrier
    .command("release <id> <member-id> <birth-date>")
    .description("take a person's cover from the account that holds it, so that they can use another")
    .action(releasePerson);

  program
    .command("roster")
    .description("manage carriers' member rosters")
    .command("load <id> <file>")
    .description("replace a carrier's roster with a full file, whole or not at all")
    .option("-y, --yes", "don't ask before dropping over a fifth of the members", false)
    .action(async (...words) => (await import("./roster/load.js")).loadRoster(...words));
}
