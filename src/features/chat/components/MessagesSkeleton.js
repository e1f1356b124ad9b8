import { radius } from "@/assets/theme";
import Column from "@/components/Column";
import Skeleton from "@/components/Skeleton";
import SkeletonGroup from "@/components/SkeletonGroup";

const SKELETON_BUBBLES = [
  { align: "flex-start", width: "66%" },
  { align: "flex-end", width: "48%" },
  { align: "flex-start", width: "54%" },
  { align: "flex-end", width: "62%" },
];

export default function MessagesSkeleton() {
  return (
    <SkeletonGroup>
      {SKELETON_BUBBLES.map(({ align, width }) => (
        <Column key={width} align={align}>
          <Skeleton width={width} height={56} radius={radius.card} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
