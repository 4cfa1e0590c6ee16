import { addDays } from "@wellness/core";
import { button, openTab } from "./steps.js";

const MOOD_NAMES = ["good", "meh", "good", "rad", "bad", "good", "meh", "awful"];
const ACTIVITIES = ["work", "friends", "walk", "reading", "cooking", "good sleep", "family", "gaming", "shopping"];

export const daylioFile = (...rows) => ["full_date,date,weekday,time,mood,activities,note_title,note", ...rows].join("\n");

/** Rows as Daylio writes them, newest first: five activities on each, and a note on every third. */
export function daylioRows(count, perDay = 1) {
  return Array.from({ length: count }, (_, index) => {
    const day = addDays("2025-12-31", -Math.floor(index / perDay));
    const activities = [0, 1, 2, 4, 7].map((step) => ACTIVITIES[(index + step) % ACTIVITIES.length]).join(" | ");
    const note = index % 3 === 0 ? `Entry ${index}: a fair day, with a walk after lunch and an early night.` : "";
    return `${day},,,${22 - (index % perDay)}:15,${MOOD_NAMES[index % MOOD_NAMES.length]},"${activities}","","${note}"`;
  });
}

export async function openFromProfile(page, row) {
  await openTab(page, "Profile");
  await button(page, new RegExp(`^${row}`)).click();
}

/** On the import screen, picks a file with these contents. */
export async function chooseFile(page, contents, name = "daylio_export.csv") {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(contents) });
}
