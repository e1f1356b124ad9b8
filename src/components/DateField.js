import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useServices } from "@/services/ServicesContext";
import { formatWeekdayDate, getToday } from "@/utils/dates";

import Column from "./Column";
import PickerField from "./PickerField";

/** `value`, `minDate` and `maxDate` are "YYYY-MM-DD". */
export default function DateField({
  label,
  value,
  onChange,
  minDate,
  maxDate,
  style,
  ...fieldProps
}) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices().datePicker;
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column gap="sm" style={style}>
      <PickerField
        label={label}
        icon="calendar"
        text={value ? formatWeekdayDate(value) : undefined}
        placeholder={t("common.chooseDate")}
        onPress={togglePicker}
        {...fieldProps}
      />
      {isOpen ? (
        <DatePicker
          value={value || minDate || getToday()}
          minDate={minDate}
          maxDate={maxDate}
          label={label}
          language={i18n.language}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </Column>
  );
}
