import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";

import { radius, tones } from "@/assets/theme";

import Button from "./Button";
import Dialog from "./Dialog";
import IconTile from "./IconTile";

const MARK_SIZE = 88;
const PARTICLE_TONES = ["orange", "green", "amber", "blue", "orange", "violet", "amber", "green"];

function AnimatedMark({ icon, tone }) {
  const progress = useRef(new Animated.Value(0)).current;

  useEffect(() => {
    Animated.spring(progress, {
      toValue: 1,
      friction: 5,
      tension: 70,
      useNativeDriver: true,
    }).start();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [0, -60] });

  return (
    <View style={styles.mark}>
      {PARTICLE_TONES.map((particleTone, index) => {
        const rotate = `${((index + 0.5) * 360) / PARTICLE_TONES.length}deg`;
        const style = {
          backgroundColor: tones[particleTone].solid,
          transform: [{ rotate }, { translateY }],
        };
        return <Animated.View key={rotate} style={[styles.particle, style]} />;
      })}
      <Animated.View style={{ transform: [{ scale: progress }] }}>
        <IconTile icon={icon} tone={tone} size={MARK_SIZE} round />
      </Animated.View>
    </View>
  );
}

/** Celebrates a hire, a check-in, a payment or a new level. */
export default function SuccessMoment({
  visible,
  title,
  message,
  icon = "checkmark",
  tone = "green",
  actionLabel,
  onAction,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  return (
    <Dialog
      visible={visible}
      onClose={onClose}
      illustration={<AnimatedMark icon={icon} tone={tone} />}
      title={title}
      message={message}
    >
      {children}
      {actionLabel ? <Button label={actionLabel} onPress={onAction} /> : null}
      <Button
        label={t("common.done")}
        variant={actionLabel ? "secondary" : "primary"}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  mark: { width: 132, height: 132, alignItems: "center", justifyContent: "center" },
  particle: { position: "absolute", width: 5, height: 12, borderRadius: radius.pill },
});
