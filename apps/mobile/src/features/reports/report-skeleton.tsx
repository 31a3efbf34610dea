import { Card } from '../../ui/card';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Skeleton } from '../../ui/skeleton';
import { RADIUS } from '../../ui/tokens';
import { ReportColumns } from './report-columns';

export function ReportSkeleton() {
  return (
    <ReportColumns
      primary={
        <Card>
          <Skeleton width="45%" />
          <Skeleton width="55%" height={36} />
          <Skeleton height={128} radius={RADIUS.photo} />
          <Skeleton height={44} radius={RADIUS.photo} />
        </Card>
      }
      secondary={<ListSkeleton rowCount={3} />}
    />
  );
}
