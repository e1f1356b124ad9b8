export default function BrowserDatePicker({ value, minDate, maxDate, label, onChange, onClose }) {
  function handleChange({ target }) {
    // A half-typed or out-of-range date is one that the phone's picker could not return.
    if (!target.validity.valid) return;
    onChange(target.value);
    onClose();
  }

  return (
    <input
      type="date"
      required
      autoFocus
      aria-label={label}
      defaultValue={value ?? ""}
      min={minDate}
      max={maxDate}
      onChange={handleChange}
      style={style}
    />
  );
}

const style = { minHeight: 48, padding: "0 12px", font: "16px Roboto, sans-serif" };
