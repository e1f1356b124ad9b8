import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext } from "react";
import { TextInput } from "react-native";

import { colors } from "@/assets/theme";

import { InsideSheetContext } from "./contexts";
import { fieldStyles } from "./fieldStyles";

/** A sheet moves above the keyboard only for its own input component. */
export default function BaseInput({ style, ...inputProps }) {
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.primary}
      style={[fieldStyles.input, style]}
      {...inputProps}
    />
  );
}
