import Amount from "@/components/Amount";
import Column from "@/components/Column";
import HeroCard from "@/components/HeroCard";
import ListenButton from "@/components/ListenButton";
import Row from "@/components/Row";

/** A total with a button that reads `spokenText` aloud. */
export default function AmountHero({ label, paise, caption, spokenText, children }) {
  return (
    <HeroCard>
      <Row gap="md">
        <Column fill>
          <Amount
            label={label}
            paise={paise}
            caption={caption}
            variant="moneyLarge"
            color="white"
            align="flex-start"
          />
        </Column>
        <ListenButton text={spokenText} compact />
      </Row>
      {children}
    </HeroCard>
  );
}
