import { StyleSheet, TextInput, View } from "react-native";

import { colors, spacing, typography } from "@/assets/theme";
import AppText from "@/components/AppText";
import FieldFrame from "@/components/FieldFrame";
import { fieldStyles } from "@/components/fieldStyles";
import { extractDigits } from "@/utils/digits";

export const OTP_LENGTH = 6;

/** Six boxes under one transparent input, so that paste and SMS autofill fill them all at once. */
export default function OtpInput({ label, value, onChange, error, editable = true }) {
  return (
    <FieldFrame error={error}>
      <View>
        <View style={styles.boxes} aria-hidden>
          {Array.from({ length: OTP_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                editable && index === value.length && fieldStyles.focused,
                error && fieldStyles.invalid,
                !editable && fieldStyles.readOnly,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(extractDigits(text).slice(0, OTP_LENGTH))}
          editable={editable}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          autoComplete={process.env.EXPO_OS === "android" ? "sms-otp" : "one-time-code"}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: { flex: 1, minHeight: 60, justifyContent: "center", paddingHorizontal: 0 },
  input: {
    ...StyleSheet.absoluteFillObject,
    // iOS ignores touches on a view whose opacity is 0.01 or less.
    opacity: 0.02,
    fontSize: typography.input.fontSize,
    color: colors.transparent,
  },
});
