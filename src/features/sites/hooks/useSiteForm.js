import { useQueryClient } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useApiMutation from "@/hooks/useApiMutation";
import useClientId from "@/hooks/useClientId";
import useMe from "@/hooks/useMe";

import sitesApi from "../api/sitesApi";
import { getConfirmedPosition } from "../lib/position";
import { SITE_LIST_KEY } from "./useSites";
import { useNearestPinCode } from "@/features/geo";

function getSiteValues({ name, address, pinCode, lat, lng, isPositionConfirmed }) {
  return { name, address, pinCode, position: isPositionConfirmed ? { lat, lng, pinCode } : null };
}

/** Edits `site`, or creates one when it is undefined. */
export default function useSiteForm(site) {
  const { t } = useTranslation();
  const me = useMe();
  const queryClient = useQueryClient();
  const [id, renewId] = useClientId();
  const form = useForm({
    defaultValues: getSiteValues(site ?? { name: "", address: "", pinCode: me.pinCode }),
  });

  const nearestPinCode = useNearestPinCode((pinCode) => form.setValue("pinCode", pinCode));

  /** A new site starts with the user's own PIN code. A GPS `position` replaces it, unless one was typed. */
  function suggestPinCode(position) {
    if (!site && !form.getFieldState("pinCode").isDirty) nearestPinCode.mutate(position);
  }

  async function saveSite({ position, ...fields }) {
    const body = { ...fields, ...getConfirmedPosition({ position, pinCode: fields.pinCode }) };
    if (site) return sitesApi.updateSite(site.id, body);
    const createdSite = await sitesApi.createSite({ id, ...body });
    // A picker can select the site only once it is in the list.
    await queryClient.refetchQueries({ queryKey: SITE_LIST_KEY, type: "active" });
    renewId();
    return createdSite;
  }

  const mutation = useApiMutation({
    mutationFn: saveSite,
    topics: ["sites", "dashboard", "jobs", "teams"],
    form,
    successMessage: t("sites.saved"),
  });

  function submit(onSuccess) {
    return form.handleSubmit((values) => mutation.mutate(values, { onSuccess }))();
  }

  return { form, submit, suggestPinCode, isPending: mutation.isPending };
}
