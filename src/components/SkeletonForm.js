import { radius, sizes } from "@/assets/theme";

import Column from "./Column";
import Skeleton from "./Skeleton";
import SkeletonGroup from "./SkeletonGroup";

export default function SkeletonForm({ fieldCount = 5 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="35%" />
          <Skeleton height={sizes.control} radius={radius.field} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
