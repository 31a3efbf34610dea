import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  type CalendarDate,
} from '@shoe-repair/domain/calendar-date';
import { useFormat } from '../../i18n/use-format';
import { useToday } from '../../i18n/use-today';
import { Badge } from '../../ui/badge';

export function DueBadge({ pickupDate }: { pickupDate: CalendarDate }) {
  const { t } = useLingui();
  const format = useFormat();
  const daysUntilPickup = countDaysBetween(useToday(), pickupDate);

  if (daysUntilPickup < 0) {
    const dayCount = -daysUntilPickup;
    return (
      <Badge tone="danger" label={plural(dayCount, { one: '# day late', other: '# days late' })} />
    );
  }
  if (daysUntilPickup === 0) {
    return <Badge tone="warning" label={t`Due today`} />;
  }
  const day = format.formatDate(
    pickupDate,
    daysUntilPickup < DAYS_PER_WEEK ? 'weekday' : 'dayMonth',
  );
  return (
    <Badge
      tone="info"
      label={t({ message: `Due ${day}`, comment: 'Short badge; day is "Tue" or "20 Jan"' })}
    />
  );
}
