export const CATEGORY_APPEARANCES = {
  jobs: { icon: "briefcase", tone: "orange" },
  work: { icon: "calendar", tone: "blue" },
  payments: { icon: "wallet", tone: "green" },
  chat: { icon: "chatbubbles", tone: "violet" },
  rewards: { icon: "trophy", tone: "amber" },
  support: { icon: "help-buoy", tone: "grey" },
};

export const CATEGORIES = Object.keys(CATEGORY_APPEARANCES);
