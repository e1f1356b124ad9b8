import { expect, PHOTO_PATH, test } from "./support";
import { openConsole } from "./support/console";
import { getButton, getVisibleText } from "./support/locators";

// The seed holds the agent, whom only the command line can create.
test.use({ isSeeded: true });

// Nashik, far from the seed's jobs.
const PIN_CODE = "422001";

async function signUp({ backend, openApp }, { role, name }) {
  const phone = backend.createPhone();
  const page = await openApp("/", { language: null });
  await getButton(page, "Continue").click();
  await page.getByLabel("Mobile number").fill(phone);
  await getButton(page, "Get code").click();
  await expect(page.getByLabel("6-digit code")).toBeVisible();
  await page.getByLabel("6-digit code").fill(await backend.readOtp(phone));
  await page.getByRole("button", { name: role }).click();
  await page.getByLabel("Your name").fill(name);
  await page.getByLabel("PIN code").fill(PIN_CODE);
  await expect(getVisibleText(page, /Nashik.*Maharashtra/)).toBeVisible();
  return page;
}

test("a builder, a worker and an agent go from sign-up to the receipt", async ({
  backend,
  openApp,
}) => {
  const fixtures = { backend, openApp };
  const seeker = await signUp(fixtures, { role: "I want workers", name: "Prakash Wagh" });
  const worker = await signUp(fixtures, { role: "I want work Helper", name: "Savita More" });

  await test.step("the builder adds a site and posts a job", async () => {
    await getButton(seeker, "Continue").click();
    await expect(seeker).toHaveURL("/seeker/dashboard");
    await seeker.getByRole("tab", { name: "Jobs" }).click();
    await seeker
      .getByRole("button", { name: /^Post (a )?job$/ })
      .last()
      .click();
    await seeker.getByRole("button", { name: /^Site/ }).click();
    await seeker.getByRole("textbox", { name: "Site name" }).fill("Godavari House");
    await seeker.getByRole("textbox", { name: "Address" }).fill("4 Temple Lane");
    await seeker.getByRole("textbox", { name: "PIN code" }).fill(PIN_CODE);
    await getButton(seeker, "Save site").click();
    await expect(getButton(seeker, "Site: Godavari House")).toBeVisible();
    await seeker.getByRole("textbox", { name: "Rate per day" }).fill("755");
    await getButton(seeker, "Post job").click();
    await expect(getVisibleText(seeker, "₹755 for 1 day")).toBeVisible();
  });

  await test.step("the worker sends an ID, and cannot apply yet", async () => {
    await worker.getByRole("radio", { name: "Helper" }).click();
    await worker.getByLabel("Your rate per day").fill("700");
    await getButton(worker, "Continue").click();
    const fileChooser = worker.waitForEvent("filechooser");
    await getButton(worker, "Gallery").click();
    await (await fileChooser).setFiles(PHOTO_PATH);
    await getButton(worker, "Send for checking").click();
    await worker.getByRole("button", { name: /Godavari House/ }).click();
    await getButton(worker, "Apply").click();
    await expect(getVisibleText(worker, "Verification pending")).toBeVisible();
  });

  await test.step("the agent approves the ID", async () => {
    const agent = await openConsole(fixtures, "/verifications");
    await agent.getByRole("link", { name: "Savita More" }).click();
    await agent.getByRole("button", { name: "Approve" }).click();
    await expect(agent.getByRole("heading", { name: "Savita More" })).toBeHidden();
  });

  await test.step("the worker applies and is hired", async () => {
    await worker.reload();
    await getButton(worker, "Apply").click();
    await getButton(seeker, "1 new applicant").click();
    await getButton(seeker, "Accept").click();
    await expect(getVisibleText(seeker, "Savita More is hired")).toBeVisible();
  });

  await test.step("the builder marks a half day and pays", async () => {
    await backend.setClock(`${backend.getDate(1)}T18:00+05:30`);
    await seeker.goto("/seeker/attendance");
    await seeker.getByRole("radio", { name: "Half" }).click();
    await seeker.getByRole("tab", { name: "Payments" }).click();
    await seeker.getByRole("button", { name: /Savita More.*₹377\.50/ }).click();
    const popup = seeker.waitForEvent("popup");
    await getButton(seeker.getByRole("dialog"), "Pay ₹377.50").click();
    await getButton(await popup, "Succeed").click();
    await getButton(seeker.getByRole("dialog"), "View receipt").click();
  });

  await test.step("both sides see the same receipt", async () => {
    const receiptNumber = await getVisibleText(seeker, /^RCPT-\d{8}-\d{5}$/).innerText();
    await worker.goto("/notifications");
    await worker
      .getByRole("button", { name: /₹377\.50/ })
      .first()
      .click();
    await expect(getVisibleText(worker, receiptNumber)).toBeVisible();
  });
});
