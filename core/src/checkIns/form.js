// The check-in form holds `{ id, mood, feelings, tags, note, when }`. `when` is `{ day, time }`, or null for "now".
import { MINUTE_MS, dayOf, instantAt, timeOf } from "../days.js";
import { countCharacters } from "../input.js";
import { CHECK_IN_LIMITS } from "../records/checkIn.js";
import { fitToCheckIn, noteOf, tagsOf } from "./overflow.js";

export const wallClockFields = (moment) => ({ day: dayOf(moment), time: timeOf(moment) });

export function formOfCheckIn(checkIn) {
  const { id, mood, feelings } = checkIn;
  return { id, mood, feelings, tags: tagsOf(checkIn), note: noteOf(checkIn) ?? "", when: wallClockFields(checkIn) };
}

/** An imported check-in may keep all that it came with. */
export function checkInFormLimits(original) {
  return {
    feelings: CHECK_IN_LIMITS.feelings,
    tags: Math.max(CHECK_IN_LIMITS.tags, original ? tagsOf(original).length : 0),
    note: original?.imported?.note ? CHECK_IN_LIMITS.importedNote : CHECK_IN_LIMITS.note,
  };
}

function momentOfForm({ when }, { original, now, momentAt }) {
  if (!when) return now;
  if (!original) return momentAt(when.day, when.time);
  const { createdAt, utcOffsetMin } = original;
  const unchanged = when.day === dayOf(original) && when.time === timeOf(original);
  return { createdAt: unchanged ? createdAt : instantAt(when.day, when.time, utcOffsetMin), utcOffsetMin };
}

/** Gives `{ checkIn }`, or `{ errors }` by field. `now` is a moment, and `momentAt(day, time)` gives one on the device's clock. */
export function checkInOfForm(form, { original, now, momentAt }) {
  const errors = {};
  const noteLimit = checkInFormLimits(original).note;
  const moment = form.when?.day < "1900-01-02" ? null : momentOfForm(form, { original, now, momentAt });
  if (!form.mood) errors.mood = "Choose the face that comes closest.";
  if (countCharacters(form.note) > noteLimit) errors.note = `A note can be up to ${noteLimit.toLocaleString("en-US")} characters.`;
  if (!moment) errors.when = "Check the year.";
  else if (moment.createdAt !== original?.createdAt && Date.parse(moment.createdAt) > Date.parse(now.createdAt) + MINUTE_MS) {
    errors.when = "That time hasn't come yet.";
  }
  if (Object.keys(errors).length > 0) return { errors };
  const { id, mood, feelings, tags, note } = form;
  return { checkIn: { id, mood, feelings, ...moment, ...fitToCheckIn({ tags, note: note.trim() && note, imported: original?.imported }) } };
}
