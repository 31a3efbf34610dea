import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Draft } from '@shoe-repair/contract/drafts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { rowStyles } from '../../ui/row-styles';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ReceiptThumbnail } from '../photos/receipt-thumbnail';
import { DRAFT_STEP_LABELS } from './draft-step-labels';

interface DraftRowProps {
  draft: Draft;
  onPress: () => void;
  onDiscard: () => void;
}

export function DraftRow({ draft, onPress, onDiscard }: DraftRowProps) {
  const { t } = useLingui();
  const format = useFormat();
  const customerName = draft.customer?.name ?? t`No customer yet`;
  const stepName = t(DRAFT_STEP_LABELS[draft.position.step]);
  const itemCount = draft.items.length;
  const details = [
    plural(itemCount, { one: '# item', other: '# items' }),
    format.formatDateTime(draft.updatedAt, 'dayMonth'),
  ];

  return (
    <View style={rowStyles.container}>
      <Pressable onPress={onPress} style={[rowStyles.content, styles.content]}>
        <ReceiptThumbnail receipt={draft} />
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={2}>
            {customerName}
          </Text>
          <Text variant="small" color="textMuted">
            {details.join(' · ')}
          </Text>
          <Badge tone="accent" label={t`Stopped at: ${stepName}`} style={styles.badge} />
        </View>
      </Pressable>
      <View style={rowStyles.trailing}>
        <IconButton icon={Trash2} label={t`Discard draft: ${customerName}`} onPress={onDiscard} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingEnd: SPACING.sm },
  text: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
