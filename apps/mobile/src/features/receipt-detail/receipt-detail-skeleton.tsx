import { Card } from '../../ui/card';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Skeleton } from '../../ui/skeleton';
import { RADIUS } from '../../ui/tokens';

export function ReceiptDetailSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <Card>
        <Skeleton height={104} radius={RADIUS.photo} />
        <Skeleton width="70%" />
        <Skeleton width="45%" />
      </Card>
      <Card>
        <Skeleton width="25%" />
        <Skeleton width="40%" height={28} />
      </Card>
    </>
  );
}
