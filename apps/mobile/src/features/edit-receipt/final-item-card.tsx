import { useLingui } from '@lingui/react/macro';
import type { Item } from '@shoe-repair/contract/receipt';
import { formatList } from '../../i18n/format-list';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export function FinalItemCard({ item: { description, services } }: { item: Item }) {
  const { t } = useLingui();
  return (
    <Card>
      {description !== null && <Text weight="semibold">{description}</Text>}
      {services.length > 0 && <Text>{formatList(services.map(({ name }) => name))}</Text>}
      <Text variant="small" color="textMuted">
        {t`This item was handed over, so its description and services cannot be changed.`}
      </Text>
    </Card>
  );
}
