import { fireEvent, screen } from "@testing-library/react-native";
import { getLocales } from "expo-localization";

import { reply } from "../../support/mockApi";
import renderApp, { advanceTime } from "../../support/renderApp";
import { buildWorker } from "../../support/users";

const OTP_URL = "/otp?phone=9876500001";
const typeCode = (code) => fireEvent.changeText(screen.getByLabelText("6-digit code"), code);

function submitPhone(phone) {
  fireEvent.changeText(screen.getByLabelText("Mobile number"), phone);
  fireEvent.press(screen.getByRole("button", { name: "Get code" }));
}

describe("on a fresh install", () => {
  test.each([
    [["hi"], /हिन्दी/],
    [["fr", "hi"], /हिन्दी/],
    [["fr"], /English/],
  ])("the device languages %j preselect %s", async (languageCodes, name) => {
    getLocales.mockReturnValueOnce(languageCodes.map((languageCode) => ({ languageCode })));

    await renderApp("/", { language: null });

    expect(screen.getByRole("radio", { name })).toBeChecked();
  });

  test("choosing a language changes the screen at once", async () => {
    await renderApp("/", { language: null });

    fireEvent.press(screen.getByRole("radio", { name: /हिन्दी/ }));

    expect(await screen.findByText("अपनी भाषा चुनें")).toBeOnTheScreen();
  });
});

test("the server's objection to a number shows under the field, which keeps its text", async () => {
  const fields = { phone: "Enter a 10-digit mobile number." };
  await renderApp("/phone", {
    routes: {
      "POST /auth/otp/request": reply(422, { code: "invalid", message: "Check.", fields }),
    },
  });

  submitPhone("12345");

  expect(await screen.findByRole("alert")).toHaveTextContent(/10-digit mobile number/);
  expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("12345");
});

test("asking again too soon still leads to the code that was just sent", async () => {
  const refusal = reply(429, { code: "otp_resend_too_soon", message: "Wait." });
  await renderApp("/phone", { routes: { "POST /auth/otp/request": refusal } });

  submitPhone("9876500001");

  expect(await screen.findByText("+91 98765 00001")).toBeOnTheScreen();
});

test("a pasted code in Devanagari digits signs in without another tap", async () => {
  const user = buildWorker();
  const { api, services, getPathname } = await renderApp(OTP_URL, {
    routes: { "POST /auth/otp/verify": { token: "new-token", user }, "GET /me": user },
  });

  typeCode("४८२ ९१३");
  for (let pass = 0; pass < 3; pass++) await advanceTime(10);

  expect(api.getRequests("POST /auth/otp/verify")).toMatchObject([
    { body: { phone: "9876500001", code: "482913" } },
  ]);
  expect(await services.tokenStorage.getToken()).toBe("new-token");
  expect(getPathname()).toBe("/worker/home");
});

test("a new code can be requested only after 30 s", async () => {
  const { api } = await renderApp(OTP_URL, { routes: { "POST /auth/otp/request": {} } });
  await advanceTime(29_000);
  expect(screen.queryByRole("button", { name: "Send a new code" })).toBeNull();

  await advanceTime(1_100);
  fireEvent.press(screen.getByRole("button", { name: "Send a new code" }));

  expect(await screen.findByText(/new code in 30 s/)).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/otp/request")).toHaveLength(1);
});

test("a lockout says how long it lasts and disables the code", async () => {
  const message = "Too many wrong tries. Try again in 15 minutes.";
  await renderApp(OTP_URL, {
    routes: { "POST /auth/otp/verify": reply(429, { code: "otp_locked", message }) },
  });

  typeCode("000000");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toBeDisabled();
});
