import { radius } from "@/assets/theme";

import Card from "./Card";
import Column from "./Column";
import Row from "./Row";
import Skeleton from "./Skeleton";
import SkeletonGroup from "./SkeletonGroup";
import TileGrid from "./TileGrid";

/** The shape of a job or a profile: a summary, three figures and a paragraph. */
export default function SkeletonDetail() {
  return (
    <SkeletonGroup>
      <Card>
        <Row gap="md">
          <Skeleton width={56} height={56} radius={radius.button} />
          <Column fill gap="sm">
            <Skeleton width="60%" height={18} />
            <Skeleton width="80%" height={12} />
          </Column>
        </Row>
        <Skeleton width="45%" height={30} />
      </Card>
      <TileGrid>
        {[1, 2, 3].map((key) => (
          <Skeleton key={key} height={104} radius={radius.card} />
        ))}
      </TileGrid>
      <Card>
        <Skeleton width="40%" height={16} />
        <Skeleton height={12} />
        <Skeleton width="70%" height={12} />
      </Card>
    </SkeletonGroup>
  );
}
