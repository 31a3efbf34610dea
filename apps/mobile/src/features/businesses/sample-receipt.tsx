import { useLingui } from '@lingui/react/macro';
import { MAX_NOTES_LENGTH } from '@shoe-repair/domain/limits';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../api/query-view';
import { useDebouncedValue } from '../../api/use-debounced-value';
import { getMaxLengthMessage } from '../../forms/get-issue-message';
import { Banner } from '../../ui/banner';
import { Skeleton } from '../../ui/skeleton';
import { RADIUS } from '../../ui/tokens';
import { useReceiptPreviewQuery } from './business-queries';

const DEBOUNCE_MILLISECONDS = 500;
const MAX_WIDTH = 300;
const SKELETON_HEIGHT = 380;

/** The server's rendering of a receipt that ends with `receiptFooter`. */
export function SampleReceipt({ receiptFooter }: { receiptFooter: string }) {
  if (receiptFooter.trim().length > MAX_NOTES_LENGTH) {
    return <Banner tone="warning" message={getMaxLengthMessage(MAX_NOTES_LENGTH)} />;
  }
  return <SampleReceiptImage receiptFooter={receiptFooter} />;
}

function SampleReceiptImage({ receiptFooter }: { receiptFooter: string }) {
  const { t } = useLingui();
  const previewQuery = useReceiptPreviewQuery(
    useDebouncedValue(receiptFooter, DEBOUNCE_MILLISECONDS),
  );
  return (
    <View style={styles.container}>
      <QueryView
        query={previewQuery}
        skeleton={<Skeleton height={SKELETON_HEIGHT} radius={RADIUS.card} />}
      >
        {({ dataUrl, width, height }) => (
          <Image
            accessible
            accessibilityLabel={t`Sample receipt`}
            source={{ uri: dataUrl }}
            cachePolicy="none"
            style={[styles.image, { aspectRatio: width / height }]}
          />
        )}
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH },
  image: { width: '100%', borderRadius: RADIUS.card },
});
