import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import Button from "./Button";
import Chip from "./Chip";
import OptionGroup from "./OptionGroup";
import PickerField from "./PickerField";
import Sheet from "./Sheet";

// Leaves the rest of a header to its title.
const COMPACT_WIDTH_RATIO = 0.52;

/** Opens `options` in a sheet. `compact` shows a chip, for a header; `label` then only titles the sheet. */
export default function SelectField({
  label,
  options,
  value,
  onChange,
  placeholder,
  icon,
  compact = false,
  actionLabel,
  onAction,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const placeholderText = placeholder ?? t("common.choose");

  function selectValue(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  function runAction() {
    setIsOpen(false);
    onAction();
  }

  return (
    <>
      {compact ? (
        <Chip
          label={selectedLabel ?? placeholderText}
          aria-label={`${label}: ${selectedLabel ?? placeholderText}`}
          icon={icon}
          trailingIcon="chevron-down"
          onPress={() => setIsOpen(true)}
          style={[styles.chip, { maxWidth: width * COMPACT_WIDTH_RATIO }]}
        />
      ) : (
        <PickerField
          label={label}
          text={selectedLabel}
          placeholder={placeholderText}
          icon={icon}
          trailingIcon="chevron-down"
          onPress={() => setIsOpen(true)}
          {...fieldProps}
        />
      )}
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        footer={
          actionLabel ? (
            <Button label={actionLabel} icon="add" variant="tonal" onPress={runAction} />
          ) : null
        }
      >
        <OptionGroup options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
