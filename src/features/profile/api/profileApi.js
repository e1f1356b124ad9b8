import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]["UserResponse"]} User */

/** @type {Record<string, (body?: any) => Promise<User>>} Every call resolves to the current user. */
const profileApi = {
  getMe: async () => (await client.get("/me")).data,

  updateMe: async (changes) => (await client.patch("/me", changes)).data,

  saveWorkerProfile: async (profile) => (await client.put("/me/worker-profile", profile)).data,

  saveSeekerProfile: async (profile) => (await client.put("/me/seeker-profile", profile)).data,

  async saveIdPhoto(formData) {
    const headers = { "Content-Type": "multipart/form-data" };
    return (await client.put("/me/id-photo", formData, { headers })).data;
  },
};

export default profileApi;
