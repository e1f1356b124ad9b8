import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes } from "@/assets/theme";
import Icon from "@/components/Icon";
import Row from "@/components/Row";
import Touchable from "@/components/Touchable";

import { STAR_VALUES } from "../lib/constants";

export default function StarPicker({ label, value, onChange, size = 34 }) {
  const { t } = useTranslation();

  return (
    <Row gap="xxs" role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={t("common.ratedOutOfFive", { rating: stars })}
          onPress={() => onChange(stars)}
          style={styles.star}
        >
          <Icon
            name={stars <= value ? "star" : "star-outline"}
            size={size}
            color={stars <= value ? "star" : "placeholder"}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: "stretch" },
  star: { flex: 1, minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
