import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatRupees, parseRupees } from "@/utils/money";

import { fieldStyles } from "./fieldStyles";
import TextField from "./TextField";

/** The user types rupees; `value` and `onChange` are integer paise, or null when empty or malformed. */
export default function MoneyField({ value = null, onChange, error, ...fieldProps }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState("");
  // The typed text stays as it is until `value` is changed from outside.
  const isDraftCurrent = parseRupees(draft) === value;
  const formattedValue = value === null ? "" : formatRupees(value);
  const isMalformed = isDraftCurrent && value === null && /[^\s₹]/.test(draft);

  function handleChangeText(text) {
    setDraft(text);
    onChange(parseRupees(text));
  }

  return (
    <TextField
      prefix="₹"
      keyboardType="number-pad"
      maxLength={16}
      value={isDraftCurrent ? draft : formattedValue}
      onChangeText={handleChangeText}
      error={isMalformed ? t("common.invalidAmount") : error}
      inputStyle={fieldStyles.strongInput}
      {...fieldProps}
    />
  );
}
