import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View, useWindowDimensions } from "react-native";

import { colors, radius, spacing } from "@/assets/theme";

import AppText from "./AppText";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";

const PILL_WIDTH = 56;
const PILL_HEIGHT = 32;
const PILL_SPRING = { damping: 20, stiffness: 220, mass: 0.8, useNativeDriver: true };

function Tab({ options, isFocused, onPress }) {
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
      <AppText
        variant="badge"
        color={color}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1}
        style={!isFocused && styles.inactiveLabel}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

/** Reads the screen options `title`, `tabBarIconName` and `tabBarBadge`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const tabWidth = useWindowDimensions().width / state.routes.length;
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

  const translateX = pillIndex.interpolate({ inputRange: [0, 1], outputRange: [0, tabWidth] });

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Animated.View
        style={[styles.pill, { left: (tabWidth - PILL_WIDTH) / 2, transform: [{ translateX }] }]}
      />
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isFocused={index === state.index}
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
    width: PILL_WIDTH,
    height: PILL_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTab,
  },
  tab: { flex: 1, alignItems: "center", gap: spacing.xxs, paddingVertical: spacing.sm },
  icon: { width: PILL_WIDTH, height: PILL_HEIGHT, alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: -spacing.xs, left: PILL_WIDTH / 2 + spacing.xs },
  inactiveLabel: { fontWeight: "500" },
});
