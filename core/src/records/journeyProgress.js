import { z } from "zod";
import { slugSchema } from "../input.js";

export const journeyProgress = {
  schema: z.object({ journeyId: slugSchema, completedSteps: z.number().int().min(0).max(999) }),
  idOf: ({ journeyId }) => journeyId,
  idSchema: slugSchema,
  // The furthest step wins, whichever device wrote last.
  rankOf: ({ completedSteps }) => completedSteps ?? 0,
};
