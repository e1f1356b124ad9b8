import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import Chip from "@/components/Chip";
import ChipGroup from "@/components/ChipGroup";
import HorizontalScroll from "@/components/HorizontalScroll";
import SelectField from "@/components/SelectField";
import Sheet from "@/components/Sheet";
import SkillPicker from "@/components/SkillPicker";
import SwitchRow from "@/components/SwitchRow";
import { useSites } from "@/features/sites";
import useMe from "@/hooks/useMe";

import { DEFAULT_FILTERS, MIN_RATINGS, RADII_KM } from "../lib/filters";
import SegmentedControl from "@/components/SegmentedControl";

export default function WorkerFilterBar({ filters, onChange }) {
  const { t } = useTranslation();
  const me = useMe();
  const { data: sites = [] } = useSites();
  const [isOpen, setIsOpen] = useState(false);
  const open = () => setIsOpen(true);
  const close = () => setIsOpen(false);
  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const centers = [
    { value: null, label: me.locality, description: t("directory.myArea") },
    ...sites.map((site) => ({ value: site.id, label: site.name, description: site.locality })),
  ];
  const centerLabel = centers.find(({ value }) => value === filters.siteId)?.label;

  return (
    <>
      <SkillPicker clearable {...bindFilter("skill")} />
      <HorizontalScroll>
        <Chip role="button" icon="options" label={t("common.filters")} onPress={open} />
        <Chip
          role="button"
          icon="location"
          label={`${centerLabel} · ${t("common.kilometers", { distance: filters.radiusKm })}`}
          onPress={open}
        />
        {filters.minRating > 0 ? (
          <Chip role="button" icon="star" label={`${filters.minRating}+`} onPress={open} />
        ) : null}
      </HorizontalScroll>
      <Sheet
        visible={isOpen}
        onClose={close}
        title={t("common.filters")}
        footer={
          <ButtonRow>
            <Button
              flex={1}
              variant="secondary"
              label={t("common.reset")}
              onPress={() => onChange(DEFAULT_FILTERS)}
            />
            <Button flex={2} label={t("common.done")} onPress={close} />
          </ButtonRow>
        }
      >
        <SelectField
          label={t("directory.near")}
          icon="location"
          options={centers}
          {...bindFilter("siteId")}
        />
        <SegmentedControl
          label={t("directory.distance")}
          options={RADII_KM.map((value) => ({
            value,
            label: t("common.kilometers", { distance: value }),
          }))}
          {...bindFilter("radiusKm")}
        />
        <ChipGroup
          label={t("directory.minRating")}
          options={[
            { value: 0, label: t("common.all") },
            ...MIN_RATINGS.map((value) => ({ value, label: `${value}+`, icon: "star" })),
          ]}
          {...bindFilter("minRating")}
        />
        <SwitchRow title={t("directory.availableOnly")} {...bindFilter("availableOnly")} />
      </Sheet>
    </>
  );
}
