import client from "@/api/client";

/** @typedef {import("@/api/schema").components["schemas"]} Schemas */

const authApi = {
  requestOtp: async (phone) => (await client.post("/auth/otp/request", { phone })).data,

  /** @returns {Promise<Schemas["SignInResponse"]>} */
  verifyOtp: async ({ phone, code }) =>
    (await client.post("/auth/otp/verify", { phone, code })).data,

  signOut: () => client.post("/auth/sign-out"),
};

export default authApi;
