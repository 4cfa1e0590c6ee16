import { setTimeout as pause } from "node:timers/promises";
import { askPayer } from "../../third-parties/payers/index.js";
import { personKeyOf } from "./privacy.js";
import { askRoster } from "./roster/lookUp.js";

async function askDemo({ settings }, _carrier, { memberId }) {
  if (memberId === "SLOW12345") return pause(settings.PLAN_WAIT_MS, { outcome: "unreachable" });
  // It has no personKey, so everyone who tries the demo can use it.
  return memberId === "TEST12345" ? { outcome: "covered", endsOn: null, therapyInNetwork: true, personKey: null } : { outcome: "notCovered" };
}

async function askByInquiry(context, carrier, details) {
  // Details given while the carrier still sent rosters have no name, and a nameless inquiry would get a false no.
  if (!details.lastName) return { outcome: "unreachable" };
  const { outcome, endsOn, therapyExcluded, memberId = details.memberId, dob } = await askPayer(context, carrier, details);
  if (outcome !== "covered") return { outcome };
  // A 271 can't say that a provider is in network, so it only vetoes what the contract says.
  const therapyInNetwork = Boolean(carrier.settings.therapyInNetwork) && !therapyExcluded;
  // Keyed by the payer's own spelling, so that two forms of one ID are one person.
  return { outcome, endsOn, therapyInNetwork, personKey: personKeyOf(context.keyring, carrier.id, { memberId, dob }), people: 1 };
}

const ASKERS = { demo: askDemo, inquiry: askByInquiry, roster: askRoster };

/**
 * The carrier's answer: `{ outcome }`. A yes also has `endsOn`, `therapyInNetwork`, `personKey`, how many `people` share
 * that key, and `otherZip` if the plan holds another ZIP code.
 */
export const askCarrier = (context, carrier, details) => ASKERS[carrier.kind](context, carrier, details);
