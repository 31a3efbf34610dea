import { getReportEndpoint } from '@shoe-repair/contract/reports';

export function getReport(member, startDate, endDate = startDate) {
  return member.callEndpoint(getReportEndpoint, { startDate, endDate });
}
