import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import useDiscardGuard from "@/components/form/useDiscardGuard";
import Screen from "@/components/Screen";

import useSiteForm from "../hooks/useSiteForm";
import SiteFields from "./SiteFields";

export default function SiteFormScreen({ title, site, onSaved }) {
  const { t } = useTranslation();
  const { form, submit, suggestPinCode, isPending } = useSiteForm(site);
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  function handleSaved(savedSite) {
    allowLeave();
    onSaved(savedSite);
  }

  return (
    <Screen
      title={title}
      back
      footer={
        <Button label={t("sites.save")} loading={isPending} onPress={() => submit(handleSaved)} />
      }
    >
      <SiteFields control={form.control} onGpsFix={suggestPinCode} hasMap />
    </Screen>
  );
}
