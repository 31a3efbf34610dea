import { useFormat } from '../../i18n/use-format';
import { useToday } from '../../i18n/use-today';
import { useMembership } from '../../session/membership-context';
import { LargeTitleHeader } from '../../ui/large-title-header';
import { DraftsChip } from '../drafts/drafts-chip';

export function HomeTitle() {
  const { business } = useMembership();
  const format = useFormat();
  const today = useToday();
  return (
    <LargeTitleHeader
      title={business.name}
      overline={format.formatDate(today, 'longWeekdayDayMonth')}
      actions={<DraftsChip />}
    />
  );
}
