import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "@/assets/theme";
import Chip from "@/components/Chip";
import HorizontalScroll from "@/components/HorizontalScroll";
import useSession from "@/hooks/useSession";

// "Call me" waits for a booking, because only then is a phone number shown.
const REPLIES = {
  worker: {
    beforeBooking: ["interested", "sendAddress", "whatTime", "yes", "no"],
    booked: ["onMyWay", "sendAddress", "callMe", "late", "yes", "no"],
  },
  seeker: {
    beforeBooking: ["whenStart", "pleaseApply", "yes", "no"],
    booked: ["whereAreYou", "callMe", "yes", "no"],
  },
};

export default function QuickReplies({ isBooked, onSelect }) {
  const { t } = useTranslation();
  const { stage } = useSession();
  const replies = REPLIES[stage][isBooked ? "booked" : "beforeBooking"];

  return (
    <HorizontalScroll style={styles.strip}>
      {replies.map((reply) => {
        const text = t(`chat.quick.${reply}`);
        return <Chip key={reply} label={text} onPress={() => onSelect(text)} />;
      })}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: 0, marginBottom: spacing.sm },
});
