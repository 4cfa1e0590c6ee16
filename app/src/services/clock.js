import { dayOf, instantAt } from "@wellness/core";

const offsetOf = (date) => 0 - Math.round(date.getTimezoneOffset());

/** `{ createdAt, utcOffsetMin }` for this moment, here. */
export function momentNow() {
  const now = new Date();
  return { createdAt: now.toISOString(), utcOffsetMin: offsetOf(now) };
}

/** The same for a day and "HH:mm" on this device's wall clock. */
export function momentAt(day, time) {
  const utcOffsetMin = offsetOf(new Date(`${day}T${time}`));
  return { createdAt: instantAt(day, time, utcOffsetMin), utcOffsetMin };
}

export const today = () => dayOf(momentNow());
