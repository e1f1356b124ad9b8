import { useEffect, useRef } from "react";
import { useForm, useWatch } from "react-hook-form";

import useDiscardGuard from "@/components/form/useDiscardGuard";

import useWageGuide from "./useWageGuide";

/** A form that starts with no rate follows the suggested rate, until the user types one. */
export default function useJobForm(defaultValues) {
  const form = useForm({ defaultValues });
  const { control, getValues, resetField } = form;
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const [siteId, role] = useWatch({ control, name: ["siteId", "role"] });
  const { data: wageGuide } = useWageGuide(siteId, role);
  const lastSuggestedRate = useRef(null);

  useEffect(() => {
    if (wageGuide && getValues("ratePerDay") === lastSuggestedRate.current) {
      lastSuggestedRate.current = wageGuide.suggestedRate;
      resetField("ratePerDay", { defaultValue: wageGuide.suggestedRate });
    }
  }, [wageGuide, getValues, resetField]);

  return { form, wageGuide, allowLeave };
}
