import { Trans, useLingui } from '@lingui/react/macro';
import { getTextDirection } from '@shoe-repair/domain/language';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../app-dependencies';
import { useMembership } from '../../session/membership-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showSuccessToast } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import { useInterfaceLanguage } from '../../ui/use-interface-language';

interface MessageCardProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function MessageCard({ text, onChangeText }: MessageCardProps) {
  const { t } = useLingui();
  const { copyToClipboard } = useDependencies();
  const [isEditing, setIsEditing] = useState(false);
  // The message is in the business language, which may differ from the interface language.
  const direction = getTextDirection(useMembership().business.language);
  const align = direction === getTextDirection(useInterfaceLanguage()) ? 'start' : 'end';

  async function copyMessage() {
    await copyToClipboard(text);
    showSuccessToast(t`Message copied`);
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" weight="semibold" style={styles.title}>
          <Trans context="noun">Message</Trans>
        </Text>
        <IconButton
          variant="ghost"
          color="textMuted"
          icon={Copy}
          label={t`Copy message`}
          onPress={copyMessage}
        />
        <IconButton
          variant="ghost"
          color="textMuted"
          icon={isEditing ? Check : PencilLine}
          label={isEditing ? t`Done` : t`Edit message`}
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      {isEditing ? (
        <TextField
          label={t({ message: 'Message', context: 'noun' })}
          labelHidden
          multiline
          autoFocus
          scrollEnabled={false}
          value={text}
          onChangeText={onChangeText}
          inputStyle={[styles.input, { writingDirection: direction }]}
        />
      ) : (
        <Pressable accessibilityHint={t`Edit message`} onPress={() => setIsEditing(true)}>
          <Text variant="small" align={align} style={{ writingDirection: direction }}>
            {text}
          </Text>
        </Pressable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    marginEnd: -SPACING.md,
  },
  title: { flex: 1 },
  input: { minHeight: 220, textAlign: 'auto' },
});
