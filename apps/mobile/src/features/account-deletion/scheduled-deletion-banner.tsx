import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import { Banner } from '../../ui/banner';
import { useDeletionScheduleQuery } from './account-deletion-queries';
import { useFormatErasureTime } from './use-format-erasure-time';

export function ScheduledDeletionBanner() {
  const { t } = useLingui();
  const formatErasureTime = useFormatErasureTime();
  const { businessErasureAt, accountErasureAt } = useDeletionScheduleQuery().data ?? {};
  const erasureAt = businessErasureAt ?? accountErasureAt;
  if (!erasureAt) {
    return null;
  }
  const dateAndTime = formatErasureTime(erasureAt);
  const message = businessErasureAt
    ? t`This business will be deleted on ${dateAndTime}.`
    : t`Your account will be deleted on ${dateAndTime}.`;
  return <Banner tone="danger" icon={Clock} message={message} />;
}
