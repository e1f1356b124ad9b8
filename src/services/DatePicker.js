import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useCallback, useLayoutEffect, useRef } from "react";
import { Platform } from "react-native";

// Day.js parses a date without a time in the phone's zone, where `new Date` would use UTC.
const parseDate = (isoDate) => (isoDate ? dayjs(isoDate).toDate() : undefined);

/** Mounted while open: a dialog on Android, an inline calendar on iOS. Dates are YYYY-MM-DD. */
export default function DatePicker({
  value,
  minDate,
  maxDate,
  label,
  language,
  onChange,
  onClose,
}) {
  // Android reopens the dialog, losing the selection, whenever its `onChange` changes identity.
  const callbacks = useRef({ onChange, onClose });
  useLayoutEffect(() => {
    callbacks.current = { onChange, onClose };
  });
  const handleChange = useCallback((event, date) => {
    if (event.type === "set") callbacks.current.onChange(dayjs(date).format("YYYY-MM-DD"));
    callbacks.current.onClose();
  }, []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={parseDate(value || minDate) ?? dayjs().startOf("day").toDate()}
      minimumDate={parseDate(minDate)}
      maximumDate={parseDate(maxDate)}
      locale={language}
      accessibilityLabel={label}
      onChange={handleChange}
    />
  );
}
