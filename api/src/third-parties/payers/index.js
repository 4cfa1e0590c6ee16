import { randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS, numberToDay } from "@wellness/core";
import { PAYER_TIMEOUT_MS, exchange } from "./connection.js";
import { judgeReply } from "./reply.js";
import { writeInquiry } from "./request.js";

/** A member may take two inquiries. */
export const LONGEST_INQUIRY_MS = 2 * PAYER_TIMEOUT_MS;

// AAA reasons that a spouse or child gets when asked about as the subscriber: the name or birth date is not the ID's.
const MAY_BE_DEPENDANT = ["58", "71", "73", "75"];

// The day on the Pacific coast, because payers reject a date that is still in their future.
const payerDay = (now) => numberToDay(Math.floor((now - 8 * HOUR_MS) / DAY_MS));

async function inquire({ now, log, planWork }, carrier, details, asDependant) {
  const trace = randomBytes(10).toString("hex").toUpperCase();
  const today = payerDay(now());
  try {
    const inquiry = writeInquiry(carrier, details, { trace, today, now: now(), asDependant });
    const { reply, fault } = await planWork.within(PAYER_TIMEOUT_MS, (signal) => exchange(carrier.settings, inquiry, { now: now(), signal }));
    return reply === undefined ? { outcome: "unreachable", fault } : judgeReply(reply, { ...details, trace, today });
  } catch (err) {
    log.warn({ err, carrier: carrier.id }, "the call to a payer failed");
    return { outcome: "unreachable" };
  }
}

/** Asks a carrier's X12 endpoint about one person, and gives what `judgeReply` does. It never throws. */
export async function askPayer(context, carrier, details) {
  const answer = await inquire(context, carrier, details, false);
  if (answer.fault) context.log.error({ carrier: carrier.id, fault: answer.fault }, "a payer refused our inquiry: check the carrier's set-up");
  if (!answer.rejections?.some((code) => MAY_BE_DEPENDANT.includes(code))) return answer;
  const asDependant = await inquire(context, carrier, details, true);
  // A payer that gives everyone an ID of their own refuses the dependant form, and its first answer stands.
  return /^(AAA|X12_999)/.test(asDependant.fault ?? "") ? answer : asDependant;
}
