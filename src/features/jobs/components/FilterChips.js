import { useTranslation } from "react-i18next";

import Chip from "@/components/Chip";
import HorizontalScroll from "@/components/HorizontalScroll";
import useMe from "@/hooks/useMe";

/** Shows the current filters; each chip calls `onPress`. */
export default function FilterChips({ filters, onPress }) {
  const { t } = useTranslation();
  const me = useMe();
  const { pinCode, radiusKm, role, durationType } = filters;
  const activeCount = [pinCode, role, durationType].filter(Boolean).length;
  const chipProps = { role: "button", onPress };

  return (
    <HorizontalScroll>
      <Chip
        {...chipProps}
        icon="options"
        label={activeCount ? String(activeCount) : t("common.filters")}
        aria-label={t("common.filters")}
        selected={activeCount > 0}
      />
      <Chip
        {...chipProps}
        icon="location"
        label={pinCode ?? me.pinCode}
        selected={Boolean(pinCode)}
      />
      <Chip {...chipProps} label={t("common.kilometers", { distance: radiusKm })} />
      <Chip
        {...chipProps}
        label={role ? t(`common.skill.${role}`) : t("jobs.search.anyRole")}
        selected={Boolean(role)}
      />
      <Chip
        {...chipProps}
        label={durationType ? t(`common.durationType.${durationType}`) : t("jobs.search.anyLength")}
        selected={Boolean(durationType)}
      />
    </HorizontalScroll>
  );
}
