import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ComponentType } from 'react';
import type { z } from 'zod';
import { NotFoundScreen } from '../../../navigation/not-found-screen';
import { ReportsGuard } from '../reports-guard';

interface ReportRowsRouteProps<Filter> {
  filterSchema: z.ZodType<Filter>;
  component: ComponentType<{ filter: Filter }>;
}

/** Checks access and parses the route's parameters, which can come from a deep link. */
export function ReportRowsRoute<Filter>({
  filterSchema,
  component: Rows,
}: ReportRowsRouteProps<Filter>) {
  const router = useRouter();
  const result = filterSchema.safeParse(useLocalSearchParams());
  return (
    <ReportsGuard onBack={() => router.back()}>
      {result.success ? <Rows filter={result.data} /> : <NotFoundScreen />}
    </ReportsGuard>
  );
}
