import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { DAY_MS } from "@wellness/core";
import { runCommand } from "./command.js";

export const NOT_COVERED = { covered: false, therapyInNetwork: false, expiresAt: null };

let people = 0;

/** Plan details that no other test uses. */
export const aPerson = (fields) => ({
  memberId: `LKS${700000 + people++}`,
  dob: "1984-03-09",
  zip: "05401",
  firstName: "Ines",
  lastName: "Ruiz",
  ...fields,
});

/** The day that many days from the server's now. */
export const dayIn = (server, days) => new Date(server.now() + days * DAY_MS).toISOString().slice(0, 10);

export const entitlementOf = async (member) => (await member.get("/me").expect(200)).body.entitlement;

export const rosterOf = (members) =>
  ["member_id,date_of_birth,zip,first_name,coverage_start,coverage_end,therapy_in_network"]
    .concat(members.map((one) => [one.memberId, one.dob, one.zip, one.firstName, one.startsOn, one.endsOn, one.therapyInNetwork].join(",")))
    .join("\n");

/** Runs `wellness roster load` on a file with these contents. */
export function loadRoster(server, carrier, contents, { words = [], input } = {}) {
  const file = join(server.environment.DATA_DIR, `${carrier}.csv`);
  writeFileSync(file, contents);
  return runCommand(["roster", "load", carrier, file, ...words], server.environment, input);
}

/** A new carrier that answers from a roster. Gives its ID. */
export async function addRosterCarrier(server, members, settings) {
  const id = `roster-${people++}`;
  await server.operator.put(`/operator/carriers/${id}`, { name: "Birch Mutual", ...settings }).expect(200);
  const loaded = members && (await loadRoster(server, id, rosterOf(members)));
  if (loaded?.code) throw new Error(loaded.stderr);
  return id;
}
