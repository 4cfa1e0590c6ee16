import { z } from "zod";
import { instantSchema, textUpTo, utcOffsetSchema, uuidSchema } from "../input.js";

export const ASSESSMENT_KINDS = ["stress", "anxiety", "depression"];

export const assessmentResult = {
  schema: z.object({
    id: uuidSchema,
    kind: z.enum(ASSESSMENT_KINDS),
    answers: z.array(z.number().int().min(0).max(3)).min(1).max(50),
    score: z.number().int().optional(),
    band: textUpTo(40).optional(),
    createdAt: instantSchema,
    utcOffsetMin: utcOffsetSchema.default(0),
  }),
};
