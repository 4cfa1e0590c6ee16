import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState } from "react";
import { Platform } from "react-native";
import { formatDay, formatTime } from "../services/dayWords";
import { CONTROL_BOX, Labelled } from "./Field";
import { Tap } from "./Tap";
import { Text } from "./Text";

const MODES = {
  date: { pattern: "YYYY-MM-DD", show: (day) => formatDay(day), toDate: (day) => dayjs(`${day}T12:00`).toDate() },
  time: { pattern: "HH:mm", show: formatTime, toDate: (time) => dayjs(`2000-01-01T${time}`).toDate() },
};

/** `mode` is "date" for a "YYYY-MM-DD" value, with an optional `max`, or "time" for "HH:mm". `value` may be null. */
export function DateTimeField({ label, hint, error, className, mode, value, max, onChange }) {
  const [open, setOpen] = useState(false);
  const { pattern, show, toDate } = MODES[mode];
  const shown = value ? show(value) : "Choose";

  function choose(_event, date) {
    // Android's picker is a dialog that has closed by now; the wheel on iOS stays until the field is tapped again.
    if (Platform.OS === "android") setOpen(false);
    onChange(dayjs(date).format(pattern));
  }

  return (
    <Labelled label={label} hint={hint} error={error} className={className}>
      <Tap aria-label={`${label}: ${shown}`} aria-expanded={open} onPress={() => setOpen(!open)} className={`${CONTROL_BOX} justify-center`}>
        <Text>{shown}</Text>
      </Tap>
      {open && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === "ios" ? "spinner" : "default"}
          value={value ? toDate(value) : new Date()}
          maximumDate={max ? dayjs(max).endOf("day").toDate() : undefined}
          onValueChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
