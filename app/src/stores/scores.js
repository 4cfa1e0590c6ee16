import { scoreHistories } from "@wellness/core";
import { useMemo } from "react";
import { useRecords } from "./diary";

/** `[{ kind, results, latest }]`, with each result's baseline and change worked out on this device. */
export function useScoreHistories() {
  const results = useRecords("assessmentResult");
  return useMemo(() => scoreHistories(results), [results]);
}
