import type { Report } from '@shoe-repair/contract/report';
import type { DateRange } from '@shoe-repair/domain/date-range';
import type { ComponentProps } from 'react';
import { Card } from '../../../ui/card';
import { Skeleton } from '../../../ui/skeleton';
import { HeadlineTotal } from '../headline-total';
import { useReportQuery } from '../report-queries';

interface TotalCardProps {
  range: DateRange;
  describeTotal: (report: Report) => ComponentProps<typeof HeadlineTotal>;
}

/** The total above its rows. It is left out if it cannot load; the list shows the cause. */
export function TotalCard({ range, describeTotal }: TotalCardProps) {
  const { data: report, isLoading } = useReportQuery(range);
  if (isLoading) {
    return (
      <Card>
        <Skeleton width="45%" height={18} />
        <Skeleton width="55%" height={36} />
      </Card>
    );
  }
  return (
    report && (
      <Card accessible>
        <HeadlineTotal {...describeTotal(report)} />
      </Card>
    )
  );
}
