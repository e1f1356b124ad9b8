import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import SuccessMoment from "@/components/SuccessMoment";
import useMe from "@/hooks/useMe";
import usePreference from "@/hooks/usePreference";
import { LEVELS } from "@/utils/constants";

/** Celebrates each level above the first once per user on this phone. */
export default function NewLevelMoment({ level }) {
  const { t } = useTranslation();
  const me = useMe();
  const isFocused = useIsFocused();
  const [celebratedLevel = LEVELS[0], setCelebratedLevel] = usePreference(
    `celebratedLevel:${me.id}`,
  );

  return (
    <SuccessMoment
      visible={isFocused && LEVELS.indexOf(level) > LEVELS.indexOf(celebratedLevel)}
      icon="ribbon"
      tone="violet"
      title={t("rewards.newLevel.title", { level: t(`common.level.${level}`) })}
      message={t("rewards.newLevel.message")}
      onClose={() => setCelebratedLevel(level)}
    />
  );
}
