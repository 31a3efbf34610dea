import { useLingui } from '@lingui/react/macro';
import type { ImageLoadEventData } from 'expo-image';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { useTheme } from '../../../ui/theme';
import { SCREEN_MARGIN } from '../../../ui/tokens';
import { PhotoImage, type ImageLoadStatus } from '../photo-image';
import { usePhotoStatus, type PhotoReference } from '../photo-status';
import type { Size } from './viewer-geometry';

interface PhotoFrameProps {
  photo: PhotoReference;
  size: Size;
  /** Receives the pixel size of the loaded image, from which the parent derives `size`. */
  onImageSize: (size: Size) => void;
}

/** A view with the exact bounds of the photo. The thumbnail shows until the full size loads. */
export function PhotoFrame({ photo, size, onImageSize }: PhotoFrameProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const isMissing = usePhotoStatus(photo) === 'missing';
  const [loadStatus, setLoadStatus] = useState<ImageLoadStatus>('loading');

  function reportImageSize({ source }: ImageLoadEventData) {
    onImageSize({ width: source.width, height: source.height });
  }

  function handleFullSizeLoad(event: ImageLoadEventData) {
    reportImageSize(event);
    setLoadStatus('loaded');
  }

  if (isMissing) {
    return (
      <EmptyState
        icon={CloudUpload}
        title={t`Not uploaded yet`}
        message={t`This photo will appear when the device that took it is online with the app open.`}
      />
    );
  }
  return (
    <View style={[styles.frame, { width: size.width, height: size.height }]}>
      <PhotoImage photo={photo} size="thumbnail" contentFit="contain" onLoad={reportImageSize} />
      {loadStatus === 'failed' ? (
        <Banner
          tone="warning"
          icon={ImageOff}
          message={t`The full-size photo could not be loaded.`}
          action={{ label: t`Retry`, onPress: () => setLoadStatus('loading') }}
          style={styles.banner}
        />
      ) : (
        <PhotoImage
          photo={photo}
          size="full"
          contentFit="contain"
          onLoad={handleFullSizeLoad}
          onError={() => setLoadStatus('failed')}
        />
      )}
      {loadStatus === 'loading' && (
        <ActivityIndicator aria-label={t`Loading photo`} color={colors.textMuted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  banner: { marginTop: 'auto', margin: SCREEN_MARGIN },
});
