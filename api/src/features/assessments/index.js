import { assessmentAnswersSchema } from "@wellness/core";
import { putRecord } from "../sync/records.js";
import { markBaselines } from "./baselines.js";
import { createRescorer } from "./rescore.js";

async function postAssessment({ context, user, body }) {
  // Stamping it with its own time makes a repeated call change nothing, and keeps a deleted result deleted.
  const stored = await putRecord(context, user.id, "assessmentResult", { ...body, updatedAt: body.createdAt });
  return (await markBaselines(context, user.id)).find((result) => result.id === stored.id) ?? stored;
}

export const assessments = {
  refiners: { assessmentResult: createRescorer },
  afterStore: { assessmentResult: markBaselines },
  routes: [
    {
      method: "post",
      path: "/assessments",
      summary: "Scores and stores the answers to an assessment",
      access: "member",
      body: assessmentAnswersSchema,
      handle: postAssessment,
    },
  ],
};
