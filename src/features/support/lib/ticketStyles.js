export const KIND_STYLES = {
  question: { icon: "chatbubble-ellipses", tone: "blue" },
  dispute: { icon: "alert-circle", tone: "red" },
  redeem: { icon: "wallet", tone: "green" },
};

export const STATUS_STYLES = {
  open: { icon: "time", tone: "amber" },
  answered: { icon: "chatbubble", tone: "green" },
  closed: { icon: "checkmark-circle", tone: "grey" },
};
