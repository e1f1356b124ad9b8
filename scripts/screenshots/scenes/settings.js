export default [
  { name: "settings", login: "worker", route: "/settings", options: { height: 1000 } },
  {
    name: "language",
    login: "seeker",
    route: "/settings",
    steps: ({ page, t }) => page.getByRole("button", { name: t("settings.language") }).click(),
  },
  { name: "privacy", login: "worker", route: "/settings/privacy" },
  { name: "credits", login: "worker", route: "/settings/credits" },
  {
    name: "delete-account",
    login: "seeker",
    route: "/settings/delete-account",
    states: ["loading", "error", "offline"],
  },
];
