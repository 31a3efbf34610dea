import { useLingui } from '@lingui/react/macro';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { EmptyState } from '../../../ui/empty-state';

export function EmptyPeriod({ title }: { title: string }) {
  const { t } = useLingui();
  return (
    <EmptyState icon={CalendarSearch} title={title} message={t`Go back to choose other dates.`} />
  );
}
