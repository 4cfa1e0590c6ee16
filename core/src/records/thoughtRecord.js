import { z } from "zod";
import { instantSchema, orNull, slugSchema, textUpTo, utcOffsetSchema, uuidSchema } from "../input.js";

export const THOUGHT_TEXT_LIMIT = 2000;

const intensity = z.number().int().min(0).max(100);
// A record is saved at each step, so its later parts may still be empty.
const part = textUpTo(THOUGHT_TEXT_LIMIT).default("");

export const thoughtRecord = {
  schema: z.object({
    id: uuidSchema,
    // The library item whose hints guide it.
    contentId: slugSchema.optional(),
    situation: part,
    thought: part,
    feelings: z
      .array(z.object({ name: textUpTo(40, z.string().trim().min(1, "A feeling needs a name")), before: intensity, after: orNull(intensity) }))
      .max(10)
      .default([]),
    traps: z.array(textUpTo(40)).max(20).default([]),
    balancedThought: part,
    createdAt: instantSchema,
    utcOffsetMin: utcOffsetSchema.default(0),
  }),
};
