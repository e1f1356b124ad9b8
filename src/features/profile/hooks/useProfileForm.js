import { useForm } from "react-hook-form";

import useDiscardGuard from "@/components/form/useDiscardGuard";
import useMe from "@/hooks/useMe";

import profileApi from "../api/profileApi";
import useProfileMutation from "./useProfileMutation";

const FORMS_BY_ROLE = {
  worker: {
    getDefaultValues: ({ name, pinCode, workerProfile }) => ({
      name: name ?? "",
      skill: workerProfile?.skill ?? null,
      experienceYears: workerProfile?.experienceYears ?? 1,
      dailyRate: workerProfile?.dailyRate ?? null,
      pinCode: pinCode ?? "",
      upiId: workerProfile?.upiId ?? "",
    }),
    save: (values) =>
      profileApi.saveWorkerProfile({ ...values, upiId: values.upiId.trim() || null }),
  },
  seeker: {
    getDefaultValues: ({ name, pinCode, seekerProfile }) => ({
      name: name ?? "",
      orgName: seekerProfile?.orgName ?? "",
      pinCode: pinCode ?? "",
    }),
    save: (values) =>
      profileApi.saveSeekerProfile({ ...values, orgName: values.orgName.trim() || null }),
  },
};

/** The profile form of `role`, filled from the current user. `onSaved` may navigate away. */
export default function useProfileForm(role, onSaved) {
  const { getDefaultValues, save } = FORMS_BY_ROLE[role];
  const form = useForm({ defaultValues: getDefaultValues(useMe()) });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const mutation = useProfileMutation({
    mutationFn: save,
    form,
    onSuccess() {
      allowLeave();
      onSaved?.();
    },
  });

  return {
    control: form.control,
    isPending: mutation.isPending,
    submit: form.handleSubmit((values) => mutation.mutate(values)),
  };
}
