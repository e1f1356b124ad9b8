import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View, useWindowDimensions } from "react-native";

import { colors, radius, sizes, spacing } from "@/assets/theme";

import AppText from "./AppText";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";

const PILL_WIDTH = 52;
const PILL_HEIGHT = 32;
const PILL_SPRING = { damping: 20, stiffness: 220, mass: 0.8, useNativeDriver: true };

function Tab({ options, isFocused, isLabelVisible, onPress, onLayout }) {
  const { t } = useTranslation();
  const { title, tabBarIconName, tabBarBadge } = options;
  const color = isFocused ? "primaryText" : "muted";

  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      aria-label={
        tabBarBadge ? t("common.labelWithNew", { label: title, total: tabBarBadge }) : title
      }
      onPress={onPress}
      onLayout={onLayout}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <Icon
          name={isFocused ? tabBarIconName : `${tabBarIconName}-outline`}
          size={23}
          color={color}
        />
        <CountBadge count={tabBarBadge} style={styles.badge} />
      </View>
      {isLabelVisible ? (
        <AppText
          variant="badge"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={styles.label}
        >
          {title}
        </AppText>
      ) : null}
    </Touchable>
  );
}

/**
 * Reads the screen options `title`, `tabBarIconName` and `tabBarBadge`.
 * When the labels do not all fit, only the focused tab shows its label.
 */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const { i18n } = useTranslation();
  const barWidth = useWindowDimensions().width;
  const [overflowingLanguage, setOverflowingLanguage] = useState(null);
  const [pillOffsets, setPillOffsets] = useState({});
  const pillIndex = useRef(new Animated.Value(state.index)).current;

  useEffect(() => {
    Animated.spring(pillIndex, { ...PILL_SPRING, toValue: state.index }).start();
  }, [pillIndex, state.index]);

  function selectTab(route, isFocused) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  function measureTab(route, { x, width }) {
    if (x + width > barWidth + 1) {
      setOverflowingLanguage(i18n.language);
    }
    setPillOffsets((offsets) => ({ ...offsets, [route.key]: x + (width - PILL_WIDTH) / 2 }));
  }

  const outputRange = state.routes.map((route) => pillOffsets[route.key]);
  const translateX = outputRange.includes(undefined)
    ? null
    : pillIndex.interpolate({ inputRange: outputRange.map((_, index) => index), outputRange });

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {translateX ? <Animated.View style={[styles.pill, { transform: [{ translateX }] }]} /> : null}
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isFocused={index === state.index}
          isLabelVisible={index === state.index || overflowingLanguage !== i18n.language}
          onLayout={(event) => measureTab(route, event.nativeEvent.layout)}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  pill: {
    position: "absolute",
    top: spacing.sm,
    left: 0,
    width: PILL_WIDTH,
    height: PILL_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTab,
  },
  // A tab is sized by its label, so that a long Tamil word takes room from shorter ones.
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    alignItems: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  icon: {
    width: sizes.touchTarget - spacing.xs,
    height: PILL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: -spacing.xs, left: "55%" },
  label: { fontWeight: "600" },
});
