import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";

import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import { fieldStyles } from "./fieldStyles";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** Looks like a text field and opens a picker. */
export default function PickerField({
  label,
  hint,
  error,
  text,
  placeholder,
  icon,
  trailingIcon,
  onPress,
  disabled,
  style,
}) {
  const shownText = text ?? placeholder;

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={label ? `${label}: ${shownText}` : shownText}
        onPress={onPress}
        disabled={disabled}
        style={[fieldStyles.box, error && fieldStyles.invalid]}
      >
        {icon ? <Icon name={icon} color="muted" /> : null}
        <AppText variant="input" color={text ? "text" : "placeholder"} style={styles.text}>
          {shownText}
        </AppText>
        {trailingIcon ? <Icon name={trailingIcon} color="text" /> : null}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.xs },
});
