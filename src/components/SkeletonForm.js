import { radius, sizes } from "@/assets/theme";

import Column from "./Column";
import Skeleton from "./Skeleton";
import SkeletonGroup from "./SkeletonGroup";

const FIELD_COUNT = 5;

export default function SkeletonForm() {
  return (
    <SkeletonGroup>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="35%" />
          <Skeleton height={sizes.control} radius={radius.field} />
        </Column>
      ))}
    </SkeletonGroup>
  );
}
