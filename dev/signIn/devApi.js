import client from "@/api/client";
import { authApi } from "@/features/auth";

/** Resolves to `[{ phone, name, role, description }]`. */
export async function getTestLogins() {
  return (await client.get("/dev/logins")).data.items;
}

/** Resolves to the code in the newest SMS that the dev server recorded for `phone`. */
export async function readOtp(phone) {
  const { items } = (await client.get("/dev/sms", { params: { phone } })).data;
  return items[0].text.match(/\b\d{6}\b/)[0];
}

/** Signs in through the real OTP routes. Resolves to `{ token, user }`. */
export async function signInAs(phone) {
  await authApi.requestOtp(phone);
  return authApi.verifyOtp({ phone, code: await readOtp(phone) });
}
