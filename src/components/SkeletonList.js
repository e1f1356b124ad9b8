import { radius } from "@/assets/theme";

import Card from "./Card";
import Column from "./Column";
import Row from "./Row";
import Skeleton from "./Skeleton";
import SkeletonGroup from "./SkeletonGroup";

/** `variant` is "card" (tile, amount and details) or "row" (avatar and two lines). */
export default function SkeletonList({ count = 4, variant = "card", hero = false }) {
  const isCard = variant === "card";

  return (
    <SkeletonGroup>
      {hero ? <Skeleton height={124} radius={radius.hero} /> : null}
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={48} height={48} radius={isCard ? radius.button : radius.pill} />
            <Column fill gap="sm">
              <Skeleton width="70%" height={16} />
              <Skeleton width="45%" height={12} />
            </Column>
            {isCard ? <Skeleton width={56} height={22} /> : null}
          </Row>
          {isCard ? <Skeleton width="80%" height={12} /> : null}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
