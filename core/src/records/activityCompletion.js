import { z } from "zod";
import { instantSchema, orNull, slugSchema, uuidSchema } from "../input.js";
import { moodSchema } from "./checkIn.js";

export const activityCompletion = {
  schema: z.object({
    id: uuidSchema,
    contentId: slugSchema,
    completedAt: instantSchema,
    moodBefore: orNull(moodSchema),
    moodAfter: orNull(moodSchema),
  }),
};
