import { activityCompletion } from "./activityCompletion.js";
import { assessmentResult } from "./assessmentResult.js";
import { checkIn } from "./checkIn.js";
import { goal, goalTick } from "./goal.js";
import { journeyProgress } from "./journeyProgress.js";
import { thoughtRecord } from "./thoughtRecord.js";

/**
 * Every personal record that syncs. A type has a `schema`; one whose id is derived adds `idOf` and `idSchema`,
 * and one that merges by more than time adds `rankOf`.
 */
export const RECORD_TYPES = { checkIn, thoughtRecord, goal, goalTick, activityCompletion, assessmentResult, journeyProgress };

export const isRecordType = (type) => Object.hasOwn(RECORD_TYPES, type);
