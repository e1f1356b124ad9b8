import Amount from "@/components/Amount";
import Column from "@/components/Column";
import IconTile from "@/components/IconTile";

/** The top of a payment or a receipt: its status as a picture, its amount and `children`. */
export default function PaymentHeadline({ icon, tone, amount, children }) {
  return (
    <Column align="center" gap="xs" aria-live="polite">
      <IconTile icon={icon} tone={tone} size={64} round />
      <Amount paise={amount} variant="moneyHero" align="center" />
      {children}
    </Column>
  );
}
