import { screenText, wordsOfThoughtRecord } from "@wellness/core";
import { useDeferredValue, useMemo } from "react";
import { HelpCard } from "../../components/HelpCard";

/** The help card, if the record holds crisis words. They are checked on the device, and nobody is told. */
export function HelpForWords({ record }) {
  const words = useDeferredValue(wordsOfThoughtRecord(record));
  const crisis = useMemo(() => screenText(words).crisis, [words]);
  if (!crisis) return null;
  return <HelpCard>That sounds very heavy, and a person can help more than an exercise can. This can wait: your words will be here.</HelpCard>;
}
