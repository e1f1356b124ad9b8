import { useTranslation } from "react-i18next";

import SwitchRow from "@/components/SwitchRow";

import useAvailability from "../hooks/useAvailability";

export default function AvailabilitySwitch() {
  const { t } = useTranslation();
  const [available, setAvailable] = useAvailability();

  return (
    <SwitchRow
      icon={available ? "flash" : "moon"}
      tone={available ? "green" : "grey"}
      title={t("directory.availabilityTitle")}
      subtitle={available ? t("directory.availabilityOn") : t("directory.availabilityOff")}
      value={available}
      onChange={(value) => setAvailable(value)}
    />
  );
}
