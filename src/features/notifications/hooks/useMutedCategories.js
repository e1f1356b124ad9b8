import { onlineManager, useMutation } from "@tanstack/react-query";
import { useDispatch } from "react-redux";

import ApiError from "@/api/ApiError";
import { showToast } from "@/components/toast";
import useMe from "@/hooks/useMe";
import { userUpdated } from "@/redux/sessionSlice";

import notificationsApi from "../api/notificationsApi";

/** A change shows at once, and is undone if the server does not store it. */
export default function useMutedCategories() {
  const dispatch = useDispatch();
  const me = useMe();
  const mutation = useMutation({
    // Quick changes to several switches are sent in order.
    scope: { id: "mutedCategories" },
    async mutationFn(categories) {
      if (!onlineManager.isOnline()) throw ApiError.createOffline();
      return notificationsApi.saveMutedCategories(categories);
    },
    onSuccess: (user) => dispatch(userUpdated(user)),
    onError: (error) => showToast(error.message, { type: "error" }),
  });
  const mutedCategories = mutation.isPending ? mutation.variables : me.mutedCategories;

  function setCategoryEnabled(category, isEnabled) {
    const others = mutedCategories.filter((muted) => muted !== category);
    mutation.mutate(isEnabled ? others : [...others, category]);
  }

  return { mutedCategories, setCategoryEnabled };
}
