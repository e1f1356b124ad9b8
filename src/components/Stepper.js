import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { extractDigits } from "@/utils/digits";

import BaseInput from "./BaseInput";
import FieldFrame from "./FieldFrame";
import { fieldStyles } from "./fieldStyles";
import IconButton from "./IconButton";

/** The buttons stay within `min` and `max`. A typed number is reported as typed, for the form to validate. */
export default function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  min = 0,
  max = 999,
  step = 1,
  style,
  ref,
}) {
  const { t } = useTranslation();
  const [isCleared, setIsCleared] = useState(false);
  const currentValue = value ?? min;

  function addStep(delta) {
    setIsCleared(false);
    onChange(Math.min(Math.max(currentValue + delta, min), max));
  }

  function handleChangeText(text) {
    const digits = extractDigits(text);
    setIsCleared(digits === "");
    onChange(digits === "" ? min : Number(digits));
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={[fieldStyles.box, styles.box, error && fieldStyles.invalid]}>
        <IconButton
          icon="remove-circle-outline"
          label={t("common.decrease", { label })}
          variant="plain"
          color="primary"
          iconSize={28}
          disabled={currentValue <= min}
          onPress={() => addStep(-step)}
        />
        <BaseInput
          ref={ref}
          aria-label={label}
          value={isCleared ? "" : String(currentValue)}
          onChangeText={handleChangeText}
          onBlur={() => setIsCleared(false)}
          keyboardType="number-pad"
          maxLength={String(max).length + 1}
          selectTextOnFocus
          style={[fieldStyles.strongInput, styles.input]}
        />
        <IconButton
          icon="add-circle"
          label={t("common.increase", { label })}
          variant="plain"
          color="primary"
          iconSize={28}
          disabled={currentValue >= max}
          onPress={() => addStep(step)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  input: { textAlign: "center" },
});
