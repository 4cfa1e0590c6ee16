import { z } from "zod";
import { daySchema, instantSchema, orNull, textUpTo, timeSchema, uuidSchema } from "../input.js";

export const goal = {
  schema: z.object({
    id: uuidSchema,
    title: textUpTo(80, z.string().trim().min(1, "Give your goal a name")),
    timesPerWeek: z.number().int().min(1).max(7),
    reminderTime: orNull(timeSchema),
    archived: z.boolean().default(false),
    createdAt: instantSchema.optional(),
  }),
};

export const goalTickId = ({ goalId, date }) => `${goalId}:${date}`;

export const goalTick = {
  schema: z.object({ goalId: uuidSchema, date: daySchema }),
  // Two devices that tick the same day write the same record.
  idOf: goalTickId,
  idSchema: z.string().regex(/^[0-9a-f-]{36}:\d{4}-\d\d-\d\d$/, "Must be goalId:YYYY-MM-DD"),
};
