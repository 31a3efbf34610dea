import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Layers from 'lucide-react-native/icons/layers';
import Users from 'lucide-react-native/icons/users';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';

export function PremiumFeatureList() {
  const { t } = useLingui();
  return (
    <RowGroup>
      <ListRow
        icon={Layers}
        title={t`Several items per receipt`}
        subtitle={t`Shoes, bags and belts, with drafts`}
      />
      <ListRow
        icon={CalendarClock}
        title={t`Due today and overdue`}
        subtitle={t`See what to work on first`}
      />
      <ListRow
        icon={Users}
        title={t`Customer pages`}
        subtitle={t`History, notes and balance due`}
      />
      <ListRow icon={ChartColumn} title={t`Reports`} subtitle={t`What came in, and what is owed`} />
    </RowGroup>
  );
}
