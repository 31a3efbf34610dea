import { useLingui } from '@lingui/react/macro';
import type { Item } from '@shoe-repair/contract/receipt';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export function FinalItemCard({ item: { description, services } }: { item: Item }) {
  const { t } = useLingui();
  return (
    <Card>
      {description !== null && <Text weight="semibold">{description}</Text>}
      {services.length > 0 && <Text>{services.map(({ name }) => name).join(', ')}</Text>}
      <Text variant="small" color="textMuted">
        {t`This item was handed over, so its description and services cannot be changed.`}
      </Text>
    </Card>
  );
}
