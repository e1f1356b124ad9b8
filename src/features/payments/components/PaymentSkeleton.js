import { radius } from "@/assets/theme";
import Card from "@/components/Card";
import Column from "@/components/Column";
import Divider from "@/components/Divider";
import Row from "@/components/Row";
import Skeleton from "@/components/Skeleton";
import SkeletonGroup from "@/components/SkeletonGroup";

const VALUE_WIDTHS = ["50%", "35%", "25%", "40%"];

/** The shape of a payment or a receipt. */
export default function PaymentSkeleton() {
  return (
    <SkeletonGroup>
      <Card gap="lg">
        <Column gap="md" align="center">
          <Skeleton width={64} height={64} radius={radius.pill} />
          <Skeleton width="45%" height={36} />
          <Skeleton width="60%" height={16} />
        </Column>
        <Divider dashed />
        {VALUE_WIDTHS.map((width) => (
          <Row key={width} justify="space-between">
            <Skeleton width="22%" />
            <Skeleton width={width} />
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
