import { readFileSync } from "node:fs";
import { screenText } from "../../src/index.js";

/** The texts of a file in this folder, by label. */
export function readLabelled(name) {
  const texts = {};
  let label;
  for (const line of readFileSync(new URL(`./${name}.txt`, import.meta.url), "utf8").split("\n")) {
    if (/^\[\w+\]$/.test(line)) texts[(label = line.slice(1, -1))] = [];
    else if (label && line) texts[label].push(line);
  }
  return texts;
}

/** A text is wrong if its label is not found, or if anything is found in ordinary talk. */
export const wronglyJudged = (label, texts) =>
  texts.filter((text) => (label === "ordinary" ? Object.values(screenText(text)).includes(true) : !screenText(text)[label]));
