export const REWARD_STYLES = {
  cashback: { icon: "star", tone: "amber" },
  bonus: { icon: "gift", tone: "green" },
  payout: { icon: "cash", tone: "blue" },
};
