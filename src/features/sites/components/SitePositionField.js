import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Column from "@/components/Column";
import Notice from "@/components/Notice";
import SectionHeader from "@/components/SectionHeader";
import { usePinCode } from "@/features/geo";
import { PositionPicker } from "@/features/map";
import { useServices } from "@/services/ServicesContext";

import useCurrentPosition from "../hooks/useCurrentPosition";
import { getConfirmedPosition } from "../lib/position";

export default function SitePositionField({ control, hasMap, onGpsFix }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { field } = useController({ control, name: "position" });
  const pinCode = useWatch({ control, name: "pinCode" });
  const { data: place } = usePinCode(pinCode);
  const gps = useCurrentPosition((fix) => {
    field.onChange(fix);
    onGpsFix(fix);
  });
  const position = getConfirmedPosition({ position: field.value, pinCode });
  const mapCenter = position ?? place;
  const errorCode = gps.error?.code;

  function movePin({ lat, lng }) {
    gps.reset();
    field.onChange({ lat, lng, pinCode });
  }

  return (
    <Column gap="md">
      <SectionHeader title={t("sites.position.title")} />
      {position ? (
        <Notice tone="green" message={t("sites.position.confirmed")} />
      ) : (
        <Notice icon="location" message={t("sites.position.unconfirmed")} />
      )}
      <Button
        variant="tonal"
        icon="locate"
        label={t("sites.position.useGps")}
        loading={gps.isPending}
        onPress={() => gps.mutate()}
      />
      {errorCode ? (
        <Notice
          tone="amber"
          message={t(`sites.locationError.${errorCode}`)}
          actionLabel={
            ["blocked", "disabled"].includes(errorCode) ? t("common.openSettings") : undefined
          }
          onAction={() => location.openSettings(errorCode)}
        />
      ) : null}
      {hasMap && mapCenter ? <PositionPicker value={mapCenter} onChange={movePin} /> : null}
    </Column>
  );
}
