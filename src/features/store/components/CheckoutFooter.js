import { useTranslation } from "react-i18next";

import Button from "@/components/Button";
import Notice from "@/components/Notice";
import { formatDateTime } from "@/utils/dates";
import { formatMoney } from "@/utils/money";

/** Returns the next step: a paid boost is always used up before another is sold. */
function getStep(t, { store, checkout, hasUnfinishedPurchase, targetId, needsTarget }) {
  if (hasUnfinishedPurchase) {
    return {
      notice: { tone: "amber", message: t("rewards.store.unfinished") },
      button: { label: t("rewards.store.finish"), onPress: checkout.finish },
    };
  }
  const disabled = needsTarget && !targetId;
  const [pendingPurchaseId] = store.pendingPurchaseIds;
  if (pendingPurchaseId) {
    const onPress = () => checkout.assign(pendingPurchaseId, targetId);
    return {
      notice: { tone: "amber", message: t("rewards.store.needsJob") },
      button: { label: t("rewards.store.usePaid"), disabled, onPress },
    };
  }
  if (store.price === null) {
    return { notice: { message: t("rewards.store.notOnSale") } };
  }
  const boost = store.runningBoosts.find((running) => running.targetId === targetId);
  const values = { price: formatMoney(store.price), days: store.durationDays };
  return {
    notice: boost && {
      tone: "green",
      message: t("rewards.store.runsUntil", { time: formatDateTime(boost.expiresAt) }),
    },
    button: {
      label: boost ? t("rewards.store.extend", values) : t("rewards.store.buy", values),
      icon: "flash",
      disabled,
      onPress: () => checkout.buy(store.product, targetId),
    },
  };
}

export default function CheckoutFooter(props) {
  const { t } = useTranslation();
  const { failure, errorMessage, isPending } = props.checkout;
  const { notice, button } = getStep(t, props);

  return (
    <>
      {notice ? <Notice {...notice} /> : null}
      {errorMessage ? <Notice tone="red" message={errorMessage} /> : null}
      {failure ? (
        <Notice
          tone={failure === "failed" ? "red" : "blue"}
          message={t(`rewards.store.failure.${failure}`)}
        />
      ) : null}
      {button ? <Button {...button} loading={isPending} /> : null}
    </>
  );
}
