import { radius } from "@/assets/theme";
import Skeleton from "@/components/Skeleton";
import SkeletonGroup from "@/components/SkeletonGroup";
import TileGrid from "@/components/TileGrid";

export default function ProgressSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={140} radius={radius.hero} />
      <Skeleton height={190} radius={radius.card} />
      <Skeleton height={76} radius={radius.card} />
      <Skeleton width="40%" height={18} />
      <TileGrid columns={4} minTileWidth={64}>
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} height={92} radius={radius.card} />
        ))}
      </TileGrid>
    </SkeletonGroup>
  );
}
