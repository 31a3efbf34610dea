import { Plural, useLingui } from '@lingui/react/macro';
import type { CustomerMessage } from '@shoe-repair/contract/customer-messages';
import ImageOff from 'lucide-react-native/icons/image-off';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { ImagePreview, ImagePreviewSkeleton } from './image-preview';
import type { ReceiptImagesQuery } from './sharing-queries';

interface ReceiptImagesProps {
  message: CustomerMessage;
  query: ReceiptImagesQuery;
}

export function ReceiptImages({ message, query }: ReceiptImagesProps) {
  const { t } = useLingui();
  const { receipts, pendingPhotoCount } = message;
  const imageUris = query.data;

  if (query.isLoading) {
    return <ImagePreviewSkeleton />;
  }
  if (!imageUris) {
    return (
      <Banner
        tone="warning"
        icon={ImageOff}
        message={t`The receipt image could not be loaded. You can still share the message.`}
        action={{ label: t`Retry`, onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <>
      <ScrollView
        horizontal
        tabIndex={0}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.images}
      >
        {receipts.map(({ id, number: receiptNumber }, index) => (
          <ImagePreview key={id} uri={imageUris[index]} label={t`Receipt ${receiptNumber}`} />
        ))}
      </ScrollView>
      {pendingPhotoCount > 0 && (
        <Text role="status" variant="small" color="textMuted" align="center">
          <Plural
            value={pendingPhotoCount}
            one="# photo will appear once it is uploaded."
            other="# photos will appear once they are uploaded."
          />
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  images: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
