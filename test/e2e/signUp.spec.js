import { expect, expectAccessible, PHOTO_PATH, SITE_POSITION, test } from "./support";

async function submitPhone(page, phone) {
  await page.getByLabel("Mobile number").fill(phone);
  await page.getByRole("button", { name: "Get code" }).click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
}

async function signIn(page, backend, phone) {
  await submitPhone(page, phone);
  await page.getByLabel("6-digit code").fill(await backend.readOtp(phone));
}

test("a new worker signs up with a code, a PIN code and an ID photo", async ({
  backend,
  openApp,
}) => {
  const phone = backend.createPhone();
  const page = await openApp("/", { language: null, locale: "hi-IN" });

  await expect(page.getByRole("radio", { name: "हिन्दी" })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "English" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await submitPhone(page, `+91 ${phone}`);
  await expectAccessible(page);
  await page.getByLabel("6-digit code").fill(await backend.readOtp(phone));

  await page.getByRole("button", { name: "I want work Helper" }).click();
  await page.getByLabel("Your name").fill("Ramesh Kumar");
  await page.getByRole("radio", { name: "Karigar" }).click();
  await page.getByLabel("Your rate per day").fill("5");
  await page.getByLabel("PIN code").fill("999999");
  await expect(page.getByText("PIN not recognised")).toBeVisible();
  await page.getByLabel("PIN code").fill("४११००१");
  await expect(page.getByText(/Pune.*Maharashtra/)).toBeVisible();
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("alert")).toContainText("₹100");
  await expectAccessible(page);
  await page.getByLabel("Your rate per day").fill("850");
  await page.getByRole("button", { name: "Continue" }).click();

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Gallery" }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole("button", { name: "Send for checking" }).click();

  await expect(page).toHaveURL("/worker/home");
  await page.goto("/profile");
  await expect(page.getByText("We are checking your ID")).toBeVisible();
  await expect(page.getByLabel("Your rate per day")).toHaveValue("850");
  await expect(page.getByLabel("PIN code")).toHaveValue("411001");
});

test("a new builder follows a link, signs up by location and arrives at that link", async ({
  backend,
  openApp,
}) => {
  const page = await openApp("/profile", {
    permissions: ["geolocation"],
    geolocation: { latitude: SITE_POSITION.lat, longitude: SITE_POSITION.lng },
  });

  await signIn(page, backend, backend.createPhone());
  await page.getByRole("button", { name: "I want workers" }).click();
  await page.getByLabel("Your name").fill("Suresh Patil");
  await page.getByRole("button", { name: "Use my location" }).click();
  await expect(page.getByLabel("PIN code")).toHaveValue(/^4110\d\d$/);
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page).toHaveURL("/profile");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page).toHaveURL("/seeker/dashboard");
});

test("five wrong codes lock the number", async ({ backend, openApp }) => {
  const phone = backend.createPhone();
  const page = await openApp("/phone");
  await submitPhone(page, phone);
  const wrongCode = (await backend.readOtp(phone)) === "000000" ? "111111" : "000000";
  const codeInput = page.getByLabel("6-digit code");

  for (let attempt = 0; attempt < 5; attempt++) {
    await codeInput.fill(wrongCode);
    await expect(codeInput).toHaveValue("");
  }

  await expect(page.getByRole("alert")).toContainText("15 minutes");
  await expect(codeInput).not.toBeEditable();
});

test("a revoked session returns to sign-in and leaves no account data", async ({
  backend,
  openApp,
}) => {
  const worker = await backend.createWorker();
  const page = await openApp("/profile", { user: worker });
  await expect(page.getByLabel("Your name")).toHaveValue("Meena Devi");

  await worker.post("/auth/sign-out");
  await page.reload();

  await expect(page.getByLabel("Mobile number")).toBeVisible();
  const readStorage = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(readStorage).not.toMatch(new RegExp(`Meena|411001|${worker.token}`));
});

test("the dev entry shows the SMS code and signs in with a test login", async ({
  backend,
  openApp,
}) => {
  const { items } = await backend.get("/dev/logins");
  const phone = backend.createPhone();
  const page = await openApp("/", { hasDevTools: true });

  await submitPhone(page, phone);
  await expect(page.getByText(`Dev SMS: ${await backend.readOtp(phone)}`)).toBeVisible();
  await page.getByRole("button", { name: "Test logins" }).click();
  await page.getByRole("button", { name: items[0].phone }).click();

  // This database has no seed, so the login has no profile yet.
  await expect(page).toHaveURL("/onboarding/role");
});
