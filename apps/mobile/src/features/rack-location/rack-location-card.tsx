import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { hasItemAwaitingPickup } from '@shoe-repair/domain/item-status';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { RackLocationSheet } from './rack-location-sheet';

/** Renders nothing unless an item of `receipt` awaits pickup. */
export function RackLocationCard({ receipt }: { receipt: ReceiptSummary }) {
  const { t } = useLingui();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {hasItemAwaitingPickup(receipt) && (
        <Card padded={false}>
          <ListRow
            icon={MapPin}
            title={t`Rack location`}
            value={receipt.rackLocation ?? t({ message: 'Add', context: 'rack location' })}
            valueColor={receipt.rackLocation ? 'text' : 'textMuted'}
            onPress={() => setIsEditing(true)}
          />
        </Card>
      )}
      {isEditing && <RackLocationSheet receipt={receipt} onDismissed={() => setIsEditing(false)} />}
    </>
  );
}
