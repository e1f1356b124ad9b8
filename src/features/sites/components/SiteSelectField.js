import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import PickerField from "@/components/PickerField";
import SelectField from "@/components/SelectField";
import Sheet from "@/components/Sheet";

import useSiteForm from "../hooks/useSiteForm";
import useSites from "../hooks/useSites";
import SiteFields from "./SiteFields";

/** A react-hook-form input that picks one of the seeker's sites, or creates one in a sheet. */
export default function SiteSelectField({ control, name = "siteId", label, rules }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const sitesQuery = useSites();
  // The form outlives the sheet, so closing the sheet loses nothing that was typed.
  const { form, submit, suggestPinCode, isPending } = useSiteForm();
  const [isCreating, setIsCreating] = useState(false);
  const sites = sitesQuery.data ?? [];
  const fieldProps = {
    label: label ?? t("sites.site"),
    icon: "business",
    error: fieldState.error?.message ?? (sitesQuery.data ? undefined : sitesQuery.error?.message),
  };

  function selectCreatedSite(site) {
    field.onChange(site.id);
    setIsCreating(false);
    form.reset();
  }

  return (
    <>
      {sitesQuery.data?.length === 0 ? (
        <PickerField
          {...fieldProps}
          placeholder={t("sites.add")}
          trailingIcon="add"
          onPress={() => setIsCreating(true)}
        />
      ) : (
        <SelectField
          {...fieldProps}
          options={sites.map((site) => ({
            value: site.id,
            label: site.name,
            description: site.locality,
          }))}
          value={field.value}
          onChange={field.onChange}
          actionLabel={t("sites.add")}
          onAction={() => setIsCreating(true)}
        />
      )}
      <Sheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        title={t("sites.add")}
        footer={
          <Button
            label={t("sites.save")}
            loading={isPending}
            onPress={() => submit(selectCreatedSite)}
          />
        }
      >
        <SiteFields control={form.control} onGpsFix={suggestPinCode} />
      </Sheet>
    </>
  );
}
