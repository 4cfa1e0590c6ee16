import dayjs from "dayjs";

/** A month is "YYYY-MM". */
export const addMonths = (month, count) => dayjs(`${month}-15`).add(count, "month").format("YYYY-MM");

export const daysOfMonth = (month) =>
  Array.from({ length: dayjs(`${month}-15`).daysInMonth() }, (_, index) => `${month}-${String(index + 1).padStart(2, "0")}`);
