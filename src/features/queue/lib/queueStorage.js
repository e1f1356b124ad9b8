import ApiError from "@/api/ApiError";
import { getByteLength, MAX_STORED_BYTES } from "@/api/storageLimit";
import i18n from "@/i18n";

/** Stores one user's items in `storage` (AsyncStorage), each under its own key. */
export default function createQueueStorage(storage, userId) {
  const prefix = `queue:${userId}:`;

  return {
    async readItems() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      return entries
        .map(([, value]) => JSON.parse(value))
        .filter(Boolean)
        .sort((left, right) => left.sequence - right.sequence);
    },

    async writeItem(item) {
      const value = JSON.stringify(item);
      if (getByteLength(value) > MAX_STORED_BYTES) {
        throw new ApiError({ code: "too_large", message: i18n.t("offline.tooLarge") });
      }
      await storage.setItem(prefix + item.id, value);
    },

    removeItem: (id) => storage.removeItem(prefix + id),
  };
}
