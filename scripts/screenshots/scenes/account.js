import { PHOTO_PATH } from "../../../test/e2e/support";
import stallRequests from "../stallRequests";

const createNewUser = ({ backend }) => backend.signIn();

async function submitPhone({ page, t, backend }) {
  await page.getByLabel(t("auth.phone")).fill(backend.createPhone());
  await page.getByRole("button", { name: t("auth.getCode") }).click();
}

export default [
  { name: "language", route: "/language" },
  { name: "phone", route: "/phone", states: ["offline"] },
  {
    name: "phone-invalid",
    route: "/phone",
    async steps({ page, t }) {
      await page.getByLabel(t("auth.phone")).fill("12345");
      await page.getByRole("button", { name: t("auth.getCode") }).click();
    },
  },
  {
    name: "phone-submitting",
    route: "/phone",
    async steps(context) {
      await stallRequests(context.page);
      await submitPhone(context);
    },
  },
  {
    name: "otp",
    route: "/phone",
    async steps(context) {
      await submitPhone(context);
      await context.page.getByLabel(context.t("auth.otp")).fill("4829");
    },
  },
  {
    name: "otp-wrong",
    route: "/phone",
    async steps(context) {
      await submitPhone(context);
      await context.page.getByLabel(context.t("auth.otp")).fill("000000");
    },
  },
  { name: "role", login: createNewUser, route: "/onboarding/role" },
  {
    name: "worker-form",
    login: createNewUser,
    route: "/onboarding/worker",
    async steps({ page, t }) {
      await page.getByLabel(t("profile.name")).fill("Ramesh Kumar");
      await page.getByRole("radio", { name: t("common.skill.karigar") }).click();
      await page.getByLabel(t("profile.dailyRate")).fill("850");
      await page.getByLabel(t("profile.pinCode")).fill("411001");
    },
  },
  {
    name: "worker-form-errors",
    login: createNewUser,
    route: "/onboarding/worker",
    steps: ({ page, t }) => page.getByRole("button", { name: t("common.continue") }).click(),
  },
  {
    name: "seeker-form-errors",
    login: createNewUser,
    route: "/onboarding/seeker",
    async steps({ page, t }) {
      await page.getByLabel(t("profile.pinCode")).fill("999999");
      await page.getByRole("button", { name: t("common.continue") }).click();
    },
  },
  {
    name: "id-photo",
    login: ({ backend }) => backend.createWorker({ hasIdPhoto: false }),
    route: "/onboarding/id-photo",
  },
  {
    name: "id-photo-chosen",
    login: ({ backend }) => backend.createWorker({ isVerified: false }),
    route: "/profile/id-photo",
    async steps({ page, t }) {
      const fileChooser = page.waitForEvent("filechooser");
      await page.getByRole("button", { name: t("profile.idPhoto.gallery") }).click();
      await (await fileChooser).setFiles(PHOTO_PATH);
    },
  },
  {
    name: "worker-profile",
    login: ({ backend }) => backend.createWorker(),
    route: "/profile",
    states: ["offline"],
  },
  { name: "seeker-profile", login: ({ backend }) => backend.createSeeker(), route: "/profile" },
  { name: "queue-empty", login: ({ backend }) => backend.createSeeker(), route: "/queue" },
  { name: "agent", login: "agent", route: "/agent" },
  { name: "not-found", route: "/no-such-page" },
];
