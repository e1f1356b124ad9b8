import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, typography } from "@/assets/theme";
import { extractDigits } from "@/utils/digits";

import AppText from "./AppText";
import BaseInput from "./BaseInput";
import FieldFrame from "./FieldFrame";
import { fieldStyles } from "./fieldStyles";
import Icon from "./Icon";

/** `numeric` opens the number pad and reports Latin digits only. Other props go to the TextInput. */
export default function TextField({
  label,
  hint,
  error,
  icon,
  prefix,
  right,
  value,
  onChangeText,
  onFocus,
  onBlur,
  numeric = false,
  multiline = false,
  editable = true,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
          !editable && fieldStyles.readOnly,
        ]}
      >
        {icon ? <Icon name={icon} color="muted" /> : null}
        {prefix ? <AppText variant="heading">{prefix}</AppText> : null}
        <BaseInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ""}
          onChangeText={(text) => onChangeText(numeric ? extractDigits(text) : text)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          keyboardType={numeric ? "number-pad" : "default"}
          multiline={multiline}
          editable={editable}
          style={[numeric && fieldStyles.strongInput, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {right}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: "top",
  },
});
