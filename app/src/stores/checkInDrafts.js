import { createAccountStore } from "./accountStore";

/** Half-written check-ins, as `{ form, startedAt, editing }`. A new one is kept under its day, an edit under its record's id. */
export const useCheckInDrafts = createAccountStore("checkInDrafts", { drafts: {} });

/** Null drops the draft. */
export function keepDraft(key, draft) {
  const { [key]: previous, ...others } = useCheckInDrafts.getState().drafts;
  if (!draft && !previous) return Promise.resolve();
  return useCheckInDrafts.save({ drafts: draft ? { ...others, [key]: draft } : others });
}
