import { StyleSheet, View } from "react-native";

import AppText from "./AppText";
import MetaItem from "./MetaItem";

/** Puts a label above a control, and its error or hint below it. */
export default function FieldFrame({ label, hint, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <MetaItem icon="alert-circle" label={error} color="danger" />
        </View>
      ) : null}
      {hint && !error ? <AppText variant="meta">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
