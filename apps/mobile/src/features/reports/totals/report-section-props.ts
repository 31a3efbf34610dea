import type { Report } from '@shoe-repair/contract/report';
import type { DateRange } from '@shoe-repair/domain/date-range';

export interface ReportSectionProps {
  report: Report;
  range: DateRange;
}
