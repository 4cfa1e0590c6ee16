import { MEMBER_ID_RULE } from "@wellness/core";
import { z } from "zod";

/** Small enough that the embedded database, which does one thing at a time, is soon free again. */
export const BATCH_ROWS = 1000;
export const MAX_ROSTER_ROWS = 10_000_000;

const day = z.string().regex(/^\d{4}-\d\d-\d\d$/);

const memberSchema = z.object({
  memberId: z.string().regex(MEMBER_ID_RULE),
  dob: day,
  zip: z.string().length(5).nullish(),
  twin: z.string().max(40).nullish(),
  startsOn: day.nullish(),
  endsOn: day.nullish(),
  therapyInNetwork: z.boolean().nullish(),
});

export const batchSchema = z.object({ members: z.array(memberSchema).max(BATCH_ROWS) });
