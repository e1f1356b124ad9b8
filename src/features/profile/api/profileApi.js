import client from "@/api/client";
import { UPLOAD_OPTIONS } from "@/api/uploadOptions";

/** @typedef {import("@/api/schema").components["schemas"]["UserResponse"]} User */

/** @type {Record<string, (body?: any) => Promise<User>>} Every call resolves to the current user. */
const profileApi = {
  getMe: async () => (await client.get("/me")).data,

  updateMe: async (changes) => (await client.patch("/me", changes)).data,

  saveWorkerProfile: async (profile) => (await client.put("/me/worker-profile", profile)).data,

  saveSeekerProfile: async (profile) => (await client.put("/me/seeker-profile", profile)).data,

  saveIdPhoto: async (formData) =>
    (await client.put("/me/id-photo", formData, UPLOAD_OPTIONS)).data,
};

export default profileApi;
