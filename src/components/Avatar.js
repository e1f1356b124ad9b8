import { StyleSheet, View } from "react-native";

import { radius, tones } from "@/assets/theme";
import { getInitials } from "@/utils/initials";

import AppText from "./AppText";
import Icon from "./Icon";

const AVATAR_TONES = ["orange", "blue", "green", "violet", "amber"];

function selectTone(name) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return tones[AVATAR_TONES[checksum % AVATAR_TONES.length]];
}

export default function Avatar({ name, size = 44 }) {
  const initials = getInitials(name ?? "");
  const { fill, text } = initials ? selectTone(name) : tones.grey;
  const fontSize = Math.max(12, Math.round(size * 0.36));

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: fill }]}>
      {initials ? (
        <AppText
          variant="heading"
          color={text}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.5) }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
